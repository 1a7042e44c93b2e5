import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { MediaReference } from '@src/lib/media/mediaSource';
import type { AlbumSearchTerm } from '@src/models/album/albumQuery';
import { AlbumItemEditorScreen } from '@src/screens/album/AlbumItemEditorScreen';
import { AlbumViewerScreen } from '@src/screens/album/AlbumViewerScreen';
import { RecentlyDeletedScreen } from '@src/screens/album/RecentlyDeletedScreen';
import { StorageScreen } from '@src/screens/album/StorageScreen';
import { MediaViewerScreen } from '@src/screens/media/MediaViewerScreen';
import type { ItemPosition, StoredAlbumItem } from '@src/store/album/albumQueries';

import { EDITOR_OPTIONS, type ScreenDefinitions } from './screenDefinition';

export type AlbumRoutes = {
  AlbumViewer: { position: ItemPosition; terms: AlbumSearchTerm[] };
  /** The item as the user saw it, which is the base of the edit. */
  AlbumItemEditor: { item: StoredAlbumItem };
  RecentlyDeleted: undefined;
  Storage: undefined;
  MediaViewer: { media: MediaReference; title?: string; subtitle?: string };
};

/** Transparent, so that dragging a photo down reveals the screen below. */
const VIEWER_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export const ALBUM_SCREENS: ScreenDefinitions<AlbumRoutes> = {
  AlbumViewer: { getComponent: () => AlbumViewerScreen, options: VIEWER_OPTIONS },
  AlbumItemEditor: { getComponent: () => AlbumItemEditorScreen, options: EDITOR_OPTIONS },
  RecentlyDeleted: { getComponent: () => RecentlyDeletedScreen },
  Storage: { getComponent: () => StorageScreen },
  MediaViewer: { getComponent: () => MediaViewerScreen, options: VIEWER_OPTIONS },
};
