import { getClosedMonthId } from '@domain/ledger';
import { getMonthOfDate } from '@domain/local-date';
import { useRecord } from '@src/hooks/sync/useRecords';

import { useLedgerKey } from './useLedgerKey';

/** Whether the month of `entry` is closed in its ledger. */
export function useIsMonthClosed(entry: { shared: boolean; date: string } | null): boolean {
  const ledgerKey = useLedgerKey(entry?.shared ?? true);
  const id = entry && getClosedMonthId(ledgerKey, getMonthOfDate(entry.date));
  return Boolean(useRecord('closedMonth', id).data);
}
