import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  NotificationData,
  NotificationEntry,
  NotificationLabels,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from './notifications';

const REMINDER_CATEGORY = 'reminder';
const ALARM_VIBRATION_PATTERN_MS = [0, 600, 300, 600, 300, 600];

/** Android 13 reports `denied` before it has ever asked, so `canAskAgain` decides. */
function toPermission({
  status,
  canAskAgain,
  granted,
}: Expo.NotificationPermissionsStatus): NotificationPermission {
  if (status === Expo.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function toEntry({ identifier, content }: Expo.NotificationRequest): NotificationEntry {
  return { id: identifier, data: (content.data ?? {}) as NotificationData };
}

function toResponse({
  actionIdentifier,
  notification,
}: Expo.NotificationResponse): NotificationResponse {
  const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze';
  return { ...toEntry(notification.request), action: isButton ? actionIdentifier : 'open' };
}

async function registerAndroidChannels(labels: NotificationLabels): Promise<void> {
  await Expo.setNotificationChannelAsync('reminders', {
    name: labels.reminders,
    importance: Expo.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Expo.setNotificationChannelAsync('alarms', {
    name: labels.alarms,
    importance: Expo.AndroidImportance.MAX,
    audioAttributes: { usage: Expo.AndroidAudioUsage.ALARM },
    vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
  });
  await Expo.setNotificationChannelAsync('activity', {
    name: labels.activity,
    importance: Expo.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

export const phoneNotifications: Notifications = {
  async configure(labels) {
    Expo.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === 'android') await registerAndroidChannels(labels);
    // An action that does not open the app reaches no listener once the app has been killed.
    const options = { opensAppToForeground: true };
    await Expo.setNotificationCategoryAsync(REMINDER_CATEGORY, [
      { identifier: 'done', buttonTitle: labels.done, options },
      { identifier: 'snooze', buttonTitle: labels.snooze, options },
    ]);
  },

  getPermission: async () => toPermission(await Expo.getPermissionsAsync()),

  requestPermission: async () => toPermission(await Expo.requestPermissionsAsync()),

  openSettings: () => Linking.openSettings(),

  async schedule({ id, title, body, channel, fireAtMs, data }) {
    const immediateTrigger = Platform.OS === 'android' ? { channelId: channel } : null;
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: true,
        interruptionLevel: channel === 'alarms' ? 'timeSensitive' : 'active',
        ...(channel !== 'activity' && { categoryIdentifier: REMINDER_CATEGORY }),
      },
      trigger:
        fireAtMs === null
          ? immediateTrigger
          : { type: Expo.SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId: channel },
    });
  },

  listPending: async () => (await Expo.getAllScheduledNotificationsAsync()).map(toEntry),

  listPresented: async () =>
    (await Expo.getPresentedNotificationsAsync()).map(({ request }) => toEntry(request)),

  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),

  dismiss: (id) => Expo.dismissNotificationAsync(id),

  subscribeToResponses(listener) {
    const handleResponse = (response: Expo.NotificationResponse) => {
      Expo.clearLastNotificationResponse();
      listener(toResponse(response));
    };
    const subscription = Expo.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Expo.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
