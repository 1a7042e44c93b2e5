import { Injectable } from '@nestjs/common';

import { Database } from '../db/database.ts';
import { formatCursor } from '../domain/cursor.ts';
import { signalUser } from '../events/server-events.ts';
import { listOwnInvitations } from '../invitations/invitations.repository.ts';
import { findActiveMembership, saveMembership } from '../spaces/memberships.repository.ts';
import { listUserSpaces } from '../spaces/spaces.repository.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { updatePerson } from '../tree/persons.repository.ts';
import type { AccountChanges } from './accounts.schemas.ts';
import { getUser, updateUser } from './users.repository.ts';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly writer: SpaceWriter,
  ) {}

  async getAccount(userId: string) {
    const { db } = this.database;
    const [user, userSpaces, invitations] = await Promise.all([
      getUser(db, userId),
      listUserSpaces(db, userId),
      listOwnInvitations(db, userId, new Date()),
    ]);
    return {
      user,
      spaces: userSpaces.map(({ space }) => ({ id: space.id, cursor: formatCursor(space) })),
      invitations,
    };
  }

  /** Relatives see the name on the user's tree node, and the time zone on their membership. */
  async updateAccount(userId: string, changes: AccountChanges) {
    await this.writer.runTransaction(async (db, lockSpace) => {
      await updateUser(db, userId, changes);
      await signalUser(db, userId, 'account.changed');
      if (!changes.displayName && !changes.timeZone) return;

      for (const { space } of await listUserSpaces(db, userId)) {
        const write = await lockSpace(space.id);
        const membership = await findActiveMembership(db, space.id, userId);
        if (!membership) continue;
        if (changes.timeZone) await saveMembership(write, membership);
        if (changes.displayName)
          await updatePerson(write, membership.personId, { name: changes.displayName });
      }
    });
    return this.getAccount(userId);
  }
}
