import { and, eq, gt, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions.ts';
import { reports, type ReportRow } from '../db/schema/safety.ts';
import type { ReportTargetType } from '../domain/safety.ts';
import { releaseMedia } from '../media/media-references.ts';
import { listAdminIds } from '../spaces/memberships.repository.ts';
import type { MemberWrite, SpaceWrite } from '../sync/space-write.ts';
import { enqueueReportMail } from './report-mailer.ts';

const NO_CONTENT = { messageBody: null, messageMedia: null };

function updateReports(write: SpaceWrite, condition: SQL | undefined, values: Partial<ReportRow>) {
  return write.db
    .update(reports)
    .set(values)
    .where(and(eq(reports.spaceId, write.space.id), condition))
    .returning();
}

export function listOpenReports(write: SpaceWrite): Promise<ReportRow[]> {
  return write.db
    .select()
    .from(reports)
    .where(and(eq(reports.spaceId, write.space.id), eq(reports.status, 'open')));
}

export function countReportsSince(write: MemberWrite, since: Date): Promise<number> {
  const isRecent = and(eq(reports.reporterId, write.member.userId), gt(reports.createdAt, since));
  return write.db.$count(reports, isRecent);
}

/**
 * Publishes an open report to the admins other than the reported person. A problem with the app,
 * or a report that no such admin can take, is forwarded to the operator instead.
 */
export async function routeReport(write: SpaceWrite, report: ReportRow): Promise<void> {
  const audience = (await listAdminIds(write)).filter((userId) => userId !== report.reportedUserId);
  if (report.targetType !== 'problem' && audience.length > 0) {
    const record = { ...report, createdAt: report.createdAt.toISOString() };
    write.publishRecord('report', record, { audience });
  } else {
    await withdrawReports(write, eq(reports.id, report.id), 'forwarded');
    await enqueueReportMail(write, report.id);
  }
}

/** Takes the matching open reports off the admins' list, and drops their copy of the content. */
export async function withdrawReports(
  write: SpaceWrite,
  condition: SQL | undefined,
  status: 'forwarded' | 'closed',
): Promise<void> {
  const isOpenMatch = and(eq(reports.status, 'open'), condition);
  const rows = await updateReports(write, isOpenMatch, { ...NO_CONTENT, status });
  const reportIds = rows.map(({ id }) => id);
  for (const reportId of reportIds) write.deleteRecord('report', reportId);
  await releaseMedia(write, 'report', reportIds);
}

export function closeTargetReports(
  write: SpaceWrite,
  targetType: ReportTargetType,
  targetId: string,
): Promise<void> {
  const isOnTarget = and(eq(reports.targetType, targetType), eq(reports.targetId, targetId));
  return withdrawReports(write, isOnTarget, 'closed');
}

/** Erases the copies of these messages from open reports, which stay with the admins. */
export async function eraseReportedContent(write: SpaceWrite, messageIds: string[]): Promise<void> {
  const isOnMessage = and(
    eq(reports.status, 'open'),
    eq(reports.targetType, 'message'),
    isAnyOf(reports.targetId, messageIds),
  );
  for (const report of await updateReports(write, isOnMessage, NO_CONTENT)) {
    await releaseMedia(write, 'report', [report.id]);
    await routeReport(write, report);
  }
}
