import { getLedgerKey } from '@domain/ledger';
import type { RecordIndexers } from '@src/store/records';

/** Every record is grouped by its ledger. An entry's `sortKey` starts with its date. */
export const LEDGER_INDEXERS: RecordIndexers = {
  ledgerEntry: (entry) => ({
    groupKey: getLedgerKey(entry),
    sortKey: `${entry.date} ${entry.createdAt}`,
  }),
  recurringBill: (bill) => ({
    groupKey: getLedgerKey(bill),
    sortKey: String(bill.dayOfMonth).padStart(2, '0'),
  }),
  budget: (budget) => ({ groupKey: budget.ledgerKey, sortKey: budget.month }),
};
