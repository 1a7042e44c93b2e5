import { eq } from 'drizzle-orm';

import { hashToken } from '../auth/secrets.ts';
import type { Executor } from '../db/database.ts';
import { invitations, type InvitationRow } from '../db/schema/invitations.ts';
import { spaces, type SpaceRow } from '../db/schema/spaces.ts';
import type { CodeKey, JoinKey } from '../domain/invitations.ts';
import { hasAdminPowers } from '../domain/spaces.ts';
import type { Relationship } from '../domain/tree/relationship.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import { hasBlocked } from '../safety/blocks.repository.ts';
import { findActiveMembership } from '../spaces/memberships.repository.ts';
import { getSpace } from '../spaces/spaces.repository.ts';
import { findInvitation } from './invitations.repository.ts';
import type { JoinPreview } from './invitations.schemas.ts';

/** What a `JoinKey` offers to one user. */
export interface JoinOffer {
  status: JoinPreview['status'];
  space: SpaceRow;
  /** Absent for a code that the user has not used. */
  invitation?: InvitationRow;
  inviterId: string | null;
  anchorPersonId: string;
  relationship: Relationship | null;
  personId: string | null;
  needsApproval: boolean;
}

/** Throws the reason why `key` cannot be used. The result holds only under the space's lock. */
export async function loadJoinOffer(
  db: Executor,
  userId: string,
  key: JoinKey,
): Promise<JoinOffer> {
  const offer =
    'code' in key
      ? await loadCodeOffer(db, key)
      : await loadInvitationOffer(db, await getInvitation(db, userId, key));
  const { space, invitation } = offer;
  if (await findActiveMembership(db, space.id, userId)) return { ...offer, status: 'joined' };

  const ownStatus = invitation?.inviteeId === userId ? invitation.status : undefined;
  if (ownStatus === 'awaitingApproval' || ownStatus === 'rejected') {
    return { ...offer, status: ownStatus };
  }
  if (invitation) assertUsable(invitation);
  if (!offer.needsApproval) return offer;

  const waitingRequest = await findWaitingRequest(db, space.id, userId);
  return waitingRequest
    ? { ...(await loadInvitationOffer(db, waitingRequest)), status: 'awaitingApproval' }
    : offer;
}

function findWaitingRequest(db: Executor, spaceId: string, userId: string) {
  return findInvitation(
    db,
    eq(invitations.spaceId, spaceId),
    eq(invitations.inviteeId, userId),
    eq(invitations.status, 'awaitingApproval'),
  );
}

async function getInvitation(db: Executor, userId: string, key: Exclude<JoinKey, CodeKey>) {
  const conditions =
    'token' in key
      ? [eq(invitations.tokenHash, hashToken(key.token))]
      : [eq(invitations.id, key.invitationId), eq(invitations.inviteeId, userId)];
  const invitation = await findInvitation(db, ...conditions);
  if (!invitation || (await isDroppedByBlock(db, userId, invitation))) {
    throw new ApiError('INVITATION_NOT_FOUND', `No invitation for userId ${userId} matches key`);
  }
  return invitation;
}

async function isDroppedByBlock(db: Executor, userId: string, invitation: InvitationRow) {
  const { channel, status, inviterId } = invitation;
  if (channel !== 'accountId' || status !== 'pending' || !inviterId) return false;
  return hasBlocked(db, { userId, blockedUserId: inviterId });
}

function assertUsable({ id, status, expiresAt }: InvitationRow): void {
  if (status === 'revoked') throw new ApiError('REVOKED', `invitationId ${id} was revoked`);
  if (status !== 'pending' && status !== 'expired') {
    throw new ApiError('ALREADY_USED', `invitationId ${id} has status ${status}`);
  }
  if (expiresAt <= new Date()) {
    throw new ApiError('EXPIRED', `invitationId ${id} expired at ${expiresAt.toISOString()}`);
  }
}

/** The inviter's current role decides, so a demoted admin's links need approval. */
async function loadInvitationOffer(db: Executor, invitation: InvitationRow): Promise<JoinOffer> {
  const { spaceId, channel, inviterId } = invitation;
  const inviter = inviterId ? await findActiveMembership(db, spaceId, inviterId) : undefined;
  return {
    ...invitation,
    status: 'pending',
    space: await getSpace(db, spaceId),
    invitation,
    needsApproval: channel === 'code' || !inviter || !hasAdminPowers(inviter.role),
  };
}

/** Without an inviter who is a member, the applicant states their relationship to the creator. */
async function loadCodeOffer(db: Executor, key: CodeKey): Promise<JoinOffer> {
  const [space] = await db.select().from(spaces).where(eq(spaces.inviteCode, key.code));
  if (!space) throw new ApiError('INVITATION_NOT_FOUND', 'No space matches key.code');

  const inviter = key.inviterId && (await findActiveMembership(db, space.id, key.inviterId));
  const offer = { status: 'pending', space, needsApproval: true } as const;
  if (inviter) {
    const { relationship = null, personId = null } = key;
    const anchorPersonId = inviter.personId;
    return { ...offer, inviterId: inviter.userId, anchorPersonId, relationship, personId };
  }
  const creator = await findActiveMembership(db, space.id, space.creatorId);
  const anchorPersonId = requireFound(creator, `creatorId ${space.creatorId}`).personId;
  return { ...offer, inviterId: null, anchorPersonId, relationship: null, personId: null };
}
