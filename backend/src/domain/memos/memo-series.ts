import {
  addDays,
  getDatePart,
  getTimePart,
  MAX_LOCAL_DATE,
  MIN_LOCAL_DATE,
} from '../local-date.ts';
import { type DateRange, iterateOccurrenceDates } from '../recurrence.ts';
import type { Memo, MemoDetails, MemoSegment } from './memo-records.ts';

export const ALL_DATES: DateRange = { firstDate: MIN_LOCAL_DATE, lastDate: MAX_LOCAL_DATE };

/** Whether editing or deleting the memo asks for a scope. */
export function isSeries(memo: Memo): boolean {
  return memo.repeat !== 'none' || memo.revisions.length > 0;
}

/** The revision in force on `occurrenceDate`, or else the memo's top-level details. */
export function findSegment(memo: Memo, occurrenceDate: string): MemoSegment {
  return memo.revisions.filter(({ fromDate }) => fromDate <= occurrenceDate).at(-1) ?? memo;
}

/** Yields the keys of the memo's occurrences in `range`, ascending, without the deleted ones. */
export function* iterateSeriesDates(memo: Memo, range: DateRange): Generator<string> {
  const segments: MemoSegment[] = [memo, ...memo.revisions];
  for (const [index, segment] of segments.entries()) {
    const fromDate = memo.revisions[index - 1]?.fromDate ?? MIN_LOCAL_DATE;
    const cutOffDate = [...memo.deletedFromDates, memo.revisions[index]?.fromDate].sort()[0];
    const isCutOff = cutOffDate !== undefined && cutOffDate <= range.lastDate;
    const segmentRange = {
      firstDate: fromDate > range.firstDate ? fromDate : range.firstDate,
      lastDate: isCutOff ? addDays(cutOffDate, -1) : range.lastDate,
    };
    const rule =
      segment.repeat === 'none' ? { ...segment, startLocal: segment.originalDate } : segment;
    for (const date of iterateOccurrenceDates(rule, segmentRange)) {
      if (!memo.deletedDates.includes(date)) yield date;
    }
  }
}

export function hasOccurrence(memo: Memo, occurrenceDate: string): boolean {
  const range = { firstDate: occurrenceDate, lastDate: occurrenceDate };
  return !iterateSeriesDates(memo, range).next().done;
}

/** The keys of the occurrences whose start can lie on another date than their key. */
export function listMovedDates(memo: Memo): string[] {
  const movedSegments = [memo, ...memo.revisions].filter(
    (segment) =>
      segment.repeat === 'none' && getDatePart(segment.startLocal) !== segment.originalDate,
  );
  const movedExceptions = memo.exceptions.filter(({ overrides }) => overrides.startLocal);
  return [
    ...movedSegments.map((segment) => segment.originalDate),
    ...movedExceptions.map((exception) => exception.occurrenceDate),
  ];
}

/** The details of one occurrence. `startLocal` is that occurrence's own. */
export function getOccurrenceDetails(memo: Memo, occurrenceDate: string): MemoDetails {
  const segment = findSegment(memo, occurrenceDate);
  const isOneOff = segment.repeat === 'none' && segment.originalDate === occurrenceDate;
  const exception = memo.exceptions.find((entry) => entry.occurrenceDate === occurrenceDate);
  return {
    title: segment.title,
    kind: segment.kind,
    place: segment.place,
    notes: segment.notes,
    assigneePersonId: segment.assigneePersonId,
    reminderOffsets: segment.reminderOffsets,
    alarmStyle: segment.alarmStyle,
    startLocal: isOneOff
      ? segment.startLocal
      : `${occurrenceDate}T${getTimePart(segment.startLocal)}`,
    zone: segment.zone,
    isAllDay: segment.isAllDay,
    repeat: segment.repeat,
    repeatInterval: segment.repeatInterval,
    repeatWeekdays: segment.repeatWeekdays,
    repeatEndDate: segment.repeatEndDate,
    isLunar: segment.isLunar,
    ...exception?.overrides,
  };
}

/** Every value that `field` takes anywhere in the series. */
export function listFieldValues(
  memo: Memo,
  field: 'title' | 'place' | 'notes' | 'assigneePersonId',
): string[] {
  const sources = [memo, ...memo.revisions, ...memo.exceptions.map(({ overrides }) => overrides)];
  return [...new Set(sources.flatMap((source) => source[field] ?? []))];
}
