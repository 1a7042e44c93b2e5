import { Module } from '@nestjs/common';

import { MemoCleanup } from './memo-cleanup.ts';
import { MemoDeletionService } from './memo-deletion.service.ts';
import { MemoNotifier } from './memo-notifier.ts';
import { MemosController } from './memos.controller.ts';
import { MemosService } from './memos.service.ts';
import { OccurrencesService } from './occurrences.service.ts';
import { ReminderJobs } from './reminders/reminder-jobs.ts';
import { RemindersService } from './reminders/reminders.service.ts';

@Module({
  controllers: [MemosController],
  providers: [
    MemoCleanup,
    MemoDeletionService,
    MemoNotifier,
    MemosService,
    OccurrencesService,
    ReminderJobs,
    RemindersService,
  ],
})
export class MemosModule {}
