import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type {
  Memo,
  MemoEvent,
  MemoSubscription,
  OccurrenceState,
} from '../../domain/memos/memo-records.ts';
import type { FieldStamps } from '../../sync/field-merge.ts';
import { createInstantColumn } from '../columns.ts';
import { createSpaceIdColumn } from './spaces.ts';

function createVersionColumn() {
  return bigint({ mode: 'number' }).notNull();
}

/** `record` is the value that the rules in `domain/memos/` take and return. */
export const memos = pgTable(
  'memo',
  {
    id: uuid().primaryKey(),
    spaceId: createSpaceIdColumn(),
    authorId: uuid().notNull(),
    record: jsonb().$type<Memo>().notNull(),
    /** Keyed by `series`, or by the date of a "this one" edit. */
    fieldStamps: jsonb().$type<Record<string, FieldStamps>>().notNull().default({}),
    createdVersion: createVersionColumn(),
    /** The last change of when or whom the memo reminds. A device below it lacks a reminder. */
    scheduleVersion: createVersionColumn(),
    /** The last change of time. A device between `createdVersion` and it holds the old time. */
    movedVersion: createVersionColumn(),
    movedAt: createInstantColumn(),
    /** The reminder job has handled every reminder before this instant. */
    remindersHandledUntil: createInstantColumn().notNull(),
    reminderJobAt: createInstantColumn(),
    /** Set while the deletion can still be undone. */
    deletedAt: createInstantColumn(),
  },
  (table) => [
    index().on(table.spaceId, table.authorId),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);
export type MemoRow = typeof memos.$inferSelect;

function createMemoIdColumn() {
  return uuid()
    .notNull()
    .references(() => memos.id, { onDelete: 'cascade' });
}

export const occurrenceStates = pgTable(
  'occurrence_state',
  {
    memoId: createMemoIdColumn(),
    occurrenceDate: text().notNull(),
    record: jsonb().$type<OccurrenceState>().notNull(),
    version: createVersionColumn(),
  },
  (table) => [primaryKey({ columns: [table.memoId, table.occurrenceDate] })],
);
export type OccurrenceStateRow = typeof occurrenceStates.$inferSelect;

export const memoSubscriptions = pgTable(
  'memo_subscription',
  {
    memoId: createMemoIdColumn(),
    userId: uuid().notNull(),
    record: jsonb().$type<MemoSubscription>().notNull(),
    version: createVersionColumn(),
  },
  (table) => [primaryKey({ columns: [table.memoId, table.userId] }), index().on(table.userId)],
);
export type MemoSubscriptionRow = typeof memoSubscriptions.$inferSelect;

export const memoEvents = pgTable(
  'memo_event',
  {
    id: uuid().primaryKey(),
    memoId: createMemoIdColumn(),
    record: jsonb().$type<MemoEvent>().notNull(),
    /** The event is from, or from before, a time when the memo was private. */
    isAuthorOnly: boolean().notNull(),
  },
  (table) => [index().on(table.memoId)],
);
