import { Body, Controller, Delete, Get, Ip, Post } from '@nestjs/common';

import { Database } from '../db/database.ts';
import { CurrentUser, type UserContext } from '../http/request-context.ts';
import { Public, Returns, ReturnsNoContent } from '../http/route-decorators.ts';
import {
  emailCodeRequestSchema,
  providerListSchema,
  refreshRequestSchema,
  sessionRequestSchema,
  tokensSchema,
  type EmailCodeRequest,
  type RefreshRequest,
  type SessionRequest,
} from './auth.schemas.ts';
import { EmailCodesService } from './email-codes.service.ts';
import { IdTokensService } from './id-tokens.service.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly database: Database,
    private readonly emailCodes: EmailCodesService,
    private readonly idTokens: IdTokensService,
    private readonly sessions: SessionsService,
    private readonly signIn: SignInService,
  ) {}

  @Get('providers')
  @Public()
  @Returns(providerListSchema)
  listIdentityProviders() {
    return { providers: this.idTokens.listProviders() };
  }

  @Post('email-codes')
  @Public()
  @ReturnsNoContent()
  sendEmailCode(
    @Body({ schema: emailCodeRequestSchema }) body: EmailCodeRequest,
    @Ip() ipAddress: string,
  ) {
    return this.emailCodes.sendCode(body, ipAddress);
  }

  @Post('session')
  @Public()
  @Returns(tokensSchema)
  createSession(@Body({ schema: sessionRequestSchema }) body: SessionRequest) {
    return this.signIn.createSession(body);
  }

  @Post('refresh')
  @Public()
  @Returns(tokensSchema)
  refreshSession(@Body({ schema: refreshRequestSchema }) body: RefreshRequest) {
    return this.sessions.rotateTokens(body.refreshToken);
  }

  @Delete('session')
  @ReturnsNoContent()
  deleteSession(@CurrentUser() user: UserContext) {
    return this.sessions.endSession(this.database.db, user.sessionId);
  }
}
