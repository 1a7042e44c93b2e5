import { and, eq, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import { users } from '../db/schema/accounts.ts';
import { memberships, type MembershipRow } from '../db/schema/spaces.ts';
import { hasAdminPowers } from '../domain/spaces.ts';
import type { SpaceWrite } from '../sync/space-write.ts';

export function isActiveMembership(
  spaceId: string | Placeholder,
  userId: string | SQLWrapper,
): SQL | undefined {
  return and(
    eq(memberships.spaceId, spaceId),
    eq(memberships.userId, userId),
    eq(memberships.status, 'active'),
  );
}

export async function findActiveMembership(
  db: Executor,
  spaceId: string,
  userId: string,
): Promise<MembershipRow | undefined> {
  const [membership] = await db
    .select()
    .from(memberships)
    .where(isActiveMembership(spaceId, userId));
  return membership;
}

const selectActiveMembers = prepareQuery('list_active_members', (db) =>
  db
    .select({
      userId: memberships.userId,
      personId: memberships.personId,
      role: memberships.role,
      displayName: users.displayName,
      email: users.email,
      language: users.language,
      timeZone: users.timeZone,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(eq(memberships.spaceId, sql.placeholder('spaceId')), eq(memberships.status, 'active')),
    ),
);

/** Lists a space's active members, with what a notification or mail to each needs. */
export function listActiveMembers(db: Executor, spaceId: string) {
  return selectActiveMembers(db, { spaceId });
}

/** The creator counts as an admin. */
export async function listAdminIds({ db, space }: SpaceWrite): Promise<string[]> {
  const members = await listActiveMembers(db, space.id);
  return members.filter(({ role }) => hasAdminPowers(role)).map(({ userId }) => userId);
}

/** Inserts or replaces a membership and publishes it. A removed member's time zone is not shared. */
export async function saveMembership(
  write: SpaceWrite,
  values: Omit<MembershipRow, 'spaceId'>,
): Promise<void> {
  const membership = { ...values, spaceId: write.space.id };
  await write.db
    .insert(memberships)
    .values(membership)
    .onConflictDoUpdate({ target: [memberships.spaceId, memberships.userId], set: membership });
  const [user] = await write.db
    .select({ timeZone: users.timeZone })
    .from(users)
    .where(eq(users.id, values.userId));
  write.publishRecord('member', {
    ...membership,
    id: membership.userId,
    timeZone: user && membership.status === 'active' ? user.timeZone : 'UTC',
    joinedAt: membership.joinedAt.toISOString(),
  });
}
