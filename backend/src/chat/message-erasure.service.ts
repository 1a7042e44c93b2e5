import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq, type SQL } from 'drizzle-orm';

import { eraseItemsSavedFromMessages } from '../album/album.repository.ts';
import { insertAuditEntry } from '../audit/audit.repository.ts';
import { messages, type MessageRow } from '../db/schema/chat.ts';
import { isWithinRecallWindow, RECALL_WINDOW_MS } from '../domain/chat.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import type { WriteContext } from '../http/request-context.ts';
import { releaseMedia } from '../media/media-references.ts';
import { closeTargetReports, eraseReportedContent } from '../safety/reports.repository.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { assertAdmin, assertPermitted } from '../spaces/permissions.ts';
import { findVisibleRecord } from '../sync/changes.repository.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { eraseMessageNotifications } from './message-notifier.ts';
import { updateMessages } from './messages.repository.ts';

const NO_ATTACHMENT = { media: null, waveform: null };

/** Recall, removal and the deletion of attachments. */
@Injectable()
export class MessageErasureService implements OnModuleInit {
  constructor(
    private readonly hooks: MembershipHooks,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.hooks.registerHook('eraseSharedContent', (write, userId) =>
      eraseMessages(write, eq(messages.senderId, userId), 'erased'),
    );
  }

  recallMessage(context: WriteContext, messageId: string) {
    return this.writer.applyWrite(context, async (write) => {
      const message = await getVisibleMessage(write, messageId);
      const isRecallable = message.senderId === context.userId && message.type !== 'nudge';
      assertPermitted(isRecallable, write.member);
      if (message.state !== 'sent') return messageId;
      if (!isWithinRecallWindow(new Date(message.sentAt), write.now)) {
        throw new ApiError(
          'RECALL_EXPIRED',
          `messageId ${messageId} was sent more than ${RECALL_WINDOW_MS} ms ago`,
        );
      }
      await eraseMessages(write, eq(messages.id, messageId), 'recalled');
      return messageId;
    });
  }

  removeMessage(context: WriteContext, messageId: string) {
    return this.writer.applyWrite(context, async (write) => {
      assertAdmin(write.member);
      await removeMessageAsAdmin(write, await getVisibleMessage(write, messageId));
      return messageId;
    });
  }

  /** An album item saved from the message keeps the file. */
  deleteAttachment(context: WriteContext, messageId: string) {
    return this.writer.applyWrite(context, async (write) => {
      const { senderId, media } = await getVisibleMessage(write, messageId);
      const isSender = senderId === context.userId;
      if (!isSender) assertAdmin(write.member);
      if (!media) return messageId;

      await updateMessages(write, eq(messages.id, messageId), NO_ATTACHMENT);
      await eraseReportedContent(write, [messageId]);
      await releaseMedia(write, 'message', [messageId]);
      if (!isSender) await insertAuditEntry(write, 'attachmentDeleted', senderId);
      return messageId;
    });
  }
}

/** Removes a message, logs it and closes its reports. The caller checks the admin's access. */
export async function removeMessageAsAdmin(
  write: MemberWrite,
  message: Pick<MessageRow, 'id' | 'senderId' | 'state'>,
): Promise<void> {
  if (message.state !== 'sent') return;
  await closeTargetReports(write, 'message', message.id);
  await eraseMessages(write, eq(messages.id, message.id), 'removed');
  await insertAuditEntry(write, 'messageRemoved', message.senderId);
}

async function getVisibleMessage(write: MemberWrite, messageId: string) {
  const message = await findVisibleRecord(write.db, write.member, 'message', messageId);
  return requireFound(message, `messageId ${messageId}`);
}

/** Erases the messages' content and every copy of it. The rows stay, so `sequence` has no gaps. */
async function eraseMessages(
  write: SpaceWrite,
  condition: SQL,
  state: MessageRow['state'],
): Promise<void> {
  const messageIds = await updateMessages(write, condition, {
    ...NO_ATTACHMENT,
    state,
    body: null,
    replyToId: null,
    mentionedUserIds: [],
  });
  await eraseItemsSavedFromMessages(write, messageIds);
  await eraseReportedContent(write, messageIds);
  await eraseMessageNotifications(write.db, write.space.id, messageIds);
  await releaseMedia(write, 'message', messageIds);
}
