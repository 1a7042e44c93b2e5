import { and, eq } from 'drizzle-orm';

import { getSingleRow } from '../db/database.ts';
import { persons, type PersonRow } from '../db/schema/tree.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import type { SpaceWrite } from '../sync/space-write.ts';

type NewPerson = Omit<typeof persons.$inferInsert, 'spaceId' | 'colorIndex'> & {
  colorIndex?: number;
};

/** Without `colorIndex`, people take the accent colours in turn. */
export async function insertPerson(write: SpaceWrite, values: NewPerson): Promise<PersonRow> {
  const spaceId = write.space.id;
  const colorIndex =
    values.colorIndex ?? (await write.db.$count(persons, eq(persons.spaceId, spaceId)));
  const person = getSingleRow(
    await write.db
      .insert(persons)
      .values({ ...values, spaceId, colorIndex })
      .returning(),
  );
  write.publishRecord('person', person);
  return person;
}

export async function updatePerson(
  write: SpaceWrite,
  personId: string,
  values: Partial<NewPerson>,
): Promise<PersonRow> {
  const rows = await write.db
    .update(persons)
    .set(values)
    .where(and(eq(persons.spaceId, write.space.id), eq(persons.id, personId)))
    .returning();
  const person = getSingleRow(rows);
  write.publishRecord('person', person);
  return person;
}

/** Throws NOT_FOUND for a person outside the space, and RECORD_DELETED for a removed one. */
export async function getPerson(write: SpaceWrite, personId: string): Promise<PersonRow> {
  const [row] = await write.db
    .select()
    .from(persons)
    .where(and(eq(persons.spaceId, write.space.id), eq(persons.id, personId)));
  const person = requireFound(row, `personId ${personId}`);
  if (person.isRemoved) throw new ApiError('RECORD_DELETED', `personId ${personId} was removed`);
  return person;
}
