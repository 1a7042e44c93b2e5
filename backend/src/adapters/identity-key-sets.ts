import { Injectable } from '@nestjs/common';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

/** The public keys that sign each provider's ID tokens, fetched on first use. */
@Injectable()
export class IdentityKeySets {
  readonly apple: JWTVerifyGetKey = createRemoteJWKSet(
    new URL('https://appleid.apple.com/auth/keys'),
  );
  readonly google: JWTVerifyGetKey = createRemoteJWKSet(
    new URL('https://www.googleapis.com/oauth2/v3/certs'),
  );
}
