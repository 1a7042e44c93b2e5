import { boolean, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { createSpaceIdColumn } from './spaces.ts';

export const persons = pgTable(
  'person',
  {
    id: uuid().primaryKey().defaultRandom(),
    spaceId: createSpaceIdColumn(),
    userId: uuid(),
    name: text().notNull(),
    gender: text({ enum: ['m', 'f', 'unknown'] })
      .notNull()
      .default('unknown'),
    colorIndex: smallint().notNull(),
    birthMonth: smallint(),
    birthDay: smallint(),
    isLunarBirthday: boolean().notNull().default(false),
    isDeceased: boolean().notNull().default(false),
    isPlaceholder: boolean().notNull().default(false),
  },
  (table) => [index().on(table.spaceId)],
);
export type PersonRow = typeof persons.$inferSelect;

function createPersonIdColumn() {
  return uuid()
    .notNull()
    .references(() => persons.id, { onDelete: 'cascade' });
}

/** For type `parent`, `fromPersonId` is the parent of `toPersonId`. */
export const relations = pgTable(
  'relation',
  {
    id: uuid().primaryKey().defaultRandom(),
    spaceId: createSpaceIdColumn(),
    type: text({ enum: ['parent', 'spouse', 'sibling'] }).notNull(),
    fromPersonId: createPersonIdColumn(),
    toPersonId: createPersonIdColumn(),
    isFormer: boolean().notNull().default(false),
  },
  (table) => [index().on(table.spaceId)],
);
