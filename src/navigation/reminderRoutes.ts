import type { ScreenDefinitions } from './screenDefinition';

export type ReminderRoutes = Record<never, never>;

export const REMINDER_SCREENS: ScreenDefinitions<ReminderRoutes> = {};
