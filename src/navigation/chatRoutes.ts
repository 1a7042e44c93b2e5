import type { ScreenDefinitions } from './screenDefinition';

export type ChatRoutes = Record<never, never>;

export const CHAT_SCREENS: ScreenDefinitions<ChatRoutes> = {};
