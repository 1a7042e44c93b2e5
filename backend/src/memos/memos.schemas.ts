import { z } from 'zod';

import { idSchema, instantSchema } from '../domain/fields.ts';
import {
  MEMO_SCOPES,
  memoChangesSchema,
  memoInputSchema,
  OCCURRENCE_ACTIONS,
  occurrenceDateSchema,
} from '../domain/memos/memo-input.ts';
import { createEditSchema } from '../sync/write-schemas.ts';
import { DELIVERY_STATUSES } from './reminders/coverage.ts';

/** `createdAt` and `actedAt` are the device's time of a queued write, capped at the server's. */
export const newMemoSchema = memoInputSchema.safeExtend({
  id: idSchema,
  createdAt: instantSchema.optional(),
});
export type NewMemo = z.infer<typeof newMemoSchema>;

export const memoTargetSchema = z
  .object({
    scope: z.enum(MEMO_SCOPES).default('all'),
    occurrenceDate: occurrenceDateSchema.nullable().default(null),
  })
  .refine(({ scope, occurrenceDate }) => scope === 'all' || occurrenceDate !== null, {
    path: ['occurrenceDate'],
    error: 'occurrenceDate is required unless scope is all',
  });

export const memoEditSchema = memoTargetSchema.safeExtend(
  createEditSchema(memoChangesSchema).shape,
);
export type MemoEditRequest = z.infer<typeof memoEditSchema>;

export const occurrenceActionSchema = z.object({
  action: z.enum(OCCURRENCE_ACTIONS),
  actedAt: instantSchema.optional(),
});
export type OccurrenceActionRequest = z.infer<typeof occurrenceActionSchema>;

export const reminderDeliveriesSchema = z.object({
  deliveries: z.array(
    z
      .object({ userId: z.string(), status: z.enum(DELIVERY_STATUSES) })
      .meta({ id: 'ReminderDelivery' }),
  ),
});
