/// <reference path="./solarlunar.d.ts" />
import solarLunar from 'solarlunar';

import { fromEpochDay, parseDateParts, toEpochDay } from './local-date.ts';

export interface LunarDate {
  year: number;
  /** 1 to 12. */
  month: number;
  /** 1 to 30. */
  day: number;
  isLeapMonth?: boolean;
}

interface LunarMonth {
  month: number;
  isLeapMonth: boolean;
  firstEpochDay: number;
  dayCount: number;
}

export const MIN_LUNAR_YEAR = 1900;
export const MAX_LUNAR_YEAR = 2100;

const FIRST_NEW_YEAR_EPOCH_DAY = toEpochDay('1900-01-31');
const monthsByYear = new Map<number, LunarMonth[]>();

/**
 * Built from solarlunar's month lengths. Its own converters reject day 30 of a long leap month
 * that follows a short month, and sum every year since 1900 on each call.
 */
function buildMonths(year: number): LunarMonth[] {
  let firstEpochDay = FIRST_NEW_YEAR_EPOCH_DAY;
  for (let pastYear = MIN_LUNAR_YEAR; pastYear < year; pastYear++) {
    firstEpochDay += solarLunar.lYearDays(pastYear);
  }
  const months: LunarMonth[] = [];
  const appendMonth = (month: number, isLeapMonth: boolean, dayCount: number) => {
    months.push({ month, isLeapMonth, firstEpochDay, dayCount });
    firstEpochDay += dayCount;
  };
  for (let month = 1; month <= 12; month++) {
    appendMonth(month, false, solarLunar.monthDays(year, month));
    if (solarLunar.leapMonth(year) === month) appendMonth(month, true, solarLunar.leapDays(year));
  }
  return months;
}

function getMonths(year: number): LunarMonth[] {
  if (!Number.isInteger(year) || year < MIN_LUNAR_YEAR || year > MAX_LUNAR_YEAR) {
    throw new RangeError(`year ${year} is outside ${MIN_LUNAR_YEAR}..${MAX_LUNAR_YEAR}`);
  }
  const months = monthsByYear.get(year) ?? buildMonths(year);
  monthsByYear.set(year, months);
  return months;
}

/**
 * Returns `YYYY-MM-DD`. A leap month that `year` lacks falls back to the ordinary month, and day 30
 * of a short month to day 29.
 */
export function convertLunarToGregorian({ year, month, day, isLeapMonth }: LunarDate): string {
  const [ordinaryMonth, leapMonth] = getMonths(year).filter((entry) => entry.month === month);
  if (!ordinaryMonth) throw new RangeError(`month ${month} is outside 1..12`);
  if (!Number.isInteger(day) || day < 1 || day > 30) {
    throw new RangeError(`day ${day} is outside 1..30`);
  }
  const { firstEpochDay, dayCount } = isLeapMonth && leapMonth ? leapMonth : ordinaryMonth;
  return fromEpochDay(firstEpochDay + Math.min(day, dayCount) - 1);
}

export function convertGregorianToLunar(localDate: string): Required<LunarDate> {
  const epochDay = toEpochDay(localDate);
  const gregorianYear = parseDateParts(localDate).year;
  for (const year of [gregorianYear, gregorianYear - 1]) {
    const match = getMonths(year).find(
      ({ firstEpochDay, dayCount }) =>
        epochDay >= firstEpochDay && epochDay < firstEpochDay + dayCount,
    );
    if (match) {
      const { month, isLeapMonth, firstEpochDay } = match;
      return { year, month, day: epochDay - firstEpochDay + 1, isLeapMonth };
    }
  }
  throw new RangeError(`localDate ${localDate} is outside the lunar table`);
}
