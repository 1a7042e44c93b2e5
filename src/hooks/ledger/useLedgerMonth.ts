import { shiftMonth } from '@domain/local-date';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import type { LedgerView } from '@src/models/ledger/ledgerView';
import {
  createMonthQuery,
  listSpendingRows,
  readMonthStatus,
} from '@src/store/ledger/ledgerQueries';

import { useLedgerKey } from './useLedgerKey';

/**
 * A month's entries, newest first, with its budgets and closing, and the spending of `monthCount`
 * months up to it. While another view is read, the previous one stays, named by `data.view`.
 */
export function useLedgerMonth(view: LedgerView, monthCount = 1) {
  const { month } = view;
  const ledgerKey = useLedgerKey(view.shared);
  return useSpaceQuery({
    key: ['ledgerMonth', ledgerKey, month, monthCount],
    topics: ['ledgerEntry', 'budget', 'closedMonth'],
    keepsPreviousData: true,
    readData: async (reader) => ({
      view,
      entries: await reader.listRecords('ledgerEntry', {
        ...createMonthQuery(ledgerKey, month),
        order: 'desc',
      }),
      spendingRows: await listSpendingRows(
        reader,
        ledgerKey,
        shiftMonth(month, 1 - monthCount),
        month,
      ),
      ...(await readMonthStatus(reader, ledgerKey, month)),
    }),
  });
}

export type LedgerMonthData = NonNullable<ReturnType<typeof useLedgerMonth>['data']>;
