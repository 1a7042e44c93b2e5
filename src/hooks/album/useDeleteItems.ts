import { useTranslation } from 'react-i18next';

import { canManageAlbumItem, RECENTLY_DELETED_DAYS } from '@domain/album';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import type { AlbumItem } from '@src/lib/api/generated';
import {
  buildDeleteAttachmentMutation,
  buildDeleteItemMutation,
  buildRestoreItemMutation,
} from '@src/lib/media/albumMutations';
import type { NewMutation } from '@src/lib/sync/outbox';
import { listMutations } from '@src/store/outboxTable';
import { RecordReader } from '@src/store/recordReader';
import { showConfirmDialog, showSnackbar } from '@src/ui';

/** Deletes album items after confirmation, with Undo. */
export function useDeleteItems() {
  const { t } = useTranslation(['album', 'common']);
  const { database, sync, userId } = useSession();
  const { space, member, isAdmin } = useSpace();
  const enqueueMutation = useEnqueueMutation();

  /** Cancels the items that have not been uploaded or were refused, and returns the rest. */
  async function cancelUnsentItems(items: AlbumItem[]): Promise<AlbumItem[]> {
    const uploads = await listMutations(
      database,
      "(needs_upload or state = 'failed') and content ->> 'operation' = 'addAlbumItem'",
    );
    const findUpload = (item: AlbumItem) =>
      uploads.find((upload) => upload.createdIds.includes(item.id));
    await sync.outbox.discardMutations(items.flatMap((item) => findUpload(item) ?? []));
    return items.filter((item) => !findUpload(item));
  }

  /** Offers to delete the chat attachments that the items were saved from, where the user may. */
  async function confirmAttachmentDeletion(items: AlbumItem[]): Promise<NewMutation[]> {
    const reader = new RecordReader(database, space.id);
    const mutations: NewMutation[] = [];
    for (const { sourceMessageId, media } of items) {
      const message = sourceMessageId ? await reader.findRecord('message', sourceMessageId) : null;
      if (message?.media && (isAdmin || message.senderId === userId)) {
        mutations.push(buildDeleteAttachmentMutation(message.id, media));
      }
    }
    const isConfirmed =
      mutations.length > 0 &&
      (await showConfirmDialog({
        title: t('delete.chatTitle'),
        message: t('delete.chatMessage'),
        confirmLabel: t('delete.chatConfirm'),
        cancelLabel: t('delete.chatCancel'),
        isDestructive: true,
      }));
    return isConfirmed ? mutations : [];
  }

  /** Resolves with false when the user cancels. */
  async function deleteItems(items: AlbumItem[]): Promise<boolean> {
    const isLogged = items.some((item) => item.adderId !== userId);
    const isConfirmed = await showConfirmDialog({
      title: t('delete.title', { count: items.length }),
      message: t(isLogged ? 'delete.loggedMessage' : 'delete.message', {
        days: RECENTLY_DELETED_DAYS,
      }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    const sentItems = await cancelUnsentItems(items);
    if (sentItems.length === 0) return true;
    const attachmentMutations = await confirmAttachmentDeletion(sentItems);
    await enqueueMutation(...sentItems.map(buildDeleteItemMutation), ...attachmentMutations);
    showSnackbar({
      message: t('delete.done', { count: sentItems.length }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => void enqueueMutation(...sentItems.map(buildRestoreItemMutation)),
      },
    });
    return true;
  }

  return {
    canManageItem: (item: AlbumItem) => canManageAlbumItem(item, { userId, role: member.role }),
    deleteItems,
  };
}
