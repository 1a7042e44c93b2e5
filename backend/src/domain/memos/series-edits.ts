import { addDays, getDatePart, getTimePart, toEpochDay } from '../local-date.ts';
import { rewindStartDate } from '../recurrence.ts';
import type { MemoChanges, MemoSchedule, MemoScope } from './memo-input.ts';
import {
  segmentSchema,
  type Memo,
  type MemoException,
  type MemoRevision,
  type MemoSegment,
} from './memo-records.ts';
import { findSegment, getOccurrenceDetails, isSeries } from './memo-series.ts';

type SegmentChanges = Omit<MemoChanges, 'photoId' | 'private'>;

/** How an edit of one occurrence's schedule changes the segments in its scope. */
interface Rescheduling {
  /** Where a "this and following" edit splits the series. */
  fromDate: string;
  getFields(segment: MemoSegment): Partial<MemoSegment>;
}

function pickStart({ startLocal, zone, isAllDay }: MemoSchedule) {
  return { startLocal, zone, isAllDay };
}

function withStartDate(schedule: MemoSchedule, date: string): MemoSchedule {
  return { ...schedule, startLocal: `${date}T${getTimePart(schedule.startLocal)}` };
}

function hasSamePeriod(left: MemoSchedule, right: MemoSchedule): boolean {
  return (
    left.repeat === right.repeat &&
    left.repeatInterval === right.repeatInterval &&
    left.isLunar === right.isLunar
  );
}

function hasSameRule(left: MemoSchedule, right: MemoSchedule): boolean {
  return (
    hasSamePeriod(left, right) &&
    left.repeatEndDate === right.repeatEndDate &&
    left.repeatWeekdays.join() === right.repeatWeekdays.join()
  );
}

function isDateChanged(memo: Memo, date: string, schedule: MemoSchedule): boolean {
  return (
    getDatePart(schedule.startLocal) !== getDatePart(getOccurrenceDetails(memo, date).startLocal)
  );
}

/**
 * While date and period stay, a segment keeps its start date, so that "monthly on the 31st"
 * survives an edit made in February. A change of time alone keeps every segment's own rule.
 */
function planRescheduling(
  memo: Memo,
  scope: MemoScope,
  date: string,
  schedule: MemoSchedule,
): Rescheduling {
  const requestedDate = getDatePart(schedule.startLocal);
  if (schedule.repeat === 'none' || !isSeries(memo)) {
    const originalDate = schedule.repeat === 'none' ? date : requestedDate;
    return { fromDate: date, getFields: () => ({ ...schedule, originalDate }) };
  }
  const segment = findSegment(memo, date);
  const isMoved = isDateChanged(memo, date, schedule);
  if (!isMoved && hasSameRule(segment, schedule)) {
    return {
      fromDate: date,
      getFields: ({ startLocal }) => pickStart(withStartDate(schedule, getDatePart(startLocal))),
    };
  }

  const newDate = isMoved ? requestedDate : date;
  let startDate =
    !isMoved && hasSamePeriod(segment, schedule) ? getDatePart(segment.startLocal) : newDate;
  if (scope === 'all') {
    const earliestDate = addDays(memo.originalDate, toEpochDay(newDate) - toEpochDay(date));
    startDate = rewindStartDate(withStartDate(schedule, startDate), earliestDate);
  }
  return {
    fromDate: newDate < date ? newDate : date,
    getFields: () => ({ ...withStartDate(schedule, startDate), originalDate: startDate }),
  };
}

function replaceOverrides(
  memo: Memo,
  occurrenceDate: string,
  overrides: MemoException['overrides'],
): MemoException[] {
  const others = memo.exceptions.filter((entry) => entry.occurrenceDate !== occurrenceDate);
  return Object.keys(overrides).length > 0 ? [...others, { occurrenceDate, overrides }] : others;
}

function findOverrides(memo: Memo, occurrenceDate: string): MemoException['overrides'] {
  return memo.exceptions.find((entry) => entry.occurrenceDate === occurrenceDate)?.overrides ?? {};
}

/** Applies a "this one" edit. */
export function editOccurrence(
  memo: Memo,
  date: string,
  { schedule, ...content }: SegmentChanges,
): Memo {
  const overrides = {
    ...findOverrides(memo, date),
    ...content,
    ...(schedule && pickStart(schedule)),
  };
  return { ...memo, exceptions: replaceOverrides(memo, date, overrides) };
}

/**
 * The occurrence from which a wider edit started must show that edit, so it loses its overrides of
 * the changed fields. It stays on the day to which it was moved, unless the edit moves it.
 */
function clearOverrides(
  memo: Memo,
  date: string,
  { schedule, ...content }: SegmentChanges,
): MemoException[] {
  const start = schedule && pickStart(schedule);
  const getRetainedOverrides = (key: string) =>
    Object.fromEntries(
      Object.entries(findOverrides(memo, key)).filter(
        ([field]) => !(field in { ...content, ...start }),
      ),
    );
  if (!schedule || schedule.repeat === 'none')
    return replaceOverrides(memo, date, getRetainedOverrides(date));

  const requestedDate = getDatePart(schedule.startLocal);
  if (requestedDate !== date && isSeries(memo) && !isDateChanged(memo, date, schedule)) {
    return replaceOverrides(memo, date, { ...getRetainedOverrides(date), ...start });
  }
  const exceptions = replaceOverrides(memo, date, getRetainedOverrides(date));
  return replaceOverrides(
    { ...memo, exceptions },
    requestedDate,
    getRetainedOverrides(requestedDate),
  );
}

/** Adds a revision at `fromDate` that continues the segment in force there. */
function splitSeries(memo: Memo, fromDate: string): MemoRevision[] {
  return [
    ...memo.revisions.filter((revision) => revision.fromDate < fromDate),
    { ...segmentSchema.parse(findSegment(memo, fromDate)), fromDate },
    ...memo.revisions.filter((revision) => revision.fromDate > fromDate),
  ];
}

/** Applies a "this and following" or "all" edit that started from the occurrence on `date`. */
export function editSegments(
  memo: Memo,
  scope: MemoScope,
  date: string,
  changes: SegmentChanges,
): Memo {
  const { schedule, ...content } = changes;
  const rescheduling = schedule && planRescheduling(memo, scope, date, schedule);
  const editSegment = <Segment extends MemoSegment>(segment: Segment): Segment => ({
    ...segment,
    ...content,
    ...rescheduling?.getFields(segment),
  });
  const exceptions = clearOverrides(memo, date, changes);
  if (scope === 'all') {
    const edited = { ...editSegment(memo), exceptions };
    return schedule?.repeat === 'none'
      ? { ...edited, revisions: [], deletedDates: [], deletedFromDates: [] }
      : { ...edited, revisions: memo.revisions.map(editSegment) };
  }
  const fromDate = rescheduling?.fromDate ?? date;
  const revisions = splitSeries(memo, fromDate).map((revision) =>
    revision.fromDate >= fromDate ? editSegment(revision) : revision,
  );
  return { ...memo, exceptions, revisions };
}
