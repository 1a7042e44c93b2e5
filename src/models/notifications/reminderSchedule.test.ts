import { buildMemo } from '@domain/memos/memo-edits';
import { type MemoInput, memoInputSchema } from '@domain/memos/memo-input';
import { createOpenState } from '@domain/memos/occurrence-actions';

import {
  type AlertResponse,
  buildReminderSchedule,
  listWindowEnds,
  type ReminderScheduleInput,
  type SpaceReminderSource,
} from './reminderSchedule';

function buildSpace(spaceId: string, ...memoFields: Partial<MemoInput>[]): SpaceReminderSource {
  const input = memoInputSchema.parse({
    title: 'Pills',
    kind: 10,
    startLocal: '2027-03-01T09:00',
    zone: 'UTC',
  });
  const memos = memoFields.map((fields, index) =>
    buildMemo(
      { ...input, ...fields },
      { id: `${spaceId}-${index}`, authorId: 'user', createdAt: '2027-01-01T00:00:00.000Z' },
    ),
  );
  return { spaceId, memos, states: [], subscriptions: [], userIdsByPersonId: new Map() };
}

function buildSchedule(now: string, fields: Partial<ReminderScheduleInput>) {
  const recipient = { userId: 'user', zone: 'Europe/London' };
  return buildReminderSchedule({
    spaces: [],
    responses: [],
    recipient,
    nowMs: Date.parse(now),
    windowEndMs: Math.max(...listWindowEnds(Date.parse(now))),
    ...fields,
  });
}

function listPendingTimes(now: string, fields: Partial<ReminderScheduleInput>): string[] {
  return buildSchedule(now, fields)
    .alerts.filter(({ fireAtMs }) => fireAtMs > Date.parse(now))
    .map(({ fireAtMs }) => new Date(fireAtMs).toISOString().slice(11, 16));
}

function buildResponse(respondedAt: string, isSnoozed: boolean): AlertResponse {
  return {
    spaceId: 'a',
    memoId: 'a-0',
    occurrenceDate: '2027-03-01',
    respondedAtMs: Date.parse(respondedAt),
    isSnoozed,
  };
}

describe('buildReminderSchedule', () => {
  const alarmSpaces = [buildSpace('a', { alarmStyle: true })];

  it('holds the earliest 63 reminders of all spaces and reports where they end', () => {
    const spaces = [
      buildSpace('a', { repeat: 'daily' }, { repeat: 'daily', startLocal: '2027-03-01T13:00' }),
      buildSpace('b', { repeat: 'daily', startLocal: '2027-03-01T08:00' }),
    ];

    const { alerts, coveredUntilMs } = buildSchedule('2027-03-01T00:00Z', { spaces });

    expect(new Set(alerts.map(({ id }) => id)).size).toBe(63);
    expect(alerts.at(-1)?.fireAtMs).toBe(Date.parse('2027-03-21T13:00Z'));
    expect(coveredUntilMs).toBe(Date.parse('2027-03-22T08:00Z'));
  });

  it('reaches a reminder that is a year away', () => {
    expect(listPendingTimes('2026-03-01T00:00Z', { spaces: [buildSpace('a', {})] })).toEqual([
      '09:00',
    ]);
  });

  it('repeats an alarm after 2 and 5 minutes', () => {
    expect(listPendingTimes('2027-03-01T08:00Z', { spaces: alarmSpaces })).toEqual([
      '09:00',
      '09:02',
      '09:05',
    ]);
  });

  it('keeps the repeats of an alarm that has fired', () => {
    expect(listPendingTimes('2027-03-01T09:01Z', { spaces: alarmSpaces })).toEqual([
      '09:02',
      '09:05',
    ]);
  });

  it('drops the repeats of an alarm that the user opened', () => {
    const responses = [buildResponse('2027-03-01T09:01Z', false)];

    expect(listPendingTimes('2027-03-01T09:01Z', { spaces: alarmSpaces, responses })).toEqual([]);
  });

  it('keeps a later reminder of the occurrence that the user opened', () => {
    const spaces = [buildSpace('a', { reminderOffsets: [0, 10] })];
    const responses = [buildResponse('2027-03-01T08:51Z', false)];

    expect(listPendingTimes('2027-03-01T08:51Z', { spaces, responses })).toEqual(['09:00']);
  });

  it('rings again 10 minutes after Snooze', () => {
    const responses = [buildResponse('2027-03-01T09:01Z', true)];

    expect(listPendingTimes('2027-03-01T09:01Z', { spaces: alarmSpaces, responses })).toEqual([
      '09:11',
      '09:13',
      '09:16',
    ]);
  });

  it('drops a snoozed reminder once the occurrence is done', () => {
    const states = [{ ...createOpenState('a-0', '2027-03-01'), status: 'done' as const }];
    const spaces = [{ ...buildSpace('a', {}), states }];
    const responses = [buildResponse('2027-03-01T09:01Z', true)];

    expect(listPendingTimes('2027-03-01T09:02Z', { spaces, responses })).toEqual([]);
  });
});
