import { isNotNull } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type { MediaSummary } from '../../media/media.schemas.ts';
import type { FieldStamps } from '../../sync/field-merge.ts';
import { createCreatedAtColumn, createInstantColumn } from '../columns.ts';
import { createSpaceIdColumn } from './spaces.ts';

export const albumItems = pgTable(
  'album_item',
  {
    spaceId: createSpaceIdColumn(),
    id: uuid().notNull(),
    adderId: uuid().notNull(),
    media: jsonb().$type<MediaSummary>().notNull(),
    contentHash: text().notNull(),
    checksum: text(),
    caption: text(),
    takenLocal: text().notNull(),
    sourceMessageId: text(),
    fieldStamps: jsonb().$type<FieldStamps>().notNull().default({}),
    addedAt: createCreatedAtColumn(),
    deletedAt: createInstantColumn(),
    deletedById: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.spaceId, table.id] }),
    uniqueIndex().on(table.spaceId, table.contentHash),
    index().on(table.spaceId, table.sourceMessageId).where(isNotNull(table.sourceMessageId)),
    index().on(table.spaceId, table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);
export type AlbumItemRow = typeof albumItems.$inferSelect;
