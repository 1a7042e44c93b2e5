import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  bigint,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { MEDIA_KINDS } from '../../media/media.schemas.ts';
import { createInstantColumn } from '../columns.ts';
import { createSpaceIdColumn } from './spaces.ts';

export const mediaFiles = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    spaceId: createSpaceIdColumn(),
    uploaderId: uuid().notNull(),
    /** Chosen by the server per upload, so that no request can overwrite a stored file. */
    objectKey: text().notNull(),
    /** SHA-256 of the file as uploaded. */
    contentHash: text().notNull(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    mimeType: text().notNull(),
    byteCount: bigint({ mode: 'number' }).notNull(),
    width: integer(),
    height: integer(),
    durationMs: integer(),
    thumbhash: text(),
    thumbnailByteCount: integer(),
    /** The camera's wall-clock time, `YYYY-MM-DDTHH:mm:ss`. */
    capturedLocal: text(),
    /** Whether `byteCount` is part of the space's `storageUsedBytes`. */
    isCounted: boolean().notNull().default(true),
    /** Set until a record first refers to the file. */
    expiresAt: createInstantColumn(),
  },
  (table) => [
    index().on(table.spaceId, table.isCounted, table.byteCount),
    index().on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);
export type MediaRow = typeof mediaFiles.$inferSelect;

/** The file of a record. The first three columns are the record's key in `record_change`. */
export const mediaReferences = pgTable(
  'media_reference',
  {
    spaceId: createSpaceIdColumn(),
    recordType: text().notNull(),
    recordId: text().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => mediaFiles.id, { onDelete: 'cascade' }),
    /** A suspended reference keeps the file without counting it. */
    isSuspended: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.spaceId, table.recordType, table.recordId] }),
    index().on(table.mediaId),
  ],
);
