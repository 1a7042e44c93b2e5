import { z } from 'zod';

import { idSchema, instantSchema } from '../domain/fields.ts';
import { mediaSummarySchema } from '../media/media.schemas.ts';

const albumItemRecordSchema = z
  .object({
    id: idSchema,
    adderId: idSchema,
    media: mediaSummarySchema,
    caption: z.string().nullable(),
    /** `YYYY-MM-DDTHH:mm:ss`, the same for every viewer. */
    takenLocal: z.string(),
    /** The adding device's checksum of the file, by which a device skips a repeat before uploading. */
    checksum: z.string().nullable(),
    /** The chat message that the item was saved from. */
    sourceMessageId: z.string().nullable(),
    addedAt: instantSchema,
    /** Set while the item is in Recently deleted, where only the member who deleted it sees it. */
    deletedAt: instantSchema.nullable(),
  })
  .meta({ id: 'AlbumItem' });

/** Record schemas by type, in first-load order. */
export const ALBUM_RECORDS = { albumItem: albumItemRecordSchema };
