import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { CHAT_SUMMARY_TOPICS, listChatSummaries } from '@src/store/chat/chatQueries';

/** Reads a space's chats with their last messages and unread counts. */
export function useChatSummaries(spaceId: string) {
  const { userId } = useSession();
  return useSpaceQuery({
    key: ['chatSummaries'],
    spaceId,
    topics: CHAT_SUMMARY_TOPICS,
    readData: (reader) => listChatSummaries(reader, userId),
  });
}
