import { AppState } from 'react-native';

import type { Notifications } from '@src/adapters/notifications';
import type { UserSession } from '@src/auth/userSession';
import { i18n } from '@src/i18n';
import type { StoredNotification } from '@src/lib/api/generated';
import { REMINDER_SETTING_KEYS } from '@src/store/reminders/reminderSettings';
import { readSetting } from '@src/store/settingTable';

import { notificationStateStore } from './notificationState';

/** After days offline, only this many of each chat's newest messages raise a notification. */
const MAX_NOTIFICATIONS_PER_CHAT = 3;

function isChatOnScreen(chatId: string): boolean {
  return (
    AppState.currentState !== 'background' &&
    notificationStateStore.getState().openChatId === chatId
  );
}

function shouldShowNotification(
  notification: StoredNotification,
  batch: StoredNotification[],
): boolean {
  const { chatId } = notification.data;
  if (!chatId) return true;
  const chatNotifications = batch.filter(({ data }) => data.chatId === chatId);
  return (
    !isChatOnScreen(chatId) &&
    chatNotifications.slice(-MAX_NOTIFICATIONS_PER_CHAT).includes(notification)
  );
}

async function showBatch(
  notifications: Notifications,
  session: UserSession,
  batch: StoredNotification[],
): Promise<void> {
  const hidesPreviews = await readSetting<boolean>(
    session.database,
    REMINDER_SETTING_KEYS.hidesMessagePreviews,
  );
  for (const { erasedId } of batch) {
    if (erasedId) await notifications.dismiss(erasedId);
  }
  const liveBatch = batch.filter(({ erasedId }) => erasedId === null);
  for (const { id, title, body, data } of liveBatch.filter((entry) =>
    shouldShowNotification(entry, liveBatch),
  )) {
    const text =
      data.chatId && hidesPreviews
        ? { title: i18n.t('appName'), body: i18n.t('alert.hiddenMessage', { ns: 'reminders' }) }
        : { title, body };
    await notifications.schedule({ id, ...text, data, channel: 'activity', fireAtMs: null });
  }
}

/**
 * Shows the notifications that the server holds for this device. Without the permission they stay
 * unacknowledged, so that the server sends mail where it has that fallback.
 */
export async function showStoredNotifications(
  notifications: Notifications,
  session: UserSession,
): Promise<void> {
  if ((await notifications.getPermission()) !== 'granted') return;
  for (let hasMore = true; hasMore;) {
    const page = await session.api.sendRequest('listNotifications');
    if (page.notifications.length === 0) return;
    await showBatch(notifications, session, page.notifications);
    const ids = page.notifications.map(({ id }) => id);
    await session.api.sendRequest('acknowledgeNotifications', { body: { ids } });
    hasMore = page.hasMore;
  }
}
