import type { DeviceReportRow } from '../../db/schema/notifications.ts';
import { DAY_MS } from '../../domain/local-date.ts';
import type { Reminder } from '../../domain/memos/memo-reminders.ts';
import type { ReminderContext } from './reminder-context.ts';

/** `unreachable`: no phone holds the reminder, and the recipient has turned email off. */
export const DELIVERY_STATUSES = ['phone', 'outdated', 'email', 'unreachable'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

const REPORT_LIFETIME_MS = 7 * DAY_MS;

function getReportedVersion({ row }: ReminderContext, device: DeviceReportRow): number {
  return device.spaceVersions[row.spaceId] ?? -1;
}

/** Whether one of the user's devices recently reported a schedule that includes `reminder`. */
export function isReminderCovered(
  context: ReminderContext,
  devices: DeviceReportRow[],
  userId: string,
  reminder: Reminder,
): boolean {
  const { occurrenceDate } = reminder.occurrence;
  // Subscribing and reopening add a reminder without changing the memo.
  const requiredVersion = Math.max(
    context.row.scheduleVersion,
    context.subscriptionRows.find((row) => row.userId === userId)?.version ?? 0,
    context.stateRows.find((row) => row.occurrenceDate === occurrenceDate)?.version ?? 0,
  );
  return devices.some(
    (device) =>
      device.userId === userId &&
      Date.now() - device.reportedAt.getTime() <= REPORT_LIFETIME_MS &&
      getReportedVersion(context, device) >= requiredVersion &&
      device.coveredUntil > new Date(reminder.fireAt),
  );
}

/** Whether the user's devices have the memo from before it last moved, and none has it since. */
export function hasOutdatedSchedule(
  context: ReminderContext,
  devices: DeviceReportRow[],
  userId: string,
): boolean {
  const newestVersion = Math.max(
    ...devices
      .filter((device) => device.userId === userId)
      .map((device) => getReportedVersion(context, device)),
  );
  return newestVersion >= context.row.createdVersion && newestVersion < context.row.movedVersion;
}
