import type { LocalDatabase, SqlReader } from './localDatabase';

/** Reads a small JSON value that belongs to the signed-in user, such as a draft. */
export async function readSetting<Value>(database: SqlReader, key: string): Promise<Value | null> {
  const [row] = await database.runStatement<{ value: string }>(
    'select value from setting where key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export function writeSetting(database: LocalDatabase, key: string, value: unknown): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const changedRows = await transaction.runStatement(
      `insert into setting values (?, ?) on conflict do update set value = excluded.value
       where value != excluded.value returning key`,
      [key, JSON.stringify(value)],
    );
    if (changedRows.length > 0) transaction.markChanged(null, 'setting');
  });
}
