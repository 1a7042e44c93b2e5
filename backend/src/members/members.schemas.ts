import { z } from 'zod';

import { AUDIT_ACTIONS } from '../audit/audit-actions.ts';
import { idSchema, instantSchema } from '../domain/fields.ts';
import { currencySchema } from '../domain/ledger.ts';
import { coverPresetSchema, ROLES, spaceNameSchema } from '../domain/spaces.ts';

/** Giving the role `creator` transfers it. */
export const roleChangeSchema = z.object({ role: z.enum(ROLES) });
export type RoleChange = z.infer<typeof roleChangeSchema>;

export const spaceChangesSchema = z
  .object({
    name: spaceNameSchema,
    currency: currencySchema,
    cover: z.union([z.object({ photoId: idSchema }), z.object({ preset: coverPresetSchema })]),
  })
  .partial()
  .meta({ id: 'SpaceChanges' });
export type SpaceChanges = z.infer<typeof spaceChangesSchema>;

export const logQuerySchema = z.object({ beforeId: idSchema.optional() });
export type LogQuery = z.infer<typeof logQuerySchema>;

const logEntrySchema = z
  .object({
    id: idSchema,
    action: z.enum(AUDIT_ACTIONS),
    actorId: idSchema.nullable(),
    targetId: z.string().nullable(),
    /** Set for a rejected applicant, who has no tree node, while their account exists. */
    targetName: z.string().nullable(),
    details: z.record(z.string(), z.string()),
    createdAt: instantSchema,
  })
  .meta({ id: 'LogEntry' });

export const logPageSchema = z.object({
  entries: z.array(logEntrySchema),
  /** The `beforeId` of the next page, or null on the last. */
  nextBeforeId: idSchema.nullable(),
});
