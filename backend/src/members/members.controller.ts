import { Body, Delete, Get, Patch, Post, Put, Query } from '@nestjs/common';

import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import {
  IdParam,
  Returns,
  ReturnsNoContent,
  SpaceController,
  WriteRoute,
} from '../http/route-decorators.ts';
import { ManagementLogService } from './management-log.service.ts';
import {
  logPageSchema,
  logQuerySchema,
  roleChangeSchema,
  spaceChangesSchema,
  type LogQuery,
  type RoleChange,
  type SpaceChanges,
} from './members.schemas.ts';
import { MembersService } from './members.service.ts';
import { SpaceSettingsService } from './space-settings.service.ts';

@SpaceController()
export class MembersController {
  constructor(
    private readonly log: ManagementLogService,
    private readonly members: MembersService,
    private readonly settings: SpaceSettingsService,
  ) {}

  @Patch()
  @WriteRoute()
  updateSpace(
    @CurrentMember() member: MemberContext,
    @Body({ schema: spaceChangesSchema }) body: SpaceChanges,
  ) {
    return this.settings.updateSpace(member, body);
  }

  @Delete()
  @ReturnsNoContent()
  deleteSpace(@CurrentMember() member: MemberContext) {
    return this.members.deleteSpace(member);
  }

  @Post('invite-code')
  @WriteRoute()
  replaceInviteCode(@CurrentMember() member: MemberContext) {
    return this.settings.replaceInviteCode(member);
  }

  @Put('members/:userId/role')
  @WriteRoute()
  setMemberRole(
    @CurrentMember() member: MemberContext,
    @IdParam('userId') userId: string,
    @Body({ schema: roleChangeSchema }) body: RoleChange,
  ) {
    return this.members.setRole(member, userId, body.role);
  }

  @Delete('members/:userId')
  @WriteRoute()
  removeMember(@CurrentMember() member: MemberContext, @IdParam('userId') userId: string) {
    return this.members.removeMember(member, userId);
  }

  @Delete('membership')
  @ReturnsNoContent()
  leaveSpace(@CurrentMember() member: MemberContext) {
    return this.members.leaveSpace(member);
  }

  @Get('management-log')
  @Returns(logPageSchema)
  listLogEntries(
    @CurrentMember() member: MemberContext,
    @Query({ schema: logQuerySchema }) query: LogQuery,
  ) {
    return this.log.listEntries(member, query.beforeId);
  }
}
