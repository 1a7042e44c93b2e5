import { useTranslation } from 'react-i18next';

import { useSession } from '@src/hooks/auth/useSession';
import type { OwnInvitation } from '@src/lib/api/generated';

import { useOnlineAction } from './useOnlineAction';

/** Declines an invitation, withdraws a request, or dismisses a rejection, which needs no question. */
export function useWithdrawJoin() {
  const { t } = useTranslation('members');
  const { api } = useSession();
  const { runAction, isPending } = useOnlineAction();

  function withdrawJoin({ id, status, spaceName }: Omit<OwnInvitation, 'inviterName'>) {
    return runAction({
      confirmation:
        status === 'rejected'
          ? undefined
          : {
              title: t(`withdraw.${status}.title`),
              message: t(`withdraw.${status}.message`, { space: spaceName }),
              confirmLabel: t(`withdraw.${status}.label`),
              cancelLabel: t('withdraw.keep'),
              isDestructive: true,
            },
      sendRequest: () => api.sendRequest('withdrawJoin', { path: { invitationId: id } }),
    });
  }

  return { withdrawJoin, isPending };
}
