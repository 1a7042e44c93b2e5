import { randomUUID } from 'node:crypto';

import { eq, type SQL } from 'drizzle-orm';

import { createRowPlaceholders, prepareQuery } from '../db/prepared-query.ts';
import { memoEvents } from '../db/schema/memos.ts';
import type { Memo, MemoEvent } from '../domain/memos/memo-records.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';

type EventRow = typeof memoEvents.$inferSelect;
export type NewMemoEvent = Pick<MemoEvent, 'type'> & Partial<Omit<MemoEvent, 'id' | 'memoId'>>;

/** Events have their own parent, since a memo that becomes shared keeps its earlier ones hidden. */
function getHistoryParentId(memoId: string): string {
  return `${memoId}_history`;
}

export function publishEvent(
  write: SpaceWrite,
  memo: Memo,
  { record, isAuthorOnly }: EventRow,
): void {
  write.publishRecord('memoEvent', record, {
    audience: isAuthorOnly ? [memo.authorId] : null,
    parentId: getHistoryParentId(memo.id),
  });
}

const insertEventRow = prepareQuery('insert_memo_event', (db) =>
  db.insert(memoEvents).values(createRowPlaceholders(memoEvents)),
);

export async function appendEvent(
  write: MemberWrite,
  memo: Memo,
  event: NewMemoEvent,
  isAuthorOnly = memo.private,
): Promise<void> {
  const record: MemoEvent = {
    id: randomUUID(),
    memoId: memo.id,
    actorId: write.member.userId,
    at: write.now.toISOString(),
    scope: 'all',
    occurrenceDate: null,
    before: {},
    after: {},
    ...event,
  };
  const row = { id: record.id, memoId: memo.id, record, isAuthorOnly };
  await insertEventRow(write.db, row);
  publishEvent(write, memo, row);
}

export async function restrictHistoryToAuthor(write: SpaceWrite, memo: Memo): Promise<void> {
  await write.db
    .update(memoEvents)
    .set({ isAuthorOnly: true })
    .where(eq(memoEvents.memoId, memo.id));
  await write.setDependentAudience(getHistoryParentId(memo.id), [memo.authorId]);
}

export function hideHistory(write: SpaceWrite, memoId: string): Promise<void> {
  return write.setDependentAudience(getHistoryParentId(memoId), []);
}

export async function republishHistory(write: SpaceWrite, memo: Memo): Promise<void> {
  const rows = await write.db.select().from(memoEvents).where(eq(memoEvents.memoId, memo.id));
  for (const row of rows) publishEvent(write, memo, row);
}

/** `condition` must select only events in the write's space. */
export async function deleteEvents(write: SpaceWrite, condition: SQL | undefined): Promise<void> {
  const rows = await write.db.delete(memoEvents).where(condition).returning({ id: memoEvents.id });
  for (const { id } of rows) write.deleteRecord('memoEvent', id);
}
