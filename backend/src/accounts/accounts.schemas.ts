import { z } from 'zod';

import { displayNameSchema } from '../domain/accounts.ts';
import { idSchema, languageSchema, themeNameSchema, timeZoneSchema } from '../domain/fields.ts';
import { ownInvitationSchema } from '../invitations/invitations.schemas.ts';

const userSchema = z
  .object({
    id: idSchema,
    accountId: z.string(),
    email: z.string(),
    displayName: z.string(),
    photoId: idSchema.nullable(),
    language: languageSchema,
    theme: themeNameSchema,
    timeZone: z.string(),
  })
  .meta({ id: 'User' });

export const accountSchema = z
  .object({
    user: userSchema,
    /** `cursor` is the end of the space's change feed: a device that holds it has nothing to pull. */
    spaces: z.array(z.object({ id: idSchema, cursor: z.string() })),
    invitations: z.array(ownInvitationSchema),
  })
  .meta({ id: 'Account' });

export const accountChangesSchema = z
  .object({
    displayName: displayNameSchema,
    language: languageSchema,
    theme: themeNameSchema,
    timeZone: timeZoneSchema,
  })
  .partial()
  .meta({ id: 'AccountChanges' });
export type AccountChanges = z.infer<typeof accountChangesSchema>;
