import { getChatStateId, UNREAD_SCAN_LIMIT } from '@domain/chat';
import { countsAsUnread, type ChatViewer } from '@src/models/chat/messageRules';
import type { RecordReader } from '@src/store/recordReader';
import type { StoredRecord } from '@src/store/records';

import { formatSequenceKey, UNSENT_KEY_PREFIX } from './indexers';

export interface ChatSummary {
  chat: StoredRecord<'chat'>;
  isMuted: boolean;
  lastMessage: StoredRecord<'message'> | null;
  unreadCount: number;
  hasUnreadMention: boolean;
}

export const CHAT_SUMMARY_TOPICS = ['block', 'chat', 'chatState', 'message'] as const;

export async function readChatViewer(reader: RecordReader, userId: string): Promise<ChatViewer> {
  const blocks = await reader.listRecords('block');
  return { userId, blockedUserIds: blocks.map((block) => block.blockedUserId) };
}

/** Returns the `sequence` of the chat's latest delivered message, or 0 without one. */
export async function readLastSequence(reader: RecordReader, chatId: string): Promise<number> {
  const [message] = await reader.listRecords('message', {
    groupKeys: [chatId],
    sortBefore: UNSENT_KEY_PREFIX,
    order: 'desc',
    limit: 1,
  });
  return message?.sequence ?? 0;
}

async function readChatSummary(
  reader: RecordReader,
  chat: StoredRecord<'chat'>,
  state: StoredRecord<'chatState'> | undefined,
  viewer: ChatViewer,
): Promise<ChatSummary> {
  const newestFirst = { groupKeys: [chat.id], order: 'desc' } as const;
  const [lastMessage = null] = await reader.listRecords('message', {
    ...newestFirst,
    condition: [
      `data ->> 'state' != 'erased' and data ->> 'senderId' not in (select value from json_each(?))`,
      JSON.stringify(viewer.blockedUserIds),
    ],
    limit: 1,
  });
  // An unsent message has `sequence` 0, and can follow unread ones.
  const lastSequence = lastMessage?.sequence || Infinity;
  const messagesPastCursor =
    state && lastSequence > state.readSequence
      ? await reader.listRecords('message', {
          ...newestFirst,
          sortFrom: formatSequenceKey(state.readSequence + 1),
          limit: UNREAD_SCAN_LIMIT,
        })
      : [];
  const unreadMessages = messagesPastCursor.filter((message) => countsAsUnread(message, viewer));
  return {
    chat,
    isMuted: state?.isMuted ?? false,
    lastMessage,
    unreadCount: unreadMessages.length,
    hasUnreadMention: unreadMessages.some((message) =>
      message.mentionedUserIds.includes(viewer.userId),
    ),
  };
}

/** Lists the user's chats, the most recently active first. */
export async function listChatSummaries(
  reader: RecordReader,
  userId: string,
): Promise<ChatSummary[]> {
  const viewer = await readChatViewer(reader, userId);
  const chats = await reader.listRecords('chat');
  const states = await reader.listRecords('chatState', {
    ids: chats.map(({ id }) => getChatStateId(id, userId)),
  });
  const statesByChatId = new Map(states.map((state) => [state.chatId, state]));
  const summaries = await Promise.all(
    chats.map((chat) => readChatSummary(reader, chat, statesByChatId.get(chat.id), viewer)),
  );
  const getActivityMs = ({ chat, lastMessage }: ChatSummary) =>
    Date.parse(lastMessage?.sentAt ?? chat.createdAt);
  return summaries.sort((a, b) => getActivityMs(b) - getActivityMs(a));
}
