import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Executor } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';

export interface JobType<Payload> {
  name: string;
  /** A payload holds IDs, never user content. */
  payloadSchema: z.ZodType<Payload>;
}

interface JobOptions {
  runAt?: Date;
  /** A second job with the same key replaces the first. */
  jobKey?: string;
}

const addJob = prepareQuery('add_job', (db) =>
  db.select({ id: sql`id` }).from(sql`
    graphile_worker.add_job(${sql.placeholder('name')}, ${sql.placeholder('payload')}::json,
      run_at := ${sql.placeholder('runAt')}::timestamptz, job_key := ${sql.placeholder('jobKey')})`),
);

/** Called with a write's transaction, the job exists only if that write commits. */
export async function enqueueJob<Payload>(
  db: Executor,
  type: JobType<Payload>,
  payload: Payload,
  { runAt = new Date(), jobKey }: JobOptions = {},
): Promise<void> {
  await addJob(db, {
    name: type.name,
    payload: JSON.stringify(payload),
    runAt,
    jobKey: jobKey ?? null,
  });
}

export async function cancelJob(db: Executor, jobKey: string): Promise<void> {
  await db.execute(sql`select from graphile_worker.remove_job(${jobKey})`);
}
