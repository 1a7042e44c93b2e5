import { useTranslation } from 'react-i18next';

import { useSession } from '@src/hooks/auth/useSession';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useMutations } from '@src/hooks/sync/useOutbox';
import { showConfirmDialog } from '@src/ui';

import { useMembers } from './useMembers';
import { useOnlineAction } from './useOnlineAction';

/** Leaves the open space. A sole member deletes it; any other creator is sent to choose a successor. */
export function useLeaveSpace(chooseSuccessor: () => void) {
  const { t } = useTranslation('members');
  const { api } = useSession();
  const { space, member } = useSpace();
  const { members } = useMembers();
  const { runAction, isPending } = useOnlineAction();
  const unsentCount = [...useMutations('pending'), ...useMutations('failed')].filter(
    ({ spaceId }) => spaceId === space.id,
  ).length;
  const action = members.length === 1 ? 'delete' : 'leave';

  async function leaveSpace() {
    if (action === 'leave' && member.role === 'creator') {
      const isConfirmed = await showConfirmDialog({
        title: t('settings.creator.title'),
        message: t('settings.creator.message'),
        confirmLabel: t('settings.creator.label'),
      });
      if (isConfirmed) chooseSuccessor();
      return;
    }
    const warnings = unsentCount > 0 ? [t('settings.unsentWarning', { count: unsentCount })] : [];
    await runAction({
      confirmation: {
        title: t(`settings.${action}.title`, { space: space.name }),
        message: [t(`settings.${action}.message`), ...warnings].join('\n\n'),
        confirmLabel: t(`settings.${action}.confirm`),
        isDestructive: true,
      },
      sendRequest: () =>
        api.sendRequest(action === 'delete' ? 'deleteSpace' : 'leaveSpace', {
          path: { spaceId: space.id },
        }),
    });
  }

  return { label: t(`settings.${action}.label`), leaveSpace, isPending };
}
