import { isNotNull } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createSpaceIdColumn } from './spaces.ts';

/** One row per record: its latest published state, and who may read it. */
export const recordChanges = pgTable(
  'record_change',
  {
    spaceId: createSpaceIdColumn(),
    type: text().notNull(),
    recordId: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    /** The record that this one depends on, such as a message's chat. */
    parentId: text(),
    /** The users who may read the record; null means every member. */
    audience: uuid().array(),
    /** The users who could ever read the record, and so receive its tombstone; null means all. */
    pastAudience: uuid().array(),
    /** Null once the record is deleted. */
    record: jsonb().$type<object>(),
  },
  (table) => [
    primaryKey({ columns: [table.spaceId, table.type, table.recordId] }),
    index().on(table.spaceId, table.version),
    index().on(table.spaceId, table.type, table.version),
    index().on(table.spaceId, table.parentId).where(isNotNull(table.parentId)),
  ],
);

/** The result of each write by its idempotency key, so that a retry is answered and not reapplied. */
export const appliedMutations = pgTable(
  'applied_mutation',
  {
    spaceId: createSpaceIdColumn(),
    userId: uuid().notNull(),
    idempotencyKey: text().notNull(),
    recordId: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.spaceId, table.userId, table.idempotencyKey] })],
);
