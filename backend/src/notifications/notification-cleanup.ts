import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Database } from '../db/database.ts';
import { DAY_MS } from '../domain/local-date.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import {
  deleteMemberNotifications,
  deleteNotificationsBefore,
} from './notifications.repository.ts';

const RETENTION_MS = 3 * DAY_MS;

@Injectable()
export class NotificationCleanup implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly hooks: MembershipHooks,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerCronJob('purge_notifications', '17 * * * *', () =>
      deleteNotificationsBefore(this.database.db, new Date(Date.now() - RETENTION_MS)),
    );
    this.hooks.registerHook('memberLeft', (write, userId) =>
      deleteMemberNotifications(write.db, write.space.id, userId),
    );
  }
}
