import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { PushSender } from '../adapters/push-sender.ts';
import { isAnyOf } from '../db/conditions.ts';
import { Database, type Executor } from '../db/database.ts';
import type { ChatStateRow, MessageRow } from '../db/schema/chat.ts';
import { notifications } from '../db/schema/notifications.ts';
import { idSchema, type Language } from '../domain/fields.ts';
import { enqueueJob } from '../jobs/job-queue.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { eraseNotifications } from '../notifications/notifications.repository.ts';
import { listBlockerIds } from '../safety/blocks.repository.ts';
import { listActiveMembers } from '../spaces/memberships.repository.ts';
import { getSpace } from '../spaces/spaces.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { CHAT_TEXTS } from './chat.texts.ts';
import { findChat, listChatStates } from './chats.repository.ts';
import { findMessage } from './messages.repository.ts';

const NOTIFY_MESSAGE_JOB = {
  name: 'notify_message',
  payloadSchema: z.object({ spaceId: idSchema, messageId: idSchema }),
};

/** Notifying is a job, so that a send does not wait for one notification per member. */
export function enqueueMessageNotification(write: SpaceWrite, messageId: string): Promise<void> {
  return enqueueJob(write.db, NOTIFY_MESSAGE_JOB, { spaceId: write.space.id, messageId });
}

/** Only recent messages have stored notifications, so a long `messageIds` costs few statements. */
export async function eraseMessageNotifications(
  db: Executor,
  spaceId: string,
  messageIds: string[],
): Promise<void> {
  const rows = await db
    .selectDistinct({ recordId: notifications.recordId })
    .from(notifications)
    .where(and(eq(notifications.spaceId, spaceId), isAnyOf(notifications.recordId, messageIds)));
  for (const { recordId } of rows) await eraseNotifications(db, { spaceId, recordId });
}

@Injectable()
export class MessageNotifier implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobRunner,
    private readonly pushSender: PushSender,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(NOTIFY_MESSAGE_JOB, ({ spaceId, messageId }) =>
      this.notifyRecipients(spaceId, messageId),
    );
  }

  private async notifyRecipients(spaceId: string, messageId: string): Promise<void> {
    const { db } = this.database;
    const message = await findMessage(db, spaceId, messageId);
    if (message?.state !== 'sent') return;
    const chat = await findChat(db, spaceId, message.chatId);
    const title = chat?.name ?? (await getSpace(db, spaceId)).name;
    const members = await listActiveMembers(db, spaceId);
    const sender = members.find(({ userId }) => userId === message.senderId);
    if (!sender) return;

    const blockerIds = await listBlockerIds(db, message.senderId);
    const recipientIds = (await listChatStates(db, spaceId, message.chatId))
      .filter((state) => shouldNotify(state, message) && !blockerIds.includes(state.userId))
      .map((state) => state.userId);
    const data = { spaceId, type: 'message', id: messageId, chatId: message.chatId };
    await this.pushSender.sendNotifications(
      members
        .filter(({ userId }) => recipientIds.includes(userId))
        .map((recipient) => {
          const body = formatBody(message, sender.displayName, recipient);
          return { userId: recipient.userId, title, body, data };
        }),
    );

    // A recall that committed meanwhile could not erase the notifications stored after it.
    if ((await findMessage(db, spaceId, messageId))?.state !== 'sent') {
      await eraseMessageNotifications(db, spaceId, [messageId]);
    }
  }
}

function shouldNotify({ userId, isMuted, readSequence }: ChatStateRow, message: MessageRow) {
  const isAddressee =
    message.type === 'nudge' ? userId === message.nudgedUserId : userId !== message.senderId;
  return isAddressee && !isMuted && readSequence < message.sequence;
}

function formatBody(
  { type, body, mentionedUserIds }: MessageRow,
  senderName: string,
  recipient: { userId: string; language: Language },
): string {
  const texts = CHAT_TEXTS[recipient.language];
  if (type === 'nudge') return texts.formatNudge(senderName);
  const preview = type === 'text' ? (body ?? '') : texts[type];
  return mentionedUserIds.includes(recipient.userId)
    ? texts.formatMention(senderName, preview)
    : texts.formatMessage(senderName, preview);
}
