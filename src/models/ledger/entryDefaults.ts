import type { Repayment } from '@domain/ledger-balances';
import { getDateInMonth, getMonthOfDate } from '@domain/local-date';
import { formatAmountText } from '@domain/money';
import type { LedgerEntry } from '@src/lib/api/generated';

import { createEmptyPaymentForm, toPaymentForm, type EntryForm } from './ledgerForms';
import type { LedgerView } from './ledgerView';
import { createRecipientSplit } from './splitDraft';

/** Dated today, or on the first of the month where `view` shows another one. */
export function createExpenseForm(
  { shared, month }: LedgerView,
  today: string,
  currency: string,
  payerPersonId: string,
): EntryForm {
  const date = month === getMonthOfDate(today) ? today : getDateInMonth(month, 1);
  return {
    ...createEmptyPaymentForm(shared, currency, payerPersonId),
    kind: 'expense',
    date,
    note: '',
    receipt: null,
  };
}

export function createRepaymentForm(
  { fromPersonId, toPersonId, amountMinor, currency }: Repayment,
  today: string,
): EntryForm {
  return {
    ...createEmptyPaymentForm(true, currency, fromPersonId),
    kind: 'repayment',
    amountText: formatAmountText(amountMinor, currency),
    split: createRecipientSplit(toPersonId),
    date: today,
    note: '',
    receipt: null,
  };
}

export function toEntryForm(entry: LedgerEntry): EntryForm {
  const { kind, date, note, receipt } = entry;
  return { ...toPaymentForm(entry), kind, date, note: note ?? '', receipt };
}

/** Returns the whole of `expense` to its payer, in the same split. */
export function createRefundForm(expense: LedgerEntry, today: string): EntryForm {
  return { ...toEntryForm(expense), kind: 'refund', date: today, receipt: null };
}
