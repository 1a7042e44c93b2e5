import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { hashWithSecret } from '../auth/secrets.ts';
import { ServerConfig } from '../config/server-config.ts';
import { Database, getSingleRow } from '../db/database.ts';
import { rateLimits } from '../db/schema/accounts.ts';
import { HOUR_MS } from '../domain/local-date.ts';
import { ApiError } from '../errors/api-error.ts';

export interface RateLimit {
  name: string;
  requestsPerHour: number;
}

/** Counts requests in PostgreSQL, so that a limit holds across servers. */
@Injectable()
export class RateLimiter {
  constructor(
    private readonly database: Database,
    private readonly config: ServerConfig,
  ) {}

  /** Counts one request by `subject` (a user ID or an address). Call it outside a transaction. */
  async countRequest(limit: RateLimit, subject: string): Promise<void> {
    const now = new Date();
    const keyHash = this.hashKey(limit, subject);
    const isExpired = sql`${rateLimits.expiresAt} <= ${now.toISOString()}`;
    const rows = await this.database.db
      .insert(rateLimits)
      .values({ keyHash, requestCount: 1, expiresAt: new Date(now.getTime() + HOUR_MS) })
      .onConflictDoUpdate({
        target: rateLimits.keyHash,
        set: {
          requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
        },
      })
      .returning({ requestCount: rateLimits.requestCount });
    if (getSingleRow(rows).requestCount > limit.requestsPerHour) {
      throw new ApiError(
        'RATE_LIMITED',
        `${limit.name} allows ${limit.requestsPerHour} requests an hour`,
      );
    }
  }

  async resetCount(limit: RateLimit, subject: string): Promise<void> {
    await this.database.db
      .delete(rateLimits)
      .where(eq(rateLimits.keyHash, this.hashKey(limit, subject)));
  }

  private hashKey(limit: RateLimit, subject: string): string {
    return hashWithSecret(`${limit.name}:${subject}`, this.config.settings.JWT_SECRET);
  }
}
