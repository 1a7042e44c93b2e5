import { and, eq, sql } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import { users } from '../db/schema/accounts.ts';
import { blocks } from '../db/schema/safety.ts';

export interface BlockKey {
  userId: string;
  blockedUserId: string;
}

function isBlock({ userId, blockedUserId }: BlockKey) {
  return and(eq(blocks.userId, userId), eq(blocks.blockedUserId, blockedUserId));
}

/** Whether `userId` has blocked `blockedUserId`. */
export async function hasBlocked(db: Executor, key: BlockKey): Promise<boolean> {
  return (await db.$count(blocks, isBlock(key))) > 0;
}

const selectBlockers = prepareQuery('list_blockers', (db) =>
  db
    .select({ userId: blocks.userId })
    .from(blocks)
    .where(eq(blocks.blockedUserId, sql.placeholder('blockedUserId'))),
);

/** Lists the users who receive no notification, nudge or invitation from `blockedUserId`. */
export async function listBlockerIds(db: Executor, blockedUserId: string): Promise<string[]> {
  const rows = await selectBlockers(db, { blockedUserId });
  return rows.map(({ userId }) => userId);
}

export function listBlocks(db: Executor, userId: string) {
  return db
    .select({
      blockedUserId: blocks.blockedUserId,
      name: users.displayName,
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(eq(blocks.userId, userId));
}

export async function insertBlock(db: Executor, key: BlockKey): Promise<void> {
  await db.insert(blocks).values(key).onConflictDoNothing();
}

export async function deleteBlock(db: Executor, key: BlockKey): Promise<void> {
  await db.delete(blocks).where(isBlock(key));
}
