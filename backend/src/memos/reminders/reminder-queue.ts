import { z } from 'zod';

import type { Executor } from '../../db/database.ts';
import type { MemoRow } from '../../db/schema/memos.ts';
import { MINUTE_MS } from '../../domain/local-date.ts';
import type { MemoTarget } from '../../domain/memos/memo-edits.ts';
import type { Memo } from '../../domain/memos/memo-records.ts';
import { findNextReminderBound } from '../../domain/memos/memo-reminders.ts';
import { cancelJob, enqueueJob } from '../../jobs/job-queue.ts';
import { listActiveMembers } from '../../spaces/memberships.repository.ts';
import type { SpaceWrite } from '../../sync/space-write.ts';
import { REMINDER_MAIL_KINDS } from '../memo.texts.ts';
import { saveReminderProgress } from '../memos.repository.ts';
import {
  buildReminderContext,
  loadReminderContext,
  toRecipient,
  type ReminderContext,
} from './reminder-context.ts';

/** How long a connected phone has to report a change or a notification before mail is sent. */
export const PHONE_RESPONSE_TIMEOUT_MS = 2 * MINUTE_MS;

const memoKeySchema = z.object({ spaceId: z.string(), memoId: z.string() });

/** One job per memo, due at its next reminder for any recipient. */
export const REMINDER_JOB = { name: 'deliver_memo_reminders', payloadSchema: memoKeySchema };

export const MOVED_MEMO_JOB = {
  name: 'check_moved_memo',
  payloadSchema: memoKeySchema.extend({ occurrenceDate: z.string().nullable() }),
};

export const REMINDER_MAIL_JOB = {
  name: 'send_reminder_mail',
  payloadSchema: memoKeySchema.extend({
    kind: z.enum(REMINDER_MAIL_KINDS),
    userId: z.string(),
    occurrenceDate: z.string(),
    enqueuedAt: z.iso.datetime(),
  }),
};

function getReminderJobKey(memoId: string): string {
  return `memo_reminders:${memoId}`;
}

export function cancelReminderJob(db: Executor, memoId: string): Promise<void> {
  return cancelJob(db, getReminderJobKey(memoId));
}

function findNextJobTime({ members, source }: ReminderContext, from: Date): Date | null {
  const [nextAt] = members
    .flatMap((member) => findNextReminderBound(source, toRecipient(member), from) ?? [])
    .sort();
  return nextAt ? new Date(nextAt) : null;
}

function enqueueReminderJob(db: Executor, { spaceId, id }: MemoRow, runAt: Date): Promise<void> {
  return enqueueJob(
    db,
    REMINDER_JOB,
    { spaceId, memoId: id },
    { runAt, jobKey: getReminderJobKey(id) },
  );
}

/** Marks every reminder before `handledUntil` as handled, and sets the job for the next one. */
export async function advanceReminderJob(
  write: SpaceWrite,
  context: ReminderContext,
  handledUntil: Date,
): Promise<void> {
  const { row } = context;
  const runAt = findNextJobTime(context, handledUntil);
  await saveReminderProgress(write, row.id, {
    remindersHandledUntil: handledUntil,
    reminderJobAt: runAt,
  });
  if (runAt) await enqueueReminderJob(write.db, row, runAt);
  else if (row.reminderJobAt) await cancelReminderJob(write.db, row.id);
}

/**
 * Call after every write that can change the memo's reminders. Those already past are never sent.
 * A job that is due is left to run, since it has reminders to deliver and then advances itself.
 */
export async function scheduleReminderJob(write: SpaceWrite, row: MemoRow): Promise<void> {
  if (row.reminderJobAt && row.reminderJobAt <= write.now) return;
  await advanceReminderJob(write, await loadReminderContext(write.db, row), write.now);
}

/** Queues the job of a memo that is about to be inserted, and returns its `reminderJobAt`. */
export async function scheduleFirstReminderJob(
  write: SpaceWrite,
  row: MemoRow,
): Promise<Date | null> {
  const members = await listActiveMembers(write.db, row.spaceId);
  const context = buildReminderContext({ row, members, stateRows: [], subscriptionRows: [] });
  const runAt = findNextJobTime(context, write.now);
  if (runAt) await enqueueReminderJob(write.db, row, runAt);
  return runAt;
}

export function enqueueMovedMemoCheck(
  write: SpaceWrite,
  memo: Memo,
  { scope, occurrenceDate }: MemoTarget,
): Promise<void> {
  const payload = {
    spaceId: write.space.id,
    memoId: memo.id,
    occurrenceDate: scope === 'all' ? null : occurrenceDate,
  };
  return enqueueJob(write.db, MOVED_MEMO_JOB, payload, {
    runAt: new Date(write.now.getTime() + PHONE_RESPONSE_TIMEOUT_MS),
    jobKey: `moved_memo:${memo.id}:${payload.occurrenceDate}`,
  });
}
