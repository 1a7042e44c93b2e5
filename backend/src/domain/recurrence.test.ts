import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import recurrenceCases from '../../test/fixtures/recurrence-cases.json' with { type: 'json' };
import { DAY_MS, fromEpochDay, toEpochDay } from './local-date.ts';
import {
  listOccurrences,
  type RecurrenceRule,
  REPEAT_FREQUENCIES,
  type RepeatFrequency,
} from './recurrence.ts';

const ALL_TIME = { rangeStart: '1900-01-01T00:00:00Z', rangeEnd: '9999-01-01T00:00:00Z' };

function listDates(rule: Omit<RecurrenceRule, 'zone'>): string[] {
  return listOccurrences({ ...rule, zone: 'Asia/Shanghai' }, ALL_TIME).map(({ startLocal }) =>
    startLocal.slice(0, 10),
  );
}

describe('listOccurrences', () => {
  it.each(recurrenceCases)('$name', ({ startLocal, zone, repeat, expectedUtc }) => {
    const expectedMs = expectedUtc.map(Date.parse);

    const occurrences = listOccurrences(
      { startLocal, zone, repeat: repeat as RepeatFrequency },
      { rangeStart: ALL_TIME.rangeStart, rangeEnd: Math.max(...expectedMs) + 1 },
    );

    expect(occurrences.map(({ startAt }) => Date.parse(startAt))).toEqual(expectedMs);
  });

  it('includes rangeStart and excludes rangeEnd', () => {
    const occurrences = listOccurrences(
      { startLocal: '2027-03-27T08:00', zone: 'Europe/London', repeat: 'daily' },
      { rangeStart: '2027-03-28T07:00:00Z', rangeEnd: '2027-03-29T07:00:00Z' },
    );

    expect(occurrences).toEqual([
      { startLocal: '2027-03-28T08:00', startAt: '2027-03-28T07:00:00.000Z' },
    ]);
  });

  it('repeats on the chosen weekdays of every second week, up to the end date', () => {
    const dates = listDates({
      startLocal: '2027-01-13T09:00',
      repeat: 'weekly',
      repeatInterval: 2,
      repeatWeekdays: [0, 1, 3],
      repeatEndDate: '2027-01-27',
    });

    expect(dates).toEqual(['2027-01-13', '2027-01-17', '2027-01-25', '2027-01-27']);
  });

  it('repeats on a lunar date', () => {
    const dates = listDates({
      startLocal: '2027-02-06T09:00',
      repeat: 'yearly',
      isLunar: true,
      repeatEndDate: '2030-12-31',
    });

    expect(dates).toEqual(['2027-02-06', '2028-01-26', '2029-02-13', '2030-02-03']);
  });

  it('ends with the last supported year', () => {
    expect(
      listDates({ startLocal: '2098-06-01T09:00', repeat: 'yearly', isLunar: true }),
    ).toHaveLength(2);
  });
});

describe('listOccurrences properties', () => {
  const ruleArbitrary = fc.record({
    startLocal: fc
      .tuple(
        fc.integer({ min: toEpochDay('2020-01-01'), max: toEpochDay('2028-01-01') }),
        fc.constantFrom('00:00', '01:30', '02:30', '23:59'),
      )
      .map(([day, time]) => `${fromEpochDay(day)}T${time}`),
    zone: fc.constantFrom(
      'Europe/London',
      'America/Santiago',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
    repeat: fc.constantFrom(...REPEAT_FREQUENCIES),
    repeatInterval: fc.integer({ min: 1, max: 4 }),
    repeatWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    isLunar: fc.boolean(),
  });
  const range = { rangeStart: Date.parse('2019-01-01'), rangeEnd: Date.parse('2031-01-01') };
  const options = { seed: 20270110, numRuns: 100 };

  it('gives the same occurrences however the range is split', () => {
    const splitArbitrary = fc
      .integer({ min: 0, max: 4000 * 24 })
      .map((hours) => range.rangeStart + (hours * DAY_MS) / 24);
    const property = fc.property(ruleArbitrary, splitArbitrary, (rule, splitMs) => {
      const parts = [
        ...listOccurrences(rule, { ...range, rangeEnd: splitMs }),
        ...listOccurrences(rule, { ...range, rangeStart: splitMs }),
      ];

      expect(JSON.stringify(parts)).toBe(JSON.stringify(listOccurrences(rule, range)));
    });
    fc.assert(property, options);
  });

  it('gives ascending instants, at most one a date, none before the start', () => {
    const property = fc.property(ruleArbitrary, (rule) =>
      listOccurrences(rule, range).every(({ startLocal, startAt }, index, occurrences) => {
        const previous = occurrences[index - 1];
        return previous
          ? startLocal > previous.startLocal && startAt > previous.startAt
          : startLocal >= rule.startLocal;
      }),
    );
    expect(fc.check(property, options).counterexample).toBeNull();
  });
});
