import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { getUser } from '../accounts/users.repository.ts';
import { insertAuditEntry } from '../audit/audit.repository.ts';
import { albumItems, type AlbumItemRow } from '../db/schema/album.ts';
import { canManageAlbumItem } from '../domain/album.ts';
import { convertInstantToLocal } from '../domain/time-zone.ts';
import { ApiError } from '../errors/api-error.ts';
import type { WriteContext } from '../http/request-context.ts';
import { attachMedia, getAttachableMedia, setMediaSuspended } from '../media/media-references.ts';
import { toMediaSummary } from '../media/media.schemas.ts';
import { reconcileMedia } from '../media/storage-accounting.ts';
import { assertPermitted } from '../spaces/permissions.ts';
import { mergeFieldEdits } from '../sync/field-merge.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { eraseItems, findItem, findSourceMessageId, saveItem } from './album.repository.ts';
import type { AlbumItemEdit, NewAlbumItem } from './album.schemas.ts';

const ALBUM_KINDS = ['photo', 'video'] as const;

@Injectable()
export class AlbumService {
  constructor(private readonly writer: SpaceWriter) {}

  /** Adds an upload or a chat message's file. A file already in the album returns that item's ID. */
  addItem(context: WriteContext, input: NewAlbumItem) {
    return this.writer.applyWrite(context, async (write) => {
      const media = await getAttachableMedia(write, input.mediaId, ALBUM_KINDS);
      const duplicate = await findItem(write, eq(albumItems.contentHash, media.contentHash));
      if (duplicate?.id !== input.id && (await findItem(write, eq(albumItems.id, input.id)))) {
        throw new ApiError('ALREADY_EXISTS', `itemId ${input.id} is in use`);
      }
      if (duplicate && !duplicate.deletedAt) {
        // The tombstone ends the device's pending item, and the repeated upload stops counting.
        if (duplicate.id !== input.id) write.deleteRecord('albumItem', input.id);
        await reconcileMedia(write, [media.id]);
        return duplicate.id;
      }

      // Attached first, since the copy in Recently deleted may hold the file's only reference.
      await attachMedia(write, { type: 'albumItem', id: input.id }, media.id, ALBUM_KINDS);
      if (duplicate && duplicate.id !== input.id) {
        await eraseItems(write, eq(albumItems.id, duplicate.id));
      }
      await saveItem(write, {
        spaceId: write.space.id,
        id: input.id,
        adderId: write.member.userId,
        media: toMediaSummary(media),
        contentHash: media.contentHash,
        checksum: input.checksum ?? null,
        caption: input.caption || null,
        takenLocal: media.capturedLocal ?? input.fallbackTakenLocal ?? (await getLocalNow(write)),
        sourceMessageId: await findSourceMessageId(write.db, media.id),
        fieldStamps: {},
        addedAt: write.now,
        deletedAt: null,
        deletedById: null,
      });
      return input.id;
    });
  }

  editItem(context: WriteContext, itemId: string, edit: AlbumItemEdit) {
    return this.writer.applyWrite(context, async (write) => {
      const item = await findItem(write, eq(albumItems.id, itemId));
      if (!item || item.deletedAt) throw createDeletedError(itemId);
      assertPermitted(canManageAlbumItem(item, write.member), write.member);

      const { acceptedChanges, fieldStamps } = mergeFieldEdits(write, item.fieldStamps, edit);
      const editedItem = { ...item, ...acceptedChanges, fieldStamps };
      await saveItem(write, { ...editedItem, caption: editedItem.caption || null });
      return itemId;
    });
  }

  deleteItem(context: WriteContext, itemId: string) {
    return this.writer.applyWrite(context, async (write) => {
      await moveItemToRecentlyDeleted(write, itemId);
      return itemId;
    });
  }

  restoreItem(context: WriteContext, itemId: string) {
    return this.writer.applyWrite(context, async (write) => {
      const item = await findItem(write, eq(albumItems.id, itemId));
      if (!item) throw createDeletedError(itemId);
      if (!item.deletedAt) return itemId;
      assertDeletedByMember(write, item);

      await setMediaSuspended(write, { type: 'albumItem', id: itemId }, false);
      await saveItem(write, { ...item, deletedAt: null, deletedById: null });
      return itemId;
    });
  }

  /** Erases an item from the member's Recently deleted. */
  eraseItem(context: WriteContext, itemId: string) {
    return this.writer.applyWrite(context, async (write) => {
      const item = await findItem(write, eq(albumItems.id, itemId));
      if (!item) return itemId;
      assertDeletedByMember(write, item);

      await eraseItems(write, eq(albumItems.id, itemId));
      return itemId;
    });
  }
}

/** Deletes an item as its adder, or as an admin (logged). An item already deleted stays as it is. */
async function moveItemToRecentlyDeleted(write: MemberWrite, itemId: string): Promise<void> {
  const item = await findItem(write, eq(albumItems.id, itemId));
  if (!item || item.deletedAt) return;
  const { userId } = write.member;
  assertPermitted(canManageAlbumItem(item, write.member), write.member);

  if (item.adderId !== userId) await insertAuditEntry(write, 'albumItemRemoved', item.adderId);
  await setMediaSuspended(write, { type: 'albumItem', id: itemId }, true);
  await saveItem(write, { ...item, deletedAt: write.now, deletedById: userId });
}

function assertDeletedByMember({ member }: MemberWrite, item: AlbumItemRow): void {
  assertPermitted(item.deletedById === member.userId, member);
}

function createDeletedError(itemId: string): ApiError {
  return new ApiError('RECORD_DELETED', `itemId ${itemId} is deleted`);
}

async function getLocalNow(write: MemberWrite): Promise<string> {
  const { timeZone } = await getUser(write.db, write.member.userId);
  return `${convertInstantToLocal(write.now, timeZone)}:00`;
}
