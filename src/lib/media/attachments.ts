import { randomUUID } from 'expo-crypto';

import { DAY_MS } from '@domain/local-date';
import { MAX_PHOTO_BYTES, MAX_RECORDING_BYTES } from '@domain/media-limits';
import type { Adapters } from '@src/adapters/adapters';
import type { Files } from '@src/adapters/files';
import type { PickedMedia } from '@src/adapters/mediaPicker';
import type { MediaSummary } from '@src/lib/api/generated';
import type { LocalDatabase } from '@src/store/localDatabase';
import { listMutations } from '@src/store/outboxTable';
import { readSetting, writeSetting } from '@src/store/settingTable';

import type { MediaReference } from './mediaSource';

/** A file saved on the device. Embed it in an effect, and name its `id` in `attachmentIds`. */
export type Attachment = MediaSummary & { checksum: string };

/** The server identifies the real type; until then these stand in. */
const ASSUMED_MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4', voice: 'audio/mp4' };
const RECENT_ATTACHMENTS_KEY = 'media.recentAttachments';

export function isAttachment(media: MediaReference): media is Attachment {
  return 'checksum' in media;
}

/** Copies a temporary file to durable storage. Returns null when it exceeds the size limit. */
export async function createAttachment(
  { files, mediaPicker }: Pick<Adapters, 'files' | 'mediaPicker'>,
  { uri, kind, width, height, durationMs }: PickedMedia,
): Promise<Attachment | null> {
  const id = randomUUID();
  const stored = await files.saveAttachment(id, 'original', uri);
  if (stored.byteCount > (kind === 'photo' ? MAX_PHOTO_BYTES : MAX_RECORDING_BYTES)) {
    await files.deleteAttachment(id);
    return null;
  }
  if (kind === 'video') {
    // A video without a thumbnail is still worth sending.
    const thumbnailUri = await mediaPicker.createVideoThumbnail(uri).catch(() => null);
    if (thumbnailUri) await files.saveAttachment(id, 'thumbnail', thumbnailUri);
  }
  const mimeType = ASSUMED_MIME_TYPES[kind];
  return { id, kind, mimeType, width, height, durationMs, thumbhash: null, ...stored };
}

/**
 * Notes a new attachment, and deletes those of over a day ago that no queued write uses, such as the
 * photo of a discarded editor. The outbox deletes the ones that it sends.
 */
export async function trackAttachments(
  database: LocalDatabase,
  files: Files,
  newMediaId: string,
): Promise<void> {
  const createdAtById =
    (await readSetting<Record<string, number>>(database, RECENT_ATTACHMENTS_KEY)) ?? {};
  const queuedIds = (await listMutations(database)).flatMap((mutation) => mutation.attachmentIds);
  for (const [mediaId, createdAtMs] of Object.entries(createdAtById)) {
    if (Date.now() - createdAtMs < DAY_MS || queuedIds.includes(mediaId)) continue;
    await files.deleteAttachment(mediaId);
    delete createdAtById[mediaId];
  }
  createdAtById[newMediaId] = Date.now();
  await writeSetting(database, RECENT_ATTACHMENTS_KEY, createdAtById);
}
