import type { SqlValue } from '@src/adapters/databases';
import { normalizeSearchText } from '@src/models/searchText';

import type { SqlReader } from './localDatabase';
import type { RecordType, StoredRecord, SyncState } from './records';

export interface RecordQuery {
  ids?: readonly string[];
  groupKeys?: readonly string[];
  /** Inclusive lower bound of `sortKey`. */
  sortFrom?: string;
  /** Exclusive upper bound of `sortKey`. */
  sortBefore?: string;
  /** Every word must occur in the record's `searchText`. */
  search?: string;
  /** A further SQL condition, such as `data ->> 'authorId' = ?`, followed by its parameters. */
  condition?: readonly [string, ...SqlValue[]];
  /** By `sortKey`, then by ID. */
  order?: 'asc' | 'desc';
  limit?: number;
}

interface RecordRow {
  data: string;
  version: number;
  syncState: SyncState;
}

function createListCondition(column: string, values: readonly string[]): [string, ...SqlValue[]] {
  // Equality lets SQLite read the index in sort order and stop at the limit.
  return values.length === 1
    ? [`${column} = ?`, ...values]
    : [`${column} in (select value from json_each(?))`, JSON.stringify(values)];
}

/** Reads one space's records, with queued writes applied. */
export class RecordReader {
  constructor(
    readonly database: SqlReader,
    readonly spaceId: string,
  ) {}

  async listRecords<Type extends RecordType>(
    type: Type,
    query: RecordQuery = {},
  ): Promise<StoredRecord<Type>[]> {
    if (query.ids?.length === 0) return [];
    const { order = 'asc', limit = -1 } = query;
    // Unary plus keeps SQLite from scanning the sort index when a filter has a better one.
    const sortKey =
      query.ids || (query.groupKeys && query.groupKeys.length !== 1) ? '+sort_key' : 'sort_key';
    const rows = await this.selectRows<RecordRow>(
      'data, version, sync_state as syncState',
      type,
      query,
      `order by ${sortKey} ${order}, id ${order} limit ${Math.trunc(limit)}`,
    );
    return rows.map(({ data, version, syncState }) =>
      Object.assign(JSON.parse(data), { version, syncState }),
    );
  }

  async findRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): Promise<StoredRecord<Type> | null> {
    const [record] = await this.listRecords(type, { ids: [id] });
    return record ?? null;
  }

  async countRecords(type: RecordType, query: RecordQuery = {}): Promise<number> {
    const [row] = await this.selectRows<{ rowCount: number }>('count(*) as rowCount', type, query);
    return row?.rowCount ?? 0;
  }

  /** Selects `columns` of the `record` table for the matching records. `suffix` may group and order. */
  selectRows<Row>(
    columns: string,
    type: RecordType,
    query: RecordQuery,
    suffix = '',
  ): Promise<Row[]> {
    const conditions: (readonly [string, ...SqlValue[]])[] = [
      ['space_id = ? and type = ? and data is not null', this.spaceId, type],
    ];
    if (query.ids) conditions.push(createListCondition('id', query.ids));
    if (query.groupKeys) conditions.push(createListCondition('group_key', query.groupKeys));
    if (query.sortFrom !== undefined) conditions.push(['sort_key >= ?', query.sortFrom]);
    if (query.sortBefore !== undefined) conditions.push(['sort_key < ?', query.sortBefore]);
    for (const word of normalizeSearchText(query.search ?? '').split(/\s+/)) {
      if (word) conditions.push(['instr(search_text, ?) > 0', word]);
    }
    if (query.condition) conditions.push(query.condition);

    const where = conditions.map(([condition]) => `(${condition})`).join(' and ');
    const parameters = conditions.flatMap(([, ...values]) => values);
    return this.database.runStatement<Row>(
      `select ${columns} from record where ${where} ${suffix}`,
      parameters,
    );
  }
}
