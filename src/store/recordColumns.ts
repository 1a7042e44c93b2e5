import { normalizeSearchText } from '@src/models/searchText';

import { ALBUM_INDEXERS } from './album/indexers';
import { CHAT_INDEXERS } from './chat/indexers';
import { LEDGER_INDEXERS } from './ledger/indexers';
import { MEMOS_INDEXERS } from './memos/indexers';
import type { RecordIndex, RecordIndexers, RecordType } from './records';
import { TREE_INDEXERS } from './tree/indexers';

const INDEXERS: RecordIndexers = {
  ...ALBUM_INDEXERS,
  ...CHAT_INDEXERS,
  ...LEDGER_INDEXERS,
  ...MEMOS_INDEXERS,
  ...TREE_INDEXERS,
};

/** Returns the values of `group_key`, `sort_key`, `search_text` and `data`. */
export function getRecordColumns(type: RecordType, record: object | null): (string | null)[] {
  if (!record) return [null, null, null, null];
  const indexRecord = INDEXERS[type] as ((record: object) => RecordIndex) | undefined;
  const { groupKey = null, sortKey = null, searchText } = indexRecord?.(record) ?? {};
  return [
    groupKey,
    sortKey,
    searchText ? normalizeSearchText(searchText) : null,
    JSON.stringify(record),
  ];
}
