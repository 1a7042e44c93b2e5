import { DAY_MS, MINUTE_MS } from '@domain/local-date';
import { findMemoOccurrence, type MemoOccurrence } from '@domain/memos/memo-occurrences';
import { getOccurrenceId } from '@domain/memos/memo-records';
import {
  isFollowUp,
  listReminders,
  type ReminderRecipient,
  type ReminderSource,
} from '@domain/memos/memo-reminders';

/** iOS keeps 64 pending notifications. One slot stays free for the test reminder. */
const MAX_PENDING_ALERT_COUNT = 63;
export const SNOOZE_MINUTES = 10;
/** An alarm-style reminder alerts at these minutes after its time, until the user acts on it. */
const ALARM_DELAY_MINUTES = [0, 2, 5];
/** A past alert stays in the schedule this long, so that one the system delays is not cancelled. */
export const ALERT_GRACE_MS = 30 * MINUTE_MS;
/** The window widens until the schedule is full, so a busy space reads only a few days of memos. */
const WINDOW_DAYS = [7, 60, 400];

export interface SpaceReminderSource extends ReminderSource {
  spaceId: string;
}

/** The user's latest action on a notification of one occurrence. */
export interface AlertResponse {
  spaceId: string;
  memoId: string;
  occurrenceDate: string;
  respondedAtMs: number;
  isSnoozed: boolean;
}

export interface ReminderAlert {
  /** Deterministic, so that reconciling twice schedules nothing twice. */
  id: string;
  spaceId: string;
  occurrence: MemoOccurrence;
  fireAtMs: number;
}

export interface ReminderSchedule {
  alerts: ReminderAlert[];
  /** Every reminder before this instant is in `alerts`. The server emails the later ones. */
  coveredUntilMs: number;
}

export interface ReminderScheduleInput {
  spaces: readonly SpaceReminderSource[];
  recipient: ReminderRecipient;
  responses: readonly AlertResponse[];
  nowMs: number;
  /** One of `listWindowEnds`. */
  windowEndMs: number;
}

function getResponseOccurrenceId({ memoId, occurrenceDate }: AlertResponse): string {
  return getOccurrenceId(memoId, occurrenceDate);
}

export function getSnoozeEndMs({ respondedAtMs }: AlertResponse): number {
  return respondedAtMs + SNOOZE_MINUTES * MINUTE_MS;
}

/** Replaces the occurrence's earlier response, and drops those that no longer affect an alert. */
export function addAlertResponse(
  responses: readonly AlertResponse[],
  response: AlertResponse,
): AlertResponse[] {
  const expiryMs = response.respondedAtMs - SNOOZE_MINUTES * MINUTE_MS - ALERT_GRACE_MS;
  const isKept = (other: AlertResponse) =>
    other.respondedAtMs > expiryMs &&
    getResponseOccurrenceId(other) !== getResponseOccurrenceId(response);
  return [...responses.filter(isKept), response];
}

/** The first alert of each reminder in the window. Follow-ups come from the server. */
function listFirstAlerts({
  spaces,
  recipient,
  nowMs,
  windowEndMs,
}: ReminderScheduleInput): ReminderAlert[] {
  const range = { rangeStart: nowMs - ALERT_GRACE_MS, rangeEnd: windowEndMs };
  return spaces.flatMap((space) =>
    listReminders(space, recipient, range)
      .filter((reminder) => !isFollowUp(reminder))
      .map(({ occurrence, offsetMinutes, fireAt }) => ({
        id: `${occurrence.id}:${offsetMinutes}`,
        spaceId: space.spaceId,
        occurrence,
        fireAtMs: Date.parse(fireAt),
      })),
  );
}

function listSnoozedAlerts({
  spaces,
  recipient,
  responses,
  nowMs,
}: ReminderScheduleInput): ReminderAlert[] {
  return responses.flatMap((response) => {
    const { spaceId, memoId, occurrenceDate, isSnoozed } = response;
    const fireAtMs = getSnoozeEndMs(response);
    const space = spaces.find((candidate) => candidate.spaceId === spaceId);
    const memo = space?.memos.find(({ id }) => id === memoId);
    if (!isSnoozed || !memo || fireAtMs < nowMs - ALERT_GRACE_MS) return [];
    const state = space?.states.find(({ id }) => id === getResponseOccurrenceId(response)) ?? null;
    const occurrence = findMemoOccurrence(memo, occurrenceDate, state, recipient.zone);
    return occurrence?.status === 'open'
      ? { id: `${occurrence.id}:snooze`, spaceId, occurrence, fireAtMs }
      : [];
  });
}

function addAlarmRepeats(
  alert: ReminderAlert,
  responses: readonly AlertResponse[],
): ReminderAlert[] {
  const isActedOn = responses.some(
    (response) =>
      getResponseOccurrenceId(response) === alert.occurrence.id &&
      response.respondedAtMs >= alert.fireAtMs,
  );
  if (isActedOn) return [];
  const delays = alert.occurrence.details.alarmStyle ? ALARM_DELAY_MINUTES : [0];
  return delays.map((minutes) => ({
    ...alert,
    id: `${alert.id}:${minutes}`,
    fireAtMs: alert.fireAtMs + minutes * MINUTE_MS,
  }));
}

/** The alerts that the phone should hold: the earliest reminders of all spaces that fit. */
export function buildReminderSchedule(input: ReminderScheduleInput): ReminderSchedule {
  const firstAlerts = [...listSnoozedAlerts(input), ...listFirstAlerts(input)].sort(
    (left, right) => left.fireAtMs - right.fireAtMs,
  );
  const alerts: ReminderAlert[] = [];
  let pendingCount = 0;
  for (const firstAlert of firstAlerts) {
    const group = addAlarmRepeats(firstAlert, input.responses);
    pendingCount += group.filter(({ fireAtMs }) => fireAtMs > input.nowMs).length;
    if (pendingCount > MAX_PENDING_ALERT_COUNT)
      return { alerts, coveredUntilMs: firstAlert.fireAtMs };
    alerts.push(...group);
  }
  return { alerts, coveredUntilMs: input.windowEndMs };
}

/** Ascending. Whole days keep the reported coverage the same from one run to the next. */
export function listWindowEnds(nowMs: number): number[] {
  return WINDOW_DAYS.map((dayCount) => (Math.floor(nowMs / DAY_MS) + dayCount) * DAY_MS);
}
