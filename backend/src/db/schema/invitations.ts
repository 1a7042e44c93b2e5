import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Relationship } from '../../domain/tree/relationship.ts';
import { createCreatedAtColumn, createInstantColumn } from '../columns.ts';
import { users } from './accounts.ts';
import { createSpaceIdColumn } from './spaces.ts';

export const INVITATION_CHANNELS = ['link', 'code', 'accountId'] as const;

/** The statuses in which an invitation is published to the space. */
export const OPEN_STATUSES = ['pending', 'awaitingApproval'] as const;

const CLOSED_STATUSES = [
  /** The invitee joined without approval. */
  'accepted',
  'approved',
  'rejected',
  /** The invitee declined, withdrew their request, or dismissed its rejection. */
  'declined',
  'revoked',
  'expired',
] as const;

export const invitations = pgTable(
  'invitation',
  {
    id: uuid().primaryKey().defaultRandom(),
    spaceId: createSpaceIdColumn(),
    channel: text({ enum: INVITATION_CHANNELS }).notNull(),
    status: text({ enum: [...OPEN_STATUSES, ...CLOSED_STATUSES] }).notNull(),
    /** Null for a request made with the bare code. */
    inviterId: uuid(),
    /** An account-ID invitation's target, or whoever used the link or code. */
    inviteeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    tokenHash: text().unique(),
    /** The person to whom `relationship` is relative: the inviter, or else the creator. */
    anchorPersonId: uuid().notNull(),
    relationship: jsonb().$type<Relationship>().notNull(),
    /** The tree node that the invitee takes over. */
    personId: uuid(),
    createdAt: createCreatedAtColumn(),
    /** Applies only while the status is `pending`. */
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.spaceId, table.status), index().on(table.inviteeId)],
);
export type InvitationRow = typeof invitations.$inferSelect;
