import { eq, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import { memoSubscriptions, type MemoSubscriptionRow } from '../db/schema/memos.ts';
import type { Memo, MemoSubscription } from '../domain/memos/memo-records.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { getMemoAudience } from './memos.repository.ts';

const selectSubscriptionRows = prepareQuery('list_memo_subscriptions', (db) =>
  db
    .select()
    .from(memoSubscriptions)
    .where(eq(memoSubscriptions.memoId, sql.placeholder('memoId'))),
);

export function listSubscriptionRows(db: Executor, memoId: string): Promise<MemoSubscriptionRow[]> {
  return selectSubscriptionRows(db, { memoId });
}

export async function saveSubscription(
  write: SpaceWrite,
  memo: Memo,
  subscription: MemoSubscription,
): Promise<void> {
  const values = { record: subscription, version: write.nextVersion };
  await write.db
    .insert(memoSubscriptions)
    .values({ ...values, memoId: memo.id, userId: subscription.userId })
    .onConflictDoUpdate({
      target: [memoSubscriptions.memoId, memoSubscriptions.userId],
      set: values,
    });
  write.publishRecord('memoSubscription', subscription, {
    audience: getMemoAudience(memo),
    parentId: memo.id,
  });
}

/** `condition` must select only subscriptions in the write's space. */
export async function deleteSubscriptions(
  write: SpaceWrite,
  condition: SQL | undefined,
): Promise<void> {
  const rows = await write.db.delete(memoSubscriptions).where(condition).returning();
  for (const { record } of rows) write.deleteRecord('memoSubscription', record.id);
}
