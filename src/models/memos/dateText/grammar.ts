import type { Dayjs } from 'dayjs';

export type DayPeriod = 'earlyMorning' | 'morning' | 'noon' | 'afternoon' | 'evening';

/** A calendar day named in text. */
export interface DayMatch {
  day: Dayjs;
  /** True for a bare weekday, which means next week once today's time has passed. */
  isWeekly?: boolean;
}

/** A clock time named in text. `hour` is as written: 3 for "3pm", with `period` 'afternoon'. */
export interface ClockMatch {
  hour: number;
  minute: number;
  period?: DayPeriod;
  /** True where the notation excludes a 12-hour reading, as in "05:30". */
  is24Hour?: boolean;
}

/** A pattern and its interpretation. `resolve` returns null for an impossible value. */
export interface Rule<Result> {
  pattern: RegExp;
  resolve: (groups: (string | undefined)[], today: Dayjs) => Result | null;
}

/** The date expressions of one language. In each list, the first matching rule applies. */
export interface DateGrammar {
  /** Expressions that rule out a suggestion, such as a past day. */
  exclusionPattern: RegExp;
  /** Offsets from now, in minutes. */
  delayRules: Rule<number>[];
  dayRules: Rule<DayMatch>[];
  clockRules: Rule<ClockMatch>[];
  /** Words that place a 12-hour time in the day. */
  periodPatterns: [RegExp, DayPeriod][];
}

const MAX_YEARS_BETWEEN_LEAP_DAYS = 8;

function createDay(monthStart: Dayjs, dayOfMonth: number): Dayjs | null {
  return dayOfMonth >= 1 && dayOfMonth <= monthStart.daysInMonth()
    ? monthStart.date(dayOfMonth)
    : null;
}

function findFirstUpcomingDay(monthStarts: Dayjs[], dayOfMonth: number, today: Dayjs) {
  const day = monthStarts
    .map((monthStart) => createDay(monthStart, dayOfMonth))
    .find((candidate) => candidate !== null && !candidate.isBefore(today));
  return day ? { day } : null;
}

/** `month` is 1-12. Without `year`, resolves to the first such date on or after `today`. */
export function resolveMonthDay(
  today: Dayjs,
  month: number,
  dayOfMonth: number,
  year?: string,
): DayMatch | null {
  if (month < 1 || month > 12) return null;
  const monthStart = today.date(1).month(month - 1);
  const monthStarts = year
    ? [monthStart.year(Number(year))]
    : Array.from({ length: MAX_YEARS_BETWEEN_LEAP_DAYS + 1 }, (_, index) =>
        monthStart.add(index, 'year'),
      );
  return findFirstUpcomingDay(monthStarts, dayOfMonth, today);
}

/** Resolves to `dayOfMonth` in the month `monthOffset` ahead, or else in the first that fits. */
export function resolveDayOfMonth(
  today: Dayjs,
  dayOfMonth: number,
  monthOffset?: number,
): DayMatch | null {
  const monthOffsets = monthOffset === undefined ? [0, 1, 2] : [monthOffset];
  const monthStarts = monthOffsets.map((offset) => today.date(1).add(offset, 'month'));
  return findFirstUpcomingDay(monthStarts, dayOfMonth, today);
}

/**
 * `weekdayIndex` is 0 for Monday. A positive `weekOffset` counts weeks that start on Monday;
 * 0 resolves to the first such weekday on or after `today`.
 */
export function resolveWeekday(today: Dayjs, weekdayIndex: number, weekOffset: number): DayMatch {
  const dayOffset = weekdayIndex - ((today.day() + 6) % 7);
  return weekOffset === 0
    ? { day: today.add((dayOffset + 7) % 7, 'day'), isWeekly: true }
    : { day: today.add(dayOffset + 7 * weekOffset, 'day') };
}

/** Creates a rule for a word that means `dayOffset` days from today. */
export function createRelativeDayRule(pattern: RegExp, dayOffset: number): Rule<DayMatch> {
  return { pattern, resolve: (_, today) => ({ day: today.add(dayOffset, 'day') }) };
}
