import { createStore } from 'zustand';

import type { NotificationPermission, Notifications } from '@src/adapters/notifications';
import { Emitter } from '@src/lib/async/emitter';

export interface NotificationState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** The occurrences in this phone's schedule. They ring only with the permission. */
  scheduledOccurrenceIds: ReadonlySet<string>;
  /** The chat on screen, whose messages raise no notification. */
  openChatId: string | null;
}

export const notificationStateStore = createStore<NotificationState>(() => ({
  permission: null,
  scheduledOccurrenceIds: new Set(),
  openChatId: null,
}));

/** Emit when the permission or the device's zone may have changed. */
export const onDeviceSettingsChanged = new Emitter();

/** Shows the system's prompt, where the system still allows that. */
export async function requestNotificationPermission(
  notifications: Notifications,
): Promise<NotificationPermission> {
  const permission = await notifications.requestPermission();
  notificationStateStore.setState({ permission });
  onDeviceSettingsChanged.emit();
  return permission;
}
