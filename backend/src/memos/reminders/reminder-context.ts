import type { Executor } from '../../db/database.ts';
import type { MemoRow, MemoSubscriptionRow, OccurrenceStateRow } from '../../db/schema/memos.ts';
import { DAY_MS, MINUTE_MS } from '../../domain/local-date.ts';
import { MAX_FOLLOW_UP_MINUTES } from '../../domain/memos/memo-input.ts';
import { findMemoOccurrence, type MemoOccurrence } from '../../domain/memos/memo-occurrences.ts';
import type { ReminderRecipient, ReminderSource } from '../../domain/memos/memo-reminders.ts';
import { getLocalDate } from '../../domain/time-zone.ts';
import { listActiveMembers } from '../../spaces/memberships.repository.ts';
import { listStateRowsFrom } from '../occurrence-states.repository.ts';
import { listSubscriptionRows } from '../subscriptions.repository.ts';

/** After an outage, a reminder older than this is no longer sent. */
export const MAX_LATENESS_MS = DAY_MS;
/** How far back an occurrence can still have a follow-up due, with two days for zones. */
const STATE_LOOKBACK_MS = MAX_FOLLOW_UP_MINUTES * MINUTE_MS + MAX_LATENESS_MS + 2 * DAY_MS;

export type Member = Awaited<ReturnType<typeof listActiveMembers>>[number];

/** Everything that decides one memo's current and future reminders. */
export interface ReminderContext {
  row: MemoRow;
  members: Member[];
  stateRows: OccurrenceStateRow[];
  subscriptionRows: MemoSubscriptionRow[];
  source: ReminderSource;
}

export async function loadReminderContext(db: Executor, row: MemoRow): Promise<ReminderContext> {
  const members = await listActiveMembers(db, row.spaceId);
  const stateRows = await listStateRowsFrom(
    db,
    row.record,
    getLocalDate(Date.now() - STATE_LOOKBACK_MS, 'UTC'),
  );
  const subscriptionRows = await listSubscriptionRows(db, row.id);
  return buildReminderContext({ row, members, stateRows, subscriptionRows });
}

export function buildReminderContext(rows: Omit<ReminderContext, 'source'>): ReminderContext {
  const { row, members, stateRows, subscriptionRows } = rows;
  const source = {
    memos: row.deletedAt ? [] : [row.record],
    states: stateRows.map(({ record }) => record),
    subscriptions: subscriptionRows.map(({ record }) => record),
    userIdsByPersonId: new Map(members.map(({ personId, userId }) => [personId, userId])),
  };
  return { ...rows, source };
}

export function toRecipient({ userId, timeZone }: Member): ReminderRecipient {
  return { userId, zone: timeZone };
}

export function findOpenOccurrence(
  { row, source }: ReminderContext,
  occurrenceDate: string,
): MemoOccurrence | null {
  const state = source.states.find((candidate) => candidate.occurrenceDate === occurrenceDate);
  const occurrence = findMemoOccurrence(row.record, occurrenceDate, state ?? null, row.record.zone);
  return !row.deletedAt && occurrence?.status === 'open' ? occurrence : null;
}
