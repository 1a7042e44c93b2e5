import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { eraseItems } from '../album/album.repository.ts';
import { insertAuditEntry } from '../audit/audit.repository.ts';
import { removeMessageAsAdmin } from '../chat/message-erasure.service.ts';
import { findMessage } from '../chat/messages.repository.ts';
import { albumItems } from '../db/schema/album.ts';
import { reports, type ReportRow } from '../db/schema/safety.ts';
import { HOUR_MS } from '../domain/local-date.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import type { WriteContext } from '../http/request-context.ts';
import { attachMedia } from '../media/media-references.ts';
import { MEDIA_KINDS } from '../media/media.schemas.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { assertAdmin } from '../spaces/permissions.ts';
import { findVisibleRecord } from '../sync/changes.repository.ts';
import type { RecordOf, RecordType } from '../sync/record-types.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import {
  closeTargetReports,
  countReportsSince,
  listOpenReports,
  routeReport,
  withdrawReports,
} from './reports.repository.ts';
import type { NewReport, ReportDecision } from './safety.schemas.ts';

const MAX_REPORTS_PER_HOUR = 20;

type ReportTarget = Partial<Pick<ReportRow, 'reportedUserId' | 'messageBody' | 'messageMedia'>>;

@Injectable()
export class ReportsService implements OnModuleInit {
  constructor(
    private readonly hooks: MembershipHooks,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    for (const hookName of ['roleChanged', 'memberLeft'] as const) {
      this.hooks.registerHook(hookName, rerouteOpenReports);
    }
  }

  createReport(context: WriteContext, input: NewReport) {
    return this.writer.applyWrite(context, async (write) => {
      const hourStart = new Date(write.now.getTime() - HOUR_MS);
      if ((await countReportsSince(write, hourStart)) >= MAX_REPORTS_PER_HOUR) {
        throw new ApiError(
          'REPORT_LIMIT',
          `A user may send ${MAX_REPORTS_PER_HOUR} reports an hour`,
        );
      }
      const target = await loadTarget(write, input);
      const [report] = await write.db
        .insert(reports)
        .values({
          ...input,
          ...target,
          spaceId: context.spaceId,
          reporterId: context.userId,
          status: 'open',
        })
        .onConflictDoNothing()
        .returning();
      if (!report) throw new ApiError('ALREADY_EXISTS', `reportId ${input.id} is in use`);
      if (report.messageMedia) {
        const owner = { type: 'report', id: report.id } as const;
        await attachMedia(write, owner, report.messageMedia.id, MEDIA_KINDS);
      }
      await routeReport(write, report);
      return report.id;
    });
  }

  resolveReport(context: WriteContext, reportId: string, { decision }: ReportDecision) {
    return this.writer.applyWrite(context, async (write) => {
      assertAdmin(write.member);
      const report = await getVisibleRecord(write, 'report', reportId);
      if (decision === 'remove') await removeTarget(write, report);
      else await insertAuditEntry(write, 'reportDismissed', report.reportedUserId);
      await withdrawReports(write, eq(reports.id, reportId), 'closed');
      return reportId;
    });
  }
}

async function rerouteOpenReports(write: SpaceWrite): Promise<void> {
  for (const report of await listOpenReports(write)) await routeReport(write, report);
}

async function getVisibleRecord<Type extends RecordType>(
  write: MemberWrite,
  type: Type,
  id: string,
): Promise<RecordOf<Type>> {
  return requireFound(await findVisibleRecord(write.db, write.member, type, id), `${type} ${id}`);
}

/** A member can report only what they can see. */
async function loadTarget(write: MemberWrite, input: NewReport): Promise<ReportTarget> {
  switch (input.targetType) {
    case 'problem':
      return {};
    case 'person':
      return { reportedUserId: (await getVisibleRecord(write, 'member', input.targetId)).id };
    case 'photo': {
      const { adderId } = await getVisibleRecord(write, 'albumItem', input.targetId);
      return { reportedUserId: adderId };
    }
    case 'message': {
      const { senderId, body, media } = await getVisibleRecord(write, 'message', input.targetId);
      return { reportedUserId: senderId, messageBody: body, messageMedia: media };
    }
  }
}

async function removeTarget(write: MemberWrite, report: RecordOf<'report'>): Promise<void> {
  const { targetType, targetId, reportedUserId } = report;
  if (targetId && targetType === 'message') {
    const message = await findMessage(write.db, write.space.id, targetId);
    if (message) await removeMessageAsAdmin(write, message);
  } else if (targetId && targetType === 'photo') {
    await eraseItems(write, eq(albumItems.id, targetId));
    await closeTargetReports(write, 'photo', targetId);
    await insertAuditEntry(write, 'albumItemRemoved', reportedUserId);
  } else {
    throw new ApiError(
      'INVALID_INPUT',
      `decision remove does not apply to targetType ${targetType}`,
    );
  }
}
