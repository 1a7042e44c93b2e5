import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { NotificationData } from '../../adapters/push-sender.ts';
import { createCreatedAtColumn, createInstantColumn } from '../columns.ts';
import { createOwnerIdColumn, sessions } from './accounts.ts';
import { createSpaceIdColumn } from './spaces.ts';

export const notifications = pgTable(
  'notification',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createOwnerIdColumn(),
    spaceId: createSpaceIdColumn(),
    recordId: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    data: jsonb().$type<NotificationData>().notNull(),
    /** Set on a row without text, which tells devices to take that erased notification down. */
    erasedId: uuid(),
    /** The user's sign-ins that have not acknowledged the row. */
    pendingSessionIds: uuid().array().notNull(),
    isAcknowledged: boolean().notNull().default(false),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.spaceId, table.recordId)],
);

/** What each signed-in device last said about the reminders that it holds. */
export const deviceReports = pgTable(
  'device_report',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: createOwnerIdColumn(),
    allowsNotifications: boolean().notNull(),
    coveredUntil: createInstantColumn().notNull(),
    /** By space ID, the version from which the device computed its schedule. */
    spaceVersions: jsonb().$type<Record<string, number>>().notNull(),
    reportedAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type DeviceReportRow = typeof deviceReports.$inferSelect;

/** A user without a row has the defaults. */
export const notificationSettings = pgTable('notification_setting', {
  userId: createOwnerIdColumn().primaryKey(),
  isEmailFallbackEnabled: boolean().notNull(),
});
