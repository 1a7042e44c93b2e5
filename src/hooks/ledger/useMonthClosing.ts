import { useMutation } from '@tanstack/react-query';

import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import type { LedgerView } from '@src/models/ledger/ledgerView';

/** Closes or reopens a month, which needs a connection. */
export function useMonthClosing(view: LedgerView) {
  const { api, sync } = useSession();
  const spaceId = useSpaceId();
  return useMutation({
    mutationFn: async (operation: 'closeLedgerMonth' | 'reopenLedgerMonth') => {
      await api.sendRequest(operation, { path: { spaceId }, body: view });
      await sync.pullSpace(spaceId);
    },
  });
}
