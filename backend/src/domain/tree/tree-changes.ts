import type { AgeOrder, FamilyTree, TreePerson, TreeRelation } from './family-graph.ts';

/** The difference between two trees. An item is never changed, only added or removed. */
export interface TreeChanges {
  addedPlaceholders: TreePerson[];
  removedPlaceholderIds: string[];
  addedRelations: TreeRelation[];
  removedRelationIds: string[];
  addedAgeOrders: AgeOrder[];
  removedAgeOrderIds: string[];
}

function diffItems<Item extends { id: string }>(before: readonly Item[], after: readonly Item[]) {
  const unchangedItems = new Set(before);
  const remainingIds = new Set(after.map(({ id }) => id));
  return {
    added: after.filter((item) => !unchangedItems.has(item)),
    removedIds: before.map(({ id }) => id).filter((id) => !remainingIds.has(id)),
  };
}

function mergeItems<Item extends { id: string }>(
  items: readonly Item[],
  addedItems: Item[],
  removedIds: string[],
): Item[] {
  return [...items.filter(({ id }) => !removedIds.includes(id)), ...addedItems];
}

export function applyTreeChanges(tree: FamilyTree, changes: TreeChanges): FamilyTree {
  return {
    people: mergeItems(tree.people, changes.addedPlaceholders, changes.removedPlaceholderIds),
    relations: mergeItems(tree.relations, changes.addedRelations, changes.removedRelationIds),
    ageOrders: mergeItems(tree.ageOrders, changes.addedAgeOrders, changes.removedAgeOrderIds),
  };
}

export function diffTrees(before: FamilyTree, after: FamilyTree): TreeChanges {
  const people = diffItems(before.people, after.people);
  const relations = diffItems(before.relations, after.relations);
  const ageOrders = diffItems(before.ageOrders, after.ageOrders);
  return {
    addedPlaceholders: people.added,
    removedPlaceholderIds: people.removedIds,
    addedRelations: relations.added,
    removedRelationIds: relations.removedIds,
    addedAgeOrders: ageOrders.added,
    removedAgeOrderIds: ageOrders.removedIds,
  };
}
