import { webcrypto } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { jwtVerify, SignJWT } from 'jose';

import { ServerConfig } from '../config/server-config.ts';
import { ApiError } from '../errors/api-error.ts';
import type { UserContext } from '../http/request-context.ts';

const ALGORITHM = 'HS256';
const LIFETIME = '15m';

@Injectable()
export class AccessTokens {
  private readonly key: Promise<webcrypto.CryptoKey>;

  constructor({ settings }: ServerConfig) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    this.key = webcrypto.subtle.importKey(
      'raw',
      Buffer.from(settings.JWT_SECRET),
      algorithm,
      false,
      ['sign', 'verify'],
    );
  }

  async signToken({ userId, sessionId }: UserContext): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setExpirationTime(LIFETIME)
      .sign(await this.key);
  }

  async verifyToken(token: string): Promise<UserContext> {
    try {
      const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, await this.key, {
        algorithms: [ALGORITHM],
      });
      return { userId: payload.sub, sessionId: payload.sid };
    } catch {
      throw new ApiError('UNAUTHENTICATED', 'The access token is missing, invalid or expired');
    }
  }
}
