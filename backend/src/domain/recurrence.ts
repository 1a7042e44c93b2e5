import {
  addDays,
  addMonths,
  DAY_MS,
  fromEpochDay,
  getDatePart,
  getTimePart,
  getWeekday,
  MAX_LOCAL_DATE,
  MIN_LOCAL_DATE,
  parseDateParts,
  toEpochDay,
} from './local-date.ts';
import { convertGregorianToLunar, convertLunarToGregorian } from './lunar.ts';
import { convertLocalToEpochMs, type Instant, toEpochMs } from './time-zone.ts';

export const REPEAT_FREQUENCIES = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

export interface RecurrenceRule {
  /** `YYYY-MM-DDTHH:mm`: the earliest date, and the wall-clock time of every occurrence. */
  startLocal: string;
  zone: string;
  repeat: RepeatFrequency;
  /** Every n-th day, week, month or year. Defaults to 1. */
  repeatInterval?: number;
  /** Weekly only; 0 is Sunday. Empty means the weekday of `startLocal`. Weeks start on Monday. */
  repeatWeekdays?: readonly number[];
  /** Last local date, inclusive. */
  repeatEndDate?: string | null;
  /** Yearly only: repeats on the Chinese lunar date of `startLocal`. */
  isLunar?: boolean;
}

export interface InstantRange {
  rangeStart: Instant;
  /** Exclusive. */
  rangeEnd: Instant;
}

/** Local dates, both inclusive. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export interface Occurrence {
  startLocal: string;
  startAt: string;
}

/** The longest period of each frequency, so that dividing by it never overshoots an index. */
const MAX_PERIOD_DAYS = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };
/** A lunar date drifts by up to a leap month against the Gregorian year. */
const MAX_LUNAR_DRIFT_DAYS = 60;

function countDaysSinceMonday(weekday: number): number {
  return (weekday + 6) % 7;
}

/**
 * The start date moved by `periodIndex` whole periods, which may be negative. Always computed from
 * the start, so a day that one month clamps returns in the next.
 */
function getPeriodDate(rule: RecurrenceRule, periodIndex: number): string {
  const startDate = getDatePart(rule.startLocal);
  const unitCount = periodIndex * (rule.repeatInterval ?? 1);
  if (rule.repeat === 'daily') return addDays(startDate, unitCount);
  if (rule.repeat === 'weekly') return addDays(startDate, unitCount * 7);
  if (rule.repeat === 'monthly') return addMonths(startDate, unitCount);
  const gregorianDate = addMonths(startDate, unitCount * 12);
  if (!rule.isLunar) return gregorianDate;
  const lunarStart = convertGregorianToLunar(startDate);
  const year = lunarStart.year + unitCount;
  const isInTable =
    year >= parseDateParts(MIN_LOCAL_DATE).year - 1 && year <= parseDateParts(MAX_LOCAL_DATE).year;
  return isInTable ? convertLunarToGregorian({ ...lunarStart, year }) : gregorianDate;
}

/** Days from a period's date to each of its occurrences, ascending. */
function listDayOffsets(rule: RecurrenceRule): number[] {
  if (rule.repeat !== 'weekly' || !rule.repeatWeekdays?.length) return [0];
  const startOffset = countDaysSinceMonday(getWeekday(rule.startLocal));
  return [...new Set(rule.repeatWeekdays)]
    .map((weekday) => countDaysSinceMonday(weekday) - startOffset)
    .sort((left, right) => left - right);
}

/** Yields the rule's local dates in `range`, ascending. Skips to the range in constant time. */
export function* iterateOccurrenceDates(rule: RecurrenceRule, range: DateRange): Generator<string> {
  const startDate = getDatePart(rule.startLocal);
  if (rule.repeat === 'none') {
    if (startDate >= range.firstDate && startDate <= range.lastDate) yield startDate;
    return;
  }
  const interval = rule.repeatInterval ?? 1;
  if (!Number.isInteger(interval) || interval < 1) {
    throw new RangeError(`repeatInterval ${interval} is not a positive integer`);
  }
  const firstDate = range.firstDate > startDate ? range.firstDate : startDate;
  const endDate = rule.repeatEndDate ?? MAX_LOCAL_DATE;
  const lastDate = range.lastDate < endDate ? range.lastDate : endDate;
  const dayOffsets = listDayOffsets(rule);
  const skippedDayCount =
    toEpochDay(firstDate) - toEpochDay(startDate) - (rule.isLunar ? MAX_LUNAR_DRIFT_DAYS : 0);
  const firstIndex = Math.floor(skippedDayCount / (MAX_PERIOD_DAYS[rule.repeat] * interval));
  for (let periodIndex = Math.max(firstIndex, 0); ; periodIndex++) {
    const periodDate = getPeriodDate(rule, periodIndex);
    for (const dayOffset of dayOffsets) {
      const date = dayOffset === 0 ? periodDate : addDays(periodDate, dayOffset);
      if (date > lastDate) return;
      if (date >= firstDate) yield date;
    }
  }
}

/** The local dates, in any zone, on which an instant of `range` can fall. */
export function getCoveringDateRange({ rangeStart, rangeEnd }: InstantRange): DateRange {
  const getClampedDate = (instant: Instant, marginDays: number) => {
    const epochDay = Math.floor(toEpochMs(instant) / DAY_MS) + marginDays;
    if (Number.isNaN(epochDay)) throw new RangeError(`instant ${String(instant)} is invalid`);
    const minEpochDay = toEpochDay(MIN_LOCAL_DATE);
    return fromEpochDay(Math.min(Math.max(epochDay, minEpochDay), toEpochDay(MAX_LOCAL_DATE)));
  };
  return { firstDate: getClampedDate(rangeStart, -1), lastDate: getClampedDate(rangeEnd, 1) };
}

/** The occurrences that start in `range`, ascending, at a fixed wall-clock time in `rule.zone`. */
export function listOccurrences(rule: RecurrenceRule, range: InstantRange): Occurrence[] {
  const rangeStartMs = toEpochMs(range.rangeStart);
  const rangeEndMs = toEpochMs(range.rangeEnd);
  const time = getTimePart(rule.startLocal);
  const occurrences: Occurrence[] = [];
  for (const date of iterateOccurrenceDates(rule, getCoveringDateRange(range))) {
    const startLocal = `${date}T${time}`;
    const startMs = convertLocalToEpochMs(startLocal, rule.zone);
    if (startMs >= rangeStartMs && startMs < rangeEndMs) {
      occurrences.push({ startLocal, startAt: new Date(startMs).toISOString() });
    }
  }
  return occurrences;
}

/**
 * The earliest start date, not before `earliestDate`, from which the rule still yields the dates
 * that it yields now. A month that clamps the day cannot be the start.
 */
export function rewindStartDate(rule: RecurrenceRule, earliestDate: string): string {
  const startDate = getDatePart(rule.startLocal);
  if (rule.repeat === 'none') return startDate;
  let rewoundDate = startDate;
  for (let periodCount = 1; ; periodCount++) {
    const date = getPeriodDate(rule, -periodCount);
    if (date < earliestDate) return rewoundDate;
    if (getPeriodDate({ ...rule, startLocal: date }, periodCount) === startDate) rewoundDate = date;
  }
}
