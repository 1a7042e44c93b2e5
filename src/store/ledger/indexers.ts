import type { RecordIndexers } from '@src/store/records';

export const LEDGER_INDEXERS: RecordIndexers = {};
