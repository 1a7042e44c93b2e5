import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';

import { Injectable } from '@nestjs/common';

import { getUser } from '../accounts/users.repository.ts';
import { Database, getSingleRow, type Executor } from '../db/database.ts';
import { mediaFiles, type MediaRow } from '../db/schema/media.ts';
import { DAY_MS } from '../domain/local-date.ts';
import { isLapsedOverLimit } from '../domain/plans.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import { cancelJob, enqueueJob } from '../jobs/job-queue.ts';
import { findActiveMembership, listActiveMembers } from '../spaces/memberships.repository.ts';
import { getSpace } from '../spaces/spaces.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { findMedia, getThumbnailKey } from './media.repository.ts';
import { toMediaSummary, type MediaSummary } from './media.schemas.ts';
import { processUpload, type UploadFiles } from './processing/process-upload.ts';
import type { ProcessedMedia } from './processing/processed-media.ts';
import {
  assertStorageAvailable,
  changeStorageUsed,
  DELETE_OBJECTS_JOB,
} from './storage-accounting.ts';
import { MediaStore } from './store/media-store.ts';

const UNREFERENCED_LIFETIME_MS = DAY_MS;

type UploadIdentity = Pick<MediaRow, 'id' | 'spaceId' | 'uploaderId'>;
type UploadListener = (write: SpaceWrite) => Promise<void>;

@Injectable()
export class UploadsService {
  private readonly listeners: UploadListener[] = [];

  constructor(
    private readonly database: Database,
    private readonly store: MediaStore,
    private readonly writer: SpaceWriter,
  ) {}

  /** Runs `listener` in the write that counts each new file. */
  registerUploadListener(listener: UploadListener): void {
    this.listeners.push(listener);
  }

  /** Checks, stores and counts a file. Repeating an upload returns the first one's summary. */
  async saveUpload(identity: UploadIdentity, files: UploadFiles): Promise<MediaSummary> {
    const { db } = this.database;
    const existingMedia = await findPreviousUpload(db, identity);
    if (existingMedia) return toMediaSummary(existingMedia);

    const contentHash = await hashFile(files.filePath);
    const { timeZone } = await getUser(db, identity.uploaderId);
    const media = await processUpload(files, timeZone);
    // Checked again under the lock; checking here avoids storing a file that cannot fit.
    const space = await getSpace(db, identity.spaceId);
    assertStorageAvailable(space, media.byteCount, new Date());
    if (isLapsedOverLimit(space, (await listActiveMembers(db, space.id)).length, new Date()))
      throw new ApiError('PLAN_LAPSED', `spaceId ${space.id} has lapsed over its limits`);

    // The objects are scheduled for deletion before they exist, and the write that records them
    // cancels the job, so neither a failure nor a crash leaves a file behind.
    const objectKey = `${identity.spaceId}/${randomUUID()}`;
    const expiresAt = new Date(Date.now() + UNREFERENCED_LIFETIME_MS);
    const scheduleDeletion = (executor: Executor, runAt: Date) =>
      enqueueJob(
        executor,
        DELETE_OBJECTS_JOB,
        { objectKeys: [objectKey] },
        { runAt, jobKey: objectKey },
      );
    await scheduleDeletion(db, expiresAt);

    const values = {
      ...media,
      ...identity,
      objectKey,
      contentHash,
      expiresAt,
      thumbhash: media.thumbnail?.thumbhash,
      thumbnailByteCount: media.thumbnail?.data.length,
    };
    try {
      await this.writeObjects(objectKey, media);
      return toMediaSummary(await this.insertMedia(values));
    } finally {
      // Decided from the table, since a commit can succeed while its acknowledgement is lost.
      const storedMedia = await findMedia(db, identity.id);
      if (storedMedia?.objectKey !== objectKey) await scheduleDeletion(db, new Date());
    }
  }

  private async writeObjects(objectKey: string, media: ProcessedMedia): Promise<void> {
    await this.store.writeObject(objectKey, createReadStream(media.filePath), media.byteCount);
    if (!media.thumbnail) return;
    const { data } = media.thumbnail;
    await this.store.writeObject(getThumbnailKey(objectKey), Readable.from(data), data.length);
  }

  private insertMedia(values: typeof mediaFiles.$inferInsert): Promise<MediaRow> {
    return this.writer.applySystemWrite(values.spaceId, async (write) => {
      const concurrentUpload = await findPreviousUpload(write.db, values);
      if (concurrentUpload) return concurrentUpload;

      await changeStorageUsed(write, values.byteCount);
      const rows = await write.db.insert(mediaFiles).values(values).returning();
      await cancelJob(write.db, values.objectKey);
      for (const listener of this.listeners) await listener(write);
      return getSingleRow(rows);
    });
  }
}

/** Also checks that the uploader is a member, and that nobody else has used the ID. */
async function findPreviousUpload(db: Executor, { id, spaceId, uploaderId }: UploadIdentity) {
  requireFound(await findActiveMembership(db, spaceId, uploaderId), `spaceId ${spaceId}`);
  const media = await findMedia(db, id);
  if (media && (media.spaceId !== spaceId || media.uploaderId !== uploaderId)) {
    throw new ApiError('ALREADY_EXISTS', `mediaId ${id} is in use`);
  }
  return media;
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}
