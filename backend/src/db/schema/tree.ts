import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { RELATION_TYPES } from '../../domain/tree/family-graph.ts';
import { GENDERS } from '../../domain/tree/kin-path.ts';
import type { FieldStamps } from '../../sync/field-merge.ts';
import { createOwnerIdColumn } from './accounts.ts';
import { createSpaceIdColumn } from './spaces.ts';

export const persons = pgTable(
  'person',
  {
    id: uuid().primaryKey().defaultRandom(),
    spaceId: createSpaceIdColumn(),
    userId: uuid(),
    name: text().notNull(),
    gender: text({ enum: GENDERS }).notNull().default('unknown'),
    colorIndex: smallint().notNull(),
    /** A member's profile photo. */
    photoId: uuid(),
    birthMonth: smallint(),
    birthDay: smallint(),
    isLunarBirthday: boolean().notNull().default(false),
    isDeceased: boolean().notNull().default(false),
    isPlaceholder: boolean().notNull().default(false),
    /** The row outlives its place in the tree, since memos and ledger entries refer to it. */
    isRemoved: boolean().notNull().default(false),
    fieldStamps: jsonb().$type<FieldStamps>().notNull().default({}),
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
    type: text({ enum: RELATION_TYPES }).notNull(),
    fromPersonId: createPersonIdColumn(),
    toPersonId: createPersonIdColumn(),
    isFormer: boolean().notNull().default(false),
  },
  (table) => [index().on(table.spaceId)],
);

export const ageOrders = pgTable(
  'age_order',
  {
    id: uuid().primaryKey(),
    spaceId: createSpaceIdColumn(),
    olderPersonId: createPersonIdColumn(),
    youngerPersonId: createPersonIdColumn(),
  },
  (table) => [index().on(table.spaceId)],
);

/** What one user calls one person, in place of the computed address term. */
export const customTerms = pgTable(
  'custom_term',
  {
    spaceId: createSpaceIdColumn(),
    userId: createOwnerIdColumn(),
    personId: createPersonIdColumn(),
    term: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.personId] }), index().on(table.spaceId)],
);
