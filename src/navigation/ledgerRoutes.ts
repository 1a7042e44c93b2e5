import type { ScreenDefinitions } from './screenDefinition';

export type LedgerRoutes = Record<never, never>;

export const LEDGER_SCREENS: ScreenDefinitions<LedgerRoutes> = {};
