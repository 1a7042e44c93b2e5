import { useRecords } from '@src/hooks/sync/useRecords';

import { useLedgerKey } from './useLedgerKey';

/** A ledger's recurring bills, by day of the month. */
export function useBills(shared: boolean) {
  return useRecords('recurringBill', { groupKeys: [useLedgerKey(shared)] });
}
