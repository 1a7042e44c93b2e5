import type { AlertResponse } from '@src/models/notifications/reminderSchedule';
import type { SqlReader } from '@src/store/localDatabase';
import { readSetting } from '@src/store/settingTable';

/** Keys of the `setting` table. */
export const REMINDER_SETTING_KEYS = {
  alertResponses: 'reminders.alertResponses',
  hasAskedPermission: 'reminders.hasAskedPermission',
  hidesMessagePreviews: 'reminders.hidesMessagePreviews',
  lastDeviceReport: 'reminders.lastDeviceReport',
} as const;

export async function readAlertResponses(database: SqlReader): Promise<AlertResponse[]> {
  return (await readSetting<AlertResponse[]>(database, REMINDER_SETTING_KEYS.alertResponses)) ?? [];
}
