import { and, asc, eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

import { generateCode, READABLE_ALPHABET } from '../auth/secrets.ts';
import type { Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import { memberships, spaces, type SpaceRow } from '../db/schema/spaces.ts';
import { requireFound } from '../errors/api-error.ts';

const INVITE_CODE_LENGTH = 8;

export function generateInviteCode(): string {
  return generateCode(READABLE_ALPHABET, INVITE_CODE_LENGTH);
}

const selectSpace = prepareQuery('get_space', (db) =>
  db
    .select()
    .from(spaces)
    .where(eq(spaces.id, sql.placeholder('spaceId'))),
);

export async function getSpace(db: Executor, spaceId: string): Promise<SpaceRow> {
  const [space] = await selectSpace(db, { spaceId });
  return requireFound(space, `spaceId ${spaceId}`);
}

/** Returns false when a space with that ID exists. */
export async function insertSpace(
  db: Executor,
  values: Omit<typeof spaces.$inferInsert, 'inviteCode'>,
): Promise<boolean> {
  const result = await db
    .insert(spaces)
    .values({ ...values, inviteCode: generateInviteCode() })
    .onConflictDoNothing({ target: spaces.id });
  return result.rowCount === 1;
}

/** Lists the spaces in which a user is an active member, in lock order. */
export function listUserSpaces(db: Executor, userId: string) {
  return db
    .select({ space: spaces, membership: memberships })
    .from(memberships)
    .innerJoin(spaces, eq(spaces.id, memberships.spaceId))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .orderBy(asc(spaces.id));
}

/** Lists the spaces that have a row of `table` matching `condition`, for work under each one's lock. */
export async function listSpaceIds(
  db: Executor,
  table: PgTable & { spaceId: AnyPgColumn<{ data: string; notNull: true }> },
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await db.selectDistinct({ spaceId: table.spaceId }).from(table).where(condition);
  return rows.map(({ spaceId }) => spaceId);
}
