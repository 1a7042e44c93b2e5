import {
  and,
  asc,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  lt,
  lte,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import { recordChanges } from '../db/schema/sync.ts';
import type { Change, RecordOf, RecordType } from './record-types.ts';

/** The users who may read a record; null means every member of the space. */
export type Audience = readonly string[] | null;

export type ChangeRow = typeof recordChanges.$inferSelect;

export function isInAudience(audience: Audience, userId: string): boolean {
  return audience === null || audience.includes(userId);
}

function includesUser(audienceColumn: SQLWrapper, userId: string | SQLWrapper): SQL {
  return sql`(${audienceColumn} is null or ${userId}::uuid = any(${audienceColumn}))`;
}

/** The visibility rule, as a condition on `record_change`. Membership is checked separately. */
export function isVisibleTo(userId: string): SQL {
  return sql`(${isNotNull(recordChanges.record)} and ${includesUser(recordChanges.audience, userId)})`;
}

/** A user outside the row's audience receives a tombstone. */
export function toChange(row: ChangeRow, userId: string): Change {
  const record = isInAudience(row.audience, userId) ? row.record : null;
  return { type: row.type, id: row.recordId, version: row.version, record } as Change;
}

interface VersionRange {
  spaceId: string;
  afterVersion: number;
  throughVersion: number;
  limit: number;
}

const selectChangeRows = prepareQuery('list_change_rows', (db) => {
  const userId = sql.placeholder('userId');
  return db
    .select()
    .from(recordChanges)
    .where(
      and(
        eq(recordChanges.spaceId, sql.placeholder('spaceId')),
        gt(recordChanges.version, sql.placeholder('afterVersion')),
        lte(recordChanges.version, sql.placeholder('throughVersion')),
        sql`(${userId}::uuid is null or ${includesUser(recordChanges.pastAudience, userId)})`,
      ),
    )
    .orderBy(asc(recordChanges.version))
    .limit(sql.placeholder('limit'));
});

/** Lists changes oldest first. With `userId`, only those of records that this user could ever read. */
export function listChangeRows(
  db: Executor,
  range: VersionRange,
  userId: string | null = null,
): Promise<ChangeRow[]> {
  return selectChangeRows(db, { ...range, userId });
}

interface Reader {
  spaceId: string;
  userId: string;
}

/** Lists the records of one type that a user can read, most recently changed first. */
export async function listVisibleChanges(
  db: Executor,
  { spaceId, userId }: Reader,
  page: { type: RecordType; beforeVersion: number; limit: number },
): Promise<Change[]> {
  const rows = await db
    .select()
    .from(recordChanges)
    .where(
      and(
        eq(recordChanges.spaceId, spaceId),
        eq(recordChanges.type, page.type),
        lt(recordChanges.version, page.beforeVersion),
        isVisibleTo(userId),
      ),
    )
    .orderBy(desc(recordChanges.version))
    .limit(page.limit);
  return rows.map((row) => toChange(row, userId));
}

export async function findVisibleRecord<Type extends RecordType>(
  db: Executor,
  { spaceId, userId }: Reader,
  type: Type,
  recordId: string,
): Promise<RecordOf<Type> | undefined> {
  const [row] = await db
    .select({ record: recordChanges.record })
    .from(recordChanges)
    .where(
      and(
        eq(recordChanges.spaceId, spaceId),
        eq(recordChanges.type, type),
        eq(recordChanges.recordId, recordId),
        isVisibleTo(userId),
      ),
    );
  return row?.record as RecordOf<Type> | undefined;
}

/** Returns those of `keys` that the user has ever been able to read, deleted ones included. */
export function listKnownKeys(
  db: Executor,
  { spaceId, userId }: Reader,
  keys: { type: RecordType; id: string }[],
) {
  return db
    .select({ type: recordChanges.type, id: recordChanges.recordId })
    .from(recordChanges)
    .where(
      and(
        eq(recordChanges.spaceId, spaceId),
        inArray(recordChanges.type, [...new Set(keys.map((key) => key.type))]),
        inArray(
          recordChanges.recordId,
          keys.map((key) => key.id),
        ),
        includesUser(recordChanges.pastAudience, userId),
      ),
    );
}
