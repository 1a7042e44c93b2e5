import {
  applyMemoDeletion,
  applyMemoEdit,
  applyMemoRestoration,
  buildMemo,
  type MemoEdit,
  type MemoTarget,
} from '@domain/memos/memo-edits';
import type { MemoInput, OccurrenceAction, SubscriptionInput } from '@domain/memos/memo-input';
import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { getSubscriptionId, type Memo } from '@domain/memos/memo-records';
import {
  applyOccurrenceAction,
  copyStatusToMemo,
  createOpenState,
} from '@domain/memos/occurrence-actions';
import { pickChangedFields } from '@domain/values';
import type { NewMutation } from '@src/lib/sync/outbox';
import type { Effect, StoredRecord } from '@src/store/records';

/** Patches only the fields that differ, so that another device's changes to the rest still show. */
function createPatchEffect(memo: Memo, updatedMemo: Memo): Effect {
  return {
    action: 'patch',
    type: 'memo',
    id: memo.id,
    fields: pickChangedFields(memo, updatedMemo),
  };
}

export function buildCreateMutation(id: string, input: MemoInput, userId: string): NewMutation {
  const createdAt = new Date().toISOString();
  const record = buildMemo(input, { id, authorId: userId, createdAt });
  return {
    operation: 'createMemo',
    body: { ...input, id, createdAt },
    label: input.title,
    effects: [{ action: 'put', type: 'memo', record }],
    attachmentIds: input.photoId ? [input.photoId] : [],
  };
}

/** `baseVersion` is the version that the user began to edit; `memo` may be newer. */
export function buildEditMutation(
  memo: StoredRecord<'memo'>,
  edit: MemoEdit & { baseVersion: number },
  personId: string,
): NewMutation {
  return {
    operation: 'editMemo',
    path: { memoId: memo.id },
    body: { ...edit, editedAt: new Date().toISOString() },
    label: edit.changes.title ?? memo.title,
    effects: [createPatchEffect(memo, applyMemoEdit(memo, edit, personId))],
    attachmentIds: edit.changes.photoId ? [edit.changes.photoId] : [],
  };
}

/** Returns the deletion, and the mutation that undoes it. */
export function buildDeleteMutations(memo: Memo, target: MemoTarget, hasCompletions: boolean) {
  const remainingMemo = applyMemoDeletion(memo, target, hasCompletions);
  const request = { path: { memoId: memo.id }, body: target, label: memo.title };
  const deletion: NewMutation = {
    ...request,
    operation: 'deleteMemo',
    effects: [
      remainingMemo
        ? createPatchEffect(memo, remainingMemo)
        : { action: 'delete', type: 'memo', id: memo.id },
    ],
  };
  const restoration: NewMutation = {
    ...request,
    operation: 'restoreMemo',
    effects: [
      remainingMemo
        ? createPatchEffect(remainingMemo, applyMemoRestoration(remainingMemo, target))
        : { action: 'put', type: 'memo', record: memo },
    ],
  };
  return { deletion, restoration };
}

/** Completes, skips, confirms or reopens one occurrence as `userId`. */
export function buildActionMutation(
  { memo, occurrenceDate, state, details }: MemoOccurrence,
  action: OccurrenceAction,
  userId: string,
): NewMutation {
  const actedAt = new Date().toISOString();
  const previousState = state ?? createOpenState(memo.id, occurrenceDate);
  const record = applyOccurrenceAction(previousState, { action, userId, actedAt });
  const updatedMemo = copyStatusToMemo(memo, record);
  return {
    operation: 'applyOccurrenceAction',
    path: { memoId: memo.id, occurrenceDate },
    body: { action, actedAt },
    label: details.title,
    effects: [
      { action: 'put', type: 'occurrenceState', record },
      ...(updatedMemo === memo ? [] : [createPatchEffect(memo, updatedMemo)]),
    ],
  };
}

/** Sets the own reminders of `userId` for `memo`. */
export function buildSubscriptionMutation(
  memo: Memo,
  input: SubscriptionInput,
  userId: string,
): NewMutation {
  const record = { ...input, id: getSubscriptionId(memo.id, userId), memoId: memo.id, userId };
  return {
    operation: 'setMemoSubscription',
    path: { memoId: memo.id },
    body: input,
    label: memo.title,
    effects: [{ action: 'put', type: 'memoSubscription', record }],
  };
}
