import { Injectable, Logger } from '@nestjs/common';
import bcrypt from 'bcryptjs';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { Mailer } from '../adapters/mailer.ts';
import { ServerConfig } from '../config/server-config.ts';
import { Database } from '../db/database.ts';
import { emailCodes } from '../db/schema/accounts.ts';
import { EMAIL_CODE_LENGTH } from '../domain/accounts.ts';
import { ApiError } from '../errors/api-error.ts';
import { RateLimiter } from '../rate-limit/rate-limiter.ts';
import type { EmailCodeRequest } from './auth.schemas.ts';
import type { Credential } from './credential.ts';
import { EMAIL_CODE_TEXTS } from './email-code.texts.ts';
import { generateCode, hashWithSecret } from './secrets.ts';

const CODE_LIFETIME_MS = 600_000;
const MAX_ATTEMPTS = 5;
const BCRYPT_COST = 8;
const ADDRESS_LIMIT = { name: 'emailCodesPerAddress', requestsPerHour: 5 };
const IP_LIMIT = { name: 'emailCodesPerIp', requestsPerHour: 60 };

@Injectable()
export class EmailCodesService {
  private readonly logger = new Logger(EmailCodesService.name);

  constructor(
    private readonly database: Database,
    private readonly config: ServerConfig,
    private readonly rateLimiter: RateLimiter,
    private readonly mailer: Mailer,
  ) {}

  /** Replaces any earlier code for the address. The answer is the same with or without an account. */
  async sendCode({ email, language }: EmailCodeRequest, ipAddress: string): Promise<void> {
    await this.rateLimiter.countRequest(IP_LIMIT, ipAddress);
    await this.rateLimiter.countRequest(ADDRESS_LIMIT, email);

    const code = generateCode('0123456789', EMAIL_CODE_LENGTH);
    const values = {
      emailHash: this.hashEmail(email),
      codeHash: await bcrypt.hash(code, BCRYPT_COST),
      attemptCount: 0,
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MS),
    };
    await this.database.db
      .insert(emailCodes)
      .values(values)
      .onConflictDoUpdate({ target: emailCodes.emailHash, set: values });

    try {
      await this.mailer.sendMail({ to: email, ...EMAIL_CODE_TEXTS[language](code) });
    } catch (error) {
      // An SMTP error's message can hold the recipient's address.
      this.logger.error(
        `Sending a sign-in code failed with ${(error as NodeJS.ErrnoException).code}`,
      );
      throw new ApiError('MAIL_UNAVAILABLE', 'The mail server did not accept the message');
    }
  }

  async verifyCode(email: string, code: string): Promise<Credential> {
    const { db } = this.database;
    const hasAddress = eq(emailCodes.emailHash, this.hashEmail(email));
    // The attempt is counted before the comparison, so that parallel guesses cannot exceed the limit.
    const [stored] = await db
      .update(emailCodes)
      .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
      .where(
        and(
          hasAddress,
          gt(emailCodes.expiresAt, new Date()),
          lt(emailCodes.attemptCount, MAX_ATTEMPTS),
        ),
      )
      .returning();
    if (!stored) throw new ApiError('CODE_EXPIRED', 'email has no valid code; request a new one');
    if (!(await bcrypt.compare(code, stored.codeHash))) {
      throw new ApiError('INVALID_CODE', 'code does not match the one sent to email');
    }

    const isSameCode = and(hasAddress, eq(emailCodes.codeHash, stored.codeHash));
    await db
      .update(emailCodes)
      .set({ attemptCount: sql`${emailCodes.attemptCount} - 1` })
      .where(isSameCode);
    return {
      email,
      consumeCredential: async (transaction) => {
        const { rowCount } = await transaction.delete(emailCodes).where(isSameCode);
        if (rowCount === 0) throw new ApiError('CODE_EXPIRED', 'code was already used');
      },
      discardCredential: async () => {
        await db.delete(emailCodes).where(hasAddress);
        await this.rateLimiter.resetCount(ADDRESS_LIMIT, email);
      },
    };
  }

  private hashEmail(email: string): string {
    return hashWithSecret(email, this.config.settings.JWT_SECRET);
  }
}
