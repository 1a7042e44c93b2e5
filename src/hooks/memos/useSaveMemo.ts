import { randomUUID } from 'expo-crypto';

import { diffMemoInput, getMemoInput } from '@domain/memos/memo-edits';
import type { MemoInput, MemoScope } from '@domain/memos/memo-input';
import { convertLocalToInstant } from '@domain/time-zone';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { buildCreateMutation, buildEditMutation } from '@src/lib/memos/memoMutations';
import { RecordReader } from '@src/store/recordReader';
import { showConfirmDialog, showSnackbar } from '@src/ui';

import type { StoredOccurrence } from './useOccurrence';
import { useRecentKinds } from './useRecentKinds';
import { useTextContext } from './useTextContext';

/**
 * Returns the function that saves the editor's input, and resolves to whether it was stored.
 *
 * @param original The occurrence as it was when the editor opened, or null for a new memo.
 */
export function useSaveMemo(original: StoredOccurrence | null) {
  const { t, format } = useTextContext();
  const { database } = useSession();
  const { space, member } = useSpace();
  const enqueueMutation = useEnqueueMutation();
  const { addRecentKind } = useRecentKinds();

  async function createMemo(input: MemoInput): Promise<boolean> {
    await addRecentKind(input.kind);
    await enqueueMutation(buildCreateMutation(randomUUID(), input, member.id));
    const when = input.isAllDay
      ? format.formatRelativeDay(input.startLocal)
      : format.formatDayAndTime(convertLocalToInstant(input.startLocal, input.zone));
    showSnackbar({ message: t('toast.saved', { when }) });
    return true;
  }

  async function editMemo(occurrence: StoredOccurrence, input: MemoInput, scope: MemoScope) {
    const { occurrenceDate, memo: baseMemo } = occurrence;
    const changes = diffMemoInput(getMemoInput(baseMemo, occurrenceDate), input);
    if (Object.keys(changes).length === 0) return true;

    const memo = await new RecordReader(database, space.id).findRecord('memo', baseMemo.id);
    if (!memo) {
      const isAccepted = await showConfirmDialog({
        title: t('detail.missingTitle'),
        message: t('refusal.deletedMessage'),
        confirmLabel: t('refusal.saveAsNew'),
      });
      // The deleted memo's photo went with it.
      return isAccepted && createMemo({ ...input, photoId: changes.photoId ?? null });
    }
    const isRefusedCreation = memo.version === 0 && memo.syncState === 'failed';
    const edit = { scope, occurrenceDate, changes, baseVersion: baseMemo.version };
    await enqueueMutation(
      isRefusedCreation
        ? { ...buildCreateMutation(memo.id, input, member.id), replacesFailed: true }
        : buildEditMutation(memo, edit, member.personId),
    );
    return true;
  }

  return async function saveMemo(input: MemoInput, scope: MemoScope): Promise<boolean> {
    try {
      return await (original ? editMemo(original, input, scope) : createMemo(input));
    } catch {
      showSnackbar({ message: t('toast.failed') });
      return false;
    }
  };
}
