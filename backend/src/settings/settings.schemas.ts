import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';

/** `shared` adds everything else that the user can see to their own records. */
export const exportScopeSchema = z.enum(['own', 'shared']).meta({ id: 'ExportScope' });
export type ExportScope = z.infer<typeof exportScopeSchema>;

export const exportQuerySchema = z.object({ scope: exportScopeSchema });
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const exportSummarySchema = z
  .object({
    /** The archive is compressed as it is sent, so its exact size is unknown. */
    estimatedByteCount: z.int(),
    /** Spaces that the user has left, whose private records are not yet erased. */
    formerSpaceNames: z.array(z.string()),
  })
  .meta({ id: 'ExportSummary' });

const spaceDepartureSchema = z
  .object({
    spaceId: idSchema,
    name: z.string(),
    outcome: z.enum(['leave', 'transfer', 'delete']),
    /** For `transfer`, the members who can become the creator. */
    candidates: z.array(
      z.object({
        userId: idSchema,
        name: z.string(),
        colorIndex: z.int(),
        photoId: idSchema.nullable(),
      }),
    ),
  })
  .meta({ id: 'SpaceDeparture' });
export type SpaceDeparture = z.infer<typeof spaceDepartureSchema>;

export const deletionPreviewSchema = z
  .object({
    departures: z.array(spaceDepartureSchema),
    /** Whether the user is or was in a space that outlives the account. */
    hasSharedContent: z.boolean(),
  })
  .meta({ id: 'DeletionPreview' });

export const accountDeletionSchema = z
  .object({
    successorIdBySpaceId: z.record(z.string(), idSchema),
    /** The spaces whose deletion the user has confirmed. */
    deletedSpaceIds: z.array(idSchema),
    /** Whether the user's messages and album items are erased too. */
    erasesSharedContent: z.boolean(),
  })
  .meta({ id: 'AccountDeletion' });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
