import type { ScreenDefinitions } from './screenDefinition';

export type AlbumRoutes = Record<never, never>;

export const ALBUM_SCREENS: ScreenDefinitions<AlbumRoutes> = {};
