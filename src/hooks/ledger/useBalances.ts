import { planRepayments } from '@domain/ledger-balances';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { useIsSpaceLoaded } from '@src/hooks/sync/useSyncStatus';
import { listBalances } from '@src/store/ledger/ledgerQueries';

/** The shared ledger's balances over all time. They wait for the first load, since a part would mislead. */
export function useBalances() {
  return useSpaceQuery({
    key: ['balances'],
    topics: ['ledgerEntry'],
    isEnabled: useIsSpaceLoaded('ledgerEntry'),
    readData: async (reader) => {
      const balances = await listBalances(reader);
      return { balances, repayments: planRepayments(balances) };
    },
  });
}
