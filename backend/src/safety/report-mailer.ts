import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { Mailer } from '../adapters/mailer.ts';
import { ServerConfig } from '../config/server-config.ts';
import { Database } from '../db/database.ts';
import { users } from '../db/schema/accounts.ts';
import { reports } from '../db/schema/safety.ts';
import { idSchema } from '../domain/fields.ts';
import { enqueueJob } from '../jobs/job-queue.ts';
import { JobRunner } from '../jobs/job-runner.ts';
import type { SpaceWrite } from '../sync/space-write.ts';

const MAIL_REPORT_JOB = {
  name: 'mail_report',
  payloadSchema: z.object({ spaceId: idSchema, reportId: idSchema }),
};

export function enqueueReportMail(write: SpaceWrite, reportId: string): Promise<void> {
  return enqueueJob(write.db, MAIL_REPORT_JOB, { spaceId: write.space.id, reportId });
}

/** Mails a forwarded report to the operator. It names content by ID, since mail cannot be recalled. */
@Injectable()
export class ReportMailer implements OnModuleInit {
  constructor(
    private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly jobs: JobRunner,
    private readonly mailer: Mailer,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(MAIL_REPORT_JOB, ({ spaceId, reportId }) =>
      this.mailReport(spaceId, reportId),
    );
  }

  private async mailReport(spaceId: string, reportId: string): Promise<void> {
    const [row] = await this.database.db
      .select({ report: reports, reporterEmail: users.email })
      .from(reports)
      .leftJoin(users, eq(users.id, reports.reporterId))
      .where(and(eq(reports.spaceId, spaceId), eq(reports.id, reportId)));
    if (!row) return;

    const { report, reporterEmail } = row;
    const fields = {
      Report: report.id,
      Space: spaceId,
      Reporter: reporterEmail,
      'Reported user': report.reportedUserId,
      Target: report.targetId,
      Reason: report.reason,
    };
    const lines = Object.entries(fields).flatMap(([name, value]) =>
      value ? [`${name}: ${value}`] : [],
    );
    const { OPERATOR_EMAIL, MAIL_FROM } = this.config.settings;
    await this.mailer.sendMail({
      to: OPERATOR_EMAIL ?? MAIL_FROM,
      subject: `Kinyard report: ${report.targetType}`,
      text: [...lines, '', report.details].join('\n'),
    });
  }
}
