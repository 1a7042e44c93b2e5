import { addDays } from '@domain/local-date';
import {
  findMemoOccurrence,
  findNextOccurrence,
  listMemoOccurrences,
  type MemoOccurrence,
} from '@domain/memos/memo-occurrences';
import { getOccurrenceId, type Memo } from '@domain/memos/memo-records';
import { ALL_DATES, isSeries, iterateSeriesDates, listMovedDates } from '@domain/memos/memo-series';
import { getCoveringDateRange, type DateRange } from '@domain/recurrence';
import { getStartOfDay } from '@domain/time-zone';
import { canMatchFrom, type MemoPredicate } from '@src/models/memos/memoFilter';
import type { RecordQuery, RecordReader } from '@src/store/recordReader';

import { MEMO_GROUPS } from './indexers';

/** Selects the `occurrenceState` records that are done or confirmed. */
export const COMPLETED_CONDITION: RecordQuery['condition'] = [
  "data ->> 'status' in ('done', 'confirmed')",
];

/** Two zones are at most 26 hours apart, so a start is within two days of the viewer's date. */
export const ZONE_MARGIN_DAYS = 2;

/** Reads the memos and states from which the occurrences in `dateRange` follow, and no others. */
export async function readMemoRecords(reader: RecordReader, { firstDate, lastDate }: DateRange) {
  const sortRange = { sortFrom: firstDate, sortBefore: addDays(lastDate, 1) };
  const [oneOffs, series, statesInRange] = await Promise.all([
    reader.listRecords('memo', { groupKeys: [MEMO_GROUPS.open, MEMO_GROUPS.closed], ...sortRange }),
    reader.listRecords('memo', { groupKeys: [MEMO_GROUPS.series], sortFrom: firstDate }),
    reader.listRecords('occurrenceState', sortRange),
  ]);
  const memos = [...oneOffs, ...series];

  // A completion outlives its series' end, and a moved occurrence keeps the date of its state.
  const memoIds = new Set(memos.map((memo) => memo.id));
  const [endedMemos, movedStates] = await Promise.all([
    reader.listRecords('memo', {
      ids: [...new Set(statesInRange.map((state) => state.memoId))].filter(
        (id) => !memoIds.has(id),
      ),
    }),
    reader.listRecords('occurrenceState', {
      ids: memos.flatMap((memo) =>
        listMovedDates(memo).map((date) => getOccurrenceId(memo.id, date)),
      ),
    }),
  ]);
  return { memos: [...memos, ...endedMemos], states: [...statesInRange, ...movedStates] };
}

/** Reads the occurrences on the viewer's days `firstDate` to `lastDate`, ascending. */
export async function readOccurrences(
  reader: RecordReader,
  { firstDate, lastDate }: DateRange,
  viewerZone: string,
  predicate: MemoPredicate = () => true,
): Promise<MemoOccurrence[]> {
  const range = {
    rangeStart: getStartOfDay(firstDate, viewerZone),
    rangeEnd: getStartOfDay(addDays(lastDate, 1), viewerZone),
  };
  const coveringRange = getCoveringDateRange(range);
  const { memos, states } = await readMemoRecords(reader, coveringRange);
  const candidates = memos.filter((memo) => canMatchFrom(memo, coveringRange.firstDate, predicate));
  return listMemoOccurrences(candidates, states, { ...range, viewerZone }).filter(
    ({ memo, details }) => predicate(memo, details.assigneePersonId),
  );
}

export async function readOccurrence(
  reader: RecordReader,
  memo: Memo,
  occurrenceDate: string,
  viewerZone: string,
): Promise<MemoOccurrence | null> {
  const state = await reader.findRecord(
    'occurrenceState',
    getOccurrenceId(memo.id, occurrenceDate),
  );
  return findMemoOccurrence(memo, occurrenceDate, state, viewerZone);
}

/** The occurrence that stands for `memo`: the first from `today` on, or else the last. */
export async function readCurrentOccurrence(
  reader: RecordReader,
  memo: Memo,
  today: string,
  viewerZone: string,
): Promise<MemoOccurrence | null> {
  if (!isSeries(memo)) return readOccurrence(reader, memo, memo.originalDate, viewerZone);
  const from = getStartOfDay(today, viewerZone);
  const occurrenceDate =
    findNextOccurrence(memo, [], { from, viewerZone })?.occurrenceDate ??
    [...iterateSeriesDates(memo, ALL_DATES)].at(-1) ??
    (await readLastCompletedDate(reader, memo.id));
  return occurrenceDate ? readOccurrence(reader, memo, occurrenceDate, viewerZone) : null;
}

export async function readLastCompletedDate(reader: RecordReader, memoId: string) {
  const [state] = await reader.listRecords('occurrenceState', {
    groupKeys: [memoId],
    condition: COMPLETED_CONDITION,
    order: 'desc',
    limit: 1,
  });
  return state?.occurrenceDate ?? null;
}
