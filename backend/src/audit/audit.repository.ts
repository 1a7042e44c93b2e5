import { and, desc, eq, lt, sql } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { users } from '../db/schema/accounts.ts';
import { auditEntries } from '../db/schema/spaces.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import type { AuditAction } from './audit-actions.ts';

type NewAuditEntry = Omit<typeof auditEntries.$inferInsert, 'spaceId'>;

/** Adds a line to the management log. `details` never holds message text. */
export function insertAuditEntry(
  write: MemberWrite,
  action: AuditAction,
  targetId: string | null = null,
  details: Record<string, string> = {},
): Promise<void> {
  return insertSystemAuditEntry(write, { actorId: write.member.userId, action, targetId, details });
}

/** For a write that no member makes, which therefore names its actor, if it has one. */
export async function insertSystemAuditEntry(
  write: SpaceWrite,
  entry: NewAuditEntry,
): Promise<void> {
  await write.db.insert(auditEntries).values({ ...entry, spaceId: write.space.id });
}

interface AuditPageQuery {
  spaceId: string;
  /** The last entry of the previous page. */
  beforeId?: string;
  limit: number;
}

/** Lists entries newest first. A target's name is read here, so that none outlives its account. */
export function listAuditEntries(db: Executor, { spaceId, beforeId, limit }: AuditPageQuery) {
  const sortKey = sql`(${auditEntries.createdAt}, ${auditEntries.id})`;
  const isBeforeCursor = sql`${sortKey} < (select created_at, id from audit_log where id = ${beforeId})`;
  const isRejectedUser = sql`${users.id} = case when ${auditEntries.action} = 'joinRejected' then ${auditEntries.targetId}::uuid end`;
  return db
    .select({ entry: auditEntries, targetName: users.displayName })
    .from(auditEntries)
    .leftJoin(users, isRejectedUser)
    .where(and(eq(auditEntries.spaceId, spaceId), beforeId ? isBeforeCursor : undefined))
    .orderBy(desc(auditEntries.createdAt), desc(auditEntries.id))
    .limit(limit);
}

export async function deleteAuditEntriesBefore(db: Executor, cutoff: Date): Promise<void> {
  await db.delete(auditEntries).where(lt(auditEntries.createdAt, cutoff));
}
