import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { isAnyOf } from '../db/conditions.ts';
import { mediaFiles, mediaReferences, type MediaRow } from '../db/schema/media.ts';
import type { SpaceRow } from '../db/schema/spaces.ts';
import { getPlanLimits } from '../domain/plans.ts';
import { ApiError } from '../errors/api-error.ts';
import { enqueueJob, type JobType } from '../jobs/job-queue.ts';
import type { SpaceWrite } from '../sync/space-write.ts';

const OBJECTS_PER_JOB = 200;

/** Deletes each object and its thumbnail from the store. */
export const DELETE_OBJECTS_JOB: JobType<{ objectKeys: string[] }> = {
  name: 'delete_media_objects',
  payloadSchema: z.object({ objectKeys: z.array(z.string()) }),
};

export function assertStorageAvailable(space: SpaceRow, byteCount: number, now: Date): void {
  const { storageLimitBytes } = getPlanLimits(space, now);
  if (space.storageUsedBytes + byteCount > storageLimitBytes) {
    throw new ApiError(
      'STORAGE_FULL',
      `storageUsedBytes ${space.storageUsedBytes} plus ${byteCount} exceeds ${storageLimitBytes}`,
    );
  }
}

/** The write holds the space's lock, so the check and the update are atomic. */
export async function changeStorageUsed(write: SpaceWrite, byteDelta: number): Promise<void> {
  if (byteDelta === 0) return;
  if (byteDelta > 0) assertStorageAvailable(write.space, byteDelta, write.now);
  await write.updateSpace({ storageUsedBytes: write.space.storageUsedBytes + byteDelta });
}

export async function enqueueObjectDeletion(
  write: SpaceWrite,
  files: Pick<MediaRow, 'objectKey'>[],
): Promise<void> {
  for (let offset = 0; offset < files.length; offset += OBJECTS_PER_JOB) {
    const objectKeys = files.slice(offset, offset + OBJECTS_PER_JOB).map((file) => file.objectKey);
    await enqueueJob(write.db, DELETE_OBJECTS_JOB, { objectKeys });
  }
}

/**
 * Brings files in step with their references: one with none is deleted, one with only suspended
 * references stops counting, and any other counts once.
 */
export async function reconcileMedia(write: SpaceWrite, mediaIds: string[]): Promise<void> {
  if (mediaIds.length === 0) return;
  const files = await write.db
    .select({
      id: mediaFiles.id,
      objectKey: mediaFiles.objectKey,
      byteCount: mediaFiles.byteCount,
      isCounted: mediaFiles.isCounted,
      // Null when the file has no reference.
      shouldCount: sql<boolean | null>`bool_or(not ${mediaReferences.isSuspended})`,
    })
    .from(mediaFiles)
    .leftJoin(mediaReferences, eq(mediaReferences.mediaId, mediaFiles.id))
    .where(and(eq(mediaFiles.spaceId, write.space.id), isAnyOf(mediaFiles.id, mediaIds)))
    .groupBy(mediaFiles.id);

  const changedFiles = files.filter((file) => file.isCounted !== Boolean(file.shouldCount));
  if (changedFiles.length > 0) {
    await write.db
      .update(mediaFiles)
      .set({ isCounted: sql`not ${mediaFiles.isCounted}` })
      .where(
        isAnyOf(
          mediaFiles.id,
          changedFiles.map((file) => file.id),
        ),
      );
    await changeStorageUsed(
      write,
      changedFiles.reduce((sum, file) => sum + (file.isCounted ? -1 : 1) * file.byteCount, 0),
    );
  }

  const unreferencedFiles = files.filter((file) => file.shouldCount === null);
  if (unreferencedFiles.length > 0) {
    await write.db.delete(mediaFiles).where(
      isAnyOf(
        mediaFiles.id,
        unreferencedFiles.map((file) => file.id),
      ),
    );
    await enqueueObjectDeletion(write, unreferencedFiles);
  }
}
