import { Module } from '@nestjs/common';

import { InvitationsModule } from '../invitations/invitations.module.ts';
import { ManagementLogService } from './management-log.service.ts';
import { MembersController } from './members.controller.ts';
import { MembersService } from './members.service.ts';
import { MembershipsService } from './memberships.service.ts';
import { SpacePlansService } from './space-plans.service.ts';
import { SpaceSettingsService } from './space-settings.service.ts';

@Module({
  imports: [InvitationsModule],
  controllers: [MembersController],
  providers: [
    ManagementLogService,
    MembersService,
    MembershipsService,
    SpacePlansService,
    SpaceSettingsService,
  ],
  exports: [InvitationsModule, MembershipsService, SpacePlansService],
})
export class MembersModule {}
