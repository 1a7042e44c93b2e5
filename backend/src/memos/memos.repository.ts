import { and, eq } from 'drizzle-orm';

import { getSingleRow, type Executor } from '../db/database.ts';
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

export async function findMemoRow(
  db: Executor,
  spaceId: string,
  memoId: string,
): Promise<MemoRow | undefined> {
  const [row] = await db
    .select()
    .from(memos)
    .where(and(eq(memos.spaceId, spaceId), eq(memos.id, memoId)));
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

export async function insertMemo(write: SpaceWrite, memo: Memo): Promise<MemoRow> {
  const version = write.nextVersion;
  const [row] = await write.db
    .insert(memos)
    .values({
      id: memo.id,
      spaceId: write.space.id,
      authorId: memo.authorId,
      record: memo,
      createdVersion: version,
      scheduleVersion: version,
      movedVersion: version,
      remindersHandledUntil: write.now,
    })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new ApiError('ALREADY_EXISTS', `memoId ${memo.id} exists`);
  publishMemo(write, memo);
  return row;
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
