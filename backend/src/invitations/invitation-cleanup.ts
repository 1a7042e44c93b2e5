import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, lt, lte, notInArray } from 'drizzle-orm';

import { Database } from '../db/database.ts';
import { invitations, OPEN_STATUSES } from '../db/schema/invitations.ts';
import { DAY_MS } from '../domain/local-date.ts';
import { signalUser } from '../events/server-events.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { listSpaceIds } from '../spaces/spaces.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import {
  closeOpenInvitations,
  listOpenInvitations,
  publishInvitation,
} from './invitations.repository.ts';

/** How long an old link still says why it stopped working. */
const CLOSED_RETENTION_MS = 365 * DAY_MS;

/** Keeps invitations in step with membership and time. */
@Injectable()
export class InvitationCleanup implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly hooks: MembershipHooks,
    private readonly jobs: JobRunner,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.hooks.registerHook('roleChanged', republishOpenInvitations);
    this.hooks.registerHook('memberLeft', async (write, userId) => {
      const isUnused = and(eq(invitations.inviterId, userId), eq(invitations.status, 'pending'));
      await closeOpenInvitations(write, isUnused, 'revoked');
      await republishOpenInvitations(write);
    });
    this.hooks.registerHook('spaceDeleted', async (write) => {
      for (const { inviteeId } of await listOpenInvitations(write)) {
        if (inviteeId) await signalUser(write.db, inviteeId, 'account.changed');
      }
    });
    this.jobs.registerCronJob('expire_invitations', '37 3 * * *', () => this.expireInvitations());
  }

  private async expireInvitations(): Promise<void> {
    const { db } = this.database;
    const now = new Date();
    const isExpired = and(eq(invitations.status, 'pending'), lte(invitations.expiresAt, now));
    for (const spaceId of await listSpaceIds(db, invitations, isExpired)) {
      await this.writer.applySystemWrite(spaceId, (write) =>
        closeOpenInvitations(write, isExpired, 'expired'),
      );
    }
    const isOld = lt(invitations.createdAt, new Date(now.getTime() - CLOSED_RETENTION_MS));
    await db
      .delete(invitations)
      .where(and(notInArray(invitations.status, [...OPEN_STATUSES]), isOld));
  }
}

async function republishOpenInvitations(write: SpaceWrite): Promise<void> {
  for (const invitation of await listOpenInvitations(write))
    await publishInvitation(write, invitation);
}
