import { and, eq } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { users } from '../db/schema/accounts.ts';
import { memberships } from '../db/schema/spaces.ts';
import { persons } from '../db/schema/tree.ts';
import { enqueueJob } from '../jobs/job-queue.ts';
import { DELETE_OBJECTS_JOB } from '../media/storage-accounting.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { updatePerson } from '../tree/persons.repository.ts';

/** The photo's key in the media store. */
export function getPhotoKey(photoId: string): string {
  return `profile-photos/${photoId}`;
}

export async function enqueuePhotoDeletion(db: Executor, photoId: string | null): Promise<void> {
  if (photoId) await enqueueJob(db, DELETE_OBJECTS_JOB, { objectKeys: [getPhotoKey(photoId)] });
}

/** The access rule: the photo's owner, or an active member of a space whose tree shows it. */
export async function canReadPhoto(
  db: Executor,
  userId: string,
  photoId: string,
): Promise<boolean> {
  const [person] = await db
    .select({ id: persons.id })
    .from(memberships)
    .innerJoin(persons, and(eq(persons.spaceId, memberships.spaceId), eq(persons.photoId, photoId)))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .limit(1);
  return (
    person !== undefined ||
    (await db.$count(users, and(eq(users.id, userId), eq(users.photoId, photoId)))) > 0
  );
}

/** Copies `photoId` to the tree node of the user's membership, unless the node already has it. */
export async function publishPhotoId(
  write: SpaceWrite,
  userId: string,
  photoId: string | null,
): Promise<void> {
  const [person] = await write.db
    .select({ id: persons.id, photoId: persons.photoId })
    .from(memberships)
    .innerJoin(persons, eq(persons.id, memberships.personId))
    .where(and(eq(memberships.spaceId, write.space.id), eq(memberships.userId, userId)));
  if (person && person.photoId !== photoId) await updatePerson(write, person.id, { photoId });
}
