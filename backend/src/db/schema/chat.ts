import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { MESSAGE_STATES, MESSAGE_TYPES } from '../../domain/chat.ts';
import type { MediaSummary } from '../../media/media.schemas.ts';
import { createCreatedAtColumn, createInstantColumn } from '../columns.ts';
import { createSpaceIdColumn } from './spaces.ts';

export const chats = pgTable(
  'chat',
  {
    spaceId: createSpaceIdColumn(),
    id: uuid().notNull(),
    /** Null for the whole-family chat. */
    name: text(),
    /** Null for the whole-family chat, which every member of the space is in. */
    memberIds: uuid().array(),
    /** The `sequence` of the chat's latest message. */
    lastSequence: integer().notNull().default(0),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.spaceId, table.id] })],
);
export type ChatRow = typeof chats.$inferSelect;

/** One user's read cursor and mute setting in a chat that they are in. */
export const chatStates = pgTable(
  'chat_state',
  {
    spaceId: createSpaceIdColumn(),
    chatId: uuid().notNull(),
    userId: uuid().notNull(),
    /** The lowest `sequence` that the user may read. */
    firstSequence: integer().notNull(),
    readSequence: integer().notNull(),
    isMuted: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.spaceId, table.chatId, table.userId] })],
);
export type ChatStateRow = typeof chatStates.$inferSelect;

export const messages = pgTable(
  'message',
  {
    spaceId: createSpaceIdColumn(),
    id: uuid().notNull(),
    chatId: uuid().notNull(),
    /** Counts a chat's messages from 1 without gaps, so that a device can detect missing history. */
    sequence: integer().notNull(),
    senderId: uuid().notNull(),
    type: text({ enum: MESSAGE_TYPES }).notNull(),
    state: text({ enum: MESSAGE_STATES }).notNull().default('sent'),
    body: text(),
    media: jsonb().$type<MediaSummary>(),
    waveform: smallint().array(),
    replyToId: uuid(),
    mentionedUserIds: uuid().array().notNull().default([]),
    nudgedUserId: uuid(),
    sentAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.spaceId, table.id] }),
    uniqueIndex().on(table.spaceId, table.chatId, table.sequence),
    index('message_nudge_index')
      .on(table.spaceId, table.senderId, table.nudgedUserId, table.sentAt)
      .where(isNotNull(table.nudgedUserId)),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
