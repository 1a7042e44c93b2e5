import { and, asc, eq } from 'drizzle-orm';

import { generateCode, READABLE_ALPHABET } from '../auth/secrets.ts';
import type { Executor } from '../db/database.ts';
import { memberships, spaces, type SpaceRow } from '../db/schema/spaces.ts';
import { requireFound } from '../errors/api-error.ts';

const INVITE_CODE_LENGTH = 8;

export function generateInviteCode(): string {
  return generateCode(READABLE_ALPHABET, INVITE_CODE_LENGTH);
}

export async function getSpace(db: Executor, spaceId: string): Promise<SpaceRow> {
  const [space] = await db.select().from(spaces).where(eq(spaces.id, spaceId));
  return requireFound(space, `spaceId ${spaceId}`);
}

/** Returns false when a space with that ID exists. */
export async function insertSpace(
  db: Executor,
  values: Omit<typeof spaces.$inferInsert, 'inviteCode'>,
): Promise<boolean> {
  const result = await db
    .insert(spaces)
    .values({ ...values, inviteCode: generateInviteCode() })
    .onConflictDoNothing({ target: spaces.id });
  return result.rowCount === 1;
}

/** Lists the spaces in which a user is an active member, in lock order. */
export function listUserSpaces(db: Executor, userId: string) {
  return db
    .select({ space: spaces, membership: memberships })
    .from(memberships)
    .innerJoin(spaces, eq(spaces.id, memberships.spaceId))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .orderBy(asc(spaces.id));
}
