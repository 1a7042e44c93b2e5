import {
  addDays,
  getTimePart,
  MAX_LOCAL_DATE,
  MIN_LOCAL_DATE,
  parseDateParts,
} from '../../domain/local-date.ts';
import { isOccurrenceListed } from '../../domain/memos/memo-occurrences.ts';
import type {
  Memo,
  MemoDetails,
  MemoSegment,
  OccurrenceState,
} from '../../domain/memos/memo-records.ts';
import {
  getOccurrenceDetails,
  hasOccurrence,
  iterateSeriesDates,
} from '../../domain/memos/memo-series.ts';
import type { DateRange } from '../../domain/recurrence.ts';
import { listAffectedDates, listZoneTransitions } from './zone-transitions.ts';

/** The shortest month's length. A later day of the month is clamped in some months. */
const LAST_COMMON_DAY = 28;
const LAST_POSSIBLE_DAY = 31;

export interface Recurrence {
  /** False for a lunar repeat, which an RRULE cannot express. */
  hasRule: boolean;
  /** The RRULE's day of the month, where the start's own would skip short months. -1 is the last. */
  monthDay: number | null;
  /** Null for an endless series. */
  lastDate: string | null;
  /** Occurrences that the RRULE does not generate. */
  extraDates: string[];
  excludedDates: string[];
}

export interface CalendarEvent {
  uid: string;
  /** `startLocal` is the event's first occurrence. */
  details: MemoDetails;
  recurrence: Recurrence | null;
}

/** The dates over which segment `index` of `[memo, ...memo.revisions]` applies. */
function getSegmentRange(memo: Memo, segment: MemoSegment, index: number): DateRange {
  const cutOffDates = [...memo.deletedFromDates, memo.revisions[index]?.fromDate ?? []].flat();
  const lastDates = [
    segment.repeatEndDate ?? MAX_LOCAL_DATE,
    ...cutOffDates.map((date) => addDays(date, -1)),
  ];
  return {
    firstDate: memo.revisions[index - 1]?.fromDate ?? MIN_LOCAL_DATE,
    lastDate: lastDates.sort()[0] ?? MAX_LOCAL_DATE,
  };
}

function getMonthDay({ startLocal, repeat }: MemoSegment): number | null {
  const { month, day } = parseDateParts(startLocal);
  if (day <= LAST_COMMON_DAY) return null;
  if (repeat === 'monthly') return day === LAST_POSSIBLE_DAY ? -1 : day;
  return repeat === 'yearly' && month === 2 ? -1 : null;
}

/** Calendars disagree about a time that daylight saving skips or repeats. */
function listTransitionDates(
  { startLocal, zone, isAllDay }: MemoSegment,
  lastYear: number,
): string[] {
  if (isAllDay) return [];
  return listZoneTransitions(zone, parseDateParts(startLocal).year - 1, lastYear).flatMap(
    (transition) => listAffectedDates(transition, getTimePart(startLocal)),
  );
}

/** Splits a repeating segment into one recurring event, and the dates that need an event each. */
function splitSegment(memo: Memo, segment: MemoSegment, range: DateRange, lastYear: number) {
  const isInRange = (date: string) => date >= range.firstDate && date <= range.lastDate;
  const exceptionDates = memo.exceptions.map(({ occurrenceDate }) => occurrenceDate);
  const detachedDates = new Set(
    [...exceptionDates, ...listTransitionDates(segment, lastYear)].filter(
      (date) => isInRange(date) && hasOccurrence(memo, date),
    ),
  );
  const hasRule = !(segment.repeat === 'yearly' && segment.isLunar);
  const monthDay = hasRule ? getMonthDay(segment) : null;
  // Few calendars implement BYSETPOS, so the Februaries of day 29 or 30 are listed as dates.
  const hasExtraDates = !hasRule || (monthDay !== null && monthDay > 0);
  const isRuleDate = (date: string) => !hasExtraDates || parseDateParts(date).day === monthDay;

  let startDate: string | undefined;
  const extraDates: string[] = [];
  for (const date of iterateSeriesDates(memo, range)) {
    if (startDate && (!hasExtraDates || parseDateParts(date).year > lastYear)) break;
    if (detachedDates.has(date)) continue;
    if (startDate) {
      if (!isRuleDate(date)) extraDates.push(date);
    } else if (isRuleDate(date) || !hasRule) {
      startDate = date;
    } else {
      detachedDates.add(date);
    }
  }

  const recurrence: Recurrence = {
    hasRule,
    monthDay,
    lastDate: range.lastDate === MAX_LOCAL_DATE ? null : range.lastDate,
    extraDates,
    excludedDates: hasRule
      ? [...memo.deletedDates, ...detachedDates]
          .filter((date) => date > (startDate ?? date) && isInRange(date))
          .sort()
      : [],
  };
  return { startDate, recurrence, detachedDates };
}

/** Lists events that together have the memo's occurrences, exactly through the year `lastYear`. */
export function listCalendarEvents(
  memo: Memo,
  completedStates: OccurrenceState[],
  lastYear: number,
): CalendarEvent[] {
  const events: CalendarEvent[] = [];
  // A completed occurrence stays in the app when its series is rescheduled or ended.
  const singleDates = completedStates
    .filter((state) => isOccurrenceListed(memo, state.occurrenceDate, state))
    .map(({ occurrenceDate }) => occurrenceDate)
    .filter((date) => !hasOccurrence(memo, date));

  for (const [index, segment] of [memo, ...memo.revisions].entries()) {
    const range = getSegmentRange(memo, segment, index);
    if (segment.repeat === 'none') {
      const { originalDate } = segment;
      const nextFromDate = memo.revisions[index]?.fromDate;
      const isInForce =
        originalDate >= range.firstDate && (!nextFromDate || originalDate < nextFromDate);
      if (isInForce && hasOccurrence(memo, originalDate)) singleDates.push(originalDate);
      continue;
    }
    const { startDate, recurrence, detachedDates } = splitSegment(memo, segment, range, lastYear);
    singleDates.push(...detachedDates);
    if (!startDate) continue;
    const details = { ...segment, startLocal: `${startDate}T${getTimePart(segment.startLocal)}` };
    events.push({ uid: `${memo.id}_from_${startDate}`, details, recurrence });
  }

  const singleEvents = singleDates.map((date) => ({
    uid: `${memo.id}_${date}`,
    details: getOccurrenceDetails(memo, date),
    recurrence: null,
  }));
  return [...events, ...singleEvents];
}
