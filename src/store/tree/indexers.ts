import type { RecordIndexers } from '@src/store/records';

export const TREE_INDEXERS: RecordIndexers = {};
