import { randomUUID } from 'node:crypto';

import { buildMemo } from '@domain/memos/memo-edits';
import { memoInputSchema, type MemoInput } from '@domain/memos/memo-input';
import type { Memo, OccurrenceState } from '@domain/memos/memo-records';
import { createOpenState } from '@domain/memos/occurrence-actions';

import { MEI } from './fakeFamily';

/** A memo by Mei in UTC, unless `values` say otherwise. */
export function createMemo(values: Pick<MemoInput, 'title' | 'startLocal'> & Partial<Memo>): Memo {
  const input = memoInputSchema.parse({ kind: 1, zone: 'UTC', ...values });
  const identity = {
    id: randomUUID(),
    authorId: MEI.userId,
    createdAt: '2026-01-01T00:00:00.000Z',
  };
  return { ...buildMemo(input, identity), ...values };
}

export function createDoneState(
  memo: Memo,
  doneBy: string,
  occurrenceDate = memo.originalDate,
): OccurrenceState {
  const doneAt = `${occurrenceDate}T09:00:00.000Z`;
  return { ...createOpenState(memo.id, occurrenceDate), status: 'done', doneBy, doneAt };
}
