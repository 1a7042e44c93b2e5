import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { saveChat, saveChatState } from '../../src/chat/chats.repository.ts';
import { publishMessage } from '../../src/chat/messages.repository.ts';
import { chats, messages, type ChatRow, type MessageRow } from '../../src/db/schema/chat.ts';
import { getFamilyChatId } from '../../src/domain/chat.ts';
import type { SpaceWrite } from '../../src/sync/space-write.ts';
import { SpaceWriter } from '../../src/sync/space-writer.ts';
import { insertRows, writeInBatches, type Generation } from './generation.ts';
import { getItem } from './random.ts';
import { MESSAGE_TEMPLATES, pickText } from './texts.ts';

const GROUP_NAMES = [
  'Parents',
  'Cousins',
  'Grandma’s care',
  'New Year plans',
  '兄弟姐妹',
  'School runs',
  'Recipes',
  'Football',
];
const UNREAD_COUNT = 3;

interface GeneratedChat extends Pick<ChatRow, 'id' | 'name' | 'memberIds'> {
  senderIds: string[];
  lastMessage?: MessageRow;
}

export async function generateMessages(generation: Generation): Promise<void> {
  const { spaceId, size, random, getService } = generation;
  const senderIds = generation.members.map(({ userId }) => userId);
  const familyChat = { id: getFamilyChatId(spaceId), name: null, memberIds: null, senderIds };
  const groups = Array.from({ length: size.groupCount }, (_, groupIndex) => {
    const memberIds = senderIds.filter((_, index) => index < 2 || random.hasChance(25));
    const name = getItem(GROUP_NAMES, groupIndex);
    return { id: randomUUID(), name, memberIds, senderIds: memberIds };
  });

  await writeInBatches(generation, size.messageCount, async (write, instants) => {
    const rows = instants.map((sentAt) => {
      const chat: GeneratedChat = random.hasChance(70) ? familyChat : random.pickItem(groups);
      chat.lastMessage = createMessage(generation, chat, sentAt);
      publishMessage(write, chat.lastMessage, chat.memberIds);
      return chat.lastMessage;
    });
    await insertRows(write.db, messages, rows);
  });
  await getService(SpaceWriter).applySystemWrite(spaceId, async (write) => {
    for (const chat of [familyChat, ...groups]) await saveChatWithStates(write, chat);
  });
}

function createMessage(
  { spaceId, random }: Generation,
  { id: chatId, senderIds, lastMessage }: GeneratedChat,
  sentAt: Date,
): MessageRow {
  const isRecalled = random.hasChance(0.5);
  return {
    spaceId,
    id: randomUUID(),
    chatId,
    sequence: (lastMessage?.sequence ?? 0) + 1,
    senderId: random.pickEarlyItem(senderIds),
    type: 'text',
    state: isRecalled ? 'recalled' : 'sent',
    body: isRecalled ? null : pickText(random, MESSAGE_TEMPLATES),
    media: null,
    waveform: null,
    replyToId: lastMessage && !isRecalled && random.hasChance(8) ? lastMessage.id : null,
    mentionedUserIds: [],
    nudgedUserId: null,
    sentAt,
  };
}

async function saveChatWithStates(write: SpaceWrite, chat: GeneratedChat): Promise<void> {
  const spaceId = write.space.id;
  const lastSequence = chat.lastMessage?.sequence ?? 0;
  await saveChat(write, chat);
  await write.db
    .update(chats)
    .set({ lastSequence })
    .where(and(eq(chats.spaceId, spaceId), eq(chats.id, chat.id)));
  for (const userId of chat.senderIds) {
    await saveChatState(write, {
      spaceId,
      chatId: chat.id,
      userId,
      firstSequence: 1,
      readSequence: Math.max(lastSequence - UNREAD_COUNT, 0),
      isMuted: false,
    });
  }
}
