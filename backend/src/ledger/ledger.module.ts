import { Module } from '@nestjs/common';

import { ReceiptsModule } from '../receipts/receipts.module.ts';
import { BillPostingJob } from './bill-posting.job.ts';
import { BillsService } from './bills.service.ts';
import { EntriesService } from './entries.service.ts';
import { LedgerMembership } from './ledger-membership.ts';
import { LedgerController } from './ledger.controller.ts';
import { MonthsService } from './months.service.ts';

@Module({
  imports: [ReceiptsModule],
  controllers: [LedgerController],
  providers: [BillPostingJob, BillsService, EntriesService, LedgerMembership, MonthsService],
})
export class LedgerModule {}
