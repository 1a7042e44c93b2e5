import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { emailCodes, sessions } from '../db/schema/accounts.ts';
import { invitations } from '../db/schema/invitations.ts';
import { notifications } from '../db/schema/notifications.ts';
import { spaces } from '../db/schema/spaces.ts';
import { closeOpenInvitations } from '../invitations/invitations.repository.ts';
import { unlockJobs } from '../jobs/abandoned-jobs.ts';
import type { SpaceWriter } from './space-writer.ts';

/**
 * Makes devices reload every space, and withdraws whatever may have been used, revoked or erased since
 * the backup. No server may be running. Returns the number of spaces.
 */
export async function finishRestore(db: Executor, writer: SpaceWriter): Promise<number> {
  const isUnused = eq(invitations.status, 'pending');
  const rows = await db
    .selectDistinct({ spaceId: invitations.spaceId })
    .from(invitations)
    .where(isUnused);
  for (const { spaceId } of rows) {
    await writer.applySystemWrite(spaceId, (write) =>
      closeOpenInvitations(write, isUnused, 'revoked'),
    );
  }
  // Device reports name versions that the restore has undone; they are deleted with their sign-ins.
  for (const table of [sessions, emailCodes, notifications]) await db.delete(table);
  await unlockJobs(db, new Date());
  const { rowCount } = await db.update(spaces).set({ epoch: sql`gen_random_uuid()` });
  return rowCount ?? 0;
}
