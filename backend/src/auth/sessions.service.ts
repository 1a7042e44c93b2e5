import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { and, eq, gt, or, sql } from 'drizzle-orm';

import { Database, type Executor } from '../db/database.ts';
import { sessions } from '../db/schema/accounts.ts';
import { memberships } from '../db/schema/spaces.ts';
import { idSchema } from '../domain/fields.ts';
import { DAY_MS } from '../domain/local-date.ts';
import { ApiError } from '../errors/api-error.ts';
import { publishEvent } from '../events/server-events.ts';
import { isActiveMembership } from '../spaces/memberships.repository.ts';
import { AccessTokens } from './access-tokens.ts';
import type { Tokens } from './auth.schemas.ts';
import { generateToken, hashToken } from './secrets.ts';

/** A sign-in ends after this long without a refresh. */
const IDLE_LIFETIME_MS = 180 * DAY_MS;

/** A refresh token is `<sessionId>.<random>`, so that a stale one still identifies its sign-in. */
function generateRefreshToken(sessionId: string) {
  const refreshToken = `${sessionId}.${generateToken()}`;
  return {
    refreshToken,
    tokenHash: hashToken(refreshToken),
    expiresAt: new Date(Date.now() + IDLE_LIFETIME_MS),
  };
}

@Injectable()
export class SessionsService {
  private readonly findSessionQuery;

  constructor(
    private readonly database: Database,
    private readonly accessTokens: AccessTokens,
  ) {
    this.findSessionQuery = database.db
      .select({
        id: sessions.id,
        membership: { role: memberships.role, personId: memberships.personId },
      })
      .from(sessions)
      .leftJoin(memberships, isActiveMembership(sql.placeholder('spaceId'), sessions.userId))
      .where(eq(sessions.id, sql.placeholder('sessionId')))
      .prepare('find_session');
  }

  async startSession(db: Executor, userId: string): Promise<Tokens> {
    const sessionId = randomUUID();
    const { refreshToken, ...values } = generateRefreshToken(sessionId);
    await db.insert(sessions).values({ id: sessionId, userId, ...values });
    return { accessToken: await this.accessTokens.signToken({ userId, sessionId }), refreshToken };
  }

  /** Checks that the token's sign-in is live, and reads the caller's membership of `spaceId` with it. */
  async authenticateToken(accessToken: string, spaceId: string | null = null) {
    const user = await this.accessTokens.verifyToken(accessToken);
    const [session] = await this.findSessionQuery.execute({ sessionId: user.sessionId, spaceId });
    if (!session) throw new ApiError('UNAUTHENTICATED', `sessionId ${user.sessionId} has ended`);
    return { user, membership: session.membership };
  }

  /**
   * The previous token stays valid until its successor is used, since the response that carried the
   * successor may have been lost. Any older token indicates theft, and ends the sign-in.
   */
  async rotateTokens(presentedToken: string): Promise<Tokens> {
    const sessionId = idSchema.safeParse(presentedToken.split('.')[0]).data;
    if (!sessionId) throw new ApiError('UNAUTHENTICATED', 'refreshToken is malformed');

    const presentedHash = hashToken(presentedToken);
    const { refreshToken, ...values } = generateRefreshToken(sessionId);
    const [session] = await this.database.db
      .update(sessions)
      .set({ ...values, previousTokenHash: presentedHash })
      .where(
        and(
          eq(sessions.id, sessionId),
          gt(sessions.expiresAt, new Date()),
          or(eq(sessions.tokenHash, presentedHash), eq(sessions.previousTokenHash, presentedHash)),
        ),
      )
      .returning();
    if (!session) {
      await this.endSession(this.database.db, sessionId);
      throw new ApiError('UNAUTHENTICATED', 'refreshToken is expired or was already used');
    }
    const accessToken = await this.accessTokens.signToken({ userId: session.userId, sessionId });
    return { accessToken, refreshToken };
  }

  async endSession(db: Executor, sessionId: string): Promise<void> {
    const [session] = await db.delete(sessions).where(eq(sessions.id, sessionId)).returning();
    if (session)
      await publishEvent(db, { type: 'sessionEnded', userId: session.userId, sessionId });
  }
}
