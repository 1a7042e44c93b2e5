import {
  addDays,
  getDaysInMonth,
  getMonthStart,
  getWeekday,
  parseDateParts,
} from '@domain/local-date';

const DAYS_PER_WEEK = 7;

const MAX_MARK_COUNT = 3;

export interface DayMarks {
  planCount: number;
  /** Accent colour indexes of the day's first plans. */
  colorIndexes: number[];
}

/** The seven weekdays (0 is Sunday) in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** The rows of the month that contains `date`. A cell outside the month is null. */
export function buildMonthGrid(date: string, firstWeekday: number): (string | null)[][] {
  const monthStart = getMonthStart(date);
  const { year, month } = parseDateParts(date);
  const dayCount = getDaysInMonth(year, month);
  const leadingCellCount = listWeekdays(firstWeekday).indexOf(getWeekday(monthStart));
  const rowCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) => {
      const dayOffset = rowIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount;
      return dayOffset >= 0 && dayOffset < dayCount ? addDays(monthStart, dayOffset) : null;
    }),
  );
}

export function buildDayMarks(plans: { date: string; colorIndex: number }[]) {
  const marksByDate = new Map<string, DayMarks>();
  for (const { date, colorIndex } of plans) {
    const marks = marksByDate.get(date) ?? { planCount: 0, colorIndexes: [] };
    marks.planCount += 1;
    if (marks.colorIndexes.length < MAX_MARK_COUNT) marks.colorIndexes.push(colorIndex);
    marksByDate.set(date, marks);
  }
  return marksByDate;
}
