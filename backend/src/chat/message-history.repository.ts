import { and, desc, eq, gte, inArray, lt } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { messages } from '../db/schema/chat.ts';
import { recordChanges } from '../db/schema/sync.ts';
import { UNREAD_SCAN_LIMIT } from '../domain/chat.ts';
import { isVisibleTo, toChange } from '../sync/changes.repository.ts';
import type { Change } from '../sync/record-types.ts';
import { listJoinedChats, type ChatReader } from './chats.repository.ts';

const FIRST_LOAD_MESSAGE_COUNT = 30;

interface SequenceRange {
  chatId: string;
  firstSequence: number;
  /** Exclusive. */
  beforeSequence: number;
}

export function isMessageChange(spaceId: string) {
  return and(eq(recordChanges.spaceId, spaceId), eq(recordChanges.type, 'message'));
}

/** Lists the messages of a range that the user can read, newest first. */
export async function listMessageChanges(
  db: Executor,
  reader: ChatReader,
  { chatId, firstSequence, beforeSequence }: SequenceRange,
): Promise<Change[]> {
  // Two statements by key: a join on the ID cast to text took longer as the chat grew.
  const messageRows = await db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.spaceId, reader.spaceId),
        eq(messages.chatId, chatId),
        gte(messages.sequence, firstSequence),
        lt(messages.sequence, beforeSequence),
      ),
    )
    .orderBy(desc(messages.sequence));
  const changes = await findMessageChanges(
    db,
    reader,
    messageRows.map(({ id }) => id),
  );
  const changesById = new Map(changes.map((change) => [change.id, change]));
  return messageRows.flatMap(({ id }) => changesById.get(id) ?? []);
}

/** Lists what a first load needs for each chat's preview, first screen and unread count. */
export async function listLatestMessageChanges(
  db: Executor,
  reader: ChatReader,
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const { chat, state } of await listJoinedChats(db, reader)) {
    const unreadCount = Math.min(chat.lastSequence - state.readSequence, UNREAD_SCAN_LIMIT);
    const beforeSequence = chat.lastSequence + 1;
    const firstSequence = beforeSequence - Math.max(unreadCount, FIRST_LOAD_MESSAGE_COUNT);
    const range = { chatId: chat.id, firstSequence, beforeSequence };
    changes.push(...(await listMessageChanges(db, reader, range)));
  }
  return changes;
}

/** Returns, in any order, those of the messages that the user can read. */
export async function findMessageChanges(
  db: Executor,
  { spaceId, userId }: ChatReader,
  messageIds: string[],
): Promise<Change[]> {
  const rows = await db
    .select()
    .from(recordChanges)
    .where(
      and(
        isMessageChange(spaceId),
        inArray(recordChanges.recordId, messageIds),
        isVisibleTo(userId),
      ),
    );
  return rows.map((row) => toChange(row, userId));
}
