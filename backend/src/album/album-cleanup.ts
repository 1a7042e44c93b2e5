import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, isNotNull, lte, sql } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions.ts';
import { Database } from '../db/database.ts';
import { albumItems } from '../db/schema/album.ts';
import { mediaFiles } from '../db/schema/media.ts';
import { RECENTLY_DELETED_DAYS } from '../domain/album.ts';
import { DAY_MS } from '../domain/local-date.ts';
import { getPlanLimits } from '../domain/plans.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { listSpaceIds } from '../spaces/spaces.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { eraseItems } from './album.repository.ts';

const RETENTION_MS = RECENTLY_DELETED_DAYS * DAY_MS;

/** Empties Recently deleted by age and by size, and erases a departing member's items. */
@Injectable()
export class AlbumCleanup implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly hooks: MembershipHooks,
    private readonly jobs: JobRunner,
    private readonly uploads: UploadsService,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.jobs.registerCronJob('purge_deleted_album_items', '23 * * * *', () => this.purgeItems());
    this.uploads.registerUploadListener(evictDeletedItems);
    this.hooks.registerHook('erasePrivateData', (write, userId) =>
      eraseItems(write, eq(albumItems.deletedById, userId)),
    );
    this.hooks.registerHook('eraseSharedContent', (write, userId) =>
      eraseItems(write, eq(albumItems.adderId, userId)),
    );
  }

  private async purgeItems(): Promise<void> {
    const isExpired = lte(albumItems.deletedAt, new Date(Date.now() - RETENTION_MS));
    for (const spaceId of await listSpaceIds(this.database.db, albumItems, isExpired)) {
      await this.writer.applySystemWrite(spaceId, (write) => eraseItems(write, isExpired));
    }
  }
}

/** Deleted items use only the plan's spare room: those deleted first are erased to keep within it. */
async function evictDeletedItems(write: SpaceWrite): Promise<void> {
  const items = await write.db
    .select({ id: albumItems.id, byteCount: mediaFiles.byteCount })
    .from(albumItems)
    .innerJoin(mediaFiles, eq(mediaFiles.id, sql`(${albumItems.media} ->> 'id')::uuid`))
    .where(
      and(
        eq(albumItems.spaceId, write.space.id),
        isNotNull(albumItems.deletedAt),
        eq(mediaFiles.isCounted, false),
      ),
    )
    .orderBy(desc(albumItems.deletedAt));

  const { storageLimitBytes } = getPlanLimits(write.space, write.now);
  let spareBytes = storageLimitBytes - write.space.storageUsedBytes;
  const evictedIds: string[] = [];
  for (const { id, byteCount } of items) {
    spareBytes -= byteCount;
    if (spareBytes < 0) evictedIds.push(id);
  }
  if (evictedIds.length > 0) await eraseItems(write, isAnyOf(albumItems.id, evictedIds));
}
