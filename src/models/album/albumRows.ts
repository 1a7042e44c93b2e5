export type AlbumLayout = 'grid' | 'timeline';

export interface MonthCount {
  /** `YYYY-MM`. */
  month: string;
  itemCount: number;
}

/**
 * A row of the album list. It names a slice of its month's items, so the whole list is laid out
 * from the counts alone and only the months on screen are loaded.
 */
export interface AlbumRow {
  /** `feature` is one large tile beside two small ones; `entry` is one card of the timeline. */
  type: 'heading' | 'feature' | 'tiles' | 'entry';
  month: string;
  offset: number;
}

export const COLUMN_COUNT = 3;

/** Every fifth grid row is a feature row, starting with a month's first. */
const FEATURE_INTERVAL = 5 * COLUMN_COUNT;

function getGridRowType(offset: number, itemCount: number): AlbumRow['type'] {
  const isFullRow = offset + COLUMN_COUNT <= itemCount;
  return isFullRow && offset % FEATURE_INTERVAL === 0 ? 'feature' : 'tiles';
}

export function listAlbumRows(months: MonthCount[], layout: AlbumLayout): AlbumRow[] {
  const rows: AlbumRow[] = [];
  const itemsPerRow = layout === 'grid' ? COLUMN_COUNT : 1;
  for (const { month, itemCount } of months) {
    rows.push({ type: 'heading', month, offset: 0 });
    for (let offset = 0; offset < itemCount; offset += itemsPerRow) {
      const type = layout === 'grid' ? getGridRowType(offset, itemCount) : 'entry';
      rows.push({ type, month, offset });
    }
  }
  return rows;
}
