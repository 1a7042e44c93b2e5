import { Injectable } from '@nestjs/common';

import {
  findUserIdByEmail,
  findUserIdByIdentity,
  insertUser,
  linkIdentity,
  type NewUser,
} from '../accounts/users.repository.ts';
import { Database } from '../db/database.ts';
import { isOldEnough, isPlausibleBirthYear, MINIMUM_AGE } from '../domain/accounts.ts';
import { parseDateParts } from '../domain/local-date.ts';
import { getLocalDate } from '../domain/time-zone.ts';
import { ApiError } from '../errors/api-error.ts';
import type { SessionRequest, Tokens } from './auth.schemas.ts';
import type { Credential } from './credential.ts';
import { EmailCodesService } from './email-codes.service.ts';
import { IdTokensService } from './id-tokens.service.ts';
import { SessionsService } from './sessions.service.ts';

/** The year on the person's own calendar, which differs from UTC's around New Year. */
function getCurrentYear(timeZone: string): number {
  return parseDateParts(getLocalDate(new Date(), timeZone)).year;
}

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly emailCodes: EmailCodesService,
    private readonly idTokens: IdTokensService,
    private readonly sessions: SessionsService,
  ) {}

  /** Signs in, or signs up when the identity is unknown. Every provider passes the same age check. */
  async createSession(request: SessionRequest): Promise<Tokens> {
    const credential =
      request.provider === 'email'
        ? await this.emailCodes.verifyCode(request.email, request.code)
        : await this.idTokens.verifyIdToken(request.provider, request.idToken, request.nonce);
    const account =
      (await this.findUserId(credential)) ?? (await this.checkSignUp(credential, request));

    return this.database.runTransaction(async (db) => {
      await credential.consumeCredential(db);
      const userId = typeof account === 'string' ? account : (await insertUser(db, account)).id;
      if (credential.identity) await linkIdentity(db, userId, credential.identity);
      return this.sessions.startSession(db, userId);
    });
  }

  private async findUserId({ identity, email }: Credential): Promise<string | undefined> {
    const { db } = this.database;
    const linkedUserId = identity && (await findUserIdByIdentity(db, identity));
    return linkedUserId ?? (email ? findUserIdByEmail(db, email) : undefined);
  }

  private async checkSignUp(credential: Credential, request: SessionRequest): Promise<NewUser> {
    const { email } = credential;
    const { displayName, birthYear, hasHadBirthdayThisYear, language, timeZone } = request;
    if (!email) throw new ApiError('INVALID_ID_TOKEN', 'idToken holds no verified email address');
    if (displayName === undefined || birthYear === undefined) {
      throw new ApiError(
        'SIGN_UP_REQUIRED',
        'The identity has no account; send displayName and birthYear',
      );
    }

    const currentYear = getCurrentYear(timeZone);
    if (!isPlausibleBirthYear(birthYear, currentYear)) {
      throw new ApiError(
        'INVALID_BIRTH_YEAR',
        `birthYear ${birthYear} is not possible in ${currentYear}`,
      );
    }
    if (!isOldEnough(birthYear, currentYear, hasHadBirthdayThisYear)) {
      await credential.discardCredential?.();
      throw new ApiError('UNDER_AGE', `birthYear gives an age under ${MINIMUM_AGE}`);
    }
    return { email, displayName, birthYear, language, timeZone };
  }
}
