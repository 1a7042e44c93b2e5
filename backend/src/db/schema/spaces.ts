import {
  bigint,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { AuditAction } from '../../audit/audit-actions.ts';
import { PLAN_NAMES } from '../../domain/plans.ts';
import { ROLES } from '../../domain/spaces.ts';
import type { MediaSummary } from '../../media/media.schemas.ts';
import { createCreatedAtColumn, createInstantColumn } from '../columns.ts';

export const spaces = pgTable('space', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  coverPreset: smallint().notNull(),
  /** Shown in place of the preset. */
  coverPhoto: jsonb().$type<MediaSummary>(),
  creatorId: uuid().notNull(),
  currency: text().notNull(),
  plan: text({ enum: PLAN_NAMES }).notNull().default('free'),
  planExpiresAt: createInstantColumn(),
  storageUsedBytes: bigint({ mode: 'number' }).notNull().default(0),
  inviteCode: text().notNull().unique(),
  /** The version of the latest change, incremented under this row's lock. */
  version: bigint({ mode: 'number' }).notNull().default(0),
  /** Replaced after a database restore, which invalidates every device's cursor. */
  epoch: uuid().notNull().defaultRandom(),
  createdAt: createCreatedAtColumn(),
});
export type SpaceRow = typeof spaces.$inferSelect;

export function createSpaceIdColumn() {
  return uuid()
    .notNull()
    .references(() => spaces.id, { onDelete: 'cascade' });
}

/** `userId` has no foreign key: the row outlives the account, so that shared records keep an author. */
export const memberships = pgTable(
  'membership',
  {
    spaceId: createSpaceIdColumn(),
    userId: uuid().notNull(),
    personId: uuid().notNull(),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: ['active', 'removed'] }).notNull(),
    joinedAt: createCreatedAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.spaceId, table.userId] }), index().on(table.userId)],
);
export type MembershipRow = typeof memberships.$inferSelect;

export const auditEntries = pgTable(
  'audit_log',
  {
    id: uuid().primaryKey().defaultRandom(),
    spaceId: createSpaceIdColumn(),
    /** Null for an action that no member took, such as the operator's. */
    actorId: uuid(),
    action: text().$type<AuditAction>().notNull(),
    targetId: text(),
    details: jsonb().$type<Record<string, string>>().notNull().default({}),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [index().on(table.spaceId, table.createdAt)],
);
