import { Injectable } from '@nestjs/common';
import { errors, jwtVerify } from 'jose';
import { z } from 'zod';

import { IdentityKeySets } from '../adapters/identity-key-sets.ts';
import { ServerConfig } from '../config/server-config.ts';
import { usedNonces } from '../db/schema/accounts.ts';
import { emailSchema } from '../domain/accounts.ts';
import { ApiError } from '../errors/api-error.ts';
import { identityProviderSchema, type IdentityProvider } from './auth.schemas.ts';
import type { Credential } from './credential.ts';
import { hashToken } from './secrets.ts';

const ISSUERS: Record<IdentityProvider, string[]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

const claimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.optional(),
  /** Apple sends this claim as a boolean or as a string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

/** Verifies the ID tokens of Sign in with Apple and Google. */
@Injectable()
export class IdTokensService {
  private readonly clientIds: Record<IdentityProvider, string[]>;

  constructor(
    private readonly keySets: IdentityKeySets,
    { settings }: ServerConfig,
  ) {
    this.clientIds = { apple: settings.APPLE_CLIENT_IDS, google: settings.GOOGLE_CLIENT_IDS };
  }

  listProviders(): IdentityProvider[] {
    return identityProviderSchema.options.filter((provider) => this.clientIds[provider].length > 0);
  }

  async verifyIdToken(
    provider: IdentityProvider,
    idToken: string,
    nonce: string,
  ): Promise<Credential> {
    const claims = await this.readClaims(provider, idToken);
    if (claims.nonce !== hashToken(nonce)) {
      throw new ApiError('INVALID_ID_TOKEN', 'The nonce claim of idToken is not the hash of nonce');
    }
    return {
      email: claims.email_verified ? claims.email : undefined,
      identity: { provider, subject: claims.sub },
      consumeCredential: async (db) => {
        const { rowCount } = await db
          .insert(usedNonces)
          .values({ nonceHash: claims.nonce, expiresAt: new Date(claims.exp * 1000) })
          .onConflictDoNothing();
        if (rowCount === 0) throw new ApiError('INVALID_ID_TOKEN', 'nonce was already used');
      },
    };
  }

  private async readClaims(provider: IdentityProvider, idToken: string) {
    if (!this.listProviders().includes(provider)) {
      throw new ApiError('INVALID_ID_TOKEN', `provider ${provider} is not configured`);
    }
    try {
      const { payload } = await jwtVerify(idToken, this.keySets[provider], {
        algorithms: ['RS256'],
        issuer: ISSUERS[provider],
        audience: this.clientIds[provider],
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      const isTokenFault =
        error instanceof z.ZodError ||
        (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout));
      throw isTokenFault
        ? new ApiError('INVALID_ID_TOKEN', `idToken of provider ${provider} failed verification`)
        : new ApiError('UNAVAILABLE', `The key set of provider ${provider} is unreachable`);
    }
  }
}
