import type { z } from 'zod';

import type { Change } from '../sync/record-types.ts';

export const CHAT_EVENT_NAMES = [
  'message.new',
  'message.recalled',
  'message.removed',
  'nudge',
] as const;

/** Payload schemas by command name. */
export const CHAT_COMMAND_SCHEMAS: Record<string, z.ZodType> = {};

/** Returns the socket event that carries a chat change, or undefined for any other change. */
export function getChatEventName(_change: Change): (typeof CHAT_EVENT_NAMES)[number] | undefined {
  return undefined;
}
