import { and, eq, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions.ts';
import { mediaFiles, mediaReferences, type MediaRow } from '../db/schema/media.ts';
import { ApiError } from '../errors/api-error.ts';
import type { RecordType } from '../sync/record-types.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import { findReadableMedia } from './media.repository.ts';
import { toMediaSummary, type MediaKind, type MediaSummary } from './media.schemas.ts';
import { reconcileMedia } from './storage-accounting.ts';

/** A record that refers to a file. Whoever can read the record can read the file. */
export interface MediaOwner {
  type: RecordType;
  id: string;
}

function isReferenceOf(write: SpaceWrite, type: RecordType, recordIds: string[]): SQL | undefined {
  return and(
    eq(mediaReferences.spaceId, write.space.id),
    eq(mediaReferences.recordType, type),
    isAnyOf(mediaReferences.recordId, recordIds),
  );
}

/** Answers `MEDIA_MISSING` alike for a file that is absent, hidden from the member or elsewhere. */
export async function getAttachableMedia(
  write: MemberWrite,
  mediaId: string,
  allowedKinds: readonly MediaKind[],
): Promise<MediaRow> {
  const media = await findReadableMedia(write.db, write.member.userId, mediaId);
  if (media?.spaceId !== write.space.id) {
    throw new ApiError('MEDIA_MISSING', `mediaId ${mediaId} is not in spaceId ${write.space.id}`);
  }
  if (!allowedKinds.includes(media.kind)) {
    throw new ApiError('MEDIA_UNSUPPORTED', `mediaId ${mediaId} has kind ${media.kind}`);
  }
  return media;
}

/**
 * Makes `mediaId` the one file of `owner`, releasing any other, and returns the summary to embed in
 * the record. A null `mediaId` only releases.
 */
export async function attachMedia(
  write: MemberWrite,
  owner: MediaOwner,
  mediaId: string | null,
  allowedKinds: readonly MediaKind[] = ['photo'],
): Promise<MediaSummary | null> {
  if (mediaId === null) {
    await releaseMedia(write, owner.type, [owner.id]);
    return null;
  }
  const media = await getAttachableMedia(write, mediaId, allowedKinds);
  const previousMediaIds = await deleteReferences(write, owner.type, [owner.id]);
  await write.db
    .insert(mediaReferences)
    .values({ spaceId: write.space.id, recordType: owner.type, recordId: owner.id, mediaId });
  await write.db.update(mediaFiles).set({ expiresAt: null }).where(eq(mediaFiles.id, mediaId));
  await reconcileMedia(write, [mediaId, ...previousMediaIds]);
  return toMediaSummary(media);
}

/** Drops the references of these records. A file is deleted and uncounted with its last one. */
export async function releaseMedia(
  write: SpaceWrite,
  type: RecordType,
  recordIds: string[],
): Promise<void> {
  await reconcileMedia(write, await deleteReferences(write, type, recordIds));
}

/** Keeps the file of `owner` without counting it. Resuming answers `STORAGE_FULL` without room. */
export async function setMediaSuspended(
  write: SpaceWrite,
  owner: MediaOwner,
  isSuspended: boolean,
): Promise<void> {
  const references = await write.db
    .update(mediaReferences)
    .set({ isSuspended })
    .where(isReferenceOf(write, owner.type, [owner.id]))
    .returning();
  await reconcileMedia(
    write,
    references.map((reference) => reference.mediaId),
  );
}

async function deleteReferences(write: SpaceWrite, type: RecordType, recordIds: string[]) {
  const references = await write.db
    .delete(mediaReferences)
    .where(isReferenceOf(write, type, recordIds))
    .returning();
  return references.map((reference) => reference.mediaId);
}
