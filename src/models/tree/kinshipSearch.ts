import type { FamilyGraph } from '@domain/tree/family-graph';
import type { PathStep, RelativeAge, StepType } from '@domain/tree/kin-path';
import { findAgeComparison, MAX_STEP_COUNT, type Kinship } from './addressTerm';

/** The two people whose age order decides a term. `age` is the subject's, if it is known. */
export interface AgeComparison {
  subjectId: string;
  referenceId: string;
  age: RelativeAge | undefined;
}

export interface FoundKinship extends Kinship {
  ageComparison: AgeComparison | undefined;
}

/** A path's rank is that of its weakest step. A lower rank wins over a shorter path. */
const RANK = { blood: 0, marriage: 1, indirect: 2 };

interface SearchNode {
  personId: string;
  rank: number;
  path: PathStep[];
  /** The viewer, then the person reached by each step of `path`. */
  personIds: string[];
}

function isDescending(path: readonly PathStep[]): boolean {
  const lastStepType = path.at(-1)?.step;
  return lastStepType === 'child' || lastStepType === 'sibling';
}

function listNextNodes(graph: FamilyGraph, node: SearchNode): SearchNode[] {
  const createNodes = (
    step: StepType,
    personIds: readonly string[],
    rank: number,
    isFormer = false,
  ) =>
    personIds
      .filter((personId) => !node.personIds.includes(personId))
      .map((personId) => {
        const isHalf = step === 'sibling' && graph.areHalfSiblings(personId, node.personId);
        return {
          personId,
          rank: Math.max(node.rank, rank),
          path: [...node.path, { step, gender: graph.getGender(personId), isHalf, isFormer }],
          personIds: [...node.personIds, personId],
        };
      });

  // A blood path never ascends after it descends: a child's other parent is no blood relative.
  const ascentRank = isDescending(node.path) ? RANK.indirect : RANK.blood;
  return [
    ...createNodes('parent', graph.listParentIds(node.personId), ascentRank),
    ...createNodes('sibling', graph.listSiblingIds(node.personId), ascentRank),
    ...createNodes('child', graph.listChildIds(node.personId), RANK.blood),
    ...createNodes('spouse', graph.listSpouseIds(node.personId), RANK.marriage),
    ...createNodes('spouse', graph.listFormerSpouseIds(node.personId), RANK.indirect, true),
  ];
}

function createKinship(graph: FamilyGraph, viewerId: string, node: SearchNode): FoundKinship {
  const path = node.path.map((step, index) => {
    const [referenceId, subjectId] = node.personIds.slice(index);
    return step.step === 'sibling' && referenceId && subjectId
      ? { ...step, age: graph.getRelativeAge(subjectId, referenceId) }
      : step;
  });
  const indexes = findAgeComparison(path);
  const subjectId = indexes && node.personIds[indexes.subjectIndex + 1];
  const referenceId = indexes && node.personIds[indexes.referenceIndex + 1];
  const ageComparison =
    subjectId && referenceId
      ? { subjectId, referenceId, age: graph.getRelativeAge(subjectId, referenceId) }
      : undefined;
  return {
    viewerGender: graph.getGender(viewerId),
    path,
    targetRelativeAge: ageComparison?.age,
    ageComparison,
  };
}

/**
 * Returns the viewer's kinship to everyone within `MAX_STEP_COUNT` steps, by person ID, nearest
 * first. It prefers blood, then current marriage, then the shortest path.
 */
export function findKinships(graph: FamilyGraph, viewerId: string): Map<string, FoundKinship> {
  const start: SearchNode = { personId: viewerId, rank: 0, path: [], personIds: [viewerId] };
  const bestNodes = new Map([[viewerId, start]]);
  const visitedStates = new Set<string>();
  const queue = [start];

  for (const node of queue) {
    if (node.path.length === MAX_STEP_COUNT) break;
    for (const nextNode of listNextNodes(graph, node)) {
      const state = `${nextNode.personId} ${nextNode.rank} ${isDescending(nextNode.path)}`;
      if (visitedStates.has(state)) continue;
      visitedStates.add(state);
      queue.push(nextNode);
      const bestRank = bestNodes.get(nextNode.personId)?.rank ?? Infinity;
      if (nextNode.rank < bestRank) bestNodes.set(nextNode.personId, nextNode);
    }
  }
  return new Map(
    [...bestNodes].map(([personId, node]) => [personId, createKinship(graph, viewerId, node)]),
  );
}
