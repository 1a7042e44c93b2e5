import { i18n } from '@src/i18n';
import type { AlbumItem, AlbumItemEdit, MediaSummary } from '@src/lib/api/generated';
import type { NewMutation } from '@src/lib/sync/outbox';
import type { StoredRecord } from '@src/store/records';

import { isAttachment } from './attachments';

type NewItem = Pick<AlbumItem, 'id' | 'adderId' | 'media' | 'takenLocal' | 'sourceMessageId'>;
type ItemName = Pick<AlbumItem, 'id' | 'media'> & Partial<Pick<AlbumItem, 'caption'>>;

function getLabel({ caption, media }: ItemName): string {
  return caption ?? i18n.t(`media:kinds.${media.kind}`);
}

function createPatch(item: ItemName, fields: Partial<AlbumItem>) {
  return {
    path: { itemId: item.id },
    label: getLabel(item),
    effects: [{ action: 'patch' as const, type: 'albumItem' as const, id: item.id, fields }],
  };
}

/** `takenLocal` stands until the server has read the file's own capture time. */
export function buildAddItemMutation(item: NewItem): NewMutation {
  const { id, media, takenLocal } = item;
  const checksum = isAttachment(media) ? media.checksum : undefined;
  const record = {
    ...item,
    checksum: checksum ?? null,
    caption: null,
    addedAt: new Date().toISOString(),
    deletedAt: null,
  };
  return {
    operation: 'addAlbumItem',
    body: { id, mediaId: media.id, fallbackTakenLocal: takenLocal, checksum },
    label: getLabel(item),
    // A message's file is uploaded by the message.
    attachmentIds: item.sourceMessageId ? [] : [media.id],
    effects: [{ action: 'put', type: 'albumItem', record }],
  };
}

export function buildEditItemMutation(
  item: StoredRecord<'albumItem'>,
  changes: AlbumItemEdit['changes'],
): NewMutation {
  const body = { changes, baseVersion: item.version, editedAt: new Date().toISOString() };
  return { operation: 'editAlbumItem', body, ...createPatch(item, changes) };
}

export function buildDeleteItemMutation(item: ItemName): NewMutation {
  return {
    operation: 'deleteAlbumItem',
    ...createPatch(item, { deletedAt: new Date().toISOString() }),
  };
}

export function buildRestoreItemMutation(item: ItemName): NewMutation {
  return { operation: 'restoreAlbumItem', ...createPatch(item, { deletedAt: null }) };
}

export function buildDeleteAttachmentMutation(messageId: string, media: MediaSummary): NewMutation {
  return {
    operation: 'deleteMessageAttachment',
    path: { messageId },
    label: getLabel({ id: messageId, media }),
    effects: [{ action: 'patch', type: 'message', id: messageId, fields: { media: null } }],
  };
}

export function buildEraseItemMutation(item: ItemName): NewMutation {
  return {
    operation: 'eraseAlbumItem',
    path: { itemId: item.id },
    label: getLabel(item),
    effects: [{ action: 'delete', type: 'albumItem', id: item.id }],
  };
}
