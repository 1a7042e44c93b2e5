import { auditEntries } from '../db/schema/spaces.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import type { AuditAction } from './audit-actions.ts';

/** Adds a line to the management log. `details` never holds message text. */
export async function insertAuditEntry(
  write: MemberWrite,
  action: AuditAction,
  targetId: string | null = null,
  details: Record<string, string> = {},
): Promise<void> {
  await write.db
    .insert(auditEntries)
    .values({ spaceId: write.space.id, actorId: write.member.userId, action, targetId, details });
}
