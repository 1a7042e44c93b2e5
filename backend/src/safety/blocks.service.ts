import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { getUser } from '../accounts/users.repository.ts';
import { Database } from '../db/database.ts';
import { memberships } from '../db/schema/spaces.ts';
import { recordChanges } from '../db/schema/sync.ts';
import { idSchema } from '../domain/fields.ts';
import { getBlockId } from '../domain/safety.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import type { WriteContext } from '../http/request-context.ts';
import { enqueueJob } from '../jobs/job-queue.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { listSpaceIds } from '../spaces/spaces.repository.ts';
import { findVisibleRecord, isVisibleTo } from '../sync/changes.repository.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { deleteBlock, insertBlock, listBlocks } from './blocks.repository.ts';

const PUBLISH_BLOCKS_JOB = {
  name: 'publish_blocks',
  payloadSchema: z.object({ userId: idSchema }),
};

/** A block belongs to the account. Each of the user's spaces carries a private copy as a record. */
@Injectable()
export class BlocksService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly hooks: MembershipHooks,
    private readonly jobs: JobRunner,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.hooks.registerHook('memberJoined', publishBlocks);
    this.hooks.registerHook('memberLeft', (write, userId) => deleteBlockRecords(write, userId, []));
    this.jobs.registerJob(PUBLISH_BLOCKS_JOB, ({ userId }) => this.publishToEverySpace(userId));
  }

  blockUser(context: WriteContext, blockedUserId: string) {
    const { userId } = context;
    if (blockedUserId === userId) {
      throw new ApiError('INVALID_INPUT', `blockedUserId ${blockedUserId} equals userId`);
    }
    return this.writer.applyWrite(context, async (write) => {
      const member = await findVisibleRecord(write.db, context, 'member', blockedUserId);
      requireFound(member, `blockedUserId ${blockedUserId}`);
      await getUser(write.db, blockedUserId);
      await insertBlock(write.db, { userId, blockedUserId });
      await propagateBlocks(write);
      return getBlockId(userId, blockedUserId);
    });
  }

  unblockUser(context: WriteContext, blockedUserId: string) {
    return this.writer.applyWrite(context, async (write) => {
      await deleteBlock(write.db, { userId: context.userId, blockedUserId });
      await propagateBlocks(write);
      return getBlockId(context.userId, blockedUserId);
    });
  }

  private async publishToEverySpace(userId: string): Promise<void> {
    const spaceIds = await listSpaceIds(
      this.database.db,
      memberships,
      and(eq(memberships.userId, userId), eq(memberships.status, 'active')),
    );
    for (const spaceId of spaceIds) {
      await this.writer.applySystemWrite(spaceId, (write) => publishBlocks(write, userId));
    }
  }
}

/** The other spaces follow in a job, since a write holds the lock of one space only. */
async function propagateBlocks(write: MemberWrite): Promise<void> {
  const { userId } = write.member;
  await publishBlocks(write, userId);
  await enqueueJob(write.db, PUBLISH_BLOCKS_JOB, { userId });
}

/** Makes the user's `block` records in this space equal to the user's blocks. */
async function publishBlocks(write: SpaceWrite, userId: string): Promise<void> {
  const records = (await listBlocks(write.db, userId)).map((block) => ({
    ...block,
    id: getBlockId(userId, block.blockedUserId),
    createdAt: block.createdAt.toISOString(),
  }));
  const retainedIds = records.map(({ id }) => id);
  await deleteBlockRecords(write, userId, retainedIds);
  for (const record of records) write.publishRecord('block', record, { audience: [userId] });
}

async function deleteBlockRecords(
  write: SpaceWrite,
  userId: string,
  retainedIds: string[],
): Promise<void> {
  const rows = await write.db
    .select({ id: recordChanges.recordId })
    .from(recordChanges)
    .where(
      and(
        eq(recordChanges.spaceId, write.space.id),
        eq(recordChanges.type, 'block'),
        isVisibleTo(userId),
      ),
    );
  for (const { id } of rows) {
    if (!retainedIds.includes(id)) write.deleteRecord('block', id);
  }
}
