import type { ScreenDefinitions } from './screenDefinition';

export type MemoRoutes = Record<never, never>;

export const MEMO_SCREENS: ScreenDefinitions<MemoRoutes> = {};
