import type { Relation } from '@src/lib/api/generated';

import type { FamilyDirectory, Relative } from './familyDirectory';

export interface DirectRelative {
  person: Relative;
  /** Undefined for a sibling through a shared parent, who has no relation of their own to remove. */
  relation: Relation | undefined;
}

/** Returns the parents, spouses, siblings and children of `personId`, in that order. */
export function listDirectRelatives(
  { graph, relations, peopleById }: FamilyDirectory,
  personId: string,
): DirectRelative[] {
  const ownRelations = relations.filter(({ fromPersonId, toPersonId }) =>
    [fromPersonId, toPersonId].includes(personId),
  );
  return [
    ...graph.listParentIds(personId),
    ...graph.listSpouseIds(personId),
    ...graph.listFormerSpouseIds(personId),
    ...graph.listSiblingIds(personId),
    ...graph.listChildIds(personId),
  ].flatMap((id) => {
    const person = peopleById.get(id);
    const relation = ownRelations.find(({ fromPersonId, toPersonId }) =>
      [fromPersonId, toPersonId].includes(id),
    );
    return person ? [{ person, relation }] : [];
  });
}
