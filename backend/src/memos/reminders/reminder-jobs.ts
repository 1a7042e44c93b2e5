import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { z } from 'zod';

import { Mailer } from '../../adapters/mailer.ts';
import { Database } from '../../db/database.ts';
import { findNextOccurrence, type MemoOccurrence } from '../../domain/memos/memo-occurrences.ts';
import {
  isFollowUp,
  listOccurrenceReminders,
  listReminders,
} from '../../domain/memos/memo-reminders.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import { JobRunner } from '../../jobs/job-runner.ts';
import {
  getNotificationSettings,
  listNotifiableDevices,
} from '../../notifications/devices.repository.ts';
import { hasAcknowledgedNotification } from '../../notifications/notifications.repository.ts';
import { isInAudience } from '../../sync/changes.repository.ts';
import type { SpaceWrite } from '../../sync/space-write.ts';
import { SpaceWriter } from '../../sync/space-writer.ts';
import { MemoNotifier } from '../memo-notifier.ts';
import { buildReminderMail, type ReminderMailKind } from '../memo.texts.ts';
import { findMemoRow, getMemoAudience } from '../memos.repository.ts';
import { hasOutdatedSchedule, isReminderCovered } from './coverage.ts';
import {
  findOpenOccurrence,
  loadReminderContext,
  MAX_LATENESS_MS,
  toRecipient,
  type ReminderContext,
} from './reminder-context.ts';
import {
  advanceReminderJob,
  MOVED_MEMO_JOB,
  PHONE_RESPONSE_TIMEOUT_MS,
  REMINDER_JOB,
  REMINDER_MAIL_JOB,
} from './reminder-queue.ts';

type MemoKey = z.infer<typeof REMINDER_JOB.payloadSchema>;
type MailPayload = z.infer<typeof REMINDER_MAIL_JOB.payloadSchema>;

/** The server's part in reminding: mail where no phone will ring, and follow-ups. */
@Injectable()
export class ReminderJobs implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobRunner,
    private readonly mailer: Mailer,
    private readonly notifier: MemoNotifier,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(REMINDER_JOB, (key) =>
      this.runWithMemo(key, (write, context) => this.deliverDueReminders(write, context)),
    );
    this.jobs.registerJob(MOVED_MEMO_JOB, ({ occurrenceDate, ...key }) =>
      this.runWithMemo(key, (write, context) => enqueueMovedMails(write, context, occurrenceDate)),
    );
    this.jobs.registerJob(REMINDER_MAIL_JOB, (payload) => this.sendReminderMail(payload));
  }

  /** Does nothing when the memo, or its whole space, has been erased since the job was queued. */
  private async runWithMemo(
    { spaceId, memoId }: MemoKey,
    handleMemo: (write: SpaceWrite, context: ReminderContext) => Promise<void>,
  ): Promise<void> {
    await this.writer.runTransaction(async (db, lockSpace) => {
      if (!(await findMemoRow(db, spaceId, memoId))) return;
      const write = await lockSpace(spaceId);
      const row = await findMemoRow(db, spaceId, memoId);
      if (row) await handleMemo(write, await loadReminderContext(db, row));
    });
  }

  /** The cursor advances in the same transaction, so each reminder is handled exactly once. */
  private async deliverDueReminders(write: SpaceWrite, context: ReminderContext): Promise<void> {
    const { row, members, source } = context;
    const handledUntilMs = row.remindersHandledUntil.getTime();
    const rangeEnd = Math.max(write.now.getTime() + 1, handledUntilMs);
    const range = { rangeStart: Math.max(handledUntilMs, rangeEnd - MAX_LATENESS_MS), rangeEnd };
    const devices = await listNotifiableDevices(
      write.db,
      members.map(({ userId }) => userId),
    );
    for (const member of members) {
      for (const reminder of listReminders(source, toRecipient(member), range)) {
        if (isFollowUp(reminder)) {
          this.notifier.notifyStillOpen(write, reminder.occurrence, member);
          await enqueueMail(write, 'followUp', reminder.occurrence, member.userId);
        } else if (!isReminderCovered(context, devices, member.userId, reminder)) {
          await enqueueMail(write, 'reminder', reminder.occurrence, member.userId);
        }
      }
    }
    await advanceReminderJob(write, context, new Date(rangeEnd));
  }

  /** Reads everything again, since the job may run late or be retried. */
  private async sendReminderMail(payload: MailPayload): Promise<void> {
    const { kind, spaceId, memoId, occurrenceDate, userId } = payload;
    const { db } = this.database;
    const enqueuedAt = new Date(payload.enqueuedAt);
    const row = await findMemoRow(db, spaceId, memoId);
    if (!row || !isInAudience(getMemoAudience(row.record), userId)) return;
    if (Date.now() - enqueuedAt.getTime() > MAX_LATENESS_MS) return;

    const context = await loadReminderContext(db, row);
    const member = context.members.find((candidate) => candidate.userId === userId);
    const occurrence = findOpenOccurrence(context, occurrenceDate);
    const { isEmailFallbackEnabled } = await getNotificationSettings(db, userId);
    if (!member || !occurrence || !isEmailFallbackEnabled) return;

    const filter = { spaceId, recordId: memoId, occurrenceDate, userId };
    if (kind === 'followUp' && (await hasAcknowledgedNotification(db, filter, enqueuedAt))) return;
    await this.mailer.sendMail({
      to: member.email,
      ...buildReminderMail(kind, occurrence, member),
    });
  }
}

/** A follow-up's mail waits, so that a phone can acknowledge the notification first. */
function enqueueMail(
  write: SpaceWrite,
  kind: ReminderMailKind,
  { memo, occurrenceDate }: MemoOccurrence,
  userId: string,
): Promise<void> {
  const enqueuedAt = write.now.toISOString();
  const payload = {
    kind,
    spaceId: write.space.id,
    memoId: memo.id,
    occurrenceDate,
    userId,
    enqueuedAt,
  };
  const delayMs = kind === 'followUp' ? PHONE_RESPONSE_TIMEOUT_MS : 0;
  return enqueueJob(write.db, REMINDER_MAIL_JOB, payload, {
    runAt: new Date(write.now.getTime() + delayMs),
  });
}

/** With no `occurrenceDate`, the mail gives the time of the next open occurrence. */
async function enqueueMovedMails(
  write: SpaceWrite,
  context: ReminderContext,
  occurrenceDate: string | null,
): Promise<void> {
  const { row, members, source } = context;
  const viewer = { from: write.now, viewerZone: row.record.zone };
  const occurrence =
    (occurrenceDate ? findOpenOccurrence(context, occurrenceDate) : null) ??
    findNextOccurrence(row.record, source.states, viewer, ({ status }) => status === 'open');
  if (!occurrence) return;
  const devices = await listNotifiableDevices(
    write.db,
    members.map(({ userId }) => userId),
  );
  for (const member of members) {
    const reminders = listOccurrenceReminders(occurrence, source, toRecipient(member));
    const isReminded = reminders.some((reminder) => !isFollowUp(reminder));
    if (isReminded && hasOutdatedSchedule(context, devices, member.userId)) {
      await enqueueMail(write, 'moved', occurrence, member.userId);
    }
  }
}
