import { Injectable, type OnModuleInit } from '@nestjs/common';

import { deleteAuditEntriesBefore, listAuditEntries } from '../audit/audit.repository.ts';
import { Database } from '../db/database.ts';
import { DAY_MS } from '../domain/local-date.ts';
import type { MemberContext } from '../http/request-context.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import { assertAdmin } from '../spaces/permissions.ts';

const RETENTION_MS = 365 * DAY_MS;
const PAGE_SIZE = 50;

@Injectable()
export class ManagementLogService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerCronJob('purge_management_log', '47 3 * * *', () =>
      deleteAuditEntriesBefore(this.database.db, new Date(Date.now() - RETENTION_MS)),
    );
  }

  async listEntries(member: MemberContext, beforeId: string | undefined) {
    assertAdmin(member);
    const query = { spaceId: member.spaceId, beforeId, limit: PAGE_SIZE + 1 };
    const rows = await listAuditEntries(this.database.db, query);
    const entries = rows.slice(0, PAGE_SIZE).map(({ entry, targetName }) => ({
      ...entry,
      targetName,
      createdAt: entry.createdAt.toISOString(),
    }));
    const lastEntry = rows.length > PAGE_SIZE ? entries.at(-1) : undefined;
    return { entries, nextBeforeId: lastEntry?.id ?? null };
  }
}
