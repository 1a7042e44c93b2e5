import { getMonthOfDate } from '@domain/local-date';
import type { AlbumItem } from '@src/lib/api/generated';
import type { RecordIndexers } from '@src/store/records';

/** The `groupKey` of items in Recently deleted. It sorts after every month. */
export const DELETED_GROUP_KEY = 'deleted';

/** The adder is part of the key, so that a search by date or adder need not parse the record. */
export function getItemSortKey({ takenLocal, adderId }: Pick<AlbumItem, 'takenLocal' | 'adderId'>) {
  return `${takenLocal} ${adderId}`;
}

export const ALBUM_INDEXERS: RecordIndexers = {
  albumItem: (item) =>
    item.deletedAt
      ? { groupKey: DELETED_GROUP_KEY, sortKey: item.deletedAt }
      : {
          groupKey: getMonthOfDate(item.takenLocal),
          sortKey: getItemSortKey(item),
          searchText: item.caption,
        },
};
