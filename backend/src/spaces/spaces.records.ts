import { z } from 'zod';

import type { SpaceRow } from '../db/schema/spaces.ts';
import { idSchema, instantSchema } from '../domain/fields.ts';
import { PLAN_NAMES } from '../domain/plans.ts';
import { ROLES } from '../domain/spaces.ts';
import { mediaSummarySchema } from '../media/media.schemas.ts';

export const spaceRecordSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    coverPreset: z.int(),
    coverPhoto: mediaSummarySchema.nullable(),
    creatorId: idSchema,
    currency: z.string(),
    plan: z.enum(PLAN_NAMES),
    planExpiresAt: instantSchema.nullable(),
    storageUsedBytes: z.int(),
    inviteCode: z.string(),
  })
  .meta({ id: 'Space' });

const memberRecordSchema = z
  .object({
    /** The member's user ID. */
    id: idSchema,
    personId: idSchema,
    role: z.enum(ROLES),
    status: z.enum(['active', 'removed']),
    timeZone: z.string(),
    joinedAt: instantSchema,
  })
  .meta({ id: 'Member' });

/** Record schemas by type, in first-load order. */
export const SPACES_RECORDS = { space: spaceRecordSchema, member: memberRecordSchema };

export function toSpaceRecord(space: SpaceRow): z.infer<typeof spaceRecordSchema> {
  return { ...space, planExpiresAt: space.planExpiresAt?.toISOString() ?? null };
}
