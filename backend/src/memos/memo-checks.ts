import { and, eq } from 'drizzle-orm';

import { persons } from '../db/schema/tree.ts';
import { resolveScope, type MemoTarget } from '../domain/memos/memo-edits.ts';
import { isOccurrenceListed } from '../domain/memos/memo-occurrences.ts';
import type { Memo } from '../domain/memos/memo-records.ts';
import { isSeries } from '../domain/memos/memo-series.ts';
import { ApiError } from '../errors/api-error.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { findState } from './occurrence-states.repository.ts';

/** Each part is sent with every change of the memo, so their number is bounded. */
const MAX_REVISION_COUNT = 100;
const MAX_EXCEPTION_COUNT = 1000;

/** Only the author can write to a private memo, so its one valid assignee is the writer. */
export async function assertValidAssignee(
  write: MemberWrite,
  personId: string | null | undefined,
  isPrivate: boolean,
): Promise<void> {
  if (!personId || personId === write.member.personId) return;
  const isInSpace = and(eq(persons.spaceId, write.space.id), eq(persons.id, personId));
  if ((await write.db.$count(persons, isInSpace)) === 0) {
    throw new ApiError(
      'INVALID_ASSIGNEE',
      `assigneePersonId ${personId} is not in spaceId ${write.space.id}`,
    );
  }
  if (isPrivate) {
    throw new ApiError(
      'PRIVATE_ASSIGNEE',
      `assigneePersonId ${personId} is not the author of a private memo`,
    );
  }
}

/** Refuses an edit that no occurrence would show, because its part of the series is gone. */
export async function assertTargetExists(
  write: MemberWrite,
  memo: Memo,
  target: MemoTarget,
): Promise<void> {
  const { occurrenceDate } = target;
  if (occurrenceDate === null || !isSeries(memo)) return;
  const isCutOff = memo.deletedFromDates.some((date) => date <= occurrenceDate);
  if (!isCutOff && resolveScope(memo, target) !== 'this') return;
  const state = await findState(write.db, { memoId: memo.id, occurrenceDate });
  if (!isOccurrenceListed(memo, occurrenceDate, state)) {
    throw new ApiError(
      'RECORD_DELETED',
      `memoId ${memo.id} has no occurrenceDate ${occurrenceDate}`,
    );
  }
}

export function assertWithinExceptionLimits(memo: Memo): void {
  const exceptionCount =
    memo.exceptions.length + memo.deletedDates.length + memo.deletedFromDates.length;
  if (memo.revisions.length > MAX_REVISION_COUNT || exceptionCount > MAX_EXCEPTION_COUNT) {
    throw new ApiError(
      'TOO_MANY_EXCEPTIONS',
      `memoId ${memo.id} exceeds ${MAX_REVISION_COUNT} revisions or ${MAX_EXCEPTION_COUNT} exceptions`,
    );
  }
}
