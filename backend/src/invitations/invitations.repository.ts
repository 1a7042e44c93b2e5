import { and, asc, eq, gt, inArray, notExists, or, type SQL } from 'drizzle-orm';

import { getUser } from '../accounts/users.repository.ts';
import { getSingleRow, type Executor } from '../db/database.ts';
import { users } from '../db/schema/accounts.ts';
import { invitations, OPEN_STATUSES, type InvitationRow } from '../db/schema/invitations.ts';
import { blocks } from '../db/schema/safety.ts';
import { spaces } from '../db/schema/spaces.ts';
import { INVITATION_LIFETIME_MS } from '../domain/invitations.ts';
import { signalUser } from '../events/server-events.ts';
import { listAdminIds } from '../spaces/memberships.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';

export type NewInvitation = Omit<typeof invitations.$inferInsert, 'spaceId' | 'expiresAt'>;

export async function findInvitation(
  db: Executor,
  ...conditions: SQL[]
): Promise<InvitationRow | undefined> {
  const [invitation] = await db
    .select()
    .from(invitations)
    .where(and(...conditions));
  return invitation;
}

export function listOpenInvitations(write: SpaceWrite, condition?: SQL): Promise<InvitationRow[]> {
  const isOpen = inArray(invitations.status, OPEN_STATUSES);
  return write.db
    .select()
    .from(invitations)
    .where(and(eq(invitations.spaceId, write.space.id), isOpen, condition));
}

/** Sends an open invitation to its inviter and the admins, and a tombstone for a closed one. */
export async function publishInvitation(write: SpaceWrite, row: InvitationRow): Promise<void> {
  const { id, status, inviterId, inviteeId } = row;
  if (status !== 'pending' && status !== 'awaitingApproval') {
    write.deleteRecord('invitation', id);
    return;
  }
  const readerIds = [...(await listAdminIds(write)), ...(inviterId ? [inviterId] : [])];
  const record = {
    ...row,
    status,
    inviteeName: inviteeId && (await getUser(write.db, inviteeId)).displayName,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
  write.publishRecord('invitation', record, { audience: [...new Set(readerIds)] });
}

async function announceInvitation(write: SpaceWrite, row: InvitationRow): Promise<InvitationRow> {
  await publishInvitation(write, row);
  if (row.inviteeId) await signalUser(write.db, row.inviteeId, 'account.changed');
  return row;
}

export async function insertInvitation(write: SpaceWrite, values: NewInvitation) {
  const expiresAt = new Date(write.now.getTime() + INVITATION_LIFETIME_MS);
  const rows = await write.db
    .insert(invitations)
    .values({ ...values, spaceId: write.space.id, expiresAt })
    .returning();
  return announceInvitation(write, getSingleRow(rows));
}

export async function updateInvitation(
  write: SpaceWrite,
  invitationId: string,
  values: Partial<Omit<InvitationRow, 'id' | 'spaceId'>>,
) {
  const rows = await write.db
    .update(invitations)
    .set(values)
    .where(and(eq(invitations.spaceId, write.space.id), eq(invitations.id, invitationId)))
    .returning();
  return announceInvitation(write, getSingleRow(rows));
}

export async function closeOpenInvitations(
  write: SpaceWrite,
  condition: SQL | undefined,
  status: 'declined' | 'revoked' | 'expired',
): Promise<void> {
  for (const { id } of await listOpenInvitations(write, condition)) {
    await updateInvitation(write, id, { status });
  }
}

/** A join or a new request replaces whatever the Space list showed the user for this space. */
export async function closeOwnInvitations(write: SpaceWrite, userId: string): Promise<void> {
  const isOwn = eq(invitations.inviteeId, userId);
  await closeOpenInvitations(write, isOwn, 'declined');
  await write.db
    .update(invitations)
    .set({ status: 'declined' })
    .where(and(eq(invitations.spaceId, write.space.id), isOwn, eq(invitations.status, 'rejected')));
}

/** Leaves out invitations from anyone whom the user has blocked, before or since. */
export function listOwnInvitations(db: Executor, userId: string, now: Date) {
  const inviterBlocks = db
    .select()
    .from(blocks)
    .where(and(eq(blocks.userId, userId), eq(blocks.blockedUserId, invitations.inviterId)));
  const isUnanswered = and(
    eq(invitations.status, 'pending'),
    gt(invitations.expiresAt, now),
    notExists(inviterBlocks),
  );
  const isRequest = inArray(invitations.status, ['awaitingApproval', 'rejected']);
  return db
    .select({
      id: invitations.id,
      status: invitations.status,
      spaceName: spaces.name,
      inviterName: users.displayName,
    })
    .from(invitations)
    .innerJoin(spaces, eq(spaces.id, invitations.spaceId))
    .leftJoin(users, eq(users.id, invitations.inviterId))
    .where(and(eq(invitations.inviteeId, userId), or(isUnanswered, isRequest)))
    .orderBy(asc(invitations.createdAt));
}
