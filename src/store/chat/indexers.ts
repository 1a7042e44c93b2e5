import type { RecordIndexers } from '@src/store/records';

export const CHAT_INDEXERS: RecordIndexers = {};
