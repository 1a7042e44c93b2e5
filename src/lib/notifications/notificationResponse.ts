import type { NotificationResponse, Notifications } from '@src/adapters/notifications';
import type { UserSession } from '@src/auth/userSession';
import { buildActionMutation } from '@src/lib/memos/memoMutations';
import { addAlertResponse } from '@src/models/notifications/reminderSchedule';
import { readAlertResponses, REMINDER_SETTING_KEYS } from '@src/store/reminders/reminderSettings';
import { writeSetting } from '@src/store/settingTable';

import { isReminderAlert } from './alertContent';
import { openNotificationTarget, readNotifiedOccurrence } from './notificationTarget';

async function applyAlertResponse(
  session: UserSession,
  spaceId: string,
  { data, action }: NotificationResponse,
): Promise<void> {
  const { database, sync, userId } = session;
  const occurrence = await readNotifiedOccurrence(database, data);
  if (occurrence?.status !== 'open') return;
  if (action === 'done') {
    await sync.outbox.enqueueMutations(spaceId, [
      buildActionMutation(occurrence, 'complete', userId),
    ]);
    return;
  }
  const responses = addAlertResponse(await readAlertResponses(database), {
    spaceId,
    memoId: occurrence.memo.id,
    occurrenceDate: occurrence.occurrenceDate,
    respondedAtMs: Date.now(),
    isSnoozed: action === 'snooze',
  });
  await writeSetting(database, REMINDER_SETTING_KEYS.alertResponses, responses);
}

/** Applies Done or Snooze, and opens what the notification is about, where the result shows. */
export async function handleNotificationResponse(
  notifications: Notifications,
  session: UserSession,
  response: NotificationResponse,
): Promise<void> {
  const { spaceId } = response.data;
  if (!spaceId) return;
  if (isReminderAlert(response)) await applyAlertResponse(session, spaceId, response);
  openNotificationTarget(spaceId, response.data);
  // Android leaves a notification up after one of its buttons is pressed.
  await notifications.dismiss(response.id);
}
