import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database, type Executor } from '../db/database.ts';
import { MINUTE_MS } from '../domain/local-date.ts';
import { JobRunner } from './job-runner.ts';

const JOB_NAME = 'unlock_abandoned_jobs';
const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** Frees the jobs of each server that has started none of its running jobs since `cutoff`. */
export async function unlockJobs(db: Executor, cutoff: Date): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_by is not null and task_identifier <> ${JOB_NAME}
      group by locked_by having max(locked_at) <= ${cutoff.toISOString()}))`);
}

/** The worker itself retries a killed server's jobs only after 4 hours, too late for a reminder. */
@Injectable()
export class AbandonedJobs implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerCronJob(JOB_NAME, '*/5 * * * *', () =>
      unlockJobs(this.database.db, new Date(Date.now() - LOCK_TIMEOUT_MS)),
    );
  }
}
