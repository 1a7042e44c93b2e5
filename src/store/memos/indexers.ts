import { getDatePart, MAX_LOCAL_DATE } from '@domain/local-date';
import type { Memo } from '@domain/memos/memo-records';
import { getOccurrenceDetails, isSeries, listFieldValues } from '@domain/memos/memo-series';
import type { RecordIndexers } from '@src/store/records';

/** A memo's `groupKey`. A one-off memo is open until it is done or skipped. */
export const MEMO_GROUPS = { series: 'series', open: 'open', closed: 'closed' } as const;

const SEARCHED_FIELDS = ['title', 'place', 'notes'] as const;

/** A date after which the series has no open occurrence. */
function getLastDateBound(memo: Memo): string {
  const segmentEnds = [memo, ...memo.revisions].map((segment, index) =>
    segment.repeat === 'none'
      ? getDatePart(segment.startLocal)
      : ([
          segment.repeatEndDate ?? MAX_LOCAL_DATE,
          memo.revisions[index]?.fromDate ?? MAX_LOCAL_DATE,
          ...memo.deletedFromDates,
        ].sort()[0] ?? MAX_LOCAL_DATE),
  );
  const movedStarts = memo.exceptions.flatMap(({ overrides }) => overrides.startLocal ?? []);
  return [...segmentEnds, ...movedStarts.map(getDatePart)].sort().at(-1) ?? MAX_LOCAL_DATE;
}

function getMemoGroup(memo: Memo): string {
  if (isSeries(memo)) return MEMO_GROUPS.series;
  return memo.status === 'open' ? MEMO_GROUPS.open : MEMO_GROUPS.closed;
}

/** A one-off memo sorts by its start and a series by its end, so a date range skips the rest. */
export const MEMOS_INDEXERS: RecordIndexers = {
  memo: (memo) => ({
    groupKey: getMemoGroup(memo),
    sortKey: isSeries(memo)
      ? getLastDateBound(memo)
      : getOccurrenceDetails(memo, memo.originalDate).startLocal,
    searchText: SEARCHED_FIELDS.flatMap((field) => listFieldValues(memo, field)).join(' '),
  }),
  occurrenceState: (state) => ({ groupKey: state.memoId, sortKey: state.occurrenceDate }),
  memoSubscription: (subscription) => ({ groupKey: subscription.memoId }),
  memoEvent: (event) => ({ groupKey: event.memoId, sortKey: event.at }),
};
