import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RECENTLY_DELETED_DAYS } from '@domain/album';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { useFormat } from '@src/i18n';
import type { LargeFile } from '@src/lib/api/generated';
import {
  buildDeleteAttachmentMutation,
  buildDeleteItemMutation,
} from '@src/lib/media/albumMutations';
import { showConfirmDialog } from '@src/ui';

/** The largest files that the user may delete. The server lists them, since the phone lacks old chats. */
export function useLargeFiles() {
  const { t } = useTranslation(['album', 'common']);
  const { formatBytes } = useFormat();
  const { api } = useSession();
  const spaceId = useSpaceId();
  const enqueueMutation = useEnqueueMutation();
  const queryClient = useQueryClient();
  const queryKey = ['largeFiles', spaceId];
  const query = useQuery({
    queryKey,
    queryFn: async () => (await api.sendRequest('listLargeFiles', { path: { spaceId } })).files,
    gcTime: 0,
    retry: false,
  });

  async function deleteFile({ media, albumItemId, messageId }: LargeFile): Promise<void> {
    const chatMessage = t(albumItemId ? 'storage.deleteBothMessage' : 'storage.deleteChatMessage');
    const isConfirmed = await showConfirmDialog({
      title: t('storage.deleteTitle', { size: formatBytes(media.byteCount) }),
      message: messageId ? chatMessage : t('delete.message', { days: RECENTLY_DELETED_DAYS }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await enqueueMutation(
      ...(albumItemId ? [buildDeleteItemMutation({ id: albumItemId, media })] : []),
      ...(messageId ? [buildDeleteAttachmentMutation(messageId, media)] : []),
    );
    queryClient.setQueryData<LargeFile[]>(queryKey, (files) =>
      files?.filter((file) => file.media.id !== media.id),
    );
  }

  return { query, deleteFile };
}
