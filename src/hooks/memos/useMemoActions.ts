import * as Haptics from 'expo-haptics';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemoScope, OccurrenceAction } from '@domain/memos/memo-input';
import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import {
  buildActionMutation,
  buildDeleteMutations,
  buildEditMutation,
} from '@src/lib/memos/memoMutations';
import type { NewMutation } from '@src/lib/sync/outbox';
import { readLastCompletedDate, readOccurrence } from '@src/store/memos/occurrenceQueries';
import { RecordReader } from '@src/store/recordReader';
import { showSnackbar } from '@src/ui';

import type { StoredOccurrence } from './useOccurrence';

/** An action replaces the control under the finger, so a double tap would act a second time. */
const DOUBLE_TAP_WINDOW_MS = 400;

/** Returns the writes to an existing occurrence. Each resolves to whether it was stored. */
export function useMemoActions() {
  const { t } = useTranslation(['memos', 'common']);
  const { userId, database } = useSession();
  const { space, member } = useSpace();
  const reader = new RecordReader(database, space.id);
  const enqueueMutation = useEnqueueMutation();
  const lastActionMsRef = useRef(-Infinity);

  async function commitMutation(mutation: NewMutation): Promise<boolean> {
    try {
      await enqueueMutation(mutation);
      return true;
    } catch {
      showSnackbar({ message: t('toast.failed') });
      return false;
    }
  }

  function offerUndo(message: string, undo: () => Promise<unknown>) {
    showSnackbar({
      message,
      action: { label: t('common:actions.undo'), onPress: () => void undo() },
    });
  }

  /** Reads the occurrence again, since its status has changed since the snackbar appeared. */
  async function reopenOccurrence({ memo: { id }, occurrenceDate, details }: MemoOccurrence) {
    const memo = await reader.findRecord('memo', id);
    const current = memo && (await readOccurrence(reader, memo, occurrenceDate, details.zone));
    if (current) await commitMutation(buildActionMutation(current, 'reopen', userId));
  }

  async function applyAction(occurrence: MemoOccurrence, action: OccurrenceAction) {
    if (performance.now() - lastActionMsRef.current < DOUBLE_TAP_WINDOW_MS) return false;
    lastActionMsRef.current = performance.now();
    const isStored = await commitMutation(buildActionMutation(occurrence, action, userId));
    if (isStored && (action === 'complete' || action === 'confirm')) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    }
    return isStored;
  }

  return {
    applyAction,

    /** For a list, where the row may disappear. */
    async completeWithUndo(occurrence: MemoOccurrence) {
      const isStored = await applyAction(occurrence, 'complete');
      if (isStored) offerUndo(t('toast.complete'), () => reopenOccurrence(occurrence));
      return isStored;
    },

    /** Makes the viewer responsible for this one occurrence. */
    assignToViewer({ memo, occurrenceDate }: StoredOccurrence) {
      const changes = { assigneePersonId: member.personId };
      const edit = { scope: 'this', occurrenceDate, changes, baseVersion: memo.version } as const;
      return commitMutation(buildEditMutation(memo, edit, member.personId));
    },

    async deleteWithUndo({ memo, occurrenceDate }: MemoOccurrence, scope: MemoScope) {
      const hasCompletions = (await readLastCompletedDate(reader, memo.id)) !== null;
      const { deletion, restoration } = buildDeleteMutations(
        memo,
        { scope, occurrenceDate },
        hasCompletions,
      );
      const isStored = await commitMutation(deletion);
      if (isStored) offerUndo(t('toast.deleted'), () => commitMutation(restoration));
      return isStored;
    },
  };
}
