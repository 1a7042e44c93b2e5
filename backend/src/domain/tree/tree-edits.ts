import { z } from 'zod';

import { idSchema } from '../fields.ts';
import type { FamilyGraph, FamilyTree, TreePerson } from './family-graph.ts';
import type { PathStep } from './kin-path.ts';
import {
  directLinkSchema,
  getRelationshipPath,
  relationshipSchema,
  type DirectLink,
  type Relationship,
} from './relationship.ts';
import type { TreeChanges } from './tree-changes.ts';
import { TreeDraft } from './tree-draft.ts';

export const treeEditSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('place'),
      personId: idSchema,
      anchorPersonId: idSchema,
      relationship: relationshipSchema,
    }),
    z.object({ type: z.literal('link'), personId: idSchema, link: directLinkSchema }),
    z.object({ type: z.literal('unlink'), relationId: idSchema }),
    z.object({
      type: z.literal('setMarriageStatus'),
      personId: idSchema,
      spouseId: idSchema,
      isFormer: z.boolean(),
    }),
    z.object({ type: z.literal('orderByAge'), olderPersonId: idSchema, youngerPersonId: idSchema }),
    z.object({ type: z.literal('remove'), personId: idSchema }),
  ])
  .meta({ id: 'TreeEdit' });

export type TreeEdit = z.infer<typeof treeEditSchema>;

/**
 * Returns the changes that carry out `edit`, or throws `TreeRuleError`. New IDs derive from the
 * UUID `idSeed`, so the phone's optimistic records and the server's records have the same IDs.
 */
export function planTreeEdit(tree: FamilyTree, edit: TreeEdit, idSeed: string): TreeChanges {
  const draft = new TreeDraft(sortTree(tree), createIdSequence(idSeed));
  switch (edit.type) {
    case 'place':
      placePerson(draft, edit.personId, edit.anchorPersonId, edit.relationship);
      break;
    case 'link':
      draft.addLink(edit.personId, edit.link);
      break;
    case 'unlink':
      draft.removeRelations(({ id }) => id === edit.relationId);
      break;
    case 'setMarriageStatus':
      draft.addSpouse(edit.personId, edit.spouseId, edit.isFormer);
      break;
    case 'orderByAge':
      draft.setAgeOrder(edit.olderPersonId, edit.youngerPersonId);
      break;
    case 'remove':
      removePerson(draft, edit.personId);
      break;
  }
  removeUnusedPlaceholders(draft);
  return draft.getChanges();
}

/** Returns the people reached from `startId` by `path`. A person of unknown gender fits any step. */
export function listPeopleAtPath<Person extends TreePerson>(
  graph: FamilyGraph<Person>,
  startId: string,
  path: readonly PathStep[],
): Person[] {
  const personIds = path.reduce(
    (currentIds, { step, gender }) =>
      currentIds
        .flatMap((id) => graph.listRelativeIds(id, step))
        .filter((id) => [gender, 'unknown'].includes(graph.getGender(id))),
    [startId],
  );
  return [...new Set(personIds)].flatMap((id) => graph.people.get(id) ?? []);
}

/** Returns the person before the subject on the path, where the tree identifies exactly one. */
function findViaPersonId(
  graph: FamilyGraph,
  anchorPersonId: string,
  relationship: Relationship,
): string | undefined {
  const viaPath = getRelationshipPath(relationship).slice(0, -1);
  const candidates = listPeopleAtPath(graph, anchorPersonId, viaPath);
  if (candidates.length === 1) return candidates[0]?.id;
  return candidates.find(({ id }) => id === relationship.viaPersonId)?.id;
}

/** Returns the relations that probably hold as well. They apply only once the user confirms them. */
export function listSuggestedLinks(
  graph: FamilyGraph,
  anchorPersonId: string,
  relationship: Relationship,
): DirectLink[] {
  const lastStep = getRelationshipPath(relationship).at(-1);
  const viaId = findViaPersonId(graph, anchorPersonId, relationship);
  if (!lastStep || !viaId || relationship.kind.startsWith('step')) return [];

  const isNamed = (id: string) => !graph.people.get(id)?.isPlaceholder;
  const listParentLinks = (childIds: readonly string[]): DirectLink[] =>
    childIds
      .filter((id) => isNamed(id) && graph.listParentIds(id).length === 1)
      .map((personId) => ({ step: 'parent', personId }));

  switch (lastStep.step) {
    case 'child': {
      const [personId, ...otherIds] = graph.listSpouseIds(viaId).filter(isNamed);
      return personId && otherIds.length === 0 ? [{ step: 'child', personId }] : [];
    }
    case 'spouse':
      return listParentLinks(graph.listChildIds(viaId));
    case 'parent': {
      const [personId, ...otherIds] = graph
        .listParentIds(viaId)
        .filter((id) => isNamed(id) || graph.getGender(id) !== lastStep.gender);
      if (!personId || otherIds.length > 0) return [];
      const isUnmarried = isNamed(personId) && graph.listSpouseIds(personId).length === 0;
      const spouseLinks: DirectLink[] = isUnmarried ? [{ step: 'spouse', personId }] : [];
      return [...spouseLinks, ...listParentLinks(graph.listSiblingIds(viaId))];
    }
    case 'sibling':
      return [];
  }
}

function placePerson(
  draft: TreeDraft,
  personId: string,
  anchorPersonId: string,
  relationship: Relationship,
): void {
  const path = getRelationshipPath(relationship);
  const lastStep = path.at(-1);
  if (!lastStep) return;

  draft.assertDistinctPeople(personId, anchorPersonId);
  // An invitation can be days old, so a link that the tree no longer suggests is skipped.
  const confirmedLinks = listSuggestedLinks(draft.graph, anchorPersonId, relationship).filter(
    (link) =>
      relationship.links?.some(
        ({ step, personId: linkedId }) => step === link.step && linkedId === link.personId,
      ),
  );
  const viaId =
    findViaPersonId(draft.graph, anchorPersonId, relationship) ??
    path.slice(0, -1).reduce((id, step) => findOrAddRelative(draft, id, step), anchorPersonId);
  const [occupant, ...otherOccupants] = listPeopleAtPath(draft.graph, viaId, [lastStep]);
  if (lastStep.step === 'spouse' && occupant?.isPlaceholder && otherOccupants.length === 0) {
    draft.transferPosition(occupant.id, personId);
  }
  draft.addLink(personId, { step: lastStep.step, personId: viaId });
  if (lastStep.age === 'older') draft.setAgeOrder(personId, viaId);
  if (lastStep.age === 'younger') draft.setAgeOrder(viaId, personId);

  confirmedLinks.forEach((link) => draft.addLink(personId, link));
}

/** Where several people fit `step`, a placeholder is added: a guess could be the wrong person. */
function findOrAddRelative(draft: TreeDraft, personId: string, step: PathStep): string {
  const [relative, ...otherRelatives] = listPeopleAtPath(draft.graph, personId, [step]);
  if (relative && otherRelatives.length === 0) return relative.id;
  const placeholderId = draft.addPlaceholder(step.gender);
  draft.addLink(placeholderId, { step: step.step, personId });
  return placeholderId;
}

/** A placeholder takes the position, so that the relatives on either side stay connected. */
function removePerson(draft: TreeDraft, personId: string): void {
  draft.transferPosition(personId, draft.addPlaceholder(draft.graph.getGender(personId)));
}

/** A placeholder is in use while its removal would change how two other people are related. */
function isPlaceholderInUse(graph: FamilyGraph, personId: string): boolean {
  const childIds = graph.listChildIds(personId);
  const spouseIds = [...graph.listSpouseIds(personId), ...graph.listFormerSpouseIds(personId)];
  const hasOrigin =
    graph.listParentIds(personId).length + graph.listLinkedSiblingIds(personId).length > 0;
  if (hasOrigin) return childIds.length + spouseIds.length > 0;

  // A partner who is a parent of all of the children connects the same people.
  const [firstChildId] = childIds;
  if (!firstChildId) return spouseIds.length > 1;
  const coParentId = graph
    .listParentIds(firstChildId)
    .find(
      (id) =>
        id !== personId && childIds.every((childId) => graph.listChildIds(id).includes(childId)),
    );
  if (coParentId) return spouseIds.some((id) => id !== coParentId);
  return childIds.length + spouseIds.length > 1;
}

function removeUnusedPlaceholders(draft: TreeDraft): void {
  const { graph } = draft;
  const unused = [...graph.people.values()].find(
    ({ id, isPlaceholder }) => isPlaceholder && !isPlaceholderInUse(graph, id),
  );
  if (!unused) return;
  const [firstSiblingId, ...otherSiblingIds] = graph.listLinkedSiblingIds(unused.id);
  draft.detachPerson(unused.id);
  if (firstSiblingId) {
    otherSiblingIds.forEach((id) =>
      draft.addLink(id, { step: 'sibling', personId: firstSiblingId }),
    );
  }
  removeUnusedPlaceholders(draft);
}

/** The order of IDs in a plan must not depend on the order in which a database returns rows. */
function sortTree({ people, relations, ageOrders }: FamilyTree): FamilyTree {
  const sortById = <Item extends { id: string }>(items: readonly Item[]) =>
    [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
  return {
    people: sortById(people),
    relations: sortById(relations),
    ageOrders: sortById(ageOrders),
  };
}

/** Returns a generator of the UUIDs that follow `idSeed`, counting in its first 32 bits. */
function createIdSequence(idSeed: string): () => string {
  let counter = Number.parseInt(idSeed.slice(0, 8), 16);
  return () => {
    counter = (counter + 1) % 2 ** 32;
    return counter.toString(16).padStart(8, '0') + idSeed.slice(8);
  };
}
