import type { RecordIndexers } from '@src/store/records';

export const MEMOS_INDEXERS: RecordIndexers = {};
