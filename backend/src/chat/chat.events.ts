import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';
import { idempotencyKeySchema } from '../http/request-context.ts';
import type { Change } from '../sync/record-types.ts';
import { newMessageSchema } from './chat.schemas.ts';

export const CHAT_EVENT_NAMES = [
  'message.new',
  'message.recalled',
  'message.removed',
  'nudge',
] as const;

const commandShape = { spaceId: idSchema, idempotencyKey: idempotencyKeySchema };

/** Payload schemas by command name. */
export const CHAT_COMMAND_SCHEMAS = {
  'message.send': newMessageSchema.safeExtend({ ...commandShape, chatId: idSchema }),
  'message.recall': z.object({ ...commandShape, messageId: idSchema }),
  nudge: z.object({ ...commandShape, chatId: idSchema, nudgedUserId: idSchema }),
};

export type ChatCommand<Name extends keyof typeof CHAT_COMMAND_SCHEMAS> = z.infer<
  (typeof CHAT_COMMAND_SCHEMAS)[Name]
>;

/** Returns the socket event that carries a chat change, or undefined for any other change. */
export function getChatEventName(change: Change): (typeof CHAT_EVENT_NAMES)[number] | undefined {
  if (change.type !== 'message' || !change.record) return undefined;
  const { state, type, body, media } = change.record;
  if (state === 'recalled') return 'message.recalled';
  if (state !== 'sent') return 'message.removed';
  if (type === 'nudge') return 'nudge';
  const isAttachmentDeleted = body === null && media === null;
  return isAttachmentDeleted ? undefined : 'message.new';
}
