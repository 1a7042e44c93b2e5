import { Body, Controller, Delete, Post } from '@nestjs/common';

import { CurrentUser, type UserContext } from '../http/request-context.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/route-decorators.ts';
import {
  joinConfirmationSchema,
  joinLookupSchema,
  joinPreviewSchema,
  type JoinConfirmation,
  type JoinLookup,
} from './invitations.schemas.ts';
import { JoinsService } from './joins.service.ts';

@Controller('joins')
export class JoinsController {
  constructor(private readonly joins: JoinsService) {}

  /** A POST, so that the token stays out of URLs and access logs. */
  @Post('preview')
  @Returns(joinPreviewSchema)
  previewJoin(
    @CurrentUser() user: UserContext,
    @Body({ schema: joinLookupSchema }) body: JoinLookup,
  ) {
    return this.joins.previewJoin(user.userId, body.key);
  }

  @Post()
  @Returns(joinPreviewSchema)
  confirmJoin(
    @CurrentUser() user: UserContext,
    @Body({ schema: joinConfirmationSchema }) body: JoinConfirmation,
  ) {
    return this.joins.confirmJoin(user.userId, body);
  }

  @Delete(':invitationId')
  @ReturnsNoContent()
  withdrawJoin(@CurrentUser() user: UserContext, @IdParam('invitationId') invitationId: string) {
    return this.joins.withdrawJoin(user.userId, invitationId);
  }
}
