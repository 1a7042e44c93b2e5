import { DAY_MS, getDatePart, MINUTE_MS } from '../local-date.ts';
import type { InstantRange } from '../recurrence.ts';
import { convertLocalToEpochMs, type Instant, toEpochMs } from '../time-zone.ts';
import {
  findNextOccurrence,
  listMemoOccurrences,
  type MemoOccurrence,
} from './memo-occurrences.ts';
import type { Memo, MemoDetails, MemoSubscription, OccurrenceState } from './memo-records.ts';
import { getOccurrenceDetails } from './memo-series.ts';

/** The wall-clock time, in the recipient's zone, that stands for the start of an all-day memo. */
export const ALL_DAY_REMINDER_TIME = '09:00';

/** The records from which a space's reminders follow. */
export interface ReminderSource {
  memos: readonly Memo[];
  states: readonly OccurrenceState[];
  subscriptions: readonly MemoSubscription[];
  /** Active members only, by the ID of their tree node. */
  userIdsByPersonId: ReadonlyMap<string, string>;
}

export interface ReminderRecipient {
  userId: string;
  zone: string;
}

export interface Reminder {
  occurrence: MemoOccurrence;
  /** Minutes before the start. Negative for a follow-up ("tell me if it isn't done"). */
  offsetMinutes: number;
  fireAt: string;
}

export function isFollowUp(reminder: Pick<Reminder, 'offsetMinutes'>): boolean {
  return reminder.offsetMinutes < 0;
}

/** The assignee, or the author where the assignee has no account or there is none. */
export function getDefaultRecipientId(
  memo: Memo,
  { assigneePersonId }: Pick<MemoDetails, 'assigneePersonId'>,
  userIdsByPersonId: ReadonlyMap<string, string>,
): string {
  return (assigneePersonId && userIdsByPersonId.get(assigneePersonId)) || memo.authorId;
}

/** Resolves one user's offsets, with the follow-up as a negative offset. */
function createOffsetResolver(source: ReminderSource, userId: string) {
  const subscriptionsByMemoId = new Map(
    source.subscriptions
      .filter((subscription) => subscription.userId === userId)
      .map((subscription) => [subscription.memoId, subscription]),
  );
  return (memo: Memo, details: Pick<MemoDetails, 'assigneePersonId' | 'reminderOffsets'>) => {
    if (memo.private && memo.authorId !== userId) return [];
    const subscription = subscriptionsByMemoId.get(memo.id);
    const isDefault = getDefaultRecipientId(memo, details, source.userIdsByPersonId) === userId;
    const offsets = subscription?.offsets ?? (isDefault ? details.reminderOffsets : []);
    return subscription?.followUpMinutes ? [...offsets, -subscription.followUpMinutes] : offsets;
  };
}

type OffsetResolver = ReturnType<typeof createOffsetResolver>;

/** Every offset that the user has for some part of the series. */
function listSeriesOffsets(memo: Memo, resolveOffsets: OffsetResolver): number[] {
  const exceptionDetails = memo.exceptions
    .filter(({ overrides }) => 'assigneePersonId' in overrides || overrides.reminderOffsets)
    .map(({ occurrenceDate }) => getOccurrenceDetails(memo, occurrenceDate));
  const variants = [memo, ...memo.revisions, ...exceptionDetails];
  return [...new Set(variants.flatMap((details) => resolveOffsets(memo, details)))];
}

function buildReminder(occurrence: MemoOccurrence, offsetMinutes: number, zone: string): Reminder {
  const { isAllDay, startLocal } = occurrence.details;
  const startMs = isAllDay
    ? convertLocalToEpochMs(`${getDatePart(startLocal)}T${ALL_DAY_REMINDER_TIME}`, zone)
    : toEpochMs(occurrence.startAt);
  const fireAt = new Date(startMs - offsetMinutes * MINUTE_MS).toISOString();
  return { occurrence, offsetMinutes, fireAt };
}

function compareReminders(left: Reminder, right: Reminder): number {
  return Number(left.fireAt > right.fireAt) - Number(left.fireAt < right.fireAt);
}

/** The recipient's reminders for one occurrence, ascending, whatever its status. */
export function listOccurrenceReminders(
  occurrence: MemoOccurrence,
  source: ReminderSource,
  { userId, zone }: ReminderRecipient,
): Reminder[] {
  return createOffsetResolver(source, userId)(occurrence.memo, occurrence.details)
    .map((offsetMinutes) => buildReminder(occurrence, offsetMinutes, zone))
    .sort(compareReminders);
}

/** The recipient's reminders and follow-ups for open occurrences that fire in `range`, ascending. */
export function listReminders(
  source: ReminderSource,
  { userId, zone }: ReminderRecipient,
  range: InstantRange,
): Reminder[] {
  const resolveOffsets = createOffsetResolver(source, userId);
  const offsets = new Set<number>([0]);
  const memos = source.memos.filter((memo) => {
    const seriesOffsets = listSeriesOffsets(memo, resolveOffsets);
    seriesOffsets.forEach((offset) => offsets.add(offset));
    return seriesOffsets.length > 0;
  });
  const startMs = toEpochMs(range.rangeStart);
  const endMs = toEpochMs(range.rangeEnd);
  return listMemoOccurrences(memos, source.states, {
    // An all-day occurrence starts at midnight, up to a day before its reminder time.
    rangeStart: startMs + Math.min(...offsets) * MINUTE_MS - DAY_MS,
    rangeEnd: endMs + Math.max(...offsets) * MINUTE_MS,
    viewerZone: zone,
  })
    .filter((occurrence) => occurrence.status === 'open')
    .flatMap((occurrence) =>
      resolveOffsets(occurrence.memo, occurrence.details).map((offsetMinutes) =>
        buildReminder(occurrence, offsetMinutes, zone),
      ),
    )
    .filter(({ fireAt }) => toEpochMs(fireAt) >= startMs && toEpochMs(fireAt) < endMs)
    .sort(compareReminders);
}

/**
 * An instant at or after `from` before which the recipient has no reminder, or `null` if none is
 * left. It is exact unless the series changes recipient or offsets, when it can be early.
 */
export function findNextReminderBound(
  source: ReminderSource,
  { userId, zone }: ReminderRecipient,
  from: Instant,
): string | null {
  const resolveOffsets = createOffsetResolver(source, userId);
  const fromMs = toEpochMs(from);
  const reminders = source.memos.flatMap((memo) =>
    listSeriesOffsets(memo, resolveOffsets).flatMap((offsetMinutes) => {
      const occurrence = findNextOccurrence(
        memo,
        source.states,
        { from: fromMs + offsetMinutes * MINUTE_MS - DAY_MS, viewerZone: zone },
        (candidate) =>
          candidate.status === 'open' &&
          toEpochMs(buildReminder(candidate, offsetMinutes, zone).fireAt) >= fromMs,
      );
      return occurrence ? buildReminder(occurrence, offsetMinutes, zone) : [];
    }),
  );
  return reminders.sort(compareReminders)[0]?.fireAt ?? null;
}
