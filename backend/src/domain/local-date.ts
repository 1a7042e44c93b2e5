/**
 * Calendar arithmetic without a time zone. A local date is `YYYY-MM-DD`, and a local date-time is
 * `YYYY-MM-DDTHH:mm`. Both sort correctly as strings.
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** Bounds of the dates that users can enter. The lunar table covers all of them. */
export const MIN_LOCAL_DATE = '1901-01-01';
export const MAX_LOCAL_DATE = '2099-12-31';

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** Accepts a local date or a local date-time. */
export function parseDateParts(local: string): DateParts {
  return {
    year: Number(local.slice(0, 4)),
    month: Number(local.slice(5, 7)),
    day: Number(local.slice(8, 10)),
  };
}

export function formatDateParts({ year, month, day }: DateParts): string {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

/** Days since 1970-01-01. Accepts a local date or a local date-time. */
export function toEpochDay(local: string): number {
  const { year, month, day } = parseDateParts(local);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function fromEpochDay(epochDay: number): string {
  const date = new Date(epochDay * DAY_MS);
  return formatDateParts({
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
  });
}

export function getDatePart(localDateTime: string): string {
  return localDateTime.slice(0, 10);
}

export function getTimePart(localDateTime: string): string {
  return localDateTime.slice(11, 16);
}

export function addDays(localDate: string, dayCount: number): string {
  return fromEpochDay(toEpochDay(localDate) + dayCount);
}

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** A day past the end of the target month falls on its last day. */
export function addMonths(localDate: string, monthCount: number): string {
  const start = parseDateParts(localDate);
  const monthIndex = start.year * 12 + start.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return formatDateParts({ year, month, day: Math.min(start.day, getDaysInMonth(year, month)) });
}

/** Returns `YYYY-MM`. Accepts a local date or a local date-time. */
export function getMonthOfDate(local: string): string {
  return local.slice(0, 7);
}

/** `month` is `YYYY-MM`. */
export function getDateInMonth(month: string, dayOfMonth: number): string {
  return `${month}-${padNumber(dayOfMonth)}`;
}

export function getMonthStart(localDate: string): string {
  return getDateInMonth(getMonthOfDate(localDate), 1);
}

/** `month` and the result are `YYYY-MM`. */
export function shiftMonth(month: string, monthCount: number): string {
  return getMonthOfDate(addMonths(getDateInMonth(month, 1), monthCount));
}

/** 0 is Sunday and 6 is Saturday, as in `Date.getDay`. */
export function getWeekday(localDate: string): number {
  return new Date(toEpochDay(localDate) * DAY_MS).getUTCDay();
}

export function isValidLocalDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    text >= MIN_LOCAL_DATE &&
    text <= MAX_LOCAL_DATE &&
    fromEpochDay(toEpochDay(text)) === text
  );
}

export function isValidLocalDateTime(text: string): boolean {
  return /^.{10}T([01]\d|2[0-3]):[0-5]\d$/.test(text) && isValidLocalDate(getDatePart(text));
}
