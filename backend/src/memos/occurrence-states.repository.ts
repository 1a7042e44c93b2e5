import { and, eq, gte, inArray, or, sql } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { occurrenceStates, type OccurrenceStateRow } from '../db/schema/memos.ts';
import type { Memo, OccurrenceState } from '../domain/memos/memo-records.ts';
import { listMovedDates } from '../domain/memos/memo-series.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { getMemoAudience } from './memos.repository.ts';

export interface OccurrenceKey {
  memoId: string;
  occurrenceDate: string;
}

export async function findState(
  db: Executor,
  { memoId, occurrenceDate }: OccurrenceKey,
): Promise<OccurrenceState | null> {
  const [row] = await db
    .select()
    .from(occurrenceStates)
    .where(
      and(eq(occurrenceStates.memoId, memoId), eq(occurrenceStates.occurrenceDate, occurrenceDate)),
    );
  return row?.record ?? null;
}

/** The states of the occurrences that can start on or after `firstDate`. */
export function listStateRowsFrom(
  db: Executor,
  memo: Memo,
  firstDate: string,
): Promise<OccurrenceStateRow[]> {
  const { memoId, occurrenceDate } = occurrenceStates;
  return db
    .select()
    .from(occurrenceStates)
    .where(
      and(
        eq(memoId, memo.id),
        or(gte(occurrenceDate, firstDate), inArray(occurrenceDate, listMovedDates(memo))),
      ),
    );
}

export async function hasCompletions(db: Executor, memoId: string): Promise<boolean> {
  const isCompleted = sql`${occurrenceStates.record}->>'status' in ('done', 'confirmed')`;
  const rows = await db
    .select({ memoId: occurrenceStates.memoId })
    .from(occurrenceStates)
    .where(and(eq(occurrenceStates.memoId, memoId), isCompleted))
    .limit(1);
  return rows.length > 0;
}

export async function saveState(
  write: SpaceWrite,
  memo: Memo,
  state: OccurrenceState,
): Promise<void> {
  const values = { record: state, version: write.nextVersion };
  await write.db
    .insert(occurrenceStates)
    .values({ ...values, memoId: memo.id, occurrenceDate: state.occurrenceDate })
    .onConflictDoUpdate({
      target: [occurrenceStates.memoId, occurrenceStates.occurrenceDate],
      set: values,
    });
  publishState(write, memo, state);
}

export function publishState(write: SpaceWrite, memo: Memo, state: OccurrenceState): void {
  write.publishRecord('occurrenceState', state, {
    audience: getMemoAudience(memo),
    parentId: memo.id,
  });
}
