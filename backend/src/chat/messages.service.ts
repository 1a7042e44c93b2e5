import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { Database } from '../db/database.ts';
import type { ChatRow } from '../db/schema/chat.ts';
import { NUDGE_INTERVAL_MS } from '../domain/chat.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import type { WriteContext } from '../http/request-context.ts';
import { attachMedia } from '../media/media-references.ts';
import { MEDIA_KINDS } from '../media/media.schemas.ts';
import { hasBlocked } from '../safety/blocks.repository.ts';
import { findVisibleRecord } from '../sync/changes.repository.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import type { HistoryQuery, NewMessage } from './chat.schemas.ts';
import {
  getChatState,
  getJoinedChat,
  listChatStates,
  type ChatReader,
} from './chats.repository.ts';
import { findMessageChanges, listMessageChanges } from './message-history.repository.ts';
import { enqueueMessageNotification } from './message-notifier.ts';
import { hasNudgedSince, insertMessage, type MessageContent } from './messages.repository.ts';

@Injectable()
export class MessagesService {
  constructor(
    private readonly database: Database,
    private readonly writer: SpaceWriter,
  ) {}

  /** Runs a fixed number of statements, each by key, whatever the chat's length and member count. */
  sendMessage(context: WriteContext, chatId: string, input: NewMessage) {
    const { id, body, mediaId, waveform, replyToId, mentionedUserIds } = input;
    return this.writer.applyWrite(context, async (write) => {
      const chat = await getJoinedChat(write.db, context, chatId);
      if (replyToId) await assertMessageInChat(write, replyToId, chatId);
      const media = mediaId
        ? await attachMedia(write, { type: 'message', id }, mediaId, MEDIA_KINDS)
        : null;
      await appendMessage(write, chat, {
        id,
        type: media?.kind ?? 'text',
        body,
        media,
        waveform: media?.kind === 'voice' ? waveform : null,
        replyToId,
        mentionedUserIds: await filterChatMembers(write, chatId, mentionedUserIds),
      });
      return id;
    });
  }

  /** A nudge to someone who has blocked the sender is acknowledged and dropped. */
  sendNudge(context: WriteContext, chatId: string, nudgedUserId: string) {
    const { spaceId, userId } = context;
    if (nudgedUserId === userId) {
      throw new ApiError('INVALID_INPUT', `nudgedUserId ${nudgedUserId} equals userId`);
    }
    return this.writer.applyWrite(context, async (write) => {
      const chat = await getJoinedChat(write.db, context, chatId);
      await getChatState(write.db, { spaceId, userId: nudgedUserId }, chatId);
      const intervalStart = new Date(write.now.getTime() - NUDGE_INTERVAL_MS);
      if (await hasNudgedSince(write, nudgedUserId, intervalStart)) {
        throw new ApiError(
          'NUDGE_LIMIT',
          `nudgedUserId ${nudgedUserId} was nudged within ${NUDGE_INTERVAL_MS} ms`,
        );
      }
      const id = randomUUID();
      if (!(await hasBlocked(write.db, { userId: nudgedUserId, blockedUserId: userId }))) {
        await appendMessage(write, chat, { id, type: 'nudge', nudgedUserId });
      }
      return id;
    });
  }

  async listMessages(reader: ChatReader, chatId: string, query: HistoryQuery) {
    const { db } = this.database;
    const { lastSequence } = await getJoinedChat(db, reader, chatId);
    const beforeSequence = Math.min(query.beforeSequence ?? Infinity, lastSequence + 1);
    const range = { chatId, firstSequence: beforeSequence - query.limit, beforeSequence };
    return { changes: await listMessageChanges(db, reader, range) };
  }

  async getMessage(reader: ChatReader, messageId: string) {
    const [change] = await findMessageChanges(this.database.db, reader, [messageId]);
    return { changes: [requireFound(change, `messageId ${messageId}`)] };
  }
}

async function assertMessageInChat(write: MemberWrite, messageId: string, chatId: string) {
  const message = await findVisibleRecord(write.db, write.member, 'message', messageId);
  if (message?.chatId !== chatId) {
    throw new ApiError('NOT_FOUND', `replyToId ${messageId} was not found in chatId ${chatId}`);
  }
}

/** Drops a user who is not in the chat, since they may have left while the write was queued. */
async function filterChatMembers(write: MemberWrite, chatId: string, userIds: string[] = []) {
  if (userIds.length === 0) return userIds;
  const states = await listChatStates(write.db, write.space.id, chatId);
  return userIds.filter((userId) => states.some((state) => state.userId === userId));
}

async function appendMessage(write: MemberWrite, chat: ChatRow, content: MessageContent) {
  await insertMessage(write, chat, content);
  await enqueueMessageNotification(write, content.id);
}
