import fc from 'fast-check';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';

import { buildDoneState, buildTestMemo } from '../../../test/support/memo-builders.ts';
import { addDays, getDatePart } from '../../domain/local-date.ts';
import { applyMemoDeletion, applyMemoEdit, pickSchedule } from '../../domain/memos/memo-edits.ts';
import { MEMO_SCOPES, type MemoInput } from '../../domain/memos/memo-input.ts';
import { listMemoOccurrences } from '../../domain/memos/memo-occurrences.ts';
import type { Memo, OccurrenceState } from '../../domain/memos/memo-records.ts';
import { REPEAT_FREQUENCIES } from '../../domain/recurrence.ts';
import { formatCalendar } from './memo-calendar.ts';

const NOW = new Date('2027-01-10T00:00:00Z');

async function formatMemo(memo: Memo, completedStates: OccurrenceState[] = []): Promise<string> {
  let text = '';
  for await (const chunk of formatCalendar([{ memos: [memo], completedStates }], NOW))
    text += chunk;
  return text;
}

function parseEvents(text: string): ICAL.Event[] {
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

/** Lists "<start> <title>" as ical.js expands the file, with its VTIMEZONEs as the only zone data. */
function expandCalendar(text: string, endDate: string): string[] {
  const occurrences: string[] = [];
  for (const event of parseEvents(text)) {
    const iterator = event.iterator();
    for (let time = iterator.next(); time; time = iterator.next()) {
      const start = time.isDate
        ? `${time.toString()}T00:00:00.000Z`
        : time.toJSDate().toISOString();
      if (start >= endDate) break;
      occurrences.push(`${start} ${event.summary}`);
    }
  }
  return occurrences.sort();
}

function listAppOccurrences(memo: Memo, endDate: string, states: OccurrenceState[] = []) {
  return listMemoOccurrences([memo], states, {
    rangeStart: '2020-01-01',
    rangeEnd: endDate,
    viewerZone: 'UTC',
  });
}

async function expectSameOccurrences(memo: Memo, endDate: string, states: OccurrenceState[] = []) {
  const expected = listAppOccurrences(memo, endDate, states).map(
    ({ startAt, details }) => `${startAt} ${details.title}`,
  );
  expect(expandCalendar(await formatMemo(memo, states), endDate)).toEqual(expected.sort());
}

describe('formatCalendar', () => {
  it('keeps the wall-clock time across a daylight-saving change', async () => {
    const text = await formatMemo(
      buildTestMemo({ startLocal: '2027-03-27T09:00', repeat: 'daily' }),
    );

    expect(expandCalendar(text, '2027-03-29')).toEqual([
      '2027-03-27T09:00:00.000Z Pills',
      '2027-03-28T08:00:00.000Z Pills',
    ]);
  });

  it.each<[string, Partial<MemoInput>]>([
    ['day 31', { startLocal: '2027-01-31T09:00', repeat: 'monthly' }],
    ['day 30', { startLocal: '2027-01-30T09:00', repeat: 'monthly' }],
    [
      'day 29, every second month',
      { startLocal: '2026-12-29T09:00', repeat: 'monthly', repeatInterval: 2 },
    ],
    ['29 February', { startLocal: '2028-02-29T09:00', repeat: 'yearly' }],
    [
      'a lunar date',
      { startLocal: '2027-02-05T18:00', zone: 'Asia/Shanghai', repeat: 'yearly', isLunar: true },
    ],
    [
      'an all-day lunar date',
      { startLocal: '2027-09-15T00:00', isAllDay: true, repeat: 'yearly', isLunar: true },
    ],
    ['a skipped and repeated time', { startLocal: '2027-03-07T01:30', repeat: 'weekly' }],
    [
      'weekdays that exclude the start',
      { repeat: 'weekly', repeatInterval: 3, repeatWeekdays: [0, 3] },
    ],
  ])('expands %s as the app does for 30 years', async (_name, fields) => {
    await expectSameOccurrences(buildTestMemo(fields), '2057-12-01');
  });

  it('keeps an occurrence that was completed before its series ended', async () => {
    const memo = { ...buildTestMemo({ repeat: 'daily' }), deletedFromDates: ['2027-03-02'] };

    const text = await formatMemo(memo, [buildDoneState('2027-03-05')]);

    expect(expandCalendar(text, '2028-01-01')).toEqual([
      '2027-03-01T09:00:00.000Z Pills',
      '2027-03-05T09:00:00.000Z Pills',
    ]);
  });

  it('keeps text as text', async () => {
    const fields = {
      title: '看牙医; 3pm, \\ 😀'.repeat(5),
      notes: 'a\nEND:VEVENT\nBEGIN:VEVENT',
      place: 'A, B',
    };

    const events = parseEvents(await formatMemo(buildTestMemo(fields)));

    expect(
      events.map(({ summary, description, location }) => [summary, description, location]),
    ).toEqual([[fields.title, fields.notes, fields.place]]);
  });

  it('expands as the app does after any edits and deletions', async () => {
    const scheduleArbitrary = fc.record({
      dayCount: fc.constantFrom(0, 1, 2, 5, 28, 29, 30, 58),
      time: fc.constantFrom('00:00', '01:30', '02:15', '09:00', '23:45'),
      zone: fc.constantFrom('Europe/London', 'Asia/Shanghai', 'Australia/Lord_Howe'),
      isAllDay: fc.boolean(),
      repeat: fc.constantFrom(...REPEAT_FREQUENCIES),
      repeatInterval: fc.integer({ min: 1, max: 3 }),
      repeatWeekdays: fc.subarray([0, 1, 4, 6]),
      repeatEndDate: fc.constantFrom(null, '2029-06-30'),
      isLunar: fc.boolean(),
    });
    const stepArbitrary = fc.record({
      index: fc.nat(14),
      scope: fc.constantFrom(...MEMO_SCOPES),
      action: fc.constantFrom('delete', 'rename', 'reschedule'),
      schedule: scheduleArbitrary,
    });
    const endDate = '2029-09-01';

    await fc.assert(
      fc.asyncProperty(
        scheduleArbitrary,
        fc.array(stepArbitrary, { maxLength: 4 }),
        async (initial, steps) => {
          const toSchedule = (date: string, { dayCount, time, ...fields }: typeof initial) =>
            pickSchedule({
              ...fields,
              repeatWeekdays: [...fields.repeatWeekdays],
              startLocal: `${addDays(date, dayCount)}T${time}`,
            });
          let memo = buildTestMemo(toSchedule('2028-01-01', initial));
          for (const { index, scope, action, schedule } of steps) {
            const occurrence = listAppOccurrences(memo, '2029-04-01')[index];
            if (!occurrence) continue;
            const target = { scope, occurrenceDate: occurrence.occurrenceDate };
            const changes =
              action === 'rename'
                ? { title: `Title ${index}` }
                : { schedule: toSchedule(getDatePart(occurrence.details.startLocal), schedule) };
            memo =
              action === 'delete'
                ? (applyMemoDeletion(memo, target, false) ?? memo)
                : applyMemoEdit(memo, { ...target, changes }, null);
          }
          await expectSameOccurrences(memo, endDate);
        },
      ),
      { numRuns: 60, seed: 1 },
    );
  });
});
