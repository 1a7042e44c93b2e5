import { useTranslation } from 'react-i18next';

import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import type { Member } from '@src/lib/api/generated';

import { useOnlineAction } from './useOnlineAction';

/** What an admin can do to the member `userId`, whom dialogs call `name`. */
export function useMemberActions(userId: string, name: string) {
  const { t } = useTranslation('members');
  const { api } = useSession();
  const path = { spaceId: useSpaceId(), userId };
  const { runAction, isPending } = useOnlineAction();

  const setRole = (role: Member['role']) =>
    api.sendRequest('setMemberRole', { path, body: { role } });
  const createConfirmation = (action: 'appoint' | 'demote' | 'transfer' | 'remove') => ({
    title: t(`manage.${action}.title`, { name }),
    message: t(`manage.${action}.message`, { name }),
    confirmLabel: t(`manage.${action}.label`),
    isDestructive: action !== 'appoint',
  });

  function createAction(
    action: Parameters<typeof createConfirmation>[0],
    sendRequest: () => Promise<unknown>,
  ) {
    return {
      label: t(`manage.${action}.label`),
      onPress: () =>
        void runAction({
          confirmation: createConfirmation(action),
          sendRequest,
          successMessage: t(`manage.${action}.done`, { name }),
        }),
    };
  }

  return {
    isPending,
    appointAdmin: createAction('appoint', () => setRole('admin')),
    demoteAdmin: createAction('demote', () => setRole('member')),
    transferCreatorRole: createAction('transfer', () => setRole('creator')),
    removeMember: createAction('remove', () => api.sendRequest('removeMember', { path })),
  };
}
