import { and, eq, inArray } from 'drizzle-orm';

import { ageOrders, persons, relations, type PersonRow } from '../db/schema/tree.ts';
import type { FamilyTree } from '../domain/tree/family-graph.ts';
import type { TreeChanges } from '../domain/tree/tree-changes.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { insertPerson, updatePerson } from './persons.repository.ts';

export async function loadTree({ db, space }: SpaceWrite): Promise<FamilyTree<PersonRow>> {
  const isInTree = and(eq(persons.spaceId, space.id), eq(persons.isRemoved, false));
  return {
    people: await db.select().from(persons).where(isInTree),
    relations: await db.select().from(relations).where(eq(relations.spaceId, space.id)),
    ageOrders: await db.select().from(ageOrders).where(eq(ageOrders.spaceId, space.id)),
  };
}

/** `changes` must have been planned for the result of `loadTree` in the same write. */
export async function saveTreeChanges(write: SpaceWrite, changes: TreeChanges): Promise<void> {
  const { db } = write;
  const spaceId = write.space.id;

  for (const [type, table, ids] of [
    ['relation', relations, changes.removedRelationIds],
    ['ageOrder', ageOrders, changes.removedAgeOrderIds],
  ] as const) {
    if (ids.length > 0) await db.delete(table).where(inArray(table.id, ids));
    ids.forEach((id) => write.deleteRecord(type, id));
  }
  for (const personId of changes.removedPlaceholderIds) {
    await updatePerson(write, personId, { isRemoved: true });
    write.deleteRecord('person', personId);
  }
  for (const placeholder of changes.addedPlaceholders) {
    await insertPerson(write, { ...placeholder, name: '' });
  }
  for (const relation of changes.addedRelations) {
    await db.insert(relations).values({ ...relation, spaceId });
    write.publishRecord('relation', relation);
  }
  for (const ageOrder of changes.addedAgeOrders) {
    await db.insert(ageOrders).values({ ...ageOrder, spaceId });
    write.publishRecord('ageOrder', ageOrder);
  }
}
