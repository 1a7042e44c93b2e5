import type { TFunction } from 'i18next';

import { DAY_MS, getDatePart, padNumber } from '@domain/local-date';

/**
 * A wall-clock string ('YYYY-MM-DD', 'YYYY-MM-DDTHH:mm', 'YYYY-MM' or 'HH:mm'), which is shown as
 * written, or an instant (a Date or an ISO string with an offset), shown in the device's zone.
 */
type DateInput = Date | string;

const INSTANT_PATTERN = /T.*(Z|[+-]\d\d:?\d\d)$/;
/** A Sunday, so that adding a weekday index (0-6) gives a date on that weekday. */
const REFERENCE_SUNDAY_MS = Date.UTC(2023, 0, 1);
const LEAP_YEAR = 2024;

const DATE_STYLES = {
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  shortDayWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  longDayWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  shortMonthDay: { day: 'numeric', month: 'short' },
  longMonthDay: { day: 'numeric', month: 'long' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  longMonthYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  longMonth: { month: 'long' },
  narrowWeekday: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type Width = 'short' | 'long';

function isWallClock(value: DateInput): value is string {
  return typeof value === 'string' && !INSTANT_PATTERN.test(value);
}

/** Returns the calendar day of `value` as the timestamp of that day's midnight in UTC. */
function getDayTimestamp(value: DateInput): number {
  if (isWallClock(value)) return Date.parse(getDatePart(value));
  const date = new Date(value);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

function getClockTime(value: DateInput): { hour: number; minute: number } {
  if (isWallClock(value)) {
    const time = value.slice(value.indexOf('T') + 1);
    return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
  }
  const date = new Date(value);
  return { hour: date.getHours(), minute: date.getMinutes() };
}

export function createDateFormatter(locale: string, uses24HourClock: boolean, t: TFunction) {
  // Intl calls cross into native code on Hermes, so both formatters and their results are cached.
  const intlFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const results = new Map<string, string>();
  // The Chinese long style differs only by a second word for the weekday (星期二 for 周二).
  const longDayWidth = locale.startsWith('zh') ? 'short' : 'long';

  function formatTimestamp(timestamp: number, style: DateStyle): string {
    const cacheKey = `${style}:${timestamp}`;
    const cachedResult = results.get(cacheKey);
    if (cachedResult !== undefined) return cachedResult;

    const intlFormat =
      intlFormats.get(style) ??
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    intlFormats.set(style, intlFormat);
    // CLDR's Chinese patterns join the day and the weekday without a space.
    const result = intlFormat.format(timestamp).replace(/日(?=[周週星])/, '日 ');
    results.set(cacheKey, result);
    return result;
  }

  function formatDay(value: DateInput, width: Width, now: DateInput): string {
    const timestamp = getDayTimestamp(value);
    const isCurrentYear =
      new Date(timestamp).getUTCFullYear() === new Date(getDayTimestamp(now)).getUTCFullYear();
    return formatTimestamp(timestamp, isCurrentYear ? `${width}Day` : `${width}DayWithYear`);
  }

  /** "17:00" or "5:00 pm". */
  function formatTime(value: DateInput): string {
    const { hour, minute } = getClockTime(value);
    const minuteText = padNumber(minute);
    if (uses24HourClock) return `${padNumber(hour)}:${minuteText}`;
    const time = `${hour % 12 || 12}:${minuteText}`;
    return t(hour < 12 ? 'format.timeAm' : 'format.timePm', { time });
  }

  /** "Today", "Tomorrow" or "Yesterday"; null for any other day. */
  function getRelativeDayName(value: DateInput, now: DateInput = new Date()): string | null {
    const dayOffset = (getDayTimestamp(value) - getDayTimestamp(now)) / DAY_MS;
    if (dayOffset === 0) return t('format.today');
    if (dayOffset === 1) return t('format.tomorrow');
    if (dayOffset === -1) return t('format.yesterday');
    return null;
  }

  /** "Today", "Tomorrow", "Yesterday", or else the short day. */
  function formatRelativeDay(value: DateInput, now: DateInput = new Date()): string {
    return getRelativeDayName(value, now) ?? formatDay(value, 'short', now);
  }

  return {
    formatTime,
    getRelativeDayName,
    formatRelativeDay,
    /** "Tue 12 Jan", with the year when it differs from that of `now`. */
    formatShortDay: (value: DateInput, now: DateInput = new Date()) =>
      formatDay(value, 'short', now),
    /** "Tuesday 12 January", with the year when it differs from that of `now`. */
    formatLongDay: (value: DateInput, now: DateInput = new Date()) =>
      formatDay(value, longDayWidth, now),
    /** "12 Jan 2027". */
    formatDate: (value: DateInput) => formatTimestamp(getDayTimestamp(value), 'date'),
    /** "Today, 17:00". */
    formatDayAndTime: (value: DateInput, now: DateInput = new Date()): string =>
      t('format.dayAndTime', { day: formatRelativeDay(value, now), time: formatTime(value) }),
    /** "January 2027" or "Jan 2027". */
    formatMonthYear: (value: DateInput, width: Width = 'long') =>
      formatTimestamp(getDayTimestamp(value), `${width}MonthYear`),
    /** "21 Jan" or "21 January". `month` is 1-12. */
    formatMonthDay: (month: number, day: number, width: Width = 'short') =>
      formatTimestamp(Date.UTC(LEAP_YEAR, month - 1, day), `${width}MonthDay`),
    /** "January" or "Jan". `month` is 1-12. */
    formatMonth: (month: number, width: Width = 'long') =>
      formatTimestamp(Date.UTC(LEAP_YEAR, month - 1), `${width}Month`),
    /** "Tue", "Tuesday" or "T". `weekday` is 0 for Sunday to 6, as in `Date.getDay`. */
    formatWeekday: (weekday: number, width: Width | 'narrow' = 'short') =>
      formatTimestamp(REFERENCE_SUNDAY_MS + weekday * DAY_MS, `${width}Weekday`),
  };
}
