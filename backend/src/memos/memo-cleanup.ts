import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, inArray, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';

import { Database } from '../db/database.ts';
import { memoEvents, memos, memoSubscriptions, occurrenceStates } from '../db/schema/memos.ts';
import { memberships } from '../db/schema/spaces.ts';
import { DAY_MS } from '../domain/local-date.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { releaseMedia } from '../media/media-references.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { listSpaceIds } from '../spaces/spaces.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { deleteEvents } from './memo-history.ts';
import { cancelReminderJob, scheduleReminderJob } from './reminders/reminder-queue.ts';
import { deleteSubscriptions } from './subscriptions.repository.ts';

/** Long enough for an Undo, or an offline edit's "this memo was deleted", to arrive late. */
const DELETED_RETENTION_MS = 30 * DAY_MS;

/** Keeps memos in step with membership, and purges deleted ones. */
@Injectable()
export class MemoCleanup implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly hooks: MembershipHooks,
    private readonly jobs: JobRunner,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.jobs.registerCronJob('purge_deleted_memos', '27 3 * * *', () => this.purgeDeletedMemos());
    this.hooks.registerHook('memberJoined', rescheduleMemberMemos);
    this.hooks.registerHook('memberLeft', async (write, userId) => {
      const { memoId, userId: subscriberId } = memoSubscriptions;
      await deleteSubscriptions(
        write,
        and(eq(subscriberId, userId), inArray(memoId, selectMemoIds(write))),
      );
      await rescheduleMemberMemos(write, userId);
    });
    this.hooks.registerHook('spaceDeleted', async (write) => {
      for (const { id } of await selectMemoIds(write, isNotNull(memos.reminderJobAt))) {
        await cancelReminderJob(write.db, id);
      }
    });
    this.hooks.registerHook('erasePrivateData', async (write, userId) => {
      const isOwn = eq(memos.authorId, userId);
      await purgeMemos(write, and(isOwn, sql`(${memos.record}->'private')::boolean`));
      await deleteEvents(
        write,
        and(
          eq(memoEvents.isAuthorOnly, true),
          inArray(memoEvents.memoId, selectMemoIds(write, isOwn)),
        ),
      );
    });
  }

  private async purgeDeletedMemos(): Promise<void> {
    const isExpired = lt(memos.deletedAt, new Date(Date.now() - DELETED_RETENTION_MS));
    for (const spaceId of await listSpaceIds(this.database.db, memos, isExpired)) {
      await this.writer.applySystemWrite(spaceId, (write) => purgeMemos(write, isExpired));
    }
  }
}

function selectMemoIds(write: SpaceWrite, condition?: SQL) {
  return write.db
    .select({ id: memos.id })
    .from(memos)
    .where(and(eq(memos.spaceId, write.space.id), condition));
}

async function purgeMemos(write: SpaceWrite, condition: SQL | undefined): Promise<void> {
  const memoIds = selectMemoIds(write, condition);
  await deleteEvents(write, inArray(memoEvents.memoId, memoIds));
  await deleteSubscriptions(write, inArray(memoSubscriptions.memoId, memoIds));
  const states = await write.db
    .delete(occurrenceStates)
    .where(inArray(occurrenceStates.memoId, memoIds))
    .returning();
  for (const { record } of states) write.deleteRecord('occurrenceState', record.id);
  const rows = await write.db
    .delete(memos)
    .where(inArray(memos.id, memoIds))
    .returning({ id: memos.id });
  await releaseMedia(
    write,
    'memo',
    rows.map(({ id }) => id),
  );
  for (const { id } of rows) {
    write.deleteRecord('memo', id);
    await cancelReminderJob(write.db, id);
  }
}

/** Joining or leaving changes the default recipient of the open memos that name the member. */
async function rescheduleMemberMemos(write: SpaceWrite, userId: string): Promise<void> {
  const rows = await write.db
    .select({ row: memos })
    .from(memos)
    .innerJoin(
      memberships,
      and(eq(memberships.spaceId, memos.spaceId), eq(memberships.userId, userId)),
    )
    .where(
      and(
        eq(memos.spaceId, write.space.id),
        isNull(memos.deletedAt),
        sql`${memos.record}->>'status' = 'open'`,
        sql`(${memos.authorId} = ${userId} or strpos(${memos.record}::text, ${memberships.personId}::text) > 0)`,
      ),
    );
  for (const { row } of rows) await scheduleReminderJob(write, row);
}
