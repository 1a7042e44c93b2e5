import { Injectable } from '@nestjs/common';

import { PushSender } from '../adapters/push-sender.ts';
import {
  buildMemoOccurrence,
  findNextOccurrence,
  type MemoOccurrence,
} from '../domain/memos/memo-occurrences.ts';
import type { Memo, OccurrenceState } from '../domain/memos/memo-records.ts';
import { listBlockerIds } from '../safety/blocks.repository.ts';
import { listActiveMembers } from '../spaces/memberships.repository.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import { formatStart, getPublicTitle, MEMO_TEXTS } from './memo.texts.ts';
import type { Member } from './reminders/reminder-context.ts';
import { listSubscriptionRows } from './subscriptions.repository.ts';

/** Tells members, each in their own language and zone, what happened to a memo. */
@Injectable()
export class MemoNotifier {
  constructor(private readonly pushSender: PushSender) {}

  /** With no `occurrenceDate`, the notification is about the next occurrence. */
  notifyAssignment(write: MemberWrite, memo: Memo, occurrenceDate: string | null): Promise<void> {
    const next = findNextOccurrence(memo, [], { from: write.now, viewerZone: memo.zone });
    const date = occurrenceDate ?? next?.occurrenceDate ?? memo.originalDate;
    const occurrence = buildMemoOccurrence(memo, date, null, memo.zone);
    return this.notifyOthers(
      write,
      occurrence,
      ({ personId }) => personId === occurrence.details.assigneePersonId,
      (member, actorName) =>
        MEMO_TEXTS[member.language].assigned(actorName, formatStart(occurrence, member)),
    );
  }

  /** Goes to the author, the assignee and those who asked for reminders. */
  async notifyCompletion(write: MemberWrite, memo: Memo, state: OccurrenceState): Promise<void> {
    const occurrence = buildMemoOccurrence(memo, state.occurrenceDate, state, memo.zone);
    const subscriberIds = (await listSubscriptionRows(write.db, memo.id))
      .filter(({ record }) => record.offsets?.length || record.followUpMinutes)
      .map(({ userId }) => userId);
    await this.notifyOthers(
      write,
      occurrence,
      ({ userId, personId }) =>
        userId === memo.authorId ||
        personId === occurrence.details.assigneePersonId ||
        subscriberIds.includes(userId),
      ({ language }, actorName) => MEMO_TEXTS[language].completed(actorName),
    );
  }

  notifyConfirmation(write: MemberWrite, memo: Memo, state: OccurrenceState): Promise<void> {
    return this.notifyOthers(
      write,
      buildMemoOccurrence(memo, state.occurrenceDate, state, memo.zone),
      ({ userId }) => userId === state.doneBy,
      ({ language }, actorName) => MEMO_TEXTS[language].confirmed(actorName),
    );
  }

  notifyStillOpen(write: SpaceWrite, occurrence: MemoOccurrence, member: Member): void {
    const body = MEMO_TEXTS[member.language].stillOpen(formatStart(occurrence, member));
    this.sendAfterCommit(write, occurrence, member, body);
  }

  private async notifyOthers(
    write: MemberWrite,
    occurrence: MemoOccurrence,
    isRecipient: (member: Member) => boolean,
    getBody: (member: Member, actorName: string) => string,
  ): Promise<void> {
    if (occurrence.memo.private) return;
    const members = await listActiveMembers(write.db, write.space.id);
    const actor = members.find(({ userId }) => userId === write.member.userId);
    const recipients = members.filter((member) => member !== actor && isRecipient(member));
    if (!actor || recipients.length === 0) return;
    const blockerIds = await listBlockerIds(write.db, actor.userId);
    for (const member of recipients.filter(({ userId }) => !blockerIds.includes(userId))) {
      this.sendAfterCommit(write, occurrence, member, getBody(member, actor.displayName));
    }
  }

  private sendAfterCommit(
    write: SpaceWrite,
    occurrence: MemoOccurrence,
    member: Member,
    body: string,
  ): void {
    const { memo, occurrenceDate } = occurrence;
    const data = { spaceId: write.space.id, type: 'memo', id: memo.id, occurrenceDate };
    write.runAfterCommit(() =>
      this.pushSender.sendNotification(
        member.userId,
        getPublicTitle(occurrence, member),
        body,
        data,
      ),
    );
  }
}
