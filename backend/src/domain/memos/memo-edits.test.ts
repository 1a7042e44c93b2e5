import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildDoneState, buildTestMemo } from '../../../test/support/memo-builders.ts';
import { addDays } from '../local-date.ts';
import {
  applyMemoDeletion,
  applyMemoEdit,
  applyMemoRestoration,
  diffMemoInput,
  getMemoInput,
} from './memo-edits.ts';
import { MEMO_SCOPES, type MemoInput, type MemoScope } from './memo-input.ts';
import { findNextOccurrence, listMemoOccurrences } from './memo-occurrences.ts';
import type { Memo, OccurrenceState } from './memo-records.ts';

const WEEKLY = buildTestMemo({ repeat: 'weekly', repeatEndDate: '2027-03-24' });
const FIRST_DONE = [buildDoneState('2027-03-01')];

function editMemo(
  memo: Memo,
  scope: MemoScope,
  occurrenceDate: string,
  fields: Partial<MemoInput>,
) {
  const original = getMemoInput(memo, occurrenceDate);
  const changes = diffMemoInput(original, { ...original, ...fields });
  return applyMemoEdit(memo, { scope, occurrenceDate, changes }, 'author-person');
}

function expandMemo(memo: Memo | null, states: OccurrenceState[] = []) {
  return listMemoOccurrences(memo ? [memo] : [], states, {
    rangeStart: '2027-01-01T00:00Z',
    rangeEnd: '2027-05-01T00:00Z',
    viewerZone: 'Europe/London',
  });
}

function listStarts(memo: Memo | null, states?: OccurrenceState[]): string[] {
  return expandMemo(memo, states).map(
    ({ details, status }) => details.startLocal.slice(5) + (status === 'open' ? '' : ` ${status}`),
  );
}

describe('applyMemoEdit', () => {
  it.each<[MemoScope, string[]]>([
    ['this', ['03-01T09:00 done', '03-08T09:00', '03-15T18:00', '03-22T09:00']],
    ['following', ['03-01T09:00 done', '03-08T09:00', '03-15T18:00', '03-22T18:00']],
    ['all', ['03-01T18:00 done', '03-08T18:00', '03-15T18:00', '03-22T18:00']],
  ])('changes the time with scope %s and keeps completions', (scope, expected) => {
    const memo = editMemo(WEEKLY, scope, '2027-03-15', { startLocal: '2027-03-15T18:00' });

    expect(listStarts(memo, FIRST_DONE)).toEqual(expected);
  });

  it.each<[MemoScope, string[]]>([
    ['this', ['03-01T09:00 done', '03-08T09:00', '03-16T09:00', '03-22T09:00']],
    ['following', ['03-01T09:00 done', '03-08T09:00', '03-16T09:00', '03-23T09:00']],
    ['all', ['03-01T09:00 done', '03-02T09:00', '03-09T09:00', '03-16T09:00', '03-23T09:00']],
  ])('changes the weekday with scope %s and keeps completions', (scope, expected) => {
    const memo = editMemo(WEEKLY, scope, '2027-03-15', { startLocal: '2027-03-16T09:00' });

    expect(listStarts(memo, FIRST_DONE)).toEqual(expected);
  });

  it('moves the following occurrences to an earlier day', () => {
    const memo = editMemo(WEEKLY, 'following', '2027-03-15', { startLocal: '2027-03-13T09:00' });

    expect(listStarts(memo)).toEqual(['03-01T09:00', '03-08T09:00', '03-13T09:00', '03-20T09:00']);
  });

  it('keeps day 31 when the time is changed from February', () => {
    const monthly = buildTestMemo({ startLocal: '2027-01-31T09:00', repeat: 'monthly' });

    const memo = editMemo(monthly, 'following', '2027-02-28', { startLocal: '2027-02-28T10:00' });

    expect(listStarts(memo)).toEqual(['01-31T09:00', '02-28T10:00', '03-31T10:00', '04-30T10:00']);
  });

  it('keeps one occurrence a date after overlapping edits of the following ones', () => {
    const first = editMemo(WEEKLY, 'following', '2027-03-15', { title: 'A' });

    const memo = editMemo(first, 'following', '2027-03-08', { place: 'Kitchen' });

    expect(expandMemo(memo).map(({ details }) => [details.title, details.place])).toEqual([
      ['Pills', null],
      ['Pills', 'Kitchen'],
      ['A', 'Kitchen'],
      ['A', 'Kitchen'],
    ]);
  });

  it('keeps the exceptions of other occurrences when all are edited', () => {
    const first = editMemo(WEEKLY, 'this', '2027-03-08', { title: 'A' });
    const second = editMemo(first, 'this', '2027-03-15', { title: 'B' });

    const memo = editMemo(second, 'all', '2027-03-15', { title: 'C' });

    expect(expandMemo(memo).map(({ details }) => details.title)).toEqual(['C', 'A', 'C', 'C']);
  });

  it('keeps a one-off memo done when its date moves', () => {
    const memo = editMemo(buildTestMemo(), 'all', '2027-03-01', { startLocal: '2027-04-20T10:00' });

    expect(listStarts(memo, FIRST_DONE)).toEqual(['04-20T10:00 done']);
  });

  it('turns a series into one occurrence', () => {
    const memo = editMemo(WEEKLY, 'all', '2027-03-15', { repeat: 'none' });

    expect(listStarts(memo, FIRST_DONE)).toEqual(['03-01T09:00 done', '03-15T09:00']);
  });

  it('removes other assignees from every part of a series made private', () => {
    const assigned = editMemo(WEEKLY, 'this', '2027-03-08', { assigneePersonId: 'other-person' });

    const memo = editMemo(assigned, 'this', '2027-03-15', { private: true });

    expect(expandMemo(memo).filter(({ details }) => details.assigneePersonId)).toEqual([]);
  });
});

describe('applyMemoEdit properties', () => {
  const seriesArbitrary = fc
    .record({
      startLocal: fc.constantFrom('2027-01-04T09:00', '2027-01-31T09:00'),
      repeat: fc.constantFrom('daily' as const, 'weekly' as const, 'monthly' as const),
      repeatInterval: fc.integer({ min: 1, max: 3 }),
    })
    .map((fields) => buildTestMemo(fields));
  const editArbitrary = fc.record({
    scope: fc.constantFrom(...MEMO_SCOPES),
    index: fc.nat(),
    shiftDays: fc.constantFrom(0, 0, -1, 1, 9),
    time: fc.constantFrom('07:15', '18:00'),
  });

  it('shows the requested start after any sequence of edits, and keeps the dates when only the time changes', () => {
    const property = fc.property(
      seriesArbitrary,
      fc.array(editArbitrary, { maxLength: 5 }),
      (series, edits) => {
        let memo = series;
        for (const { scope, index, shiftDays, time } of edits) {
          const before = expandMemo(memo).filter(({ viewerDate }) => viewerDate < '2027-04-15');
          const target = before[index % before.length];
          if (!target) return;
          const startLocal = `${addDays(target.viewerDate, shiftDays)}T${time}`;
          const previous = memo;

          memo = editMemo(memo, scope, target.occurrenceDate, { startLocal });

          const after = expandMemo(memo);
          if (startLocal >= '2027')
            expect(after.map(({ details }) => details.startLocal)).toContain(startLocal);
          if (shiftDays === 0) {
            expect(after.map(({ viewerDate }) => viewerDate)).toEqual(
              expandMemo(previous).map(({ viewerDate }) => viewerDate),
            );
          }
        }
      },
    );
    fc.assert(property, { seed: 20270110, numRuns: 300 });
  });
});

describe('applyMemoDeletion', () => {
  it.each<[MemoScope, string[]]>([
    ['this', ['03-01T09:00 done', '03-08T09:00', '03-22T09:00']],
    ['following', ['03-01T09:00 done', '03-08T09:00']],
    ['all', ['03-01T09:00 done']],
  ])('keeps completions with scope %s, and is undone by a restoration', (scope, expected) => {
    const target = { scope, occurrenceDate: '2027-03-15' };

    const memo = applyMemoDeletion(WEEKLY, target, true);

    expect(listStarts(memo, FIRST_DONE)).toEqual(expected);
    expect(memo && applyMemoRestoration(memo, target)).toEqual(WEEKLY);
  });

  it('removes an ended series with its completions', () => {
    const target = { scope: 'all', occurrenceDate: null } as const;
    const ended = applyMemoDeletion(WEEKLY, target, true) ?? WEEKLY;

    expect(applyMemoDeletion(ended, target, true)).toBeNull();
  });
});

describe('occurrences', () => {
  it('shows an all-day memo on the same date in every zone', () => {
    const memo = buildTestMemo({ isAllDay: true, zone: 'Asia/Shanghai' });
    const range = { rangeStart: '2027-02-01T00:00Z', rangeEnd: '2027-04-01T00:00Z' };

    const dates = ['Pacific/Pago_Pago', 'Pacific/Kiritimati'].map(
      (viewerZone) => listMemoOccurrences([memo], [], { ...range, viewerZone })[0]?.viewerDate,
    );

    expect(dates).toEqual(['2027-03-01', '2027-03-01']);
  });

  it('finds an occurrence that was moved past the end of its series', () => {
    const memo = editMemo(WEEKLY, 'this', '2027-03-08', { startLocal: '2027-09-01T09:00' });

    const next = findNextOccurrence(memo, [], { from: '2027-04-01T00:00Z', viewerZone: 'UTC' });

    expect(next).toMatchObject({ occurrenceDate: '2027-03-08', viewerDate: '2027-09-01' });
  });
});
