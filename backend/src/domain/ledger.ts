import { z } from 'zod';
import { isCurrencyCode } from './currency.ts';
import { createTextSchema, idSchema } from './fields.ts';
import { addMonths, getDateInMonth, getMonthOfDate, isValidLocalDate } from './local-date.ts';
import { MAX_AMOUNT_MINOR, splitAmount, sumAmounts } from './money.ts';

export const LEDGER_CATEGORIES = [
  'groceries',
  'dining',
  'transport',
  'home',
  'utilities',
  'health',
  'education',
  'shopping',
  'leisure',
  'travel',
  'gifts',
  'other',
] as const;
export const ENTRY_KINDS = ['expense', 'refund', 'repayment'] as const;
export const MAX_NOTE_LENGTH = 200;
export const MAX_BILL_NAME_LENGTH = 100;
/** The last day that every month has. */
export const MAX_BILL_DAY = 28;
export const MAX_SHARE_COUNT = 99;
const MAX_SPLIT_COUNT = 100;

export type LedgerCategory = (typeof LEDGER_CATEGORIES)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const categorySchema = z.enum(LEDGER_CATEGORIES).meta({ id: 'LedgerCategory' });
export const entryKindSchema = z.enum(ENTRY_KINDS).meta({ id: 'LedgerEntryKind' });
export const currencySchema = z.string().refine(isCurrencyCode, 'not a circulating ISO 4217 code');
export const amountMinorSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);
export const monthSchema = z.string().regex(/^(19|20)\d{2}-(0[1-9]|1[0-2])$/);
export const entryDateSchema = z.string().refine(isValidLocalDate, 'invalidDate');
export const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH);
export const billNameSchema = createTextSchema(1, MAX_BILL_NAME_LENGTH);

export const splitSchema = z
  .object({
    personId: idSchema,
    amountMinor: z.int().min(0).max(MAX_AMOUNT_MINOR),
    /** The weight that `amountMinor` was derived from; `null` for an exact amount. */
    shareCount: z.int().min(1).max(MAX_SHARE_COUNT).nullable(),
  })
  .meta({ id: 'LedgerSplit' });
export const splitsSchema = z.array(splitSchema).max(MAX_SPLIT_COUNT);

export type Split = z.infer<typeof splitSchema>;

/**
 * The fields of an entry that move money. In a repayment, the payer sends the amount to the person
 * of the single split. In a refund, the payer receives it.
 */
export interface Payment {
  kind: EntryKind;
  amountMinor: number;
  currency: string;
  payerPersonId: string;
  splits: readonly Split[];
}

export function createWeightedSplits(
  amountMinor: number,
  shares: readonly { personId: string; shareCount: number }[],
): Split[] {
  const amountsMinor = splitAmount(
    amountMinor,
    shares.map((share) => share.shareCount),
  );
  return shares.map((share, index) => ({ ...share, amountMinor: amountsMinor[index] ?? 0 }));
}

/** Describes the first split rule that `payment` violates, or returns `null`. */
export function findSplitViolation(payment: Payment & { shared: boolean }): string | null {
  const { kind, amountMinor, payerPersonId, splits, shared } = payment;
  if (!shared && splits.length > 0) return 'splits must be empty when shared is false';
  if (kind === 'repayment' && (splits.length !== 1 || splits[0]?.personId === payerPersonId)) {
    return 'a repayment requires one split whose personId differs from payerPersonId';
  }
  if (new Set(splits.map((split) => split.personId)).size < splits.length) {
    return 'splits contain a duplicate personId';
  }
  const splitSum = sumAmounts(splits.map((split) => split.amountMinor));
  if (splits.length > 0 && splitSum !== amountMinor) {
    return `splits sum to ${splitSum}, not to amountMinor ${amountMinor}`;
  }
  return null;
}

/** A refund reduces spending, and a repayment is not spending. */
export function getSpendingMinor(payment: Pick<Payment, 'kind' | 'amountMinor'>): number {
  if (payment.kind === 'repayment') return 0;
  return payment.kind === 'refund' ? -payment.amountMinor : payment.amountMinor;
}

/** The author, the payer or an admin edits a shared entry or bill; only its owner a private one. */
export function canEditLedgerRecord(
  record: { shared: boolean; ownerId: string; payerPersonId: string },
  editor: { userId: string; personId: string; isAdmin: boolean },
): boolean {
  if (record.ownerId === editor.userId) return true;
  return record.shared && (editor.isAdmin || record.payerPersonId === editor.personId);
}

/** The first date, from `today` on, that falls on `dayOfMonth`. */
export function getNextBillDate(today: string, dayOfMonth: number): string {
  const date = getDateInMonth(getMonthOfDate(today), dayOfMonth);
  return date >= today ? date : addMonths(date, 1);
}

/** Names one ledger of a space: the shared one, or the private one of `ownerId`. */
export function getLedgerKey({ shared, ownerId }: { shared: boolean; ownerId: string }): string {
  return shared ? 'shared' : ownerId;
}

export function getClosedMonthId(ledgerKey: string, month: string): string {
  return `${ledgerKey}:${month}`;
}

export function getBudgetId(ledgerKey: string, month: string, currency: string): string {
  return `${ledgerKey}:${month}:${currency}`;
}

export interface BudgetLimit {
  currency: string;
  limitMinor: number;
}

/** Each currency's latest budget up to `month`. A `limitMinor` of `null` ends the carry-over. */
export function listBudgetLimits(
  budgets: readonly { month: string; currency: string; limitMinor: number | null }[],
  month: string,
): BudgetLimit[] {
  const limitByCurrency = new Map(
    budgets
      .filter((budget) => budget.month <= month)
      .sort((a, b) => a.month.localeCompare(b.month))
      .map((budget) => [budget.currency, budget.limitMinor]),
  );
  return [...limitByCurrency].flatMap(([currency, limitMinor]) =>
    limitMinor === null ? [] : [{ currency, limitMinor }],
  );
}
