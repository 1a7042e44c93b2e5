import { ReminderSettingsScreen } from '@src/screens/reminders/ReminderSettingsScreen';

import type { ScreenDefinitions } from './screenDefinition';

export type ReminderRoutes = { ReminderSettings: undefined };

export const REMINDER_SCREENS: ScreenDefinitions<ReminderRoutes> = {
  ReminderSettings: { getComponent: () => ReminderSettingsScreen, isAccountLevel: true },
};
