import { DAY_MS } from '@domain/local-date';
import type { UserSession } from '@src/auth/userSession';
import type { DeviceReport } from '@src/lib/api/generated';
import { REMINDER_SETTING_KEYS } from '@src/store/reminders/reminderSettings';
import { readSetting, writeSetting } from '@src/store/settingTable';

/** Tells the server which reminders this phone holds. An unchanged report is sent once a day. */
export async function sendDeviceReport(
  { api, database }: UserSession,
  report: DeviceReport,
): Promise<void> {
  const fingerprint = JSON.stringify([Math.floor(Date.now() / DAY_MS), report]);
  if (fingerprint === (await readSetting(database, REMINDER_SETTING_KEYS.lastDeviceReport))) return;
  await api.sendRequest('reportDevice', { body: report });
  await writeSetting(database, REMINDER_SETTING_KEYS.lastDeviceReport, fingerprint);
}

/** The server keeps reports by sign-in, while the local database can outlive one. */
export function clearDeviceReport({ database }: UserSession): Promise<void> {
  return writeSetting(database, REMINDER_SETTING_KEYS.lastDeviceReport, null);
}
