import type { SqlValue } from '@src/adapters/databases';
import type { AlbumItem } from '@src/lib/api/generated';
import type { AlbumSearchTerm } from '@src/models/album/albumQuery';
import type { MonthCount } from '@src/models/album/albumRows';
import type { RecordReader } from '@src/store/recordReader';
import type { StoredRecord } from '@src/store/records';

import { DELETED_GROUP_KEY, getItemSortKey } from './indexers';

export type StoredAlbumItem = StoredRecord<'albumItem'>;

/** An item's position in the album, which still locates its neighbours once it is deleted. */
export type ItemPosition = Pick<AlbumItem, 'id' | 'takenLocal' | 'adderId'>;

type Condition = [string, ...SqlValue[]];

/** Two on each side, so that the next swipe's neighbour is already loaded. */
const NEIGHBOUR_COUNT = 2;
const IS_IN_ALBUM: Condition = ['group_key < ?', DELETED_GROUP_KEY];

function joinConditions(operator: 'and' | 'or', conditions: Condition[]): Condition {
  return [
    conditions.map(([sql]) => `(${sql})`).join(` ${operator} `),
    ...conditions.flatMap(([, ...values]) => values),
  ];
}

function createCondition(terms: AlbumSearchTerm[], ...others: Condition[]): Condition {
  const termConditions = terms.map(({ text, adderIds, datePatterns }) =>
    joinConditions('or', [
      ...datePatterns.map((pattern): Condition => ['sort_key like ?', `${pattern}%`]),
      ...adderIds.map((adderId): Condition => ['instr(sort_key, ?) > 0', adderId]),
      ['instr(search_text, ?) > 0', text],
    ]),
  );
  return joinConditions('and', [IS_IN_ALBUM, ...others, ...termConditions]);
}

/** Counts the matching items of each month, newest month first. */
export function listMonthCounts(
  reader: RecordReader,
  terms: AlbumSearchTerm[],
): Promise<MonthCount[]> {
  return reader.selectRows(
    'group_key as month, count(*) as itemCount',
    'albumItem',
    { condition: createCondition(terms) },
    'group by group_key order by group_key desc',
  );
}

export function listMonthItems(
  reader: RecordReader,
  month: string,
  terms: AlbumSearchTerm[],
): Promise<StoredAlbumItem[]> {
  return reader.listRecords('albumItem', {
    groupKeys: [month],
    condition: createCondition(terms),
    order: 'desc',
  });
}

/** Reads the items around `position`, newest first. If its item is gone, a neighbour is current. */
export async function readItemWindow(
  reader: RecordReader,
  position: ItemPosition,
  terms: AlbumSearchTerm[],
) {
  const storedItem = await reader.findRecord('albumItem', position.id);
  const item = storedItem?.deletedAt === null ? storedItem : null;
  const listNeighbours = (operator: '<' | '>') =>
    reader.listRecords('albumItem', {
      condition: createCondition(terms, [
        `(sort_key, id) ${operator} (?, ?)`,
        getItemSortKey(item ?? position),
        position.id,
      ]),
      order: operator === '<' ? 'desc' : 'asc',
      limit: NEIGHBOUR_COUNT,
    });
  const newerItems = (await listNeighbours('>')).reverse();
  const items = [...newerItems, ...(item ? [item] : []), ...(await listNeighbours('<'))];
  return { items, currentIndex: Math.min(newerItems.length, items.length - 1) };
}

/** Returns those of `checksums` that an item in the album has. */
export async function listKnownChecksums(
  reader: RecordReader,
  checksums: string[],
): Promise<string[]> {
  const isListed: Condition = [
    "data ->> 'checksum' in (select value from json_each(?))",
    JSON.stringify(checksums),
  ];
  const rows = await reader.selectRows<{ checksum: string }>(
    "data ->> 'checksum' as checksum",
    'albumItem',
    {
      condition: createCondition([], isListed),
    },
  );
  return rows.map((row) => row.checksum);
}
