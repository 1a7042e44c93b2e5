import { useMutation } from '@tanstack/react-query';

import { useSession } from '@src/hooks/auth/useSession';
import { useMutations } from '@src/hooks/sync/useOutbox';
import { listMutations } from '@src/store/outboxTable';

/** The writes that exist only on this device. `sending` resolves with whether none remains. */
export function useUnsentChanges() {
  const { database, sync } = useSession();
  const pendingCount = useMutations('pending').length;
  const failedCount = useMutations('failed').length;
  const sending = useMutation({
    async mutationFn() {
      await sync.syncNow();
      return (await listMutations(database, "state != 'acknowledged'")).length === 0;
    },
  });
  return { unsentCount: pendingCount + failedCount, failedCount, sending };
}
