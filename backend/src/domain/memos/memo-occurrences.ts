import { addDays, getDatePart } from '../local-date.ts';
import { type DateRange, getCoveringDateRange, type InstantRange } from '../recurrence.ts';
import { convertLocalToEpochMs, getLocalDate, type Instant, toEpochMs } from '../time-zone.ts';
import {
  getOccurrenceId,
  type Memo,
  type MemoDetails,
  type OccurrenceState,
  type OccurrenceStatus,
} from './memo-records.ts';
import {
  ALL_DATES,
  getOccurrenceDetails,
  hasOccurrence,
  isSeries,
  iterateSeriesDates,
  listMovedDates,
} from './memo-series.ts';

export interface MemoOccurrence {
  id: string;
  memo: Memo;
  /** The occurrence's key: its original local date. Requests name it by this. */
  occurrenceDate: string;
  /** What to show. Unlike the memo's top-level fields, these include revisions and exceptions. */
  details: MemoDetails;
  /** For an all-day memo, the viewer's midnight. */
  startAt: string;
  /** The day on which the viewer sees it. */
  viewerDate: string;
  status: OccurrenceStatus;
  state: OccurrenceState | null;
}

export function isCompleted(status: OccurrenceStatus): boolean {
  return status === 'done' || status === 'confirmed';
}

function getStartMs({ startLocal, zone, isAllDay }: MemoDetails, viewerZone: string): number {
  return isAllDay
    ? convertLocalToEpochMs(`${getDatePart(startLocal)}T00:00`, viewerZone)
    : convertLocalToEpochMs(startLocal, zone);
}

/** Builds an occurrence without checking that the series has it; see `findMemoOccurrence`. */
export function buildMemoOccurrence(
  memo: Memo,
  occurrenceDate: string,
  state: OccurrenceState | null,
  viewerZone: string,
): MemoOccurrence {
  const details = getOccurrenceDetails(memo, occurrenceDate);
  const startMs = getStartMs(details, viewerZone);
  return {
    id: getOccurrenceId(memo.id, occurrenceDate),
    memo,
    occurrenceDate,
    details,
    startAt: new Date(startMs).toISOString(),
    viewerDate: getLocalDate(startMs, viewerZone),
    status: state?.status ?? 'open',
    state,
  };
}

/** A completed occurrence stays when its series is rescheduled or ended, unless deleted itself. */
export function isOccurrenceListed(
  memo: Memo,
  occurrenceDate: string,
  state: OccurrenceState | null,
): boolean {
  if (hasOccurrence(memo, occurrenceDate)) return true;
  return state !== null && isCompleted(state.status) && !memo.deletedDates.includes(occurrenceDate);
}

export function findMemoOccurrence(
  memo: Memo,
  occurrenceDate: string,
  state: OccurrenceState | null,
  viewerZone: string,
): MemoOccurrence | null {
  return isOccurrenceListed(memo, occurrenceDate, state)
    ? buildMemoOccurrence(memo, occurrenceDate, state, viewerZone)
    : null;
}

function indexStates(states: readonly OccurrenceState[]) {
  const statesByMemoId = new Map<string, Map<string, OccurrenceState>>();
  for (const state of states) {
    const statesByDate = statesByMemoId.get(state.memoId) ?? new Map<string, OccurrenceState>();
    statesByMemoId.set(state.memoId, statesByDate.set(state.occurrenceDate, state));
  }
  return statesByMemoId;
}

/** The keys of the listed occurrences that can start in `dateRange`. */
function listCandidateDates(
  memo: Memo,
  statesByDate: Map<string, OccurrenceState> | undefined,
  dateRange: DateRange,
): Iterable<string> {
  const isInRange = (date: string) => date >= dateRange.firstDate && date <= dateRange.lastDate;
  const isPlainOneOff = !isSeries(memo) && !statesByDate && memo.exceptions.length === 0;
  if (isPlainOneOff && !isInRange(getDatePart(memo.startLocal))) return [];

  const dates = new Set(iterateSeriesDates(memo, dateRange));
  const stateDates = [...(statesByDate?.keys() ?? [])].filter(isInRange);
  for (const date of [...listMovedDates(memo), ...stateDates]) {
    if (!dates.has(date) && isOccurrenceListed(memo, date, statesByDate?.get(date) ?? null)) {
      dates.add(date);
    }
  }
  return dates;
}

function compareOccurrences(left: MemoOccurrence, right: MemoOccurrence): number {
  if (left.startAt !== right.startAt) return left.startAt < right.startAt ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

/**
 * Expands memos into the occurrences that start in the range, ascending. `states` must hold those
 * whose date is in `getCoveringDateRange(range)` or in a memo's `listMovedDates`.
 */
export function listMemoOccurrences(
  memos: readonly Memo[],
  states: readonly OccurrenceState[],
  { viewerZone, ...range }: InstantRange & { viewerZone: string },
): MemoOccurrence[] {
  const rangeStart = new Date(range.rangeStart).toISOString();
  const rangeEnd = new Date(range.rangeEnd).toISOString();
  const dateRange = getCoveringDateRange(range);
  const statesByMemoId = indexStates(states);
  const occurrences: MemoOccurrence[] = [];
  for (const memo of memos) {
    const statesByDate = statesByMemoId.get(memo.id);
    for (const date of listCandidateDates(memo, statesByDate, dateRange)) {
      const occurrence = buildMemoOccurrence(
        memo,
        date,
        statesByDate?.get(date) ?? null,
        viewerZone,
      );
      if (occurrence.startAt >= rangeStart && occurrence.startAt < rangeEnd) {
        occurrences.push(occurrence);
      }
    }
  }
  return occurrences.sort(compareOccurrences);
}

/**
 * The memo's first occurrence that starts at or after `from` and satisfies `isMatch`, however far
 * ahead it lies. `isMatch` must not reject an unbounded run of occurrences.
 */
export function findNextOccurrence(
  memo: Memo,
  states: readonly OccurrenceState[],
  { from, viewerZone }: { from: Instant; viewerZone: string },
  isMatch: (occurrence: MemoOccurrence) => boolean = () => true,
): MemoOccurrence | null {
  const fromMs = toEpochMs(from);
  const statesByDate = indexStates(states).get(memo.id);
  const matches: MemoOccurrence[] = [];
  const collectMatch = (date: string) => {
    const occurrence = buildMemoOccurrence(memo, date, statesByDate?.get(date) ?? null, viewerZone);
    const isFound = toEpochMs(occurrence.startAt) >= fromMs && isMatch(occurrence);
    if (isFound) matches.push(occurrence);
    return isFound;
  };

  const movedDates = listMovedDates(memo);
  movedDates.filter((date) => hasOccurrence(memo, date)).forEach(collectMatch);
  const firstDate = addDays(getLocalDate(fromMs, 'UTC'), -1);
  for (const date of iterateSeriesDates(memo, { ...ALL_DATES, firstDate })) {
    if (!movedDates.includes(date) && collectMatch(date)) break;
  }
  return matches.sort(compareOccurrences)[0] ?? null;
}
