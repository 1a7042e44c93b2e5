import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';

export const MEDIA_KINDS = ['photo', 'video', 'voice'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** What a record embeds of its file. It never changes, so a table may keep it in a jsonb column. */
export const mediaSummarySchema = z
  .object({
    id: idSchema,
    kind: z.enum(MEDIA_KINDS),
    mimeType: z.string(),
    byteCount: z.int(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationMs: z.int().nullable(),
    /** Base64. Null when the file has no thumbnail. */
    thumbhash: z.string().nullable(),
  })
  .meta({ id: 'MediaSummary' });
export type MediaSummary = z.infer<typeof mediaSummarySchema>;

/** The text parts of the `POST /media` form. */
export const uploadFieldsSchema = z.object({
  id: idSchema,
  spaceId: idSchema,
  /** A frame of a video: a JPEG in base64. */
  thumbnail: z.string().optional(),
});

export function toMediaSummary(row: MediaSummary): MediaSummary {
  return mediaSummarySchema.parse(row);
}
