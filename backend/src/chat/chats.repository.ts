import { and, eq, sql, type Placeholder } from 'drizzle-orm';

import { getSingleRow, type Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import { chats, chatStates, type ChatRow, type ChatStateRow } from '../db/schema/chat.ts';
import { getChatStateId } from '../domain/chat.ts';
import { requireFound } from '../errors/api-error.ts';
import { isInAudience } from '../sync/changes.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';

export interface ChatReader {
  spaceId: string;
  userId: string;
}

function isChat(spaceId: string | Placeholder, chatId: string | Placeholder) {
  return and(eq(chats.spaceId, spaceId), eq(chats.id, chatId));
}

function isChatState(spaceId: string | Placeholder, chatId: string | Placeholder, userId?: string) {
  return and(
    eq(chatStates.spaceId, spaceId),
    eq(chatStates.chatId, chatId),
    userId === undefined ? undefined : eq(chatStates.userId, userId),
  );
}

const CHAT_KEY = [sql.placeholder('spaceId'), sql.placeholder('chatId')] as const;

const selectChat = prepareQuery('find_chat', (db) =>
  db
    .select()
    .from(chats)
    .where(isChat(...CHAT_KEY)),
);

const selectChatStates = prepareQuery('list_chat_states', (db) =>
  db
    .select()
    .from(chatStates)
    .where(isChatState(...CHAT_KEY)),
);

const updateLastSequence = prepareQuery('increment_last_sequence', (db) =>
  db
    .update(chats)
    .set({ lastSequence: sql`${chats.lastSequence} + 1` })
    .where(isChat(...CHAT_KEY))
    .returning({ lastSequence: chats.lastSequence }),
);

export async function findChat(
  db: Executor,
  spaceId: string,
  chatId: string,
): Promise<ChatRow | undefined> {
  const [chat] = await selectChat(db, { spaceId, chatId });
  return chat;
}

/** Returns a chat that the user is in, or throws NOT_FOUND. */
export async function getJoinedChat(
  db: Executor,
  { spaceId, userId }: ChatReader,
  chatId: string,
): Promise<ChatRow> {
  const chat = await findChat(db, spaceId, chatId);
  const isJoined = chat && isInAudience(chat.memberIds, userId);
  return requireFound(isJoined ? chat : undefined, `chatId ${chatId}`);
}

/** Lists the chats that the user is in, each with the user's state. */
export function listJoinedChats(db: Executor, { spaceId, userId }: ChatReader) {
  return db
    .select({ chat: chats, state: chatStates })
    .from(chatStates)
    .innerJoin(chats, and(eq(chats.spaceId, chatStates.spaceId), eq(chats.id, chatStates.chatId)))
    .where(and(eq(chatStates.spaceId, spaceId), eq(chatStates.userId, userId)));
}

/** Inserts or updates a chat and publishes it to its members. */
export async function saveChat(
  write: SpaceWrite,
  { id, name, memberIds }: Pick<ChatRow, 'id' | 'name' | 'memberIds'>,
): Promise<ChatRow> {
  const rows = await write.db
    .insert(chats)
    .values({ spaceId: write.space.id, id, name, memberIds })
    .onConflictDoUpdate({ target: [chats.spaceId, chats.id], set: { name, memberIds } })
    .returning();
  const chat = getSingleRow(rows);
  const record = { ...chat, createdAt: chat.createdAt.toISOString() };
  write.publishRecord('chat', record, { audience: memberIds });
  return chat;
}

export async function deleteChat(write: SpaceWrite, chatId: string): Promise<void> {
  await write.db.delete(chats).where(isChat(write.space.id, chatId));
  write.deleteRecord('chat', chatId);
}

/** Returns the `sequence` of the chat's next message. */
export async function incrementLastSequence(write: SpaceWrite, chatId: string): Promise<number> {
  const rows = await updateLastSequence(write.db, { spaceId: write.space.id, chatId });
  return getSingleRow(rows).lastSequence;
}

export function listChatStates(db: Executor, spaceId: string, chatId: string) {
  return selectChatStates(db, { spaceId, chatId });
}

/** Returns the user's state in a chat that they are in, or throws NOT_FOUND. */
export async function getChatState(
  db: Executor,
  { spaceId, userId }: ChatReader,
  chatId: string,
): Promise<ChatStateRow> {
  const [state] = await db
    .select()
    .from(chatStates)
    .where(isChatState(spaceId, chatId, userId));
  return requireFound(state, `chatId ${chatId}`);
}

/** Inserts or replaces a user's state and publishes it to that user alone. */
export async function saveChatState(write: SpaceWrite, state: ChatStateRow): Promise<void> {
  await write.db
    .insert(chatStates)
    .values(state)
    .onConflictDoUpdate({
      target: [chatStates.spaceId, chatStates.chatId, chatStates.userId],
      set: state,
    });
  const id = getChatStateId(state.chatId, state.userId);
  write.publishRecord('chatState', { ...state, id }, { audience: [state.userId] });
}

export async function deleteChatState(
  write: SpaceWrite,
  chatId: string,
  userId: string,
): Promise<void> {
  await write.db.delete(chatStates).where(isChatState(write.space.id, chatId, userId));
  write.deleteRecord('chatState', getChatStateId(chatId, userId));
}
