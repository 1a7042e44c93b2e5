import { and, asc, eq, isNotNull, ne } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { mediaFiles } from '../db/schema/media.ts';
import { blocks, reports } from '../db/schema/safety.ts';
import { memberships, type SpaceRow } from '../db/schema/spaces.ts';
import { appliedMutations } from '../db/schema/sync.ts';
import { persons } from '../db/schema/tree.ts';
import { getBlockId } from '../domain/safety.ts';
import { toBirthdayFields } from '../domain/tree/person.ts';
import { reconcileMedia } from '../media/storage-accounting.ts';
import { listSpaceIds } from '../spaces/spaces.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { updatePerson } from '../tree/persons.repository.ts';
import type { SpaceDeparture } from './settings.schemas.ts';

/** Lists the spaces that the user is in or has left. */
export function listJoinedSpaceIds(db: Executor, userId: string): Promise<string[]> {
  return listSpaceIds(db, memberships, eq(memberships.userId, userId));
}

/** Lists the `block` records that name the user: one in each space of each person who blocked them. */
export async function listBlockRecords(db: Executor, blockedUserId: string) {
  const rows = await db
    .select({ spaceId: memberships.spaceId, userId: blocks.userId })
    .from(blocks)
    .innerJoin(
      memberships,
      and(eq(memberships.userId, blocks.userId), eq(memberships.status, 'active')),
    )
    .where(eq(blocks.blockedUserId, blockedUserId));
  return rows.map(({ spaceId, userId }) => ({
    spaceId,
    recordId: getBlockId(userId, blockedUserId),
  }));
}

/** What deleting the account of an active member does to `space`. */
export async function getDeparture(
  db: Executor,
  space: SpaceRow,
  userId: string,
): Promise<SpaceDeparture> {
  const identity = { spaceId: space.id, name: space.name };
  if (space.creatorId !== userId) return { ...identity, outcome: 'leave', candidates: [] };
  const candidates = await db
    .select({
      userId: memberships.userId,
      name: persons.name,
      colorIndex: persons.colorIndex,
      photoId: persons.photoId,
    })
    .from(memberships)
    .innerJoin(persons, eq(persons.id, memberships.personId))
    .where(
      and(
        eq(memberships.spaceId, space.id),
        eq(memberships.status, 'active'),
        ne(memberships.userId, userId),
      ),
    )
    .orderBy(asc(memberships.joinedAt));
  return { ...identity, outcome: candidates.length > 0 ? 'transfer' : 'delete', candidates };
}

/** The node stays as a relative without an account, since relations and balances refer to it. */
export async function unlinkPersons(write: SpaceWrite, userId: string): Promise<void> {
  const rows = await write.db
    .select({ id: persons.id })
    .from(persons)
    .where(and(eq(persons.spaceId, write.space.id), eq(persons.userId, userId)));
  for (const { id } of rows)
    await updatePerson(write, id, { userId: null, ...toBirthdayFields(null) });
}

/** Erases the user's rows that are not records: unattached uploads, settled reports and write results. */
export async function eraseUnpublishedRows(write: SpaceWrite, userId: string): Promise<void> {
  const { db, space } = write;
  const uploads = await db
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(
      and(
        eq(mediaFiles.spaceId, space.id),
        eq(mediaFiles.uploaderId, userId),
        isNotNull(mediaFiles.expiresAt),
      ),
    );
  await reconcileMedia(
    write,
    uploads.map(({ id }) => id),
  );
  await db
    .delete(reports)
    .where(
      and(
        eq(reports.spaceId, space.id),
        eq(reports.reporterId, userId),
        ne(reports.status, 'open'),
      ),
    );
  await db
    .delete(appliedMutations)
    .where(and(eq(appliedMutations.spaceId, space.id), eq(appliedMutations.userId, userId)));
}
