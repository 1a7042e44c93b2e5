import { createHash, randomUUID } from 'node:crypto';

import { inArray } from 'drizzle-orm';

import { publishItem } from '../../src/album/album.repository.ts';
import { albumItems, type AlbumItemRow } from '../../src/db/schema/album.ts';
import { mediaFiles, mediaReferences, type MediaRow } from '../../src/db/schema/media.ts';
import { convertInstantToLocal } from '../../src/domain/time-zone.ts';
import { toMediaSummary } from '../../src/media/media.schemas.ts';
import { changeStorageUsed } from '../../src/media/storage-accounting.ts';
import { SpaceWriter } from '../../src/sync/space-writer.ts';
import { drawPicture } from '../media/demo-pictures.ts';
import { uploadFile } from '../media/upload-demo-file.ts';
import { GENERATED_ZONE, insertRows, writeInBatches, type Generation } from './generation.ts';
import { getItem } from './random.ts';
import { CAPTION_TEMPLATES, pickText } from './texts.ts';

const SCENES = ['sunset', 'meadow', 'snow', 'beach', 'night', 'autumn'] as const;

/** Items have their own `media` rows but share six stored files, which erasing an item deletes. */
export async function generateAlbum(generation: Generation): Promise<void> {
  const { spaceId, size, random, members } = generation;
  if (size.albumItemCount === 0) return;
  const templates = await storeTemplateFiles(generation);

  await writeInBatches(generation, size.albumItemCount, async (write, instants) => {
    const pairs = instants.map((addedAt) => {
      const id = randomUUID();
      const file = {
        ...random.pickItem(templates),
        id,
        uploaderId: random.pickEarlyItem(members).userId,
        contentHash: createHash('sha256').update(id).digest('hex'),
        expiresAt: null,
      };
      return { file, item: createItem(generation, file, addedAt) };
    });
    const files = pairs.map(({ file }) => file);
    const items = pairs.map(({ item }) => item);
    const references = items.map(({ id, media }) => ({
      spaceId,
      recordType: 'albumItem',
      recordId: id,
      mediaId: media.id,
      isSuspended: false,
    }));
    await insertRows(write.db, mediaFiles, files);
    await insertRows(write.db, mediaReferences, references);
    await insertRows(write.db, albumItems, items);
    await changeStorageUsed(write, sumByteCounts(files));
    for (const item of items) publishItem(write, item);
  });
}

function sumByteCounts(files: MediaRow[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}

/** Uploads one picture per scene, then removes their rows, so that no cleanup deletes the files. */
async function storeTemplateFiles(generation: Generation): Promise<MediaRow[]> {
  const { spaceId, members, getService } = generation;
  const uploader = { spaceId, userId: getItem(members, 0).userId };
  const mediaIds: string[] = [];
  for (const [variant, scene] of SCENES.entries()) {
    mediaIds.push(await uploadFile(generation, uploader, await drawPicture(scene, variant)));
  }
  return getService(SpaceWriter).applySystemWrite(spaceId, async (write) => {
    const files = await write.db
      .delete(mediaFiles)
      .where(inArray(mediaFiles.id, mediaIds))
      .returning();
    await changeStorageUsed(write, -sumByteCounts(files));
    return files;
  });
}

function createItem({ random }: Generation, file: MediaRow, addedAt: Date): AlbumItemRow {
  return {
    spaceId: file.spaceId,
    id: randomUUID(),
    adderId: file.uploaderId,
    media: toMediaSummary(file),
    contentHash: file.contentHash,
    checksum: file.contentHash.slice(0, 32),
    caption: random.hasChance(20) ? pickText(random, CAPTION_TEMPLATES) : null,
    takenLocal: `${convertInstantToLocal(addedAt, GENERATED_ZONE)}:00`,
    sourceMessageId: null,
    fieldStamps: {},
    addedAt,
    deletedAt: null,
    deletedById: null,
  };
}
