import { buildMemo } from '../../src/domain/memos/memo-edits.ts';
import { type MemoInput, memoInputSchema } from '../../src/domain/memos/memo-input.ts';
import type { Memo, OccurrenceState } from '../../src/domain/memos/memo-records.ts';
import { createOpenState } from '../../src/domain/memos/occurrence-actions.ts';

/** A memo by the user `author`, at 09:00 on Monday 1 March 2027 in London. */
export function buildTestMemo(fields: Partial<MemoInput> = {}, id = 'memo'): Memo {
  const input = memoInputSchema.parse({
    title: 'Pills',
    kind: 10,
    startLocal: '2027-03-01T09:00',
    zone: 'Europe/London',
  });
  return buildMemo(
    { ...input, ...fields },
    { id, authorId: 'author', createdAt: '2027-01-01T00:00:00.000Z' },
  );
}

export function buildDoneState(occurrenceDate: string, memoId = 'memo'): OccurrenceState {
  return {
    ...createOpenState(memoId, occurrenceDate),
    status: 'done',
    doneBy: 'author',
    doneAt: `${occurrenceDate}T12:00:00.000Z`,
  };
}
