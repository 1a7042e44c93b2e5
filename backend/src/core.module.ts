import { Global, Module } from '@nestjs/common';

import { Database } from './db/database.ts';
import { HealthController } from './health/health.controller.ts';
import { AbandonedJobs } from './jobs/abandoned-jobs.ts';
import { JobRunner } from './jobs/job-runner.ts';
import { RateLimiter } from './rate-limit/rate-limiter.ts';
import { MembershipHooks } from './spaces/membership-hooks.ts';
import { SpaceWriter } from './sync/space-writer.ts';

const providers = [Database, JobRunner, MembershipHooks, RateLimiter, SpaceWriter];

/** The services that every feature module may inject. */
@Global()
@Module({
  controllers: [HealthController],
  providers: [...providers, AbandonedJobs],
  exports: providers,
})
export class CoreModule {}
