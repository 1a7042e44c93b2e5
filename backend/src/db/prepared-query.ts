import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';

import type { Executor } from './database.ts';

interface PreparedQuery<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/**
 * Returns a function that runs a query with values for its placeholders. The query is built and
 * planned once per connection, which otherwise costs several times what running it does.
 */
export function prepareQuery<Result>(
  name: string,
  buildQuery: (db: Executor) => { prepare(name: string): PreparedQuery<Result> },
) {
  const queriesByExecutor = new WeakMap<Executor, PreparedQuery<Result>>();
  return (db: Executor, values: object): Promise<Result> => {
    const query = queriesByExecutor.get(db) ?? buildQuery(db).prepare(name);
    queriesByExecutor.set(db, query);
    return query.execute({ ...values });
  };
}

/** The `values` of a prepared insert that takes a whole row. Drizzle's encoders fail on null. */
export function createRowPlaceholders<RowTable extends Table>(table: RowTable) {
  const entries = Object.entries(getTableColumns(table)).map(([key, column]) => {
    const encoder = {
      mapToDriverValue: (value: unknown) =>
        value === null ? null : column.mapToDriverValue(value),
    };
    return [key, sql`${sql.param(sql.placeholder(key), encoder)}`];
  });
  return Object.fromEntries(entries) as Record<keyof RowTable['$inferSelect'], SQL>;
}
