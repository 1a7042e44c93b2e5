import { z } from 'zod';

import {
  billNameSchema,
  categorySchema,
  entryDateSchema,
  entryKindSchema,
  noteSchema,
  type Split,
} from '@domain/ledger';
import { formatAmountText, parseAmount } from '@domain/money';
import type { MediaSummary, RecurringBill } from '@src/lib/api/generated';

import {
  createSplitDraft,
  EMPTY_SPLIT,
  findAmountError,
  hasSplitError,
  listSplits,
  type SplitDraft,
} from './splitDraft';

/** The fields that the entry and bill editors share. */
const paymentFormSchema = z.object({
  shared: z.boolean(),
  amountText: z.string(),
  currency: z.string(),
  category: categorySchema,
  payerPersonId: z.string(),
  split: z.custom<SplitDraft>(),
});
export type PaymentForm = z.infer<typeof paymentFormSchema>;

function validatePayment(
  { shared, amountText, currency, split }: PaymentForm,
  context: z.RefinementCtx,
): void {
  const amountError = findAmountError(amountText, currency);
  if (amountError) {
    context.addIssue({ code: 'custom', path: ['amountText'], message: amountError });
  } else if (shared && hasSplitError(split, parseAmount(amountText, currency) ?? 0, currency)) {
    context.addIssue({ code: 'custom', path: ['split'], message: 'mismatch' });
  }
}

export const entryFormSchema = paymentFormSchema
  .extend({
    kind: entryKindSchema,
    date: entryDateSchema,
    note: noteSchema,
    receipt: z.custom<MediaSummary | null>(),
  })
  .superRefine((form, context) => {
    validatePayment(form, context);
    if (form.kind === 'repayment' && form.split.participants[0]?.personId === form.payerPersonId) {
      context.addIssue({ code: 'custom', path: ['payerPersonId'], message: 'samePerson' });
    }
  });
export type EntryForm = z.infer<typeof entryFormSchema>;

export const billFormSchema = paymentFormSchema
  .extend({ name: billNameSchema, dayOfMonth: z.int(), active: z.boolean() })
  .superRefine(validatePayment);
export type BillForm = z.infer<typeof billFormSchema>;

interface PaymentFields {
  shared: boolean;
  amountMinor: number;
  currency: string;
  payerPersonId: string;
  splits: Split[];
}

export function createEmptyPaymentForm(
  shared: boolean,
  currency: string,
  payerPersonId: string,
): PaymentForm {
  return { shared, amountText: '', currency, category: 'other', payerPersonId, split: EMPTY_SPLIT };
}

export function toPaymentForm(record: PaymentFields & Pick<PaymentForm, 'category'>): PaymentForm {
  const { shared, amountMinor, currency, category, payerPersonId, splits } = record;
  const amountText = formatAmountText(amountMinor, currency);
  return {
    shared,
    amountText,
    currency,
    category,
    payerPersonId,
    split: createSplitDraft(splits, currency),
  };
}

export function toBillForm(bill: RecurringBill): BillForm {
  return {
    ...toPaymentForm(bill),
    name: bill.name,
    dayOfMonth: bill.dayOfMonth,
    active: bill.active,
  };
}

/** `form` must be valid. A private payment is its owner's alone, whatever the hidden fields hold. */
export function toPaymentFields(form: PaymentForm, ownPersonId: string): PaymentFields {
  const { shared, currency } = form;
  const amountMinor = parseAmount(form.amountText, currency) ?? 0;
  return {
    shared,
    amountMinor,
    currency,
    payerPersonId: shared ? form.payerPersonId : ownPersonId,
    splits: shared ? listSplits(form.split, amountMinor, currency) : [],
  };
}
