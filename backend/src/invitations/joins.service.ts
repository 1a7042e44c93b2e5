import { buffer } from 'node:stream/consumers';

import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { insertSystemAuditEntry } from '../audit/audit.repository.ts';
import { Database, getSingleRow } from '../db/database.ts';
import { invitations } from '../db/schema/invitations.ts';
import type { SpaceRow } from '../db/schema/spaces.ts';
import { persons } from '../db/schema/tree.ts';
import { isSameRelationship, type JoinKey } from '../domain/invitations.ts';
import type { Relationship } from '../domain/tree/relationship.ts';
import { requireFound } from '../errors/api-error.ts';
import { findMedia, getThumbnailKey } from '../media/media.repository.ts';
import { MediaStore } from '../media/store/media-store.ts';
import { RateLimiter } from '../rate-limit/rate-limiter.ts';
import { listAdminIds } from '../spaces/memberships.repository.ts';
import { listSpaceIds } from '../spaces/spaces.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { AdmissionService, assertCapacity } from './admission.service.ts';
import { InvitationNotifier } from './invitation-notifier.ts';
import {
  closeOwnInvitations,
  findInvitation,
  insertInvitation,
  updateInvitation,
} from './invitations.repository.ts';
import type { JoinConfirmation, JoinPreview } from './invitations.schemas.ts';
import { loadJoinOffer, type JoinOffer } from './join-offer.ts';

const CODE_ATTEMPT_LIMIT = { name: 'inviteCodeAttempts', requestsPerHour: 20 };

/** The invitee's side of an invitation. */
@Injectable()
export class JoinsService {
  constructor(
    private readonly admission: AdmissionService,
    private readonly database: Database,
    private readonly mediaStore: MediaStore,
    private readonly notifier: InvitationNotifier,
    private readonly rateLimiter: RateLimiter,
    private readonly writer: SpaceWriter,
  ) {}

  /** Uses nothing up. */
  async previewJoin(userId: string, key: JoinKey): Promise<JoinPreview> {
    return this.createPreview(await this.lookUpOffer(userId, key));
  }

  /** A retry by the same user returns the current outcome. A refusal leaves a link unused. */
  async confirmJoin(userId: string, { key, relationship }: JoinConfirmation): Promise<JoinPreview> {
    const { space } = await this.lookUpOffer(userId, key);
    const outcome = await this.writer.applySystemWrite(space.id, async (write) => {
      const offer = await loadJoinOffer(write.db, userId, key);
      if (offer.status !== 'pending') return offer;
      const confirmedOffer = { ...offer, ...mergeRelationship(offer, relationship) };
      if (offer.invitation && !offer.needsApproval) {
        await this.acceptInvitation(write, userId, offer.invitation.id, confirmedOffer);
      } else {
        await this.requestApproval(write, userId, confirmedOffer);
      }
      return loadJoinOffer(write.db, userId, key);
    });
    return this.createPreview(outcome);
  }

  /** Declines an invitation, withdraws a request, or dismisses a rejection. */
  async withdrawJoin(userId: string, invitationId: string): Promise<void> {
    const conditions = [eq(invitations.id, invitationId), eq(invitations.inviteeId, userId)];
    const { spaceId } = requireFound(
      await findInvitation(this.database.db, ...conditions),
      `invitationId ${invitationId}`,
    );
    await this.writer.applySystemWrite(spaceId, async (write) => {
      const status = (await findInvitation(write.db, ...conditions))?.status;
      if (status === 'pending' || status === 'awaitingApproval' || status === 'rejected') {
        await updateInvitation(write, invitationId, { status: 'declined' });
      }
    });
  }

  /** Takes the user's name off every waiting list. Call it before deleting their account. */
  async withdrawAllJoins(userId: string): Promise<void> {
    const spaceIds = await listSpaceIds(
      this.database.db,
      invitations,
      eq(invitations.inviteeId, userId),
    );
    for (const spaceId of spaceIds) {
      await this.writer.applySystemWrite(spaceId, (write) => closeOwnInvitations(write, userId));
    }
  }

  private async lookUpOffer(userId: string, key: JoinKey): Promise<JoinOffer> {
    if ('code' in key) await this.rateLimiter.countRequest(CODE_ATTEMPT_LIMIT, userId);
    return loadJoinOffer(this.database.db, userId, key);
  }

  private async acceptInvitation(
    write: SpaceWrite,
    userId: string,
    invitationId: string,
    { relationship, personId, inviterId }: ConfirmedOffer,
  ): Promise<void> {
    const values = { status: 'accepted', inviteeId: userId, relationship, personId } as const;
    await this.admission.admitInvitee(write, await updateInvitation(write, invitationId, values));
    await insertSystemAuditEntry(write, {
      actorId: inviterId,
      action: 'invitationAccepted',
      targetId: userId,
    });
  }

  private async requestApproval(write: SpaceWrite, userId: string, offer: ConfirmedOffer) {
    await assertCapacity(write);
    await closeOwnInvitations(write, userId);
    const { invitation, inviterId, anchorPersonId, relationship, personId } = offer;
    const values = {
      status: 'awaitingApproval',
      inviteeId: userId,
      relationship,
      personId,
    } as const;
    const request = invitation
      ? await updateInvitation(write, invitation.id, values)
      : await insertInvitation(write, { ...values, channel: 'code', inviterId, anchorPersonId });
    await this.notifier.notifyUsers(write, {
      event: 'requested',
      invitationId: request.id,
      actorId: userId,
      recipientIds: await listAdminIds(write),
    });
  }

  private async createPreview(offer: JoinOffer): Promise<JoinPreview> {
    const { status, space, relationship, needsApproval } = offer;
    const anchorRows = await this.database.db
      .select({ name: persons.name, colorIndex: persons.colorIndex })
      .from(persons)
      .where(eq(persons.id, offer.anchorPersonId));
    return {
      status,
      invitationId: offer.invitation?.id ?? null,
      spaceId: space.id,
      spaceName: space.name,
      coverPreset: space.coverPreset,
      coverImageUri: await this.readCoverImageUri(space),
      anchor: getSingleRow(anchorRows),
      hasInviter: offer.inviterId !== null,
      relationship: relationship && omitPersonIds(relationship),
      needsApproval,
    };
  }

  private async readCoverImageUri({ coverPhoto }: SpaceRow): Promise<string | null> {
    const media = coverPhoto && (await findMedia(this.database.db, coverPhoto.id));
    const stream = media && (await this.mediaStore.readObject(getThumbnailKey(media.objectKey)));
    return stream ? `data:image/jpeg;base64,${(await buffer(stream)).toString('base64')}` : null;
  }
}

type ConfirmedOffer = JoinOffer & { relationship: Relationship };

function omitPersonIds({ kind, side, age }: Relationship): Relationship {
  return { kind, side, age };
}

/** A corrected relationship is another position, so the inviter's node and links no longer apply. */
function mergeRelationship({ relationship, personId }: JoinOffer, stated: Relationship) {
  return relationship && isSameRelationship(relationship, stated)
    ? { relationship: { ...relationship, age: stated.age }, personId }
    : { relationship: omitPersonIds(stated), personId: null };
}
