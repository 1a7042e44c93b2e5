import { Injectable } from '@nestjs/common';

import { getUser } from '../accounts/users.repository.ts';
import type { Role } from '../domain/spaces.ts';
import { ApiError } from '../errors/api-error.ts';
import { signalUser } from '../events/server-events.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { insertPerson } from '../tree/persons.repository.ts';
import { MembershipHooks } from './membership-hooks.ts';
import { findActiveMembership, saveMembership } from './memberships.repository.ts';
import { toSpaceRecord } from './spaces.records.ts';
import { insertSpace } from './spaces.repository.ts';
import type { NewSpace } from './spaces.schemas.ts';

@Injectable()
export class SpacesService {
  constructor(
    private readonly writer: SpaceWriter,
    private readonly hooks: MembershipHooks,
  ) {}

  /** A retry with the same `id` by the same user returns the existing space. */
  createSpace(userId: string, input: NewSpace) {
    return this.writer.runTransaction(async (db, lockSpace) => {
      const isNew = await insertSpace(db, { ...input, creatorId: userId });
      const write = await lockSpace(input.id);
      if (isNew) {
        const user = await getUser(db, userId);
        write.publishRecord('space', toSpaceRecord(write.space));
        const person = await insertPerson(write, { userId, name: user.displayName });
        await this.addMember(write, { userId, personId: person.id, role: 'creator' });
      } else if (!(await findActiveMembership(db, input.id, userId))) {
        throw new ApiError('ALREADY_EXISTS', `spaceId ${input.id} is in use`);
      }
      return toSpaceRecord(write.space);
    });
  }

  /** Makes a user an active member. The caller checks the plan's capacity and creates the person. */
  async addMember(
    write: SpaceWrite,
    member: { userId: string; personId: string; role: Role },
  ): Promise<void> {
    await saveMembership(write, { ...member, status: 'active', joinedAt: write.now });
    await this.hooks.runHooks('memberJoined', write, member.userId);
    await signalUser(write.db, member.userId, 'account.changed');
  }
}
