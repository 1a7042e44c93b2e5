import { Module } from '@nestjs/common';

import { MembershipsService } from './memberships.service.ts';
import { SpacePlansService } from './space-plans.service.ts';

@Module({
  providers: [MembershipsService, SpacePlansService],
  exports: [MembershipsService, SpacePlansService],
})
export class MembersModule {}
