import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, lte } from 'drizzle-orm';

import { Database } from '../db/database.ts';
import { mediaFiles } from '../db/schema/media.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { listSpaceIds } from '../spaces/spaces.repository.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { getThumbnailKey } from './media.repository.ts';
import { DELETE_OBJECTS_JOB, enqueueObjectDeletion, reconcileMedia } from './storage-accounting.ts';
import { MediaStore } from './store/media-store.ts';

/** Deletes the files that nothing refers to. */
@Injectable()
export class MediaCleanup implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly hooks: MembershipHooks,
    private readonly jobs: JobRunner,
    private readonly store: MediaStore,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(DELETE_OBJECTS_JOB, async ({ objectKeys }) => {
      for (const objectKey of objectKeys) {
        await this.store.deleteObject(objectKey);
        await this.store.deleteObject(getThumbnailKey(objectKey));
      }
    });
    this.jobs.registerCronJob('purge_unreferenced_media', '17 * * * *', () => this.purgeUploads());
    this.hooks.registerHook('spaceDeleted', async (write) => {
      const files = await write.db
        .select({ objectKey: mediaFiles.objectKey })
        .from(mediaFiles)
        .where(eq(mediaFiles.spaceId, write.space.id));
      await enqueueObjectDeletion(write, files);
    });
  }

  private async purgeUploads(): Promise<void> {
    const isExpired = lte(mediaFiles.expiresAt, new Date());
    for (const spaceId of await listSpaceIds(this.database.db, mediaFiles, isExpired)) {
      await this.writer.applySystemWrite(spaceId, async (write) => {
        const files = await write.db
          .select({ id: mediaFiles.id })
          .from(mediaFiles)
          .where(and(eq(mediaFiles.spaceId, spaceId), isExpired));
        await reconcileMedia(
          write,
          files.map((file) => file.id),
        );
      });
    }
  }
}
