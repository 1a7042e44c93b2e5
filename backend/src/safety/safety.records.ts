import { z } from 'zod';

import { idSchema, instantSchema } from '../domain/fields.ts';
import { REPORT_REASONS, REPORT_TARGET_TYPES } from '../domain/safety.ts';
import { mediaSummarySchema } from '../media/media.schemas.ts';

const blockRecordSchema = z
  .object({
    /** `<userId>:<blockedUserId>`. Only `userId` receives the record. */
    id: z.string(),
    blockedUserId: idSchema,
    /** The display name, for a blocked user who is not in this space. */
    name: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Block' });

/** An open report. The space's admins receive it, except the reported person. */
const reportRecordSchema = z
  .object({
    id: idSchema,
    reporterId: idSchema,
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: idSchema.nullable(),
    reportedUserId: idSchema.nullable(),
    reason: z.enum(REPORT_REASONS),
    details: z.string(),
    /** A reported message's content. Both are null once it has been recalled or deleted. */
    messageBody: z.string().nullable(),
    messageMedia: mediaSummarySchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Report' });

export const SAFETY_RECORDS = { block: blockRecordSchema, report: reportRecordSchema };
