import { Injectable } from '@nestjs/common';

import { insertAuditEntry } from '../audit/audit.repository.ts';
import type { Role } from '../domain/spaces.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import type { WriteContext } from '../http/request-context.ts';
import { findActiveMembership, listActiveMembers } from '../spaces/memberships.repository.ts';
import { assertAdmin, assertCreator } from '../spaces/permissions.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { MembershipsService } from './memberships.service.ts';

/** What members may do to each other's membership, and to their own. */
@Injectable()
export class MembersService {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly writer: SpaceWriter,
  ) {}

  setRole(context: WriteContext, userId: string, role: Role) {
    return this.writer.applyWrite(context, async (write) => {
      assertAdmin(write.member);
      if (role === 'creator') {
        assertCreator(write.member);
        await this.memberships.transferCreatorRole(write, userId);
      } else if (await this.memberships.changeRole(write, userId, role)) {
        await insertAuditEntry(write, role === 'admin' ? 'adminAppointed' : 'adminDemoted', userId);
      }
      return userId;
    });
  }

  removeMember(context: WriteContext, userId: string) {
    return this.writer.applyWrite(context, async (write) => {
      assertAdmin(write.member);
      await this.memberships.endMembership(write, userId);
      await insertAuditEntry(write, 'memberRemoved', userId);
      return userId;
    });
  }

  /** The creator must transfer the role first. */
  async leaveSpace(context: WriteContext): Promise<void> {
    await this.writer.applyWrite(context, async (write) => {
      await this.memberships.endMembership(write, context.userId);
      await insertAuditEntry(write, 'memberLeft');
      return context.userId;
    });
  }

  /** Only a sole member, who is therefore the creator, can delete a space. */
  deleteSpace({ spaceId, userId }: WriteContext): Promise<void> {
    return this.writer.applySystemWrite(spaceId, async (write) => {
      requireFound(await findActiveMembership(write.db, spaceId, userId), `spaceId ${spaceId}`);
      const memberCount = (await listActiveMembers(write.db, spaceId)).length;
      if (memberCount > 1) {
        throw new ApiError('SPACE_HAS_MEMBERS', `spaceId ${spaceId} has ${memberCount} members`);
      }
      await this.memberships.deleteSpace(write);
    });
  }
}
