import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { i18n } from '@src/i18n';

import { showConfirmDialog } from './confirmDialog';

/** Resolves with whether the user agrees to lose their unsaved input. */
export function showDiscardDialog(): Promise<boolean> {
  return showConfirmDialog({
    title: i18n.t('discardDialog.title'),
    message: i18n.t('discardDialog.message'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t('discardDialog.keepEditing'),
    isDestructive: true,
  });
}

/**
 * Asks before the screen is removed while `isDirty`, by button, gesture or Android's back button.
 * Returns a function that runs a task, such as a save, during which the screen may close unasked.
 */
export function useDiscardGuard(isDirty: boolean): (task: () => unknown) => Promise<void> {
  const navigation = useNavigation();
  const isSuspendedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave = isSuspendedRef.current || (await showDiscardDialog());
    if (mayLeave) navigation.dispatch(data.action);
  });

  return async function runUnguarded(task) {
    isSuspendedRef.current = true;
    try {
      await task();
    } finally {
      isSuspendedRef.current = false;
    }
  };
}
