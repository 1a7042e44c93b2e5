import { getLedgerKey } from '@domain/ledger';
import { useSession } from '@src/hooks/auth/useSession';

/** The key of the shared ledger, or of the user's private one. */
export function useLedgerKey(shared: boolean): string {
  return getLedgerKey({ shared, ownerId: useSession().userId });
}
