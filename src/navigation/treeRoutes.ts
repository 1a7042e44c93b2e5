import type { ScreenDefinitions } from './screenDefinition';

export type TreeRoutes = Record<never, never>;

export const TREE_SCREENS: ScreenDefinitions<TreeRoutes> = {};
