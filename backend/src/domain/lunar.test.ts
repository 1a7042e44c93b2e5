import { describe, expect, it } from 'vitest';

import lunarCases from '../../test/fixtures/lunar-cases.json' with { type: 'json' };
import { fromEpochDay, MAX_LOCAL_DATE, MIN_LOCAL_DATE, toEpochDay } from './local-date.ts';
import { convertGregorianToLunar, convertLunarToGregorian } from './lunar.ts';

describe('convertLunarToGregorian', () => {
  it.each(lunarCases)('$name', ({ expected, ...lunarDate }) => {
    expect(convertLunarToGregorian(lunarDate)).toBe(expected);
  });

  it('falls back to the ordinary month in a year without that leap month', () => {
    expect(convertLunarToGregorian({ year: 2027, month: 1, day: 1, isLeapMonth: true })).toBe(
      '2027-02-06',
    );
  });

  it('accepts day 30 of a long leap month that follows a short month', () => {
    expect(convertLunarToGregorian({ year: 2017, month: 6, day: 30, isLeapMonth: true })).toBe(
      '2017-08-21',
    );
  });

  it('names a year outside the table', () => {
    expect(() => convertLunarToGregorian({ year: 2101, month: 1, day: 1 })).toThrow('year 2101');
  });
});

describe('convertGregorianToLunar', () => {
  it('is inverted by convertLunarToGregorian on every supported date', () => {
    const mismatches = [];
    for (let day = toEpochDay(MIN_LOCAL_DATE); day <= toEpochDay(MAX_LOCAL_DATE); day++) {
      const date = fromEpochDay(day);
      if (convertLunarToGregorian(convertGregorianToLunar(date)) !== date) mismatches.push(date);
    }

    expect(mismatches).toEqual([]);
  });
});
