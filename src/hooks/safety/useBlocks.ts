import { useTranslation } from 'react-i18next';

import { getBlockId } from '@domain/safety';
import { useSession } from '@src/hooks/auth/useSession';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { useRecords } from '@src/hooks/sync/useRecords';
import { showConfirmDialog, showSnackbar } from '@src/ui';

interface BlockTarget {
  userId: string;
  name: string;
}

/** The people whom the user has blocked. `blocksQuery` lists them, for a screen's states. */
export function useBlocks() {
  const { t } = useTranslation('chat');
  const { userId: viewerId } = useSession();
  const enqueueMutation = useEnqueueMutation();
  const blocksQuery = useRecords('block');

  function isBlocked(userId: string | null): boolean {
    return blocksQuery.data?.some((block) => block.blockedUserId === userId) ?? false;
  }

  /** Asks for confirmation first. */
  async function blockUser({ userId, name }: BlockTarget): Promise<void> {
    const isConfirmed = await showConfirmDialog({
      title: t('safety.blockTitle', { name }),
      message: t('safety.blockMessage'),
      confirmLabel: t('safety.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const id = getBlockId(viewerId, userId);
    const record = { id, blockedUserId: userId, name, createdAt: new Date().toISOString() };
    await enqueueMutation({
      operation: 'blockUser',
      path: { userId },
      label: name,
      effects: [{ action: 'put', type: 'block', record }],
    });
    showSnackbar({ message: t('safety.blocked', { name }) });
  }

  async function unblockUser({ userId, name }: BlockTarget): Promise<void> {
    await enqueueMutation({
      operation: 'unblockUser',
      path: { userId },
      label: name,
      effects: [{ action: 'delete', type: 'block', id: getBlockId(viewerId, userId) }],
    });
    showSnackbar({ message: t('safety.unblocked', { name }) });
  }

  return { blocksQuery, isBlocked, blockUser, unblockUser };
}
