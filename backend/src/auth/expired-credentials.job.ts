import { Injectable, type OnModuleInit } from '@nestjs/common';
import { lt } from 'drizzle-orm';

import { Database } from '../db/database.ts';
import { emailCodes, rateLimits, sessions, usedNonces } from '../db/schema/accounts.ts';
import { JobRunner } from '../jobs/job-runner.ts';

@Injectable()
export class ExpiredCredentialsJob implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerCronJob('purge_expired_credentials', '7 * * * *', async () => {
      for (const table of [emailCodes, usedNonces, rateLimits, sessions]) {
        await this.database.db.delete(table).where(lt(table.expiresAt, new Date()));
      }
    });
  }
}
