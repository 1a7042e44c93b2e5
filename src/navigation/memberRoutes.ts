import type { ScreenDefinitions } from './screenDefinition';

export type MemberRoutes = Record<never, never>;

export const MEMBER_SCREENS: ScreenDefinitions<MemberRoutes> = {};
