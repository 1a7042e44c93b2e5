import type { RecordIndexers } from '@src/store/records';

export const ALBUM_INDEXERS: RecordIndexers = {};
