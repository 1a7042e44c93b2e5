import { Injectable } from '@nestjs/common';

import { getUser } from '../accounts/users.repository.ts';
import { PushSender } from '../adapters/push-sender.ts';
import { listBlockerIds } from '../safety/blocks.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { INVITATION_TEXTS, type InvitationEvent } from './invitation.texts.ts';

/** Decides what a tap opens: the Space list, the waiting list, or the space itself. */
const NOTIFICATION_TYPES: Record<InvitationEvent, string> = {
  invited: 'invitation',
  requested: 'joinRequest',
  joined: 'newMember',
  approved: 'newMember',
};

interface InvitationNotice {
  event: InvitationEvent;
  invitationId: string;
  /** The user whom the text names. Those who have blocked them are not notified. */
  actorId: string;
  recipientIds: string[];
}

@Injectable()
export class InvitationNotifier {
  constructor(private readonly pushSender: PushSender) {}

  /** Sends the notifications once `write` has committed. */
  async notifyUsers(write: SpaceWrite, notice: InvitationNotice): Promise<void> {
    const { event, invitationId, actorId, recipientIds } = notice;
    const { db, space } = write;
    const actor = await getUser(db, actorId);
    const blockerIds = await listBlockerIds(db, actorId);
    const data = { spaceId: space.id, type: NOTIFICATION_TYPES[event], id: invitationId };

    for (const userId of recipientIds.filter((id) => !blockerIds.includes(id))) {
      const body = INVITATION_TEXTS[(await getUser(db, userId)).language][event](actor.displayName);
      write.runAfterCommit(() => this.pushSender.sendNotification(userId, space.name, body, data));
    }
  }
}
