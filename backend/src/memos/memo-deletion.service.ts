import { Injectable } from '@nestjs/common';

import { insertAuditEntry } from '../audit/audit.repository.ts';
import type { MemoRow } from '../db/schema/memos.ts';
import {
  applyMemoDeletion,
  applyMemoRestoration,
  resolveScope,
  type MemoTarget,
} from '../domain/memos/memo-edits.ts';
import { hasAdminPowers } from '../domain/spaces.ts';
import { isSameValue } from '../domain/values.ts';
import type { MemberContext } from '../http/request-context.ts';
import { setMediaSuspended } from '../media/media-references.ts';
import { eraseNotifications } from '../notifications/notifications.repository.ts';
import { assertPermitted } from '../spaces/permissions.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import type { WriteResult } from '../sync/write-schemas.ts';
import { assertWithinExceptionLimits } from './memo-checks.ts';
import { appendEvent, hideHistory, republishHistory } from './memo-history.ts';
import { getMemoAudience, getVisibleMemoRow, updateMemo } from './memos.repository.ts';
import { hasCompletions } from './occurrence-states.repository.ts';
import { scheduleReminderJob } from './reminders/reminder-queue.ts';

/** The author or an admin deletes a memo or a part of its series, and can undo that. */
@Injectable()
export class MemoDeletionService {
  constructor(private readonly writer: SpaceWriter) {}

  deleteMemo(member: MemberContext, memoId: string, target: MemoTarget): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      const { record: memo, deletedAt } = await getDeletableRow(write, memoId);
      const remaining = applyMemoDeletion(memo, target, await hasCompletions(write.db, memoId));
      if (deletedAt || remaining === memo) return memoId;

      await appendEvent(write, memo, {
        type: 'deleted',
        ...target,
        scope: resolveScope(memo, target),
      });
      if (remaining) assertWithinExceptionLimits(remaining);
      const row = remaining
        ? await updateMemo(write, memoId, { record: remaining })
        : await markDeleted(write, memoId);
      await scheduleReminderJob(write, row);
      if (memo.authorId !== member.userId) {
        await insertAuditEntry(write, 'memoRemoved', memo.authorId);
      }
      return memoId;
    });
  }

  restoreMemo(member: MemberContext, memoId: string, target: MemoTarget): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      const { record: memo, deletedAt } = await getDeletableRow(write, memoId);
      const restored = deletedAt ? memo : applyMemoRestoration(memo, target);
      if (!deletedAt && isSameValue(restored, memo)) return memoId;

      const row = await updateMemo(write, memoId, {
        record: restored,
        deletedAt: null,
        scheduleVersion: write.nextVersion,
      });
      if (deletedAt) {
        await write.setDependentAudience(memoId, getMemoAudience(memo));
        await republishHistory(write, memo);
        await setMediaSuspended(write, { type: 'memo', id: memoId }, false);
      }
      await appendEvent(write, memo, {
        type: 'restored',
        ...target,
        scope: resolveScope(memo, target),
      });
      await scheduleReminderJob(write, row);
      return memoId;
    });
  }
}

async function getDeletableRow(write: MemberWrite, memoId: string): Promise<MemoRow> {
  const { member } = write;
  const row = await getVisibleMemoRow(write.db, member, memoId);
  assertPermitted(row.authorId === member.userId || hasAdminPowers(member.role), member);
  return row;
}

/** Takes the memo off every device. Its rows stay for Undo until `MemoCleanup` purges them. */
async function markDeleted(write: MemberWrite, memoId: string): Promise<MemoRow> {
  write.deleteRecord('memo', memoId);
  await write.setDependentAudience(memoId, []);
  await hideHistory(write, memoId);
  await setMediaSuspended(write, { type: 'memo', id: memoId }, true);
  await eraseNotifications(write.db, { spaceId: write.space.id, recordId: memoId });
  return updateMemo(write, memoId, { deletedAt: write.now });
}
