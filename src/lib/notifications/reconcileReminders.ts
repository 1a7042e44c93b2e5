import type { LocalNotification, Notifications } from '@src/adapters/notifications';
import type { UserSession } from '@src/auth/userSession';
import type { DeviceReport } from '@src/lib/api/generated';
import { getDeviceTimeZone } from '@src/lib/deviceTimeZone';
import {
  buildReminderSchedule,
  listWindowEnds,
  type ReminderSchedule,
} from '@src/models/notifications/reminderSchedule';
import { RecordReader } from '@src/store/recordReader';
import { readReminderSource } from '@src/store/reminders/reminderQueries';
import { readAlertResponses } from '@src/store/reminders/reminderSettings';
import { listSpaceStates } from '@src/store/spaceStateTable';

import { buildAlertNotification, isReminderAlert } from './alertContent';
import { notificationStateStore } from './notificationState';
import { readNotifiedOccurrence } from './notificationTarget';

async function readSchedule(
  { database, userId }: UserSession,
  spaceIds: string[],
  zone: string,
): Promise<ReminderSchedule> {
  const nowMs = Date.now();
  const responses = await readAlertResponses(database);
  let schedule: ReminderSchedule = { alerts: [], coveredUntilMs: nowMs };
  for (const windowEndMs of listWindowEnds(nowMs)) {
    const window = { nowMs, windowEndMs, responses };
    const spaces = await Promise.all(
      spaceIds.map((spaceId) =>
        readReminderSource(new RecordReader(database, spaceId), { ...window, userId }),
      ),
    );
    schedule = buildReminderSchedule({ ...window, spaces, recipient: { userId, zone } });
    if (schedule.coveredUntilMs < windowEndMs) break;
  }
  return schedule;
}

/** Cancels first, so that the system's limit is never exceeded. A past alert is kept, never added. */
async function updatePendingNotifications(
  notifications: Notifications,
  expected: LocalNotification[],
  isFirstRun: boolean,
): Promise<void> {
  const expectedFingerprints = new Map(expected.map(({ id, data }) => [id, data.fingerprint]));
  const currentIds = new Set<string>();
  for (const { id, data } of (await notifications.listPending()).filter(isReminderAlert)) {
    if (expectedFingerprints.get(id) === data.fingerprint) currentIds.add(id);
    else await notifications.cancel(id);
  }
  for (const notification of expected) {
    const isInFuture = (notification.fireAtMs ?? 0) > Date.now();
    // Android drops the alarms of a force-stopped app, yet still lists them as pending.
    const isSet = currentIds.has(notification.id) && !isFirstRun;
    if (isInFuture && !isSet) await notifications.schedule(notification);
  }
}

/** Takes down the reminders of occurrences that are no longer open, and a lost space's content. */
async function dismissObsoleteNotifications(
  notifications: Notifications,
  { database }: UserSession,
  spaceIds: string[],
): Promise<void> {
  for (const entry of await notifications.listPresented()) {
    const { spaceId = '', chatId, occurrenceDate } = entry.data;
    const isObsolete = isReminderAlert(entry)
      ? (await readNotifiedOccurrence(database, entry.data))?.status !== 'open'
      : Boolean(chatId ?? occurrenceDate) && !spaceIds.includes(spaceId);
    if (isObsolete) await notifications.dismiss(entry.id);
  }
}

/** Makes the system's pending notifications match the local records, and describes the result. */
export async function reconcileReminders(
  notifications: Notifications,
  session: UserSession,
  { isFirstRun }: { isFirstRun: boolean },
): Promise<DeviceReport> {
  // Read before the records, so that a report never claims a version that the schedule lacks.
  const spaceStates = await listSpaceStates(session.database);
  const zone = getDeviceTimeZone();
  const spaceIds = spaceStates.map(({ spaceId }) => spaceId);
  const { alerts, coveredUntilMs } = await readSchedule(session, spaceIds, zone);
  const permission = await notifications.getPermission();
  const allowsNotifications = permission === 'granted';

  await updatePendingNotifications(
    notifications,
    allowsNotifications ? alerts.map((alert) => buildAlertNotification(alert, zone)) : [],
    isFirstRun,
  );
  await dismissObsoleteNotifications(notifications, session, spaceIds);
  notificationStateStore.setState({
    permission,
    scheduledOccurrenceIds: new Set(alerts.map(({ occurrence }) => occurrence.id)),
  });
  return {
    allowsNotifications,
    coveredUntil: new Date(coveredUntilMs).toISOString(),
    spaces: spaceStates
      .filter(({ nextPage }) => nextPage === null)
      .map(({ spaceId, version }) => ({ spaceId, version })),
  };
}
