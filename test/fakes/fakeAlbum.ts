import { randomUUID } from 'node:crypto';

import type { AlbumItem, MediaSummary } from '@src/lib/api/generated';

import { MEI } from './fakeFamily';

export function createMediaSummary(values: Partial<MediaSummary> = {}): MediaSummary {
  return {
    id: randomUUID(),
    kind: 'photo',
    mimeType: 'image/jpeg',
    byteCount: 2_000_000,
    width: 4000,
    height: 3000,
    durationMs: null,
    thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    ...values,
  };
}

export function createAlbumItem(values: Partial<AlbumItem> = {}): AlbumItem {
  return {
    id: randomUUID(),
    adderId: MEI.userId,
    media: createMediaSummary(),
    caption: null,
    takenLocal: '2026-03-05T12:00:00',
    checksum: null,
    sourceMessageId: null,
    addedAt: '2026-03-05T12:00:00.000Z',
    deletedAt: null,
    ...values,
  };
}
