import { Body, Delete, Post, Put } from '@nestjs/common';

import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { IdParam, SpaceController, WriteRoute } from '../http/route-decorators.ts';
import { BlocksService } from './blocks.service.ts';
import { ReportsService } from './reports.service.ts';
import {
  newReportSchema,
  reportDecisionSchema,
  type NewReport,
  type ReportDecision,
} from './safety.schemas.ts';

@SpaceController()
export class SafetyController {
  constructor(
    private readonly blocks: BlocksService,
    private readonly reports: ReportsService,
  ) {}

  @Put('blocks/:userId')
  @WriteRoute()
  blockUser(@CurrentMember() member: MemberContext, @IdParam('userId') userId: string) {
    return this.blocks.blockUser(member, userId);
  }

  @Delete('blocks/:userId')
  @WriteRoute()
  unblockUser(@CurrentMember() member: MemberContext, @IdParam('userId') userId: string) {
    return this.blocks.unblockUser(member, userId);
  }

  @Post('reports')
  @WriteRoute()
  createReport(
    @CurrentMember() member: MemberContext,
    @Body({ schema: newReportSchema }) body: NewReport,
  ) {
    return this.reports.createReport(member, body);
  }

  @Post('reports/:reportId/decision')
  @WriteRoute()
  resolveReport(
    @CurrentMember() member: MemberContext,
    @IdParam('reportId') reportId: string,
    @Body({ schema: reportDecisionSchema }) body: ReportDecision,
  ) {
    return this.reports.resolveReport(member, reportId, body);
  }
}
