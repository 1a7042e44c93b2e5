import { z } from 'zod';

import { CHAT_EVENT_NAMES } from '../chat/chat.events.ts';
import { idSchema } from '../domain/fields.ts';
import { errorBodySchema } from '../errors/api-error.ts';
import { USER_SIGNALS } from '../events/server-events.ts';
import { changeSchema } from '../sync/record-types.ts';
import { versionSchema, writeResultSchema } from '../sync/write-schemas.ts';

export const SOCKET_PATH = '/socket';

export const CLOSE_CODES = { unauthenticated: 4401, resyncRequired: 4409 } as const;

export const authenticateSchema = z.object({ accessToken: z.string().max(2048) });
export type Authenticate = z.infer<typeof authenticateSchema>;

export const socketEventSchema = z
  .discriminatedUnion('event', [
    z.object({ event: z.enum(['ready', 'pong', ...USER_SIGNALS]) }),
    z.object({
      event: z.enum(['record.changed', ...CHAT_EVENT_NAMES]),
      data: z.object({
        spaceId: idSchema,
        change: changeSchema,
        /** A device whose cursor is below this has missed a change, and pulls the feed. */
        previousVersion: versionSchema,
      }),
    }),
    /** More changed at once than the socket carries: pull the feed. */
    z.object({ event: z.literal('space.stale'), data: z.object({ spaceId: idSchema }) }),
    z.object({
      event: z.literal('command.applied'),
      data: z.object({ idempotencyKey: z.string(), result: writeResultSchema }),
    }),
    z.object({
      event: z.literal('command.refused'),
      data: z.object({
        idempotencyKey: z.string().nullable(),
        status: z.int(),
        error: errorBodySchema,
      }),
    }),
  ])
  .meta({ id: 'SocketEvent' });
export type SocketEvent = z.infer<typeof socketEventSchema>;
