import { useTranslation } from 'react-i18next';

import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import type { Message } from '@src/lib/api/generated';
import { showConfirmDialog } from '@src/ui';

/** Removal by an admin and the deletion of an attachment, each after a confirmation. */
export function useMessageDeletion({ id }: Message) {
  const { t } = useTranslation(['chat', 'common']);
  const enqueueMutation = useEnqueueMutation();

  async function removeMessage(): Promise<void> {
    const isConfirmed = await showConfirmDialog({
      title: t('confirm.removeTitle'),
      message: t('confirm.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const fields = { state: 'removed', body: null, media: null } as const;
    await enqueueMutation({
      operation: 'removeMessage',
      path: { messageId: id },
      label: t('states.removed'),
      effects: [{ action: 'patch', type: 'message', id, fields }],
    });
  }

  async function deleteAttachment(): Promise<void> {
    const isConfirmed = await showConfirmDialog({
      title: t('confirm.deleteAttachmentTitle'),
      message: t('confirm.deleteAttachmentMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await enqueueMutation({
      operation: 'deleteMessageAttachment',
      path: { messageId: id },
      label: t('actions.deleteAttachment'),
      effects: [{ action: 'patch', type: 'message', id, fields: { media: null } }],
    });
  }

  return { removeMessage, deleteAttachment };
}
