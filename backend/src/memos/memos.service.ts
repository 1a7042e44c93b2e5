import { Injectable } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';

import { memoSubscriptions, type MemoRow } from '../db/schema/memos.ts';
import { applyMemoEdit, buildMemo } from '../domain/memos/memo-edits.ts';
import type { Memo } from '../domain/memos/memo-records.ts';
import { copyStatusToMemo, createOpenState } from '../domain/memos/occurrence-actions.ts';
import type { MemberContext } from '../http/request-context.ts';
import { attachMedia } from '../media/media-references.ts';
import { eraseNotifications } from '../notifications/notifications.repository.ts';
import { assertPermitted } from '../spaces/permissions.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import type { WriteResult } from '../sync/write-schemas.ts';
import {
  assertTargetExists,
  assertValidAssignee,
  assertWithinExceptionLimits,
} from './memo-checks.ts';
import { appendEvent, restrictHistoryToAuthor } from './memo-history.ts';
import { MemoNotifier } from './memo-notifier.ts';
import {
  buildMemoRow,
  capAtWriteTime,
  getLiveMemoRow,
  getMemoAudience,
  insertMemo,
  updateMemo,
} from './memos.repository.ts';
import type { MemoEditRequest, NewMemo } from './memos.schemas.ts';
import { mergeMemoEdit, pickFields, type MergedMemoEdit } from './merge-memo-edit.ts';
import { findState } from './occurrence-states.repository.ts';
import {
  enqueueMovedMemoCheck,
  scheduleFirstReminderJob,
  scheduleReminderJob,
} from './reminders/reminder-queue.ts';
import { deleteSubscriptions } from './subscriptions.repository.ts';

/** The fields that decide when and whom a memo reminds. */
const REMINDER_FIELDS = ['schedule', 'assigneePersonId', 'reminderOffsets', 'private'] as const;

@Injectable()
export class MemosService {
  constructor(
    private readonly notifier: MemoNotifier,
    private readonly writer: SpaceWriter,
  ) {}

  createMemo(member: MemberContext, { id, createdAt, ...input }: NewMemo): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      await assertValidAssignee(write, input.assigneePersonId, input.private);
      const memo = buildMemo(input, {
        id,
        authorId: member.userId,
        createdAt: capAtWriteTime(write, createdAt),
      });
      const row = buildMemoRow(write, memo);
      const reminderJobAt = await scheduleFirstReminderJob(write, row);
      await insertMemo(write, { ...row, reminderJobAt });
      if (memo.photoId) await attachMedia(write, { type: 'memo', id }, memo.photoId);
      await appendEvent(write, memo, { type: 'created', at: memo.createdAt });
      if (memo.assigneePersonId && memo.assigneePersonId !== write.member.personId) {
        await this.notifier.notifyAssignment(write, memo, null);
      }
      return id;
    });
  }

  editMemo(member: MemberContext, memoId: string, request: MemoEditRequest): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      const previousRow = await getLiveMemoRow(write, memoId);
      const previous = previousRow.record;
      const keepsPrivacy = (request.changes.private ?? previous.private) === previous.private;
      assertPermitted(keepsPrivacy || previous.authorId === member.userId, member);
      await assertTargetExists(write, previous, request);

      const edit = mergeMemoEdit(write, previousRow, request);
      const { assigneePersonId, private: isPrivate = previous.private } = edit.changes;
      await assertValidAssignee(write, assigneePersonId, isPrivate);
      const row = await saveEdit(write, previousRow, edit);
      const memo = row.record;

      if (memo.photoId !== previous.photoId) {
        await attachMedia(write, { type: 'memo', id: memoId }, memo.photoId);
      }
      if (memo.private !== previous.private) await applyPrivacyChange(write, memo);
      await appendEditEvents(write, memo, edit, capAtWriteTime(write, request.editedAt));
      await scheduleReminderJob(write, row);
      if (edit.changedFields.includes('schedule'))
        await enqueueMovedMemoCheck(write, memo, edit.target);
      if (edit.changedFields.includes('assigneePersonId')) {
        await this.notifier.notifyAssignment(write, memo, edit.target.occurrenceDate);
      }
      return memoId;
    });
  }
}

async function saveEdit(write: MemberWrite, row: MemoRow, edit: MergedMemoEdit): Promise<MemoRow> {
  const { target, changes, changedFields, fieldStamps } = edit;
  const memo = applyMemoEdit(row.record, { ...target, changes }, write.member.personId);
  assertWithinExceptionLimits(memo);
  const state = await findState(write.db, { memoId: memo.id, occurrenceDate: memo.originalDate });
  const version = write.nextVersion;
  return updateMemo(write, memo.id, {
    record: copyStatusToMemo(memo, state ?? createOpenState(memo.id, memo.originalDate)),
    fieldStamps,
    ...(REMINDER_FIELDS.some((field) => field in changes) && { scheduleVersion: version }),
    ...(changedFields.includes('schedule') && { movedVersion: version, movedAt: write.now }),
  });
}

async function applyPrivacyChange(write: MemberWrite, memo: Memo): Promise<void> {
  if (memo.private) {
    const { memoId, userId } = memoSubscriptions;
    await deleteSubscriptions(write, and(eq(memoId, memo.id), ne(userId, memo.authorId)));
    await restrictHistoryToAuthor(write, memo);
    await eraseNotifications(write.db, {
      spaceId: write.space.id,
      recordId: memo.id,
      exceptUserId: memo.authorId,
    });
  }
  await write.setDependentAudience(memo.id, getMemoAudience(memo));
}

/** An edit that shares a memo hides its other fields' old values, which were private. */
async function appendEditEvents(
  write: MemberWrite,
  memo: Memo,
  edit: MergedMemoEdit,
  editedAt: string,
): Promise<void> {
  const { target, changes, changedFields, currentValues, conflicts } = edit;
  const isAuthorOnly = memo.private || currentValues.private;
  const appendEdit = (fields: typeof changedFields, isHidden: boolean) => {
    const values = {
      before: pickFields(currentValues, fields),
      after: pickFields(changes, fields),
    };
    return appendEvent(
      write,
      memo,
      { type: 'edited', at: editedAt, ...target, ...values },
      isHidden,
    );
  };
  const contentFields = changedFields.filter((field) => field !== 'private');
  if (contentFields.length > 0) await appendEdit(contentFields, isAuthorOnly);
  if (changedFields.includes('private')) await appendEdit(['private'], memo.private);
  for (const conflict of conflicts) await appendEvent(write, memo, conflict, isAuthorOnly);
}
