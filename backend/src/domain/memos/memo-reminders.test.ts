import { describe, expect, it } from 'vitest';

import { buildDoneState, buildTestMemo } from '../../../test/support/memo-builders.ts';
import { applyMemoEdit } from './memo-edits.ts';
import type { Memo, MemoSubscription } from './memo-records.ts';
import { findNextReminderBound, listReminders, type ReminderSource } from './memo-reminders.ts';

const YEAR = { rangeStart: '2027-01-01T00:00Z', rangeEnd: '2028-01-01T00:00Z' };

function buildSource(memo: Memo, fields: Partial<ReminderSource> = {}): ReminderSource {
  const userIdsByPersonId = new Map([['assignee-person', 'assignee']]);
  return { memos: [memo], states: [], subscriptions: [], userIdsByPersonId, ...fields };
}

function buildSubscription(fields: Partial<MemoSubscription>): MemoSubscription {
  return {
    id: 'id',
    memoId: 'memo',
    userId: 'other',
    offsets: null,
    followUpMinutes: null,
    ...fields,
  };
}

function listFireTimes(source: ReminderSource, userId: string, zone = 'Europe/London'): string[] {
  return listReminders(source, { userId, zone }, YEAR).map(({ fireAt }) => fireAt.slice(5, 16));
}

describe('listReminders', () => {
  it('reminds the assignee and not the author', () => {
    const source = buildSource(buildTestMemo({ assigneePersonId: 'assignee-person' }));

    expect(listFireTimes(source, 'assignee')).toEqual(['03-01T09:00']);
    expect(listFireTimes(source, 'author')).toEqual([]);
  });

  it('reminds the author when the assignee has no account', () => {
    const source = buildSource(buildTestMemo({ assigneePersonId: 'child-person' }));

    expect(listFireTimes(source, 'author')).toEqual(['03-01T09:00']);
  });

  it('reminds the assignee of a single occurrence in place of the author', () => {
    const series = buildTestMemo({ repeat: 'daily', repeatEndDate: '2027-03-02' });
    const changes = { assigneePersonId: 'assignee-person' };
    const source = buildSource(
      applyMemoEdit(series, { scope: 'this', occurrenceDate: '2027-03-02', changes }, null),
    );

    expect(listFireTimes(source, 'author')).toEqual(['03-01T09:00']);
    expect(listFireTimes(source, 'assignee')).toEqual(['03-02T09:00']);
  });

  it('gives a subscriber their own offsets and follow-up', () => {
    const subscriptions = [buildSubscription({ offsets: [10, 1440], followUpMinutes: 30 })];

    expect(listFireTimes(buildSource(buildTestMemo(), { subscriptions }), 'other')).toEqual([
      '02-28T09:00',
      '03-01T08:50',
      '03-01T09:30',
    ]);
  });

  it('never reminds another user of a private memo', () => {
    const subscriptions = [buildSubscription({ offsets: [0] })];

    expect(
      listFireTimes(buildSource(buildTestMemo({ private: true }), { subscriptions }), 'other'),
    ).toEqual([]);
  });

  it('leaves out only the occurrence that is done', () => {
    const memo = buildTestMemo({ repeat: 'daily', repeatEndDate: '2027-03-03' });

    expect(
      listFireTimes(buildSource(memo, { states: [buildDoneState('2027-03-02')] }), 'author'),
    ).toEqual(['03-01T09:00', '03-03T09:00']);
  });

  it('fires once on each day of a daylight-saving change', () => {
    const source = buildSource(buildTestMemo({ startLocal: '2027-03-01T01:30', repeat: 'daily' }));

    expect(listFireTimes(source, 'author').filter((time) => /^(03-28|10-31)/.test(time))).toEqual([
      '03-28T01:30',
      '10-31T00:30',
    ]);
  });

  it("reminds of an all-day memo at 09:00 in the recipient's zone", () => {
    const source = buildSource(buildTestMemo({ isAllDay: true }));

    expect(listFireTimes(source, 'author', 'America/Los_Angeles')).toEqual(['03-01T17:00']);
  });
});

describe('findNextReminderBound', () => {
  const recipient = { userId: 'author', zone: 'Europe/London' };

  it('finds a reminder years ahead', () => {
    const memo = buildTestMemo({ repeat: 'yearly', repeatInterval: 10, reminderOffsets: [0, 60] });

    expect(findNextReminderBound(buildSource(memo), recipient, '2027-03-02T00:00Z')).toBe(
      '2037-03-01T08:00:00.000Z',
    );
  });

  it('returns null after the last reminder', () => {
    expect(
      findNextReminderBound(buildSource(buildTestMemo()), recipient, '2027-03-01T09:01Z'),
    ).toBeNull();
  });
});
