import { and, eq, gt, inArray } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { sessions } from '../db/schema/accounts.ts';
import {
  deviceReports,
  notificationSettings,
  type DeviceReportRow,
} from '../db/schema/notifications.ts';
import type { UserContext } from '../http/request-context.ts';
import type { DeviceReport, NotificationSettings } from './notifications.schemas.ts';

export async function saveDeviceReport(
  db: Executor,
  { userId, sessionId }: UserContext,
  report: DeviceReport,
): Promise<void> {
  const values = {
    allowsNotifications: report.allowsNotifications,
    coveredUntil: new Date(report.coveredUntil),
    spaceVersions: Object.fromEntries(
      report.spaces.map(({ spaceId, version }) => [spaceId, version]),
    ),
    reportedAt: new Date(),
  };
  await db
    .insert(deviceReports)
    .values({ ...values, sessionId, userId })
    .onConflictDoUpdate({ target: deviceReports.sessionId, set: values });
}

/** The reports of the users' devices that are signed in and allow notifications. */
export async function listNotifiableDevices(
  db: Executor,
  userIds: string[],
): Promise<DeviceReportRow[]> {
  const rows = await db
    .select({ report: deviceReports })
    .from(deviceReports)
    .innerJoin(sessions, eq(sessions.id, deviceReports.sessionId))
    .where(
      and(
        inArray(deviceReports.userId, userIds),
        eq(deviceReports.allowsNotifications, true),
        gt(sessions.expiresAt, new Date()),
      ),
    );
  return rows.map(({ report }) => report);
}

export async function getNotificationSettings(
  db: Executor,
  userId: string,
): Promise<NotificationSettings> {
  const [settings] = await db
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
  return settings ?? { isEmailFallbackEnabled: true };
}

export async function saveNotificationSettings(
  db: Executor,
  userId: string,
  settings: NotificationSettings,
): Promise<void> {
  await db
    .insert(notificationSettings)
    .values({ ...settings, userId })
    .onConflictDoUpdate({ target: notificationSettings.userId, set: settings });
}
