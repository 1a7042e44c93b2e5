import { z } from 'zod';

import { displayNameSchema, emailCodeSchema, emailSchema } from '../domain/accounts.ts';
import { languageSchema, timeZoneSchema } from '../domain/fields.ts';

export const identityProviderSchema = z.enum(['apple', 'google']).meta({ id: 'IdentityProvider' });
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

export const providerListSchema = z.object({ providers: z.array(identityProviderSchema) });

export const emailCodeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});
export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;

/** Read only when the identity has no account yet. */
const signUpFields = {
  displayName: displayNameSchema.optional(),
  birthYear: z.int().optional(),
  hasHadBirthdayThisYear: z.boolean().optional(),
  language: languageSchema.default('en'),
  timeZone: timeZoneSchema.default('UTC'),
};

export const sessionRequestSchema = z
  .discriminatedUnion('provider', [
    z.object({
      provider: z.literal('email'),
      email: emailSchema,
      code: emailCodeSchema,
      ...signUpFields,
    }),
    z.object({
      provider: identityProviderSchema,
      idToken: z.string().max(8192),
      /** The ID token's `nonce` claim must be the hexadecimal SHA-256 of this value. */
      nonce: z.string().min(16).max(256),
      ...signUpFields,
    }),
  ])
  .meta({ id: 'SessionRequest' });
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof tokensSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(256) });
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;
