import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { lockUser } from '../accounts/users.repository.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { Database, type Executor } from '../db/database.ts';
import { sessions, users } from '../db/schema/accounts.ts';
import { ApiError } from '../errors/api-error.ts';
import { JoinsService } from '../invitations/joins.service.ts';
import { MembershipsService } from '../members/memberships.service.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { findActiveMembership } from '../spaces/memberships.repository.ts';
import { listUserSpaces } from '../spaces/spaces.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import {
  eraseUnpublishedRows,
  getDeparture,
  listBlockRecords,
  listJoinedSpaceIds,
  unlinkPersons,
} from './account-deletion.repository.ts';
import { enqueuePhotoDeletion } from './profile-photos.repository.ts';
import type { AccountDeletion, SpaceDeparture } from './settings.schemas.ts';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly hooks: MembershipHooks,
    private readonly joins: JoinsService,
    private readonly memberships: MembershipsService,
    private readonly sessions: SessionsService,
    private readonly writer: SpaceWriter,
  ) {}

  async getPreview(userId: string) {
    const { db } = this.database;
    const userSpaces = await listUserSpaces(db, userId);
    const departures = await Promise.all(
      userSpaces.map(({ space }) => getDeparture(db, space, userId)),
    );
    const deletedSpaceCount = departures.filter(({ outcome }) => outcome === 'delete').length;
    const joinedSpaceIds = await listJoinedSpaceIds(db, userId);
    return { departures, hasSharedContent: joinedSpaceIds.length > deletedSpaceCount };
  }

  /** Erases the account in one transaction over all its spaces. Files follow in jobs. */
  async deleteAccount(userId: string, choices: AccountDeletion): Promise<void> {
    // Checked here too, so that a refusal withdraws no request to join.
    for (const departure of (await this.getPreview(userId)).departures)
      assertConfirmed(departure, choices);
    await this.joins.withdrawAllJoins(userId);

    await this.writer.runTransaction(async (db, lockSpace) => {
      const user = await lockUser(db, userId);
      const joinedSpaceIds = await listJoinedSpaceIds(db, userId);
      const blockRecords = await listBlockRecords(db, userId);
      const spaceIds = new Set([...joinedSpaceIds, ...blockRecords.map(({ spaceId }) => spaceId)]);
      for (const spaceId of [...spaceIds].sort()) {
        const write = await lockSpace(spaceId);
        for (const record of blockRecords) {
          if (record.spaceId === spaceId) write.deleteRecord('block', record.recordId);
        }
        if (joinedSpaceIds.includes(spaceId)) await this.eraseFromSpace(write, userId, choices);
      }
      await this.endSessions(db, userId);
      await enqueuePhotoDeletion(db, user.photoId);
      await db.delete(users).where(eq(users.id, userId));
    });
  }

  private async eraseFromSpace(
    write: SpaceWrite,
    userId: string,
    choices: AccountDeletion,
  ): Promise<void> {
    if (await findActiveMembership(write.db, write.space.id, userId)) {
      const departure = await getDeparture(write.db, write.space, userId);
      assertConfirmed(departure, choices);
      if (departure.outcome === 'delete') return this.memberships.deleteSpace(write);
      const successorId = findSuccessorId(departure, choices);
      if (successorId) await this.memberships.transferCreatorRole(write, successorId);
      await this.memberships.endMembership(write, userId);
    }
    if (choices.erasesSharedContent) await this.hooks.runHooks('eraseSharedContent', write, userId);
    await this.hooks.runHooks('erasePrivateData', write, userId);
    await eraseUnpublishedRows(write, userId);
    await unlinkPersons(write, userId);
  }

  /** Deleting the rows by cascade would leave the sockets open. */
  private async endSessions(db: Executor, userId: string): Promise<void> {
    const rows = await db
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.userId, userId));
    for (const { id } of rows) await this.sessions.endSession(db, id);
  }
}

function findSuccessorId(
  { spaceId, candidates }: SpaceDeparture,
  choices: AccountDeletion,
): string | undefined {
  return candidates.find(({ userId }) => userId === choices.successorIdBySpaceId[spaceId])?.userId;
}

/** Refuses a deletion whose effect on a space is not the one that the user confirmed. */
function assertConfirmed(departure: SpaceDeparture, choices: AccountDeletion): void {
  const { spaceId, outcome } = departure;
  if (outcome === 'delete' && !choices.deletedSpaceIds.includes(spaceId)) {
    throw new ApiError(
      'SPACES_CHANGED',
      `deletedSpaceIds lacks spaceId ${spaceId}, which has no other member`,
    );
  }
  if (outcome === 'transfer' && !findSuccessorId(departure, choices)) {
    throw new ApiError(
      'SPACES_CHANGED',
      `successorIdBySpaceId names no active member of spaceId ${spaceId}`,
    );
  }
}
