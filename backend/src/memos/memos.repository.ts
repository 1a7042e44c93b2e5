import { and, eq, sql } from 'drizzle-orm';

import { getSingleRow, type Executor } from '../db/database.ts';
import { createRowPlaceholders, prepareQuery } from '../db/prepared-query.ts';
import { memos, type MemoRow } from '../db/schema/memos.ts';
import type { Memo } from '../domain/memos/memo-records.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import { isInAudience, type Audience } from '../sync/changes.repository.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';

/** The visibility rule of a memo, its occurrence states and its subscriptions. */
export function getMemoAudience(memo: Memo): Audience {
  return memo.private ? [memo.authorId] : null;
}

/** A queued write carries the device's time, which must not lie in the server's future. */
export function capAtWriteTime(write: SpaceWrite, instant: string | undefined): string {
  return new Date(
    Math.min(instant ? Date.parse(instant) : Infinity, write.now.getTime()),
  ).toISOString();
}

const isMemo = and(
  eq(memos.spaceId, sql.placeholder('spaceId')),
  eq(memos.id, sql.placeholder('memoId')),
);

const selectMemoRow = prepareQuery('find_memo', (db) => db.select().from(memos).where(isMemo));

const insertMemoRow = prepareQuery('insert_memo', (db) =>
  db.insert(memos).values(createRowPlaceholders(memos)).onConflictDoNothing(),
);

const updateReminderColumns = prepareQuery('update_memo_reminders', (db) => {
  const { remindersHandledUntil, reminderJobAt } = createRowPlaceholders(memos);
  return db.update(memos).set({ remindersHandledUntil, reminderJobAt }).where(isMemo);
});

export async function findMemoRow(
  db: Executor,
  spaceId: string,
  memoId: string,
): Promise<MemoRow | undefined> {
  const [row] = await selectMemoRow(db, { spaceId, memoId });
  return row;
}

/** Returns a deleted memo too. Another user's private memo is NOT_FOUND. */
export async function getVisibleMemoRow(
  db: Executor,
  { spaceId, userId }: { spaceId: string; userId: string },
  memoId: string,
): Promise<MemoRow> {
  const row = await findMemoRow(db, spaceId, memoId);
  const isVisible = row && isInAudience(getMemoAudience(row.record), userId);
  return requireFound(isVisible ? row : undefined, `memoId ${memoId}`);
}

export async function getLiveMemoRow(write: MemberWrite, memoId: string): Promise<MemoRow> {
  const row = await getVisibleMemoRow(write.db, write.member, memoId);
  if (row.deletedAt) throw new ApiError('RECORD_DELETED', `memoId ${memoId} is deleted`);
  return row;
}

/** The row of a memo that `write` is about to publish. */
export function buildMemoRow(write: SpaceWrite, memo: Memo): MemoRow {
  const version = write.nextVersion;
  return {
    id: memo.id,
    spaceId: write.space.id,
    authorId: memo.authorId,
    record: memo,
    fieldStamps: {},
    createdVersion: version,
    scheduleVersion: version,
    movedVersion: version,
    movedAt: null,
    remindersHandledUntil: write.now,
    reminderJobAt: null,
    deletedAt: null,
  };
}

export async function insertMemo(write: SpaceWrite, row: MemoRow): Promise<void> {
  const { rowCount } = await insertMemoRow(write.db, row);
  if (rowCount === 0) throw new ApiError('ALREADY_EXISTS', `memoId ${row.id} exists`);
  publishMemo(write, row.record);
}

export async function saveReminderProgress(
  write: SpaceWrite,
  memoId: string,
  values: Pick<MemoRow, 'remindersHandledUntil' | 'reminderJobAt'>,
): Promise<void> {
  await updateReminderColumns(write.db, { ...values, spaceId: write.space.id, memoId });
}

/** Publishes the memo when `values` holds `record`. */
export async function updateMemo(
  write: SpaceWrite,
  memoId: string,
  values: Partial<MemoRow>,
): Promise<MemoRow> {
  const rows = await write.db
    .update(memos)
    .set(values)
    .where(and(eq(memos.spaceId, write.space.id), eq(memos.id, memoId)))
    .returning();
  if (values.record) publishMemo(write, values.record);
  return getSingleRow(rows);
}

export function publishMemo(write: SpaceWrite, memo: Memo): void {
  write.publishRecord('memo', memo, { audience: getMemoAudience(memo) });
}
