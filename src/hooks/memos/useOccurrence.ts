import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { useClock } from '@src/hooks/useClock';
import { readCurrentOccurrence, readOccurrence } from '@src/store/memos/occurrenceQueries';
import type { StoredRecord } from '@src/store/records';

export interface OccurrenceKey {
  memoId: string;
  /** Defaults to the memo's next occurrence, or else its last. */
  occurrenceDate?: string | null;
}

export type StoredOccurrence = MemoOccurrence & { memo: StoredRecord<'memo'> };

/** `data` is null where the memo or that occurrence was deleted. */
export function useOccurrence({ memoId, occurrenceDate }: Partial<OccurrenceKey>) {
  const { today, zone } = useClock();
  return useSpaceQuery({
    key: ['occurrence', memoId, occurrenceDate, today, zone],
    topics: ['memo', 'occurrenceState'],
    keepsPreviousData: true,
    readData: async (reader): Promise<StoredOccurrence | null> => {
      const memo = memoId ? await reader.findRecord('memo', memoId) : null;
      if (!memo) return null;
      const isDeleted = Boolean(occurrenceDate && memo.deletedDates.includes(occurrenceDate));
      // A refused edit of a deleted occurrence is offered as a new memo on this screen.
      if (isDeleted && memo.syncState !== 'failed') return null;
      // Moving a series to other days replaces the keys of its occurrences.
      const occurrence =
        (occurrenceDate && (await readOccurrence(reader, memo, occurrenceDate, zone))) ||
        (await readCurrentOccurrence(reader, memo, today, zone));
      return occurrence && { ...occurrence, memo };
    },
  });
}
