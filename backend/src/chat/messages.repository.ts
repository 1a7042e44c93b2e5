import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions.ts';
import type { Executor } from '../db/database.ts';
import { createRowPlaceholders, prepareQuery } from '../db/prepared-query.ts';
import { messages, type ChatRow, type MessageRow } from '../db/schema/chat.ts';
import { recordChanges } from '../db/schema/sync.ts';
import { ApiError } from '../errors/api-error.ts';
import type { Audience } from '../sync/changes.repository.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import { incrementLastSequence } from './chats.repository.ts';
import { isMessageChange } from './message-history.repository.ts';

export type MessageContent = Omit<
  typeof messages.$inferInsert,
  'spaceId' | 'chatId' | 'sequence' | 'senderId' | 'state' | 'sentAt'
>;

export function publishMessage(write: SpaceWrite, message: MessageRow, audience: Audience): void {
  const record = { ...message, sentAt: message.sentAt.toISOString() };
  write.publishRecord('message', record, { audience, parentId: message.chatId });
}

const selectMessage = prepareQuery('find_message', (db) =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.spaceId, sql.placeholder('spaceId')),
        eq(messages.id, sql.placeholder('messageId')),
      ),
    ),
);

const insertMessageRow = prepareQuery('insert_message', (db) =>
  db.insert(messages).values(createRowPlaceholders(messages)).onConflictDoNothing(),
);

export async function findMessage(
  db: Executor,
  spaceId: string,
  messageId: string,
): Promise<MessageRow | undefined> {
  const [message] = await selectMessage(db, { spaceId, messageId });
  return message;
}

/** Appends a message. Its audience is the chat's present members, so later ones never see it. */
export async function insertMessage(
  write: MemberWrite,
  chat: ChatRow,
  content: MessageContent,
): Promise<void> {
  const message: MessageRow = {
    spaceId: write.space.id,
    id: content.id,
    chatId: chat.id,
    sequence: await incrementLastSequence(write, chat.id),
    senderId: write.member.userId,
    type: content.type,
    state: 'sent',
    body: content.body ?? null,
    media: content.media ?? null,
    waveform: content.waveform ?? null,
    replyToId: content.replyToId ?? null,
    mentionedUserIds: content.mentionedUserIds ?? [],
    nudgedUserId: content.nudgedUserId ?? null,
    sentAt: write.now,
  };
  const { rowCount } = await insertMessageRow(write.db, message);
  if (rowCount === 0) throw new ApiError('ALREADY_EXISTS', `messageId ${content.id} is in use`);
  publishMessage(write, message, chat.memberIds);
}

/** Updates the space's matching messages, publishes each to its audience and returns their IDs. */
export async function updateMessages(
  write: SpaceWrite,
  condition: SQL,
  values: Partial<MessageRow>,
): Promise<string[]> {
  const rows = await write.db
    .update(messages)
    .set(values)
    .where(and(eq(messages.spaceId, write.space.id), condition))
    .returning();
  const messageIds = rows.map(({ id }) => id);
  const changes = await write.db
    .select({ id: recordChanges.recordId, audience: recordChanges.audience })
    .from(recordChanges)
    .where(and(isMessageChange(write.space.id), isAnyOf(recordChanges.recordId, messageIds)));
  const audiences = new Map(changes.map(({ id, audience }) => [id, audience]));
  for (const message of rows) {
    const audience = audiences.get(message.id);
    if (audience !== undefined) publishMessage(write, message, audience);
  }
  return messageIds;
}

/** Deletes every message of a chat and returns their IDs. */
export async function deleteChatMessages(write: SpaceWrite, chatId: string): Promise<string[]> {
  const rows = await write.db
    .delete(messages)
    .where(and(eq(messages.spaceId, write.space.id), eq(messages.chatId, chatId)))
    .returning({ id: messages.id });
  for (const { id } of rows) write.deleteRecord('message', id);
  return rows.map(({ id }) => id);
}

export async function hasNudgedSince(
  write: MemberWrite,
  nudgedUserId: string,
  since: Date,
): Promise<boolean> {
  const isRecentNudge = and(
    eq(messages.spaceId, write.space.id),
    eq(messages.senderId, write.member.userId),
    eq(messages.nudgedUserId, nudgedUserId),
    gt(messages.sentAt, since),
  );
  return (await write.db.$count(messages, isRecentNudge)) > 0;
}
