import { z } from 'zod';

import { idSchema, instantSchema } from '../domain/fields.ts';
import { categorySchema, entryKindSchema, splitsSchema } from '../domain/ledger.ts';
import { mediaSummarySchema } from '../media/media.schemas.ts';

const paymentFields = {
  id: idSchema,
  ownerId: idSchema,
  shared: z.boolean(),
  amountMinor: z.int(),
  currency: z.string(),
  category: categorySchema,
  payerPersonId: idSchema,
  splits: splitsSchema,
};

const ledgerMonthFields = {
  id: z.string(),
  /** 'shared', or the user ID of a private ledger's owner. */
  ledgerKey: z.string(),
  month: z.string(),
};

/** Record schemas by type, in first-load order. */
export const LEDGER_RECORDS = {
  budget: z
    .object({ ...ledgerMonthFields, currency: z.string(), limitMinor: z.int().nullable() })
    .meta({ id: 'Budget' }),
  closedMonth: z
    .object({
      ...ledgerMonthFields,
      budgetLimits: z.array(z.object({ currency: z.string(), limitMinor: z.int() })),
      closedBy: idSchema,
      closedAt: instantSchema,
    })
    .meta({ id: 'ClosedMonth' }),
  recurringBill: z
    .object({
      ...paymentFields,
      name: z.string(),
      dayOfMonth: z.int(),
      zone: z.string(),
      active: z.boolean(),
      nextDate: z.string(),
    })
    .meta({ id: 'RecurringBill' }),
  ledgerEntry: z
    .object({
      ...paymentFields,
      kind: entryKindSchema,
      date: z.string(),
      note: z.string().nullable(),
      receipt: mediaSummarySchema.nullable(),
      recurringBillId: idSchema.nullable(),
      createdAt: instantSchema,
    })
    .meta({ id: 'LedgerEntry' }),
};

/** The one visibility rule of every ledger record: a private ledger reaches only its owner. */
export function getLedgerAudience(ledgerKey: string): string[] | null {
  return ledgerKey === 'shared' ? null : [ledgerKey];
}
