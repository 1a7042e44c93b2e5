import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import type { PersonRow } from '../db/schema/tree.ts';
import { FamilyGraph } from '../domain/tree/family-graph.ts';
import { formatKinCode } from '../domain/tree/kin-path.ts';
import {
  getRelationshipGender,
  getRelationshipPath,
  type Relationship,
} from '../domain/tree/relationship.ts';
import { listPeopleAtPath } from '../domain/tree/tree-edits.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { insertPerson, updatePerson } from './persons.repository.ts';
import { applyTreeEdit } from './tree-editor.ts';
import { loadTree } from './tree.repository.ts';

export interface MemberPlacement {
  userId: string;
  /** The user's display name, which replaces the name of a node that they take over. */
  name: string;
  /** The person to whom `relationship` is relative, usually the inviter. */
  anchorPersonId: string;
  relationship: Relationship;
  /** The node to take over. It is ignored if it is no longer available. */
  personId?: string | null;
}

/** What other features ask of the tree from inside their own writes. */
@Injectable()
export class TreeService {
  /**
   * Gives a joining user a node and returns its ID. The node is their own from an earlier
   * membership, else `personId`, else the relative whom the relationship identifies, else a new one.
   */
  async placeMember(write: SpaceWrite, placement: MemberPlacement): Promise<string> {
    const { userId, name, anchorPersonId, relationship } = placement;
    const tree = await loadTree(write);
    const graph = new FamilyGraph(tree);
    const existingPerson =
      tree.people.find((person) => person.userId === userId) ??
      tree.people.find((person) => person.id === placement.personId && isAvailable(person)) ??
      findIdentifiedRelative(graph, placement);

    const knownGender = existingPerson?.gender ?? 'unknown';
    const gender = knownGender === 'unknown' ? getRelationshipGender(relationship) : knownGender;
    const values = { userId, name, gender, isPlaceholder: false, isDeceased: false };
    const { id: personId } = existingPerson
      ? await updatePerson(write, existingPerson.id, values)
      : await insertPerson(write, values);

    const isLinked = tree.relations.some(
      ({ fromPersonId, toPersonId }) => fromPersonId === personId || toPersonId === personId,
    );
    if (!isLinked && graph.people.has(anchorPersonId)) {
      const edit = { type: 'place', personId, anchorPersonId, relationship } as const;
      await applyTreeEdit(write, edit, randomUUID());
    }
    return personId;
  }
}

function isAvailable({ userId, isDeceased }: PersonRow): boolean {
  return userId === null && !isDeceased;
}

/** A parent, grandparent or spouse is identified by the path alone; anyone else by name as well. */
function findIdentifiedRelative(
  graph: FamilyGraph<PersonRow>,
  { name, anchorPersonId, relationship }: MemberPlacement,
): PersonRow | undefined {
  const path = getRelationshipPath(relationship);
  if (path.length === 0) return undefined;
  const isUniquePath = /^[HW]?[FM]*$/.test(formatKinCode(path));
  const [match, ...otherMatches] = listPeopleAtPath(graph, anchorPersonId, path).filter(
    (person) =>
      isAvailable(person) &&
      !person.isPlaceholder &&
      (person.name.toLowerCase() === name.toLowerCase() ||
        (isUniquePath && person.gender !== 'unknown')),
  );
  return otherMatches.length === 0 ? match : undefined;
}
