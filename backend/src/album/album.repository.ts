import { and, desc, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions.ts';
import type { Executor } from '../db/database.ts';
import { albumItems, type AlbumItemRow } from '../db/schema/album.ts';
import { mediaFiles, mediaReferences } from '../db/schema/media.ts';
import { recordChanges } from '../db/schema/sync.ts';
import { hasAdminPowers } from '../domain/spaces.ts';
import type { MemberContext } from '../http/request-context.ts';
import { releaseMedia } from '../media/media-references.ts';
import { isVisibleReferrer } from '../media/media.repository.ts';
import { toMediaSummary } from '../media/media.schemas.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import type { LargeFile } from './album.schemas.ts';

const LARGE_FILE_COUNT = 50;

export async function findItem(
  write: SpaceWrite,
  condition: SQL,
): Promise<AlbumItemRow | undefined> {
  const [item] = await write.db
    .select()
    .from(albumItems)
    .where(and(eq(albumItems.spaceId, write.space.id), condition));
  return item;
}

/** Inserts or replaces an item and publishes it. */
export async function saveItem(write: SpaceWrite, item: AlbumItemRow): Promise<void> {
  await write.db
    .insert(albumItems)
    .values(item)
    .onConflictDoUpdate({ target: [albumItems.spaceId, albumItems.id], set: item });
  publishItem(write, item);
}

export function publishItem(write: SpaceWrite, item: AlbumItemRow): void {
  write.publishRecord(
    'albumItem',
    {
      ...item,
      addedAt: item.addedAt.toISOString(),
      deletedAt: item.deletedAt?.toISOString() ?? null,
    },
    { audience: item.deletedById ? [item.deletedById] : null },
  );
}

/** Deletes the space's matching items for good, and releases their files. */
export async function eraseItems(write: SpaceWrite, condition: SQL): Promise<void> {
  const items = await write.db
    .delete(albumItems)
    .where(and(eq(albumItems.spaceId, write.space.id), condition))
    .returning({ id: albumItems.id });
  if (items.length === 0) return;
  const itemIds = items.map((item) => item.id);
  for (const itemId of itemIds) write.deleteRecord('albumItem', itemId);
  await releaseMedia(write, 'albumItem', itemIds);
}

/** Erases the items saved from these messages, including those in Recently deleted. */
export function eraseItemsSavedFromMessages(
  write: SpaceWrite,
  messageIds: string[],
): Promise<void> {
  return eraseItems(write, isAnyOf(albumItems.sourceMessageId, messageIds));
}

export async function findSourceMessageId(db: Executor, mediaId: string): Promise<string | null> {
  const [reference] = await db
    .select({ recordId: mediaReferences.recordId })
    .from(mediaReferences)
    .where(and(eq(mediaReferences.mediaId, mediaId), eq(mediaReferences.recordType, 'message')))
    .limit(1);
  return reference?.recordId ?? null;
}

/** Lists the largest files that the member may delete from the album or from a chat. */
export async function listLargeFiles(db: Executor, member: MemberContext): Promise<LargeFile[]> {
  const selectRecordId = (type: string) =>
    sql<
      string | null
    >`min(${mediaReferences.recordId}) filter (where ${mediaReferences.recordType} = ${type})`;
  const isAuthor = or(
    sql`${recordChanges.record} ->> 'adderId' = ${member.userId}`,
    sql`${recordChanges.record} ->> 'senderId' = ${member.userId}`,
  );
  const rows = await db
    .select({
      media: mediaFiles,
      albumItemId: selectRecordId('albumItem'),
      messageId: selectRecordId('message'),
    })
    .from(mediaFiles)
    .innerJoin(mediaReferences, eq(mediaReferences.mediaId, mediaFiles.id))
    .innerJoin(recordChanges, isVisibleReferrer(member.userId))
    .where(
      and(
        eq(mediaFiles.spaceId, member.spaceId),
        eq(mediaFiles.isCounted, true),
        not(mediaReferences.isSuspended),
        inArray(mediaReferences.recordType, ['albumItem', 'message']),
        hasAdminPowers(member.role) ? undefined : isAuthor,
      ),
    )
    .groupBy(mediaFiles.byteCount, mediaFiles.id)
    .orderBy(desc(mediaFiles.byteCount))
    .limit(LARGE_FILE_COUNT);
  return rows.map((row) => ({ ...row, media: toMediaSummary(row.media) }));
}
