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

interface ResolvedRange {
  startMs: number;
  endMs: number;
  dates: DateRange;
}

const MIN_EPOCH_DAY = toEpochDay(MIN_LOCAL_DATE);
const MAX_EPOCH_DAY = toEpochDay(MAX_LOCAL_DATE);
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

function getClampedDate(epochDay: number): string {
  return fromEpochDay(Math.min(Math.max(epochDay, MIN_EPOCH_DAY), MAX_EPOCH_DAY));
}

/** Callers expand thousands of rules over one range, so the last result is kept. */
let lastResolvedRange: (InstantRange & ResolvedRange) | undefined;

function resolveRange({ rangeStart, rangeEnd }: InstantRange): ResolvedRange {
  const start = rangeStart instanceof Date ? rangeStart.getTime() : rangeStart;
  const end = rangeEnd instanceof Date ? rangeEnd.getTime() : rangeEnd;
  if (lastResolvedRange?.rangeStart === start && lastResolvedRange.rangeEnd === end) {
    return lastResolvedRange;
  }
  const startMs = toEpochMs(start);
  const endMs = toEpochMs(end);
  if (Number.isNaN(startMs + endMs)) {
    throw new RangeError(`rangeStart ${start} or rangeEnd ${end} is not an instant`);
  }
  const dates = {
    firstDate: getClampedDate(Math.floor(startMs / DAY_MS) - 1),
    lastDate: getClampedDate(Math.floor(endMs / DAY_MS) + 1),
  };
  lastResolvedRange = { rangeStart: start, rangeEnd: end, startMs, endMs, dates };
  return lastResolvedRange;
}

/** The local dates, in any zone, on which an instant of `range` can fall. */
export function getCoveringDateRange(range: InstantRange): Readonly<DateRange> {
  return resolveRange(range).dates;
}

/** The occurrences that start in `range`, ascending, at a fixed wall-clock time in `rule.zone`. */
export function listOccurrences(rule: RecurrenceRule, range: InstantRange): Occurrence[] {
  const { startMs, endMs, dates } = resolveRange(range);
  const occurrences: Occurrence[] = [];
  for (const date of iterateOccurrenceDates(rule, dates)) {
    const startLocal = `${date}T${getTimePart(rule.startLocal)}`;
    const epochMs = convertLocalToEpochMs(startLocal, rule.zone);
    if (epochMs >= startMs && epochMs < endMs) {
      occurrences.push({ startLocal, startAt: new Date(epochMs).toISOString() });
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
