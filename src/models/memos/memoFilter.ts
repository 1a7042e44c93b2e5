import { getDatePart } from '@domain/local-date';
import type { Memo } from '@domain/memos/memo-records';
import { findSegment } from '@domain/memos/memo-series';

export const MEMO_FILTERS = ['all', 'mine', 'private', 'done'] as const;

export type MemoFilter = (typeof MEMO_FILTERS)[number];

export interface MemoViewer {
  userId: string;
  personId: string | null;
  /** The memos for which the viewer chose "Remind me too". */
  subscribedMemoIds: string[];
}

/** Tests one variant of a memo: an occurrence's details, a revision or an exception. */
export type MemoPredicate = (memo: Memo, assigneePersonId: string | null) => boolean;

/** "Done" selects by state, not by memo, so it accepts every memo here. */
export function createMemoPredicate(filter: MemoFilter, viewer: MemoViewer): MemoPredicate {
  if (filter === 'private') return (memo) => memo.private;
  if (filter !== 'mine') return () => true;
  const subscribedMemoIds = new Set(viewer.subscribedMemoIds);
  return (memo, assigneePersonId) =>
    subscribedMemoIds.has(memo.id) ||
    (assigneePersonId === null
      ? memo.authorId === viewer.userId
      : assigneePersonId === viewer.personId);
}

/**
 * False where no occurrence on or after `firstDate` can satisfy `predicate`, so that a search
 * through the years ahead need not expand the series.
 */
export function canMatchFrom(memo: Memo, firstDate: string, predicate: MemoPredicate): boolean {
  const segments = [
    findSegment(memo, firstDate),
    ...memo.revisions.filter(({ fromDate }) => fromDate > firstDate),
  ];
  const exceptions = memo.exceptions
    .filter(
      ({ occurrenceDate, overrides }) =>
        getDatePart(overrides.startLocal ?? occurrenceDate) >= firstDate,
    )
    .map(({ occurrenceDate, overrides }) => ({
      ...findSegment(memo, occurrenceDate),
      ...overrides,
    }));
  return [...segments, ...exceptions].some((variant) => predicate(memo, variant.assigneePersonId));
}
