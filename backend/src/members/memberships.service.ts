import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { insertSystemAuditEntry } from '../audit/audit.repository.ts';
import { spaces } from '../db/schema/spaces.ts';
import { idSchema } from '../domain/fields.ts';
import { DAY_MS } from '../domain/local-date.ts';
import type { Role } from '../domain/spaces.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import { signalUser } from '../events/server-events.ts';
import { enqueueJob } from '../jobs/job-queue.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { findActiveMembership, saveMembership } from '../spaces/memberships.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';

const PRIVATE_DATA_RETENTION_MS = 30 * DAY_MS;

const erasureSchema = z.object({ spaceId: idSchema, userId: idSchema });
const ERASURE_JOB = { name: 'erase_former_member_data', payloadSchema: erasureSchema };

/** Changes to membership inside the caller's write. The caller checks who may make them. */
@Injectable()
export class MembershipsService implements OnModuleInit {
  constructor(
    private readonly hooks: MembershipHooks,
    private readonly jobs: JobRunner,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(ERASURE_JOB, (payload) => this.erasePrivateData(payload));
  }

  /** Ends access at once. The user's private data is erased 30 days later unless they rejoin. */
  async endMembership(write: SpaceWrite, userId: string): Promise<void> {
    const spaceId = write.space.id;
    const membership = await getNonCreatorMembership(write, userId);
    await saveMembership(write, { ...membership, role: 'member', status: 'removed' });
    await this.hooks.runHooks('memberLeft', write, userId);
    await signalUser(write.db, userId, 'account.changed');
    await enqueueJob(
      write.db,
      ERASURE_JOB,
      { spaceId, userId },
      {
        runAt: new Date(write.now.getTime() + PRIVATE_DATA_RETENTION_MS),
        jobKey: `${ERASURE_JOB.name}:${spaceId}:${userId}`,
      },
    );
  }

  /** Returns false when the member already has `role`. */
  async changeRole(write: SpaceWrite, userId: string, role: Exclude<Role, 'creator'>) {
    const membership = await getNonCreatorMembership(write, userId);
    if (membership.role === role) return false;
    await saveMembership(write, { ...membership, role });
    await this.hooks.runHooks('roleChanged', write, userId);
    return true;
  }

  /** Makes an active member the creator, and the previous creator an admin. */
  async transferCreatorRole(write: SpaceWrite, successorId: string): Promise<void> {
    const previousCreatorId = write.space.creatorId;
    const successor = await getNonCreatorMembership(write, successorId);
    await write.updateSpace({ creatorId: successorId });
    await saveMembership(write, { ...successor, role: 'creator' });
    await this.changeRole(write, previousCreatorId, 'admin');
    await this.hooks.runHooks('roleChanged', write, successorId);
    await insertSystemAuditEntry(write, {
      actorId: previousCreatorId,
      action: 'creatorTransferred',
      targetId: successorId,
    });
  }

  /** Deletes a space whose only member is its creator. `write` must publish no record. */
  async deleteSpace(write: SpaceWrite): Promise<void> {
    const { id, creatorId } = write.space;
    await this.hooks.runHooks('spaceDeleted', write, creatorId);
    await write.db.delete(spaces).where(eq(spaces.id, id));
    await signalUser(write.db, creatorId, 'account.changed');
  }

  private erasePrivateData({ spaceId, userId }: z.infer<typeof erasureSchema>): Promise<void> {
    return this.writer.runTransaction(async (db, lockSpace) => {
      if ((await db.$count(spaces, eq(spaces.id, spaceId))) === 0) return;
      const write = await lockSpace(spaceId);
      if (await findActiveMembership(db, spaceId, userId)) return;
      await this.hooks.runHooks('erasePrivateData', write, userId);
    });
  }
}

async function getNonCreatorMembership({ db, space }: SpaceWrite, userId: string) {
  if (userId === space.creatorId) {
    throw new ApiError(
      'CREATOR_PROTECTED',
      `userId ${userId} is the creator of spaceId ${space.id}`,
    );
  }
  return requireFound(await findActiveMembership(db, space.id, userId), `userId ${userId}`);
}
