import type { OccurrenceAction } from './memo-input.ts';
import { isCompleted } from './memo-occurrences.ts';
import { getOccurrenceId, type Memo, type OccurrenceState } from './memo-records.ts';
import { isSeries } from './memo-series.ts';

export type ConfirmationRefusal = 'PRIVATE_CONFIRMATION' | 'NOT_DONE' | 'SELF_CONFIRMATION';

export function createOpenState(memoId: string, occurrenceDate: string): OccurrenceState {
  return {
    id: getOccurrenceId(memoId, occurrenceDate),
    memoId,
    occurrenceDate,
    status: 'open',
    doneBy: null,
    doneAt: null,
    confirmedBy: null,
    confirmedAt: null,
  };
}

/** Why `userId` cannot confirm the occurrence, or `null` if they can. */
export function findConfirmationRefusal(
  memo: Memo,
  state: OccurrenceState | null,
  userId: string,
): ConfirmationRefusal | null {
  if (memo.private) return 'PRIVATE_CONFIRMATION';
  if (!state || !isCompleted(state.status)) return 'NOT_DONE';
  return state.doneBy === userId ? 'SELF_CONFIRMATION' : null;
}

/**
 * Returns `state` itself when the action changes nothing. The first completion and the first
 * confirmation stand, so a late request from an offline phone never replaces a name.
 */
export function applyOccurrenceAction(
  state: OccurrenceState,
  { action, userId, actedAt }: { action: OccurrenceAction; userId: string; actedAt: string },
): OccurrenceState {
  switch (action) {
    case 'complete':
      if (isCompleted(state.status)) return state;
      return { ...state, status: 'done', doneBy: userId, doneAt: actedAt };
    case 'skip':
      if (state.status !== 'open') return state;
      return { ...state, status: 'skipped', doneBy: userId, doneAt: actedAt };
    case 'confirm':
      if (state.status !== 'done') return state;
      return { ...state, status: 'confirmed', confirmedBy: userId, confirmedAt: actedAt };
    case 'reopen':
      return state.status === 'open' ? state : createOpenState(state.memoId, state.occurrenceDate);
  }
}

/** Copies the status of a one-off memo's occurrence to the memo. Returns `memo` if it is current. */
export function copyStatusToMemo(memo: Memo, state: OccurrenceState): Memo {
  const isOnlyOccurrence = !isSeries(memo) && state.occurrenceDate === memo.originalDate;
  return isOnlyOccurrence && memo.status !== state.status
    ? { ...memo, status: state.status }
    : memo;
}
