import { z } from 'zod';

import { INVITATION_CHANNELS, OPEN_STATUSES } from '../db/schema/invitations.ts';
import { idSchema, instantSchema } from '../domain/fields.ts';
import { relationshipSchema } from '../domain/tree/relationship.ts';

/** An open invitation or request, which its inviter and the admins see. */
const invitationRecordSchema = z
  .object({
    id: idSchema,
    channel: z.enum(INVITATION_CHANNELS),
    status: z.enum(OPEN_STATUSES),
    inviterId: idSchema.nullable(),
    /** Null while a link is unused. */
    inviteeName: z.string().nullable(),
    anchorPersonId: idSchema,
    relationship: relationshipSchema,
    personId: idSchema.nullable(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Invitation' });

/** Record schemas by type, in first-load order. */
export const MEMBERS_RECORDS = { invitation: invitationRecordSchema };
