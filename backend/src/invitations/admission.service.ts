import { Injectable } from '@nestjs/common';

import { getUser } from '../accounts/users.repository.ts';
import type { InvitationRow } from '../db/schema/invitations.ts';
import { getPlanLimits, isLapsedOverLimit } from '../domain/plans.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import { listActiveMembers } from '../spaces/memberships.repository.ts';
import { SpacesService } from '../spaces/spaces.service.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { TreeService } from '../tree/tree.service.ts';
import { InvitationNotifier } from './invitation-notifier.ts';
import { closeOwnInvitations } from './invitations.repository.ts';

/** Counts under the space's lock, so simultaneous joins cannot pass the limit together. */
export async function assertCapacity({ db, space, now }: SpaceWrite): Promise<void> {
  const { memberLimit } = getPlanLimits(space, now);
  const memberCount = (await listActiveMembers(db, space.id)).length;
  if (memberCount >= memberLimit) {
    throw new ApiError(
      'PLAN_FULL',
      `memberCount ${memberCount} reaches memberLimit ${memberLimit}`,
    );
  }
  if (isLapsedOverLimit(space, memberCount, now))
    throw new ApiError('PLAN_FULL', `spaceId ${space.id} has lapsed over its limits`);
}

/** The last step of every way into a space. */
@Injectable()
export class AdmissionService {
  constructor(
    private readonly notifier: InvitationNotifier,
    private readonly spaces: SpacesService,
    private readonly tree: TreeService,
  ) {}

  /** Places the invitee in the tree, makes them a member and tells the inviter. Returns their ID. */
  async admitInvitee(write: SpaceWrite, invitation: InvitationRow, approverId?: string) {
    const { id: invitationId, inviterId } = invitation;
    const userId = requireFound(
      invitation.inviteeId,
      `The invitee of invitationId ${invitationId}`,
    );
    await assertCapacity(write);
    await closeOwnInvitations(write, userId);

    const { displayName } = await getUser(write.db, userId);
    const personId = await this.tree.placeMember(write, {
      ...invitation,
      userId,
      name: displayName,
    });
    await this.spaces.addMember(write, { userId, personId, role: 'member' });

    const recipientIds = (await listActiveMembers(write.db, write.space.id))
      .map((member) => member.userId)
      .filter((id) => id === inviterId && id !== approverId && id !== userId);
    await this.notifier.notifyUsers(write, {
      event: 'joined',
      invitationId,
      actorId: userId,
      recipientIds,
    });
    return userId;
  }
}
