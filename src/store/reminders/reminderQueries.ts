import { MINUTE_MS } from '@domain/local-date';
import { MAX_REMINDER_OFFSET_MINUTES } from '@domain/memos/memo-input';
import { getOccurrenceId } from '@domain/memos/memo-records';
import { getCoveringDateRange } from '@domain/recurrence';
import type { Member } from '@src/lib/api/generated';
import {
  ALERT_GRACE_MS,
  type AlertResponse,
  type SpaceReminderSource,
} from '@src/models/notifications/reminderSchedule';
import { readMemoRecords } from '@src/store/memos/occurrenceQueries';
import type { RecordReader } from '@src/store/recordReader';

export function mapUserIdsByPersonId(members: readonly Member[]): Map<string, string> {
  const activeMembers = members.filter(({ status }) => status === 'active');
  return new Map(activeMembers.map(({ id, personId }) => [personId, id]));
}

interface Window {
  userId: string;
  nowMs: number;
  windowEndMs: number;
  responses: readonly AlertResponse[];
}

/** Reads the records from which one space's alerts up to `windowEndMs` follow. */
export async function readReminderSource(
  reader: RecordReader,
  { userId, nowMs, windowEndMs, responses }: Window,
): Promise<SpaceReminderSource> {
  const dateRange = getCoveringDateRange({
    rangeStart: nowMs - ALERT_GRACE_MS,
    rangeEnd: windowEndMs + MAX_REMINDER_OFFSET_MINUTES * MINUTE_MS,
  });
  const { memos, states } = await readMemoRecords(reader, dateRange);
  // A notification can be snoozed days after its occurrence.
  const memoIds = new Set(memos.map(({ id }) => id));
  const [snoozedMemos, snoozedStates, subscriptions, members] = await Promise.all([
    reader.listRecords('memo', {
      ids: responses.map(({ memoId }) => memoId).filter((id) => !memoIds.has(id)),
    }),
    reader.listRecords('occurrenceState', {
      ids: responses.map(({ memoId, occurrenceDate }) => getOccurrenceId(memoId, occurrenceDate)),
    }),
    reader.listRecords('memoSubscription', { condition: ["data ->> 'userId' = ?", userId] }),
    reader.listRecords('member'),
  ]);
  return {
    spaceId: reader.spaceId,
    memos: [...memos, ...snoozedMemos],
    states: [...states, ...snoozedStates],
    subscriptions,
    userIdsByPersonId: mapUserIdsByPersonId(members),
  };
}
