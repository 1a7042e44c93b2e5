import { Injectable } from '@nestjs/common';

import type { MemoRow } from '../db/schema/memos.ts';
import type { OccurrenceAction } from '../domain/memos/memo-input.ts';
import { isOccurrenceListed } from '../domain/memos/memo-occurrences.ts';
import type { MemoEvent, OccurrenceState } from '../domain/memos/memo-records.ts';
import {
  applyOccurrenceAction,
  copyStatusToMemo,
  createOpenState,
  findConfirmationRefusal,
} from '../domain/memos/occurrence-actions.ts';
import { ApiError } from '../errors/api-error.ts';
import type { MemberContext } from '../http/request-context.ts';
import { eraseNotifications } from '../notifications/notifications.repository.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import type { WriteResult } from '../sync/write-schemas.ts';
import { appendEvent } from './memo-history.ts';
import { MemoNotifier } from './memo-notifier.ts';
import { capAtWriteTime, getLiveMemoRow, updateMemo } from './memos.repository.ts';
import type { OccurrenceActionRequest } from './memos.schemas.ts';
import { findState, saveState, type OccurrenceKey } from './occurrence-states.repository.ts';
import { scheduleReminderJob } from './reminders/reminder-queue.ts';

const EVENT_TYPES: Record<OccurrenceAction, MemoEvent['type']> = {
  complete: 'completed',
  skip: 'skipped',
  confirm: 'confirmed',
  reopen: 'reopened',
};

@Injectable()
export class OccurrencesService {
  constructor(
    private readonly notifier: MemoNotifier,
    private readonly writer: SpaceWriter,
  ) {}

  applyAction(
    member: MemberContext,
    key: OccurrenceKey,
    request: OccurrenceActionRequest,
  ): Promise<WriteResult> {
    const { memoId, occurrenceDate } = key;
    const { action } = request;
    return this.writer.applyWrite(member, async (write) => {
      const row = await getLiveMemoRow(write, memoId);
      const previous = (await findState(write.db, key)) ?? createOpenState(memoId, occurrenceDate);
      const step = {
        action,
        userId: member.userId,
        actedAt: capAtWriteTime(write, request.actedAt),
      };
      assertActionAllowed(row, previous, step);
      const state = applyOccurrenceAction(previous, step);
      if (state === previous) return state.id;

      const memo = copyStatusToMemo(row.record, state);
      await saveState(write, memo, state);
      if (memo !== row.record) await updateMemo(write, memoId, { record: memo });
      await appendEvent(write, memo, {
        type: EVENT_TYPES[action],
        at: step.actedAt,
        scope: 'this',
        occurrenceDate,
      });
      await scheduleReminderJob(write, row);

      if (action === 'confirm') {
        await this.notifier.notifyConfirmation(write, memo, state);
      } else {
        // What was sent about the occurrence before no longer holds.
        await eraseNotifications(write.db, {
          spaceId: write.space.id,
          recordId: memoId,
          occurrenceDate,
        });
      }
      if (action === 'complete') await this.notifier.notifyCompletion(write, memo, state);
      return state.id;
    });
  }
}

function assertActionAllowed(
  { record: memo, movedAt }: MemoRow,
  state: OccurrenceState,
  { action, userId, actedAt }: Parameters<typeof applyOccurrenceAction>[1],
): void {
  const description = `occurrenceDate ${state.occurrenceDate} of memoId ${memo.id}`;
  // A completion made offline still counts when the series has moved to other dates since.
  const precedesMove = action === 'complete' && movedAt !== null && new Date(actedAt) < movedAt;
  if (!precedesMove && !isOccurrenceListed(memo, state.occurrenceDate, state)) {
    throw new ApiError('OCCURRENCE_MISSING', `${description} does not exist`);
  }
  const refusal = action === 'confirm' && findConfirmationRefusal(memo, state, userId);
  if (refusal) {
    throw new ApiError(
      refusal,
      `userId ${userId} cannot confirm ${description} (status ${state.status}, doneBy ${state.doneBy})`,
    );
  }
}
