import { index, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { LANGUAGES, THEME_NAMES } from '../../domain/fields.ts';
import { createCreatedAtColumn, createInstantColumn } from '../columns.ts';

export const users = pgTable('app_user', {
  id: uuid().primaryKey().defaultRandom(),
  accountId: text().notNull().unique(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  /** Names the profile photo in the media store. */
  photoId: uuid(),
  birthYear: smallint().notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  theme: text({ enum: THEME_NAMES }).notNull().default('modern'),
  timeZone: text().notNull(),
  createdAt: createCreatedAtColumn(),
});
export type UserRow = typeof users.$inferSelect;

/** For a row that belongs to one user and is erased with the account. */
export function createOwnerIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const identities = pgTable(
  'identity',
  {
    provider: text({ enum: ['apple', 'google'] }).notNull(),
    subject: text().notNull(),
    userId: createOwnerIdColumn(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const sessions = pgTable(
  'session',
  {
    id: uuid().primaryKey(),
    userId: createOwnerIdColumn(),
    tokenHash: text().notNull(),
    previousTokenHash: text(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const emailCodes = pgTable('email_code', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: smallint().notNull(),
  expiresAt: createInstantColumn().notNull(),
});

export const usedNonces = pgTable('used_nonce', {
  nonceHash: text().primaryKey(),
  expiresAt: createInstantColumn().notNull(),
});

export const rateLimits = pgTable('rate_limit', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: createInstantColumn().notNull(),
});
