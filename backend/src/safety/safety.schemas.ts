import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';
import {
  createReportDetailsSchema,
  REPORT_REASONS,
  REPORT_TARGET_TYPES,
} from '../domain/safety.ts';

const targetTypeSchema = z.enum(REPORT_TARGET_TYPES);
const reportShape = { id: idSchema, reason: z.enum(REPORT_REASONS) };

export const newReportSchema = z
  .discriminatedUnion('targetType', [
    z.object({
      ...reportShape,
      targetType: targetTypeSchema.extract(['problem']),
      details: createReportDetailsSchema('problem'),
    }),
    z.object({
      ...reportShape,
      targetType: targetTypeSchema.exclude(['problem']),
      targetId: idSchema,
      details: createReportDetailsSchema('message'),
    }),
  ])
  .meta({ id: 'NewReport' });
export type NewReport = z.infer<typeof newReportSchema>;

/** `remove` deletes the reported message or photo. A reported person is removed under Members. */
export const reportDecisionSchema = z.object({ decision: z.enum(['remove', 'dismiss']) });
export type ReportDecision = z.infer<typeof reportDecisionSchema>;
