import { randomUUID } from 'expo-crypto';

import type { UserSession } from '@src/auth/userSession';
import { getMemoInput, type MemoEdit } from '@domain/memos/memo-edits';
import type { MemoInput } from '@domain/memos/memo-input';
import type { Mutation } from '@src/store/outboxTable';
import { RecordReader } from '@src/store/recordReader';

import { buildCreateMutation } from './memoMutations';

/** A memo that its author made private answers NOT_FOUND, like one that was purged. */
export function isEditOfDeletedMemo({ operation, errorCode }: Mutation): boolean {
  return operation === 'editMemo' && (errorCode === 'RECORD_DELETED' || errorCode === 'NOT_FOUND');
}

/** Replaces every refused edit of the memo that `mutation` edits with one new memo. */
export async function saveEditAsNewMemo(
  { database, sync, userId }: UserSession,
  mutation: Mutation,
  failedMutations: Mutation[],
): Promise<void> {
  const { spaceId, path } = mutation;
  const { scope, occurrenceDate, changes } = mutation.body as MemoEdit;
  const edits = failedMutations.filter(
    (candidate) => isEditOfDeletedMemo(candidate) && candidate.path.memoId === path.memoId,
  );
  // Refused edits keep the deleted memo on screen, with their changes applied.
  const memo = await new RecordReader(database, spaceId).findRecord('memo', String(path.memoId));
  if (!memo) throw new Error(`memoId ${String(path.memoId)} has no local record`);

  const editedInput = getMemoInput(memo, occurrenceDate);
  const input: MemoInput = {
    ...editedInput,
    ...changes.schedule,
    ...(scope === 'this' && { repeat: 'none' }),
    // The deleted memo's photo went with it.
    photoId: edits.flatMap((edit) => edit.attachmentIds).find((id) => id === memo.photoId) ?? null,
  };
  await sync.outbox.enqueueMutations(spaceId, [buildCreateMutation(randomUUID(), input, userId)]);
  await sync.outbox.discardMutations(edits);
}
