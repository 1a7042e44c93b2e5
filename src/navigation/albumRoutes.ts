import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { MediaReference } from '@src/lib/media/mediaSource';
import { MediaViewerScreen } from '@src/screens/media/MediaViewerScreen';

import type { ScreenDefinitions } from './screenDefinition';

export type AlbumRoutes = {
  MediaViewer: { media: MediaReference; title?: string; subtitle?: string };
};

/** Transparent, so that dragging a photo down reveals the screen below. */
const VIEWER_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export const ALBUM_SCREENS: ScreenDefinitions<AlbumRoutes> = {
  MediaViewer: { getComponent: () => MediaViewerScreen, options: VIEWER_OPTIONS },
};
