import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Database } from '../db/database.ts';
import { toApiError } from '../errors/to-api-error.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import { postDueEntries } from './bill-posting.ts';
import { listDueBills, listSpaceIdsWithDueBills } from './bills.repository.ts';

/** Every zone's midnight falls on a quarter hour. */
const CRONTAB = '*/15 * * * *';

@Injectable()
export class BillPostingJob implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobRunner,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.jobs.registerCronJob('post_recurring_bills', CRONTAB, async () => {
      for (const spaceId of await listSpaceIdsWithDueBills(this.database.db, new Date())) {
        // A failure is logged and retried at the next run; it does not delay the other spaces.
        await this.postBillsOfSpace(spaceId).catch(toApiError);
      }
    });
  }

  private postBillsOfSpace(spaceId: string): Promise<void> {
    return this.writer.applySystemWrite(spaceId, async (write) => {
      for (const bill of await listDueBills(write)) await postDueEntries(write, bill);
    });
  }
}
