import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';
import { changeSchema, RECORD_TYPES } from './record-types.ts';

/** `<epoch>.<version>`. */
const cursorSchema = z.string().regex(/^[0-9a-f-]{36}\.\d{1,15}$/);

export const changesQuerySchema = z.object({ cursor: cursorSchema.or(z.literal('')).optional() });
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const changesPageSchema = z
  .object({ changes: z.array(changeSchema), cursor: cursorSchema, hasMore: z.boolean() })
  .meta({ id: 'ChangesPage' });

const recordTypeSchema = z.enum(RECORD_TYPES).meta({ id: 'RecordType' });

export const snapshotQuerySchema = z.object({
  type: recordTypeSchema.optional(),
  beforeVersion: z.coerce.number().int().min(0).optional(),
});
export type SnapshotQuery = z.infer<typeof snapshotQuerySchema>;

export const snapshotPageSchema = z
  .object({
    changes: z.array(changeSchema),
    /** The first page's cursor is where the device continues with the change feed. */
    cursor: cursorSchema,
    /** The query of the next page, or null after the last. */
    next: z.object({ type: recordTypeSchema, beforeVersion: z.int() }).nullable(),
  })
  .meta({ id: 'SnapshotPage' });

const MAX_RECORD_KEYS = 1000;

export const recordKeysSchema = z
  .object({
    keys: z.array(z.object({ type: recordTypeSchema, id: idSchema })).max(MAX_RECORD_KEYS),
  })
  .meta({ id: 'RecordKeys' });
export type RecordKeys = z.infer<typeof recordKeysSchema>;
