import type { ClosedMonth, LedgerEntry } from '@src/lib/api/generated';

import { MEI, WEI } from './fakeFamily';

/** Groceries for £20.00 that Mei paid on 12 January 2027. */
export function createLedgerEntry(values: Partial<LedgerEntry> = {}): LedgerEntry {
  return {
    id: crypto.randomUUID(),
    ownerId: MEI.userId,
    shared: true,
    kind: 'expense',
    amountMinor: 2000,
    currency: 'GBP',
    category: 'groceries',
    date: '2027-01-12',
    note: null,
    payerPersonId: MEI.personId,
    splits: [],
    receipt: null,
    recurringBillId: null,
    createdAt: '2027-01-12T09:00:00.000Z',
    ...values,
  };
}

/** Mei and Wei with `amountMinor` each. */
export function createCoupleSplits(amountMinor: number): LedgerEntry['splits'] {
  return [MEI, WEI].map(({ personId }) => ({ personId, amountMinor, shareCount: 1 }));
}

export function createClosedMonth(month: string): ClosedMonth {
  const closedAt = '2027-01-12T09:00:00.000Z';
  return {
    id: `shared:${month}`,
    ledgerKey: 'shared',
    month,
    budgetLimits: [],
    closedBy: WEI.userId,
    closedAt,
  };
}
