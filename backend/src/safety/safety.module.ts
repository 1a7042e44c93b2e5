import { Module } from '@nestjs/common';

import { BlocksService } from './blocks.service.ts';
import { ReportMailer } from './report-mailer.ts';
import { ReportsService } from './reports.service.ts';
import { SafetyController } from './safety.controller.ts';

@Module({
  controllers: [SafetyController],
  providers: [BlocksService, ReportMailer, ReportsService],
})
export class SafetyModule {}
