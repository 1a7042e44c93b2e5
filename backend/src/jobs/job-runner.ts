import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import {
  parseCronItems,
  run,
  runOnce,
  type CronItem,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';

import { Database } from '../db/database.ts';
import { jobLogger } from './job-logger.ts';
import type { JobType } from './job-queue.ts';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 5000;
/** Without batching, a database error while a job's result is stored is an unhandled rejection. */
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Runs background jobs. Features register their handlers in `onModuleInit`. */
@Injectable()
export class JobRunner implements BeforeApplicationShutdown {
  private readonly handlers: Record<string, (payload: unknown) => Promise<void>> = {};
  private readonly cronItems: CronItem[] = [];
  private runner?: Runner;
  private isShuttingDown = false;

  constructor(private readonly database: Database) {}

  /** A handler that throws is retried with backoff, so it must be safe to run twice. */
  registerJob<Payload>(
    type: JobType<Payload>,
    handleJob: (payload: Payload) => Promise<void>,
  ): void {
    this.addHandler(type.name, (payload) => handleJob(type.payloadSchema.parse(payload)));
  }

  /** Runs `handleJob` on one server at each match of `crontab`, in UTC. */
  registerCronJob(name: string, crontab: string, handleJob: () => Promise<void>): void {
    this.addHandler(name, handleJob);
    this.cronItems.push({ task: name, match: crontab });
  }

  async startWorkers(): Promise<void> {
    const parsedCronItems = parseCronItems(this.cronItems);
    const options = { concurrency: CONCURRENCY, parsedCronItems, preset: BATCHING_PRESET };
    this.runner = await run({ ...this.getOptions(), ...options });
    // The runner stops by itself when it cannot store a job's result.
    const restartWorkers = () => this.scheduleRestart();
    this.runner.promise.then(restartWorkers, restartWorkers);
  }

  /** Runs every queued job that is due, then returns. */
  async runDueJobs(): Promise<void> {
    await runOnce(this.getOptions());
  }

  async runCronJob(name: string): Promise<void> {
    const handleJob = this.handlers[name];
    if (!handleJob) throw new Error(`No job is registered with name ${name}`);
    await handleJob({});
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    await this.runner?.stop();
  }

  private scheduleRestart(): void {
    this.runner = undefined;
    setTimeout(() => {
      if (!this.isShuttingDown) this.startWorkers().catch(() => this.scheduleRestart());
    }, RESTART_DELAY_MS).unref();
  }

  private addHandler(name: string, handleJob: (payload: unknown) => Promise<void>): void {
    // The worker logs and stores the error, and a DrizzleQueryError holds the query's parameters.
    this.handlers[name] = (payload) =>
      handleJob(payload).catch((error: unknown) => {
        throw error instanceof DrizzleQueryError ? error.cause : error;
      });
  }

  private getOptions(): RunnerOptions {
    return {
      pgPool: this.database.pool,
      taskList: this.handlers,
      logger: jobLogger,
      noHandleSignals: true,
      useNodeTime: true,
    };
  }
}
