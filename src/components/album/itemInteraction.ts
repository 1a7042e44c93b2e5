import type { AlbumItem } from '@src/lib/api/generated';

/** How the items of the album list respond to touch. */
export interface ItemInteraction {
  /** Null unless the user is selecting. */
  selection: ReadonlyMap<string, AlbumItem> | null;
  canSelectItem: (item: AlbumItem) => boolean;
  toggleItem: (item: AlbumItem) => void;
  openItem: (item: AlbumItem) => void;
}
