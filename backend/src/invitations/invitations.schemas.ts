import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';
import { accountIdSchema, joinKeySchema } from '../domain/invitations.ts';
import { relationshipSchema } from '../domain/tree/relationship.ts';

/** Where an invitee goes in the tree. */
export const placementSchema = z
  .object({ relationship: relationshipSchema, personId: idSchema.nullable().optional() })
  .meta({ id: 'Placement' });
export type Placement = z.infer<typeof placementSchema>;

export const accountInvitationSchema = z.object({
  ...placementSchema.shape,
  accountId: accountIdSchema,
});
export type AccountInvitation = z.infer<typeof accountInvitationSchema>;

/** Only the token's hash is stored, so this is the one response that holds it. */
export const invitationLinkSchema = z.object({ id: idSchema, token: z.string() });

export const approvalSchema = z.object({ correction: placementSchema.optional() });
export type Approval = z.infer<typeof approvalSchema>;

export const joinLookupSchema = z.object({ key: joinKeySchema });
export type JoinLookup = z.infer<typeof joinLookupSchema>;

export const joinConfirmationSchema = z.object({
  key: joinKeySchema,
  relationship: relationshipSchema,
});
export type JoinConfirmation = z.infer<typeof joinConfirmationSchema>;

/** All that someone who is not a member may know of a space. */
export const joinPreviewSchema = z
  .object({
    status: z.enum(['pending', 'awaitingApproval', 'rejected', 'joined']),
    /** Null until a code has been used. */
    invitationId: idSchema.nullable(),
    spaceId: idSchema,
    spaceName: z.string(),
    coverPreset: z.int(),
    /** The cover photo's thumbnail as a data URI, since the media routes serve only members. */
    coverImageUri: z.string().nullable(),
    /** The inviter, or the creator where `hasInviter` is false. */
    anchor: z.object({ name: z.string(), colorIndex: z.int() }),
    hasInviter: z.boolean(),
    relationship: relationshipSchema.nullable(),
    needsApproval: z.boolean(),
  })
  .meta({ id: 'JoinPreview' });
export type JoinPreview = z.infer<typeof joinPreviewSchema>;

/** An invitation to the user, or their request to join, as the Space list shows it. */
export const ownInvitationSchema = z
  .object({
    id: idSchema,
    status: z.enum(['pending', 'awaitingApproval', 'rejected']),
    spaceName: z.string(),
    inviterName: z.string().nullable(),
  })
  .meta({ id: 'OwnInvitation' });
