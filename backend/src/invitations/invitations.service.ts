import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { insertAuditEntry } from '../audit/audit.repository.ts';
import { generateToken, hashToken } from '../auth/secrets.ts';
import { users } from '../db/schema/accounts.ts';
import { invitations, type InvitationRow } from '../db/schema/invitations.ts';
import { hasAdminPowers } from '../domain/spaces.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import type { WriteContext } from '../http/request-context.ts';
import { RateLimiter } from '../rate-limit/rate-limiter.ts';
import { findActiveMembership } from '../spaces/memberships.repository.ts';
import { assertAdmin, assertPermitted } from '../spaces/permissions.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { getPerson } from '../tree/persons.repository.ts';
import { AdmissionService } from './admission.service.ts';
import { InvitationNotifier } from './invitation-notifier.ts';
import {
  closeOpenInvitations,
  findInvitation,
  insertInvitation,
  updateInvitation,
} from './invitations.repository.ts';
import type { AccountInvitation, Approval, Placement } from './invitations.schemas.ts';

const INVITATION_LIMIT = { name: 'invitations', requestsPerHour: 60 };

/** The members' side of an invitation. */
@Injectable()
export class InvitationsService {
  constructor(
    private readonly admission: AdmissionService,
    private readonly notifier: InvitationNotifier,
    private readonly rateLimiter: RateLimiter,
    private readonly writer: SpaceWriter,
  ) {}

  async createLink(context: WriteContext, placement: Placement) {
    await this.rateLimiter.countRequest(INVITATION_LIMIT, context.userId);
    const token = generateToken();
    // A replayed key would pair this token with an earlier invitation.
    const { id } = await this.writer.applyWrite(
      { ...context, idempotencyKey: undefined },
      async (write) => {
        const values = await createPendingValues(write, placement);
        const tokenHash = hashToken(token);
        return (await insertInvitation(write, { ...values, channel: 'link', tokenHash })).id;
      },
    );
    return { id, token };
  }

  /** Replaces the inviter's earlier invitation to that account. A blocked inviter sees no difference. */
  async inviteAccount(context: WriteContext, { accountId, ...placement }: AccountInvitation) {
    await this.rateLimiter.countRequest(INVITATION_LIMIT, context.userId);
    return this.writer.applyWrite(context, async (write) => {
      const inviteeId = await getInvitableUserId(write, accountId);
      const isEarlierInvitation = and(
        eq(invitations.inviteeId, inviteeId),
        eq(invitations.inviterId, context.userId),
        eq(invitations.status, 'pending'),
      );
      await closeOpenInvitations(write, isEarlierInvitation, 'revoked');
      const values = await createPendingValues(write, placement);
      const { id } = await insertInvitation(write, { ...values, channel: 'accountId', inviteeId });
      await this.notifier.notifyUsers(write, {
        event: 'invited',
        invitationId: id,
        actorId: context.userId,
        recipientIds: [inviteeId],
      });
      return id;
    });
  }

  revokeInvitation(context: WriteContext, invitationId: string) {
    return this.writer.applyWrite(context, async (write) => {
      const invitation = await getInvitation(write, invitationId);
      const { userId, role } = write.member;
      assertPermitted(invitation.inviterId === userId || hasAdminPowers(role), write.member);
      assertStatus(invitation, 'pending');
      await updateInvitation(write, invitationId, { status: 'revoked' });
      return invitationId;
    });
  }

  approveRequest(context: WriteContext, invitationId: string, { correction }: Approval) {
    return this.writer.applyWrite(context, async (write) => {
      assertAdmin(write.member);
      assertStatus(await getInvitation(write, invitationId), 'awaitingApproval');
      const invitation = await updateInvitation(write, invitationId, {
        status: 'approved',
        ...(correction && (await checkPlacement(write, correction))),
      });
      const inviteeId = await this.admission.admitInvitee(write, invitation, context.userId);
      await insertAuditEntry(write, 'joinApproved', inviteeId);
      await this.notifier.notifyUsers(write, {
        event: 'approved',
        invitationId,
        actorId: context.userId,
        recipientIds: [inviteeId],
      });
      return invitationId;
    });
  }

  rejectRequest(context: WriteContext, invitationId: string) {
    return this.writer.applyWrite(context, async (write) => {
      assertAdmin(write.member);
      assertStatus(await getInvitation(write, invitationId), 'awaitingApproval');
      const { inviteeId } = await updateInvitation(write, invitationId, { status: 'rejected' });
      await insertAuditEntry(write, 'joinRejected', inviteeId);
      return invitationId;
    });
  }
}

async function getInvitation({ db, space }: MemberWrite, invitationId: string) {
  const conditions = [eq(invitations.spaceId, space.id), eq(invitations.id, invitationId)];
  return requireFound(await findInvitation(db, ...conditions), `invitationId ${invitationId}`);
}

function assertStatus(
  { id, status }: InvitationRow,
  expectedStatus: InvitationRow['status'],
): void {
  if (status !== expectedStatus) {
    throw new ApiError(
      'ALREADY_ANSWERED',
      `invitationId ${id} is ${status}, not ${expectedStatus}`,
    );
  }
}

async function checkPlacement(write: MemberWrite, { relationship, personId = null }: Placement) {
  if (personId) await getPerson(write, personId);
  return { relationship, personId };
}

async function createPendingValues(write: MemberWrite, placement: Placement) {
  const { userId: inviterId, personId: anchorPersonId } = write.member;
  const values = { status: 'pending', inviterId, anchorPersonId } as const;
  return { ...values, ...(await checkPlacement(write, placement)) };
}

async function getInvitableUserId({ db, space }: MemberWrite, accountId: string): Promise<string> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.accountId, accountId));
  if (!user) throw new ApiError('ACCOUNT_NOT_FOUND', `accountId ${accountId} was not found`);
  if (await findActiveMembership(db, space.id, user.id)) {
    throw new ApiError('ALREADY_MEMBER', `accountId ${accountId} is in spaceId ${space.id}`);
  }
  return user.id;
}
