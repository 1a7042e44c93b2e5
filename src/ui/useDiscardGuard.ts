import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showConfirmDialog } from './confirmDialog';

/**
 * Asks before the screen is removed while `isDirty`, by button, gesture or Android's back button.
 * Returns a function that runs a task, such as a save, during which the screen may close unasked.
 */
export function useDiscardGuard(isDirty: boolean): (task: () => unknown) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuspendedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      isSuspendedRef.current ||
      (await showConfirmDialog({
        title: t('discardDialog.title'),
        message: t('discardDialog.message'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('discardDialog.keepEditing'),
        isDestructive: true,
      }));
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
