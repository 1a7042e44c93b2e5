import { and, eq, exists, or, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { mediaFiles, mediaReferences, type MediaRow } from '../db/schema/media.ts';
import { memberships } from '../db/schema/spaces.ts';
import { recordChanges } from '../db/schema/sync.ts';
import { isVisibleTo } from '../sync/changes.repository.ts';

export function getThumbnailKey(objectKey: string): string {
  return `${objectKey}.thumbnail`;
}

/** Joins `media_reference` to the `record_change` rows that `userId` can read. */
export function isVisibleReferrer(userId: string): SQL | undefined {
  return and(
    eq(recordChanges.spaceId, mediaReferences.spaceId),
    eq(recordChanges.type, mediaReferences.recordType),
    eq(recordChanges.recordId, mediaReferences.recordId),
    isVisibleTo(userId),
  );
}

export async function findMedia(db: Executor, mediaId: string): Promise<MediaRow | undefined> {
  const [media] = await db.select().from(mediaFiles).where(eq(mediaFiles.id, mediaId));
  return media;
}

/** The access rule: an active member who uploaded the file or can read a record that refers to it. */
export async function findReadableMedia(
  db: Executor,
  userId: string,
  mediaId: string,
): Promise<MediaRow | undefined> {
  const visibleReferences = db
    .select({ isFound: sql`1` })
    .from(mediaReferences)
    .innerJoin(recordChanges, isVisibleReferrer(userId))
    .where(eq(mediaReferences.mediaId, mediaId));
  const [row] = await db
    .select({ media: mediaFiles })
    .from(mediaFiles)
    .innerJoin(memberships, eq(memberships.spaceId, mediaFiles.spaceId))
    .where(
      and(
        eq(mediaFiles.id, mediaId),
        eq(memberships.userId, userId),
        eq(memberships.status, 'active'),
        or(eq(mediaFiles.uploaderId, userId), exists(visibleReferences)),
      ),
    );
  return row?.media;
}
