import type { Page } from '@playwright/test';

import type { LocalNotification, NotificationPermission } from '@src/adapters/notifications';

/** Reads what dev/preview/previewNotifications.ts holds in place of the system's schedule. */
export function listPendingNotifications(page: Page): Promise<LocalNotification[]> {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('kinyard.preview.pendingNotifications') ?? '[]'),
  );
}

/** For `preparePage`. */
export function presetNotificationPermission(permission: NotificationPermission) {
  return (page: Page) =>
    page.addInitScript(
      (value) => localStorage.setItem('kinyard.preview.notificationPermission', value),
      permission,
    );
}
