import { useQuery } from '@tanstack/react-query';

import { useSession } from '@src/hooks/auth/useSession';
import { useBlocks } from '@src/hooks/safety/useBlocks';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { useRecord } from '@src/hooks/sync/useRecords';
import type { Message } from '@src/lib/api/generated';

/**
 * Returns a quote's original, and fetches one that is older than the device's history. Null while
 * the user cannot see it: its sender is blocked, or it precedes their joining the group.
 */
export function useQuotedMessage(messageId: string): Message | null {
  const { api, sync } = useSession();
  const spaceId = useSpaceId();
  const { blocksQuery, isBlocked } = useBlocks();
  const { data: message } = useRecord('message', messageId);

  useQuery({
    queryKey: ['quotedMessage', spaceId, messageId],
    enabled: message === null,
    retryOnMount: false,
    queryFn: async () => {
      const { changes } = await api.sendRequest('getMessage', { path: { spaceId, messageId } });
      await sync.storeChanges(spaceId, changes);
      return null;
    },
  });

  return message && blocksQuery.isSuccess && !isBlocked(message.senderId) ? message : null;
}
