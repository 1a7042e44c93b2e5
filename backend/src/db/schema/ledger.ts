import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  ENTRY_KINDS,
  LEDGER_CATEGORIES,
  type BudgetLimit,
  type Split,
} from '../../domain/ledger.ts';
import type { MediaSummary } from '../../media/media.schemas.ts';
import type { FieldStamps } from '../../sync/field-merge.ts';
import { createCreatedAtColumn, createInstantColumn } from '../columns.ts';
import { createSpaceIdColumn } from './spaces.ts';

function createPaymentColumns() {
  return {
    id: uuid().primaryKey().defaultRandom(),
    spaceId: createSpaceIdColumn(),
    ownerId: uuid().notNull(),
    shared: boolean().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    category: text({ enum: LEDGER_CATEGORIES }).notNull(),
    payerPersonId: uuid().notNull(),
    splits: jsonb().$type<Split[]>().notNull(),
    fieldStamps: jsonb().$type<FieldStamps>().notNull().default({}),
  };
}

export const ledgerEntries = pgTable(
  'ledger_entry',
  {
    ...createPaymentColumns(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    date: date().notNull(),
    note: text(),
    receipt: jsonb().$type<MediaSummary>(),
    recurringBillId: uuid(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [index().on(table.spaceId, table.ownerId)],
);
export type LedgerEntryRow = typeof ledgerEntries.$inferSelect;

export const recurringBills = pgTable(
  'recurring_bill',
  {
    ...createPaymentColumns(),
    name: text().notNull(),
    dayOfMonth: smallint().notNull(),
    zone: text().notNull(),
    active: boolean().notNull(),
    /** The due date in the first month without an entry. It advances with each posted entry. */
    nextDate: date().notNull(),
    /** The start of `nextDate` in `zone`. */
    nextPostAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.spaceId),
    index()
      .on(table.nextPostAt)
      .where(sql`active`),
  ],
);
export type RecurringBillRow = typeof recurringBills.$inferSelect;

function createLedgerMonthColumns() {
  return {
    spaceId: createSpaceIdColumn(),
    /** 'shared', or the user ID of a private ledger's owner. */
    ledgerKey: text().notNull(),
    month: text().notNull(),
  };
}

export const budgets = pgTable(
  'ledger_budget',
  {
    ...createLedgerMonthColumns(),
    currency: text().notNull(),
    limitMinor: bigint({ mode: 'number' }),
  },
  (table) => [
    primaryKey({ columns: [table.spaceId, table.ledgerKey, table.month, table.currency] }),
  ],
);

export const closedMonths = pgTable(
  'ledger_closed_month',
  {
    ...createLedgerMonthColumns(),
    /** The budgets at closing, which a later change to an earlier month leaves as they were. */
    budgetLimits: jsonb().$type<BudgetLimit[]>().notNull(),
    closedBy: uuid().notNull(),
    closedAt: createCreatedAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.spaceId, table.ledgerKey, table.month] })],
);
