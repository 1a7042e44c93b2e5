import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { MAX_HISTORY_PAGE_SIZE, UNREAD_SCAN_LIMIT } from '@domain/chat';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import type { ChatState } from '@src/lib/api/generated';
import { buildRoomRows, selectContiguousMessages } from '@src/models/chat/roomRows';
import { readChatViewer, readLastSequence } from '@src/store/chat/chatQueries';
import { formatSequenceKey } from '@src/store/chat/indexers';
import { RecordReader } from '@src/store/recordReader';

const PAGE_SIZE = 50;

/** Reads, once per visit, which messages were unread and where the first page starts. */
function useRoomOpening({ id: stateId, chatId }: ChatState, visitId: string) {
  return useSpaceQuery({
    key: ['roomOpening', visitId],
    topics: [],
    readData: async (reader) => {
      const lastSequence = await readLastSequence(reader, chatId);
      const state = await reader.findRecord('chatState', stateId);
      const readSequence = Math.max(state?.readSequence ?? 0, lastSequence - UNREAD_SCAN_LIMIT);
      const unreadRange = { firstSequence: readSequence + 1, lastSequence };
      return { unreadRange, startSequence: readSequence + 1 - PAGE_SIZE };
    },
  });
}

/** A room's rows from its latest message backwards, and the paging that extends them. */
export function useRoomMessages(state: ChatState) {
  const { chatId, firstSequence } = state;
  const { api, database, sync, userId } = useSession();
  const spaceId = useSpaceId();
  // In the query keys, so that the list's first position never comes from an earlier visit's cache.
  const [visitId] = useState(() => randomUUID());
  const openingQuery = useRoomOpening(state, visitId);
  const { startSequence = 0, unreadRange = { firstSequence: 1, lastSequence: 0 } } =
    openingQuery.data ?? {};
  const [pagedSequence, setPagedSequence] = useState(Infinity);
  const [pageStarts, setPageStarts] = useState<number[]>([]);
  const fromSequence = Math.min(startSequence, pagedSequence);

  const roomQuery = useSpaceQuery({
    key: ['room', visitId, fromSequence, firstSequence, unreadRange, pageStarts],
    topics: ['message', 'block'],
    isEnabled: openingQuery.isSuccess,
    keepsPreviousData: true,
    readData: async (reader) => {
      const viewer = await readChatViewer(reader, userId);
      const query = { groupKeys: [chatId], sortFrom: formatSequenceKey(fromSequence) };
      const messages = selectContiguousMessages(await reader.listRecords('message', query));
      const oldestSequence = messages[0]?.sequence ?? 0;
      const hasOlderMessages = oldestSequence > firstSequence;
      const rows = buildRoomRows(messages, viewer, { unreadRange, hasOlderMessages, pageStarts });
      const lastReceived = messages.findLast((message) => message.senderId !== userId);
      const lastReceivedSequence = lastReceived?.sequence ?? 0;
      return { rows, oldestSequence, hasOlderMessages, lastReceivedSequence };
    },
  });
  const oldestSequence = roomQuery.data?.oldestSequence ?? 0;

  /** Shows the history back to `sequence`, and fetches the pages that the device lacks. */
  const history = useMutation({
    mutationFn: async (sequence: number) => {
      const targetSequence = Math.max(sequence, firstSequence);
      setPagedSequence((current) => Math.min(current, targetSequence));
      setPageStarts((current) => [...current, oldestSequence]);
      const reader = new RecordReader(database, spaceId);
      for (let end = oldestSequence; end > targetSequence; end -= MAX_HISTORY_PAGE_SIZE) {
        const limit = Math.min(end - targetSequence, MAX_HISTORY_PAGE_SIZE);
        const storedCount = await reader.countRecords('message', {
          groupKeys: [chatId],
          sortFrom: formatSequenceKey(end - limit),
          sortBefore: formatSequenceKey(end),
        });
        if (storedCount === limit) continue;
        const { changes } = await api.sendRequest('listMessages', {
          path: { spaceId, chatId },
          query: { beforeSequence: end, limit },
        });
        await sync.storeChanges(spaceId, changes);
      }
    },
  });

  return {
    room: roomQuery.data,
    isError: openingQuery.isError || roomQuery.isError,
    refetch: () => void (openingQuery.isError ? openingQuery : roomQuery).refetch(),
    historyStatus: history.status,
    loadBackTo: history.mutateAsync,
    loadOlderPage() {
      if (roomQuery.data?.hasOlderMessages && !history.isPending)
        history.mutate(oldestSequence - PAGE_SIZE);
    },
  };
}
