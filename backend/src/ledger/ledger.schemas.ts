import { z } from 'zod';

import { idSchema, timeZoneSchema } from '../domain/fields.ts';
import {
  amountMinorSchema,
  billNameSchema,
  categorySchema,
  currencySchema,
  entryDateSchema,
  entryKindSchema,
  MAX_BILL_DAY,
  monthSchema,
  noteSchema,
  splitsSchema,
} from '../domain/ledger.ts';
import { createEditSchema } from '../sync/write-schemas.ts';

/** These fields constrain one another, so an edit replaces them together, as `payment`. */
const billPaymentSchema = z.object({
  shared: z.boolean(),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  payerPersonId: idSchema,
  splits: splitsSchema,
});
const entryPaymentSchema = billPaymentSchema.extend({ kind: entryKindSchema });

const entryDetailsSchema = z.object({
  category: categorySchema,
  date: entryDateSchema,
  note: noteSchema.nullable(),
  receiptMediaId: idSchema.nullable(),
});

export const newEntrySchema = z
  .object({ id: idSchema, ...entryPaymentSchema.shape, ...entryDetailsSchema.shape })
  .meta({ id: 'NewLedgerEntry' });
export type NewEntry = z.infer<typeof newEntrySchema>;

export const entryEditSchema = createEditSchema(
  entryDetailsSchema.extend({ payment: entryPaymentSchema }).partial(),
).meta({ id: 'LedgerEntryEdit' });
export type EntryEdit = z.infer<typeof entryEditSchema>;

const billDetailsSchema = z.object({
  name: billNameSchema,
  category: categorySchema,
  dayOfMonth: z.int().min(1).max(MAX_BILL_DAY),
  zone: timeZoneSchema,
  active: z.boolean(),
});

export const newBillSchema = z
  .object({ id: idSchema, ...billPaymentSchema.shape, ...billDetailsSchema.shape })
  .meta({ id: 'NewRecurringBill' });
export type NewBill = z.infer<typeof newBillSchema>;

export const billEditSchema = createEditSchema(
  billDetailsSchema.extend({ payment: billPaymentSchema }).partial(),
).meta({ id: 'RecurringBillEdit' });
export type BillEdit = z.infer<typeof billEditSchema>;

/** Where `shared` is false, the month is in the caller's private ledger. */
export const ledgerMonthSchema = z
  .object({ shared: z.boolean(), month: monthSchema })
  .meta({ id: 'LedgerMonth' });
export type LedgerMonth = z.infer<typeof ledgerMonthSchema>;

export const budgetChangeSchema = z
  .object({
    ...ledgerMonthSchema.shape,
    currency: currencySchema,
    limitMinor: amountMinorSchema.nullable(),
  })
  .meta({ id: 'BudgetChange' });
export type BudgetChange = z.infer<typeof budgetChangeSchema>;
