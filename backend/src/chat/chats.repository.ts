import { and, arrayContains, eq, isNull, or, sql } from 'drizzle-orm';

import { getSingleRow, type Executor } from '../db/database.ts';
import { chats, chatStates, type ChatRow, type ChatStateRow } from '../db/schema/chat.ts';
import { getChatStateId } from '../domain/chat.ts';
import { requireFound } from '../errors/api-error.ts';
import type { SpaceWrite } from '../sync/space-write.ts';

export interface ChatReader {
  spaceId: string;
  userId: string;
}

function isChat(spaceId: string, chatId: string) {
  return and(eq(chats.spaceId, spaceId), eq(chats.id, chatId));
}

function isChatState(spaceId: string, chatId: string, userId?: string) {
  return and(
    eq(chatStates.spaceId, spaceId),
    eq(chatStates.chatId, chatId),
    userId === undefined ? undefined : eq(chatStates.userId, userId),
  );
}

function hasChatMember(userId: string) {
  return or(isNull(chats.memberIds), arrayContains(chats.memberIds, [userId]));
}

export async function findChat(
  db: Executor,
  spaceId: string,
  chatId: string,
): Promise<ChatRow | undefined> {
  const [chat] = await db.select().from(chats).where(isChat(spaceId, chatId));
  return chat;
}

/** Returns a chat that the user is in, or throws NOT_FOUND. */
export async function getJoinedChat(
  db: Executor,
  { spaceId, userId }: ChatReader,
  chatId: string,
): Promise<ChatRow> {
  const [chat] = await db
    .select()
    .from(chats)
    .where(and(isChat(spaceId, chatId), hasChatMember(userId)));
  return requireFound(chat, `chatId ${chatId}`);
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
  const rows = await write.db
    .update(chats)
    .set({ lastSequence: sql`${chats.lastSequence} + 1` })
    .where(isChat(write.space.id, chatId))
    .returning({ lastSequence: chats.lastSequence });
  return getSingleRow(rows).lastSequence;
}

export function listChatStates(db: Executor, spaceId: string, chatId: string) {
  return db.select().from(chatStates).where(isChatState(spaceId, chatId));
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
