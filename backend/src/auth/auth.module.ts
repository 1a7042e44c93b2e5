import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { AccessTokens } from './access-tokens.ts';
import { AuthController } from './auth.controller.ts';
import { AuthGuard } from './auth.guard.ts';
import { EmailCodesService } from './email-codes.service.ts';
import { ExpiredCredentialsJob } from './expired-credentials.job.ts';
import { IdTokensService } from './id-tokens.service.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  controllers: [AuthController],
  providers: [
    AccessTokens,
    EmailCodesService,
    ExpiredCredentialsJob,
    IdTokensService,
    SessionsService,
    SignInService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [SessionsService],
})
export class AuthModule {}
