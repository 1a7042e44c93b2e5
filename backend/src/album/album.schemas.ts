import { z } from 'zod';

import { captionSchema, takenLocalSchema } from '../domain/album.ts';
import { createTextSchema, idSchema } from '../domain/fields.ts';
import { mediaSummarySchema } from '../media/media.schemas.ts';
import { createEditSchema } from '../sync/write-schemas.ts';

const MAX_CHECKSUM_LENGTH = 128;

export const newAlbumItemSchema = z
  .object({
    id: idSchema,
    mediaId: idSchema,
    caption: captionSchema.nullish(),
    /** Dates a file that has no capture time. Defaults to now in the adder's zone. */
    fallbackTakenLocal: takenLocalSchema.optional(),
    checksum: createTextSchema(1, MAX_CHECKSUM_LENGTH).optional(),
  })
  .meta({ id: 'NewAlbumItem' });
export type NewAlbumItem = z.infer<typeof newAlbumItemSchema>;

export const albumItemEditSchema = createEditSchema(
  z.object({ caption: captionSchema.nullable(), takenLocal: takenLocalSchema }).partial(),
).meta({ id: 'AlbumItemEdit' });
export type AlbumItemEdit = z.infer<typeof albumItemEditSchema>;

/** A file, with the records that refer to it and that the member may delete it from. */
const largeFileSchema = z
  .object({
    media: mediaSummarySchema,
    albumItemId: z.string().nullable(),
    messageId: z.string().nullable(),
  })
  .meta({ id: 'LargeFile' });
export type LargeFile = z.infer<typeof largeFileSchema>;

export const largeFilesSchema = z.object({ files: z.array(largeFileSchema) });
