import type { RecordIndexers } from '@src/store/records';

/** The `groupKey` of items in Recently deleted. It sorts after every month. */
export const DELETED_GROUP_KEY = 'deleted';

export const ALBUM_INDEXERS: RecordIndexers = {
  albumItem: ({ takenLocal, deletedAt, caption }) =>
    deletedAt
      ? { groupKey: DELETED_GROUP_KEY, sortKey: deletedAt }
      : { groupKey: takenLocal.slice(0, 7), sortKey: takenLocal, searchText: caption },
};
