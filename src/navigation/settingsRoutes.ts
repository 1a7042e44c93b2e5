import type { ScreenDefinitions } from './screenDefinition';

export type SettingsRoutes = Record<never, never>;

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsRoutes> = {};
