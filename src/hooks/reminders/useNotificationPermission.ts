import { useStore } from 'zustand';

import { useAdapters } from '@src/adapters/AdaptersContext';
import {
  notificationStateStore,
  onDeviceSettingsChanged,
  requestNotificationPermission,
} from '@src/lib/notifications/notificationState';

/**
 * Returns whether this phone may notify (null until known), and the function that leads the user to
 * allowing it. The scheduler itself asks at the first reminder.
 */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const permission = useStore(notificationStateStore, (state) => state.permission);

  async function enableNotifications(): Promise<void> {
    if (permission === 'denied') {
      await notifications.openSettings();
      onDeviceSettingsChanged.emit();
    } else {
      await requestNotificationPermission(notifications);
    }
  }
  return { permission, enableNotifications };
}
