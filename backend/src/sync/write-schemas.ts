import { z } from 'zod';

import { instantSchema } from '../domain/fields.ts';

export const versionSchema = z.int().min(0);

/** `version` is the space's version after the write. */
export const writeResultSchema = z
  .object({ id: z.string(), version: versionSchema })
  .meta({ id: 'WriteResult' });
export type WriteResult = z.infer<typeof writeResultSchema>;

/** The body of an edit: the changed fields, the record version they were made on, and when. */
export function createEditSchema<Changes extends z.ZodType>(changes: Changes) {
  return z.object({ changes, baseVersion: versionSchema, editedAt: instantSchema });
}
