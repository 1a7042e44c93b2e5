import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { REPORT_REASONS, REPORT_TARGET_TYPES } from '../../domain/safety.ts';
import type { MediaSummary } from '../../media/media.schemas.ts';
import { createCreatedAtColumn } from '../columns.ts';
import { createOwnerIdColumn } from './accounts.ts';
import { createSpaceIdColumn } from './spaces.ts';

/** A block holds in every space. */
export const blocks = pgTable(
  'block',
  {
    userId: createOwnerIdColumn(),
    blockedUserId: createOwnerIdColumn(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index().on(table.blockedUserId),
  ],
);

export const reports = pgTable(
  'report',
  {
    spaceId: createSpaceIdColumn(),
    id: uuid().notNull(),
    reporterId: uuid().notNull(),
    targetType: text({ enum: REPORT_TARGET_TYPES }).notNull(),
    targetId: uuid(),
    /** The reported person, or the author of the reported content. */
    reportedUserId: uuid(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    /** A copy of a reported message's content, for admins outside its chat. Erased with it. */
    messageBody: text(),
    messageMedia: jsonb().$type<MediaSummary>(),
    /** `open` is with the space's admins, and `forwarded` with the operator. */
    status: text({ enum: ['open', 'forwarded', 'closed'] }).notNull(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.spaceId, table.id] }),
    index().on(table.spaceId, table.status),
    index().on(table.reporterId, table.createdAt),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
