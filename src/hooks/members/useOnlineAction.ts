import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '@src/hooks/auth/useSession';
import { hasErrorCode } from '@src/lib/api/apiError';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import { showConfirmDialog, showSnackbar } from '@src/ui';

interface OnlineAction {
  /** Asked before anything is sent. */
  confirmation?: Parameters<typeof showConfirmDialog>[0];
  sendRequest: () => Promise<unknown>;
  successMessage?: string;
}

/** Runs a change that needs a connection, explains a refusal, and pulls the outcome either way. */
export function useOnlineAction() {
  const { t } = useTranslation(['members', 'common']);
  const { sync } = useSession();
  const mutation = useMutation({
    mutationFn: (sendRequest: OnlineAction['sendRequest']) => sendRequest(),
    // The sync engine repeats a pull that fails.
    onSettled: (_result, error) =>
      hasErrorCode(error, 'NETWORK') ? undefined : sync.pullAccount().catch(() => undefined),
  });

  /** Resolves with whether the change was made. */
  async function runAction({ confirmation, sendRequest, successMessage }: OnlineAction) {
    if (confirmation && !(await showConfirmDialog(confirmation))) return false;
    try {
      await mutation.mutateAsync(sendRequest);
    } catch (error) {
      void showConfirmDialog({
        title: t('actionFailed'),
        message: getErrorMessage(error),
        confirmLabel: t('common:actions.ok'),
        cancelLabel: null,
      });
      return false;
    }
    if (successMessage) showSnackbar({ message: successMessage });
    return true;
  }

  return { runAction, isPending: mutation.isPending };
}
