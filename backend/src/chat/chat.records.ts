import { z } from 'zod';

import { MESSAGE_STATES, MESSAGE_TYPES } from '../domain/chat.ts';
import { idSchema, instantSchema } from '../domain/fields.ts';
import { mediaSummarySchema } from '../media/media.schemas.ts';
import { SAFETY_RECORDS } from '../safety/safety.records.ts';

const chatRecordSchema = z
  .object({
    id: idSchema,
    /** Null for the whole-family chat. */
    name: z.string().nullable(),
    /** User IDs. Null for the whole-family chat. */
    memberIds: z.array(idSchema).nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Chat' });

const chatStateRecordSchema = z
  .object({
    /** `<chatId>:<userId>`. Only that user receives the record. */
    id: z.string(),
    chatId: idSchema,
    /** The lowest `sequence` that the user may read. */
    firstSequence: z.int(),
    readSequence: z.int(),
    isMuted: z.boolean(),
  })
  .meta({ id: 'ChatState' });

const messageRecordSchema = z
  .object({
    id: idSchema,
    chatId: idSchema,
    /** Counts the chat's messages from 1, without gaps. */
    sequence: z.int(),
    senderId: idSchema,
    type: z.enum(MESSAGE_TYPES),
    state: z.enum(MESSAGE_STATES),
    body: z.string().nullable(),
    /** Null also once the attachment has been deleted. */
    media: mediaSummarySchema.nullable(),
    waveform: z.array(z.int()).nullable(),
    /** A quote holds no text of its own, so it is erased with its original. */
    replyToId: idSchema.nullable(),
    mentionedUserIds: z.array(idSchema),
    nudgedUserId: idSchema.nullable(),
    sentAt: instantSchema,
  })
  .meta({ id: 'Message' });

/** Record schemas by type, in first-load order. Blocks come first, since they hide messages. */
export const CHAT_RECORDS = {
  ...SAFETY_RECORDS,
  chat: chatRecordSchema,
  chatState: chatStateRecordSchema,
  message: messageRecordSchema,
};
