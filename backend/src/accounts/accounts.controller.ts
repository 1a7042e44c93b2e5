import { Body, Controller, Get, Patch } from '@nestjs/common';

import { CurrentUser, type UserContext } from '../http/request-context.ts';
import { Returns } from '../http/route-decorators.ts';
import { accountChangesSchema, accountSchema, type AccountChanges } from './accounts.schemas.ts';
import { AccountsService } from './accounts.service.ts';

@Controller('account')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get()
  @Returns(accountSchema)
  getAccount(@CurrentUser() user: UserContext) {
    return this.accounts.getAccount(user.userId);
  }

  @Patch()
  @Returns(accountSchema)
  updateAccount(
    @CurrentUser() user: UserContext,
    @Body({ schema: accountChangesSchema }) body: AccountChanges,
  ) {
    return this.accounts.updateAccount(user.userId, body);
  }
}
