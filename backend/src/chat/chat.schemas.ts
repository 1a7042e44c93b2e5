import { z } from 'zod';

import {
  chatNameSchema,
  groupInputSchema,
  MAX_HISTORY_PAGE_SIZE,
  MAX_WAVEFORM_LEVEL,
  messageBodySchema,
  userIdsSchema,
  WAVEFORM_BAR_COUNT,
} from '../domain/chat.ts';
import { idSchema } from '../domain/fields.ts';

export const newGroupSchema = groupInputSchema.extend({ id: idSchema }).meta({ id: 'NewGroup' });
export type NewGroup = z.infer<typeof newGroupSchema>;

export const groupNameSchema = z.object({ name: chatNameSchema });
export const groupMembersSchema = groupInputSchema.pick({ memberIds: true });
export const chatMuteSchema = z.object({ isMuted: z.boolean() });
export const readCursorSchema = z.object({ readSequence: z.int32().min(0) });

/** Exactly one of `body` and `mediaId` is set. The stored file decides an attachment's type. */
export const newMessageSchema = z
  .object({
    id: idSchema,
    body: messageBodySchema.nullish(),
    mediaId: idSchema.nullish(),
    waveform: z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).max(WAVEFORM_BAR_COUNT).nullish(),
    replyToId: idSchema.nullish(),
    mentionedUserIds: userIdsSchema.optional(),
  })
  .refine(
    ({ body, mediaId }) => Boolean(body) !== Boolean(mediaId),
    'Exactly one of body and mediaId must be set',
  );
export type NewMessage = z.infer<typeof newMessageSchema>;

export const historyQuerySchema = z.object({
  beforeSequence: z.coerce.number().int().min(1).max(2_147_483_647).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_HISTORY_PAGE_SIZE).default(50),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
