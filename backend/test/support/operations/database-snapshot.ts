import type pg from 'pg';

/** Refusals write to these by design: they count attempts, and a stale token ends its sign-in. */
const CREDENTIAL_TABLES = ['email_code', 'rate_limit', 'session'];

/** A copy of every table's rows, so that one fixture serves many destructive requests. */
export class DatabaseSnapshot {
  private constructor(
    private readonly pool: pg.Pool,
    private readonly tables: string[],
  ) {}

  static async createSnapshot(pool: pg.Pool): Promise<DatabaseSnapshot> {
    const { rows } = await pool.query<{ name: string }>(
      "select tablename as name from pg_tables where schemaname = 'public'",
    );
    const tables = rows.map(({ name }) => name);
    const copies = tables.map((name) => `create table snapshot."${name}" as table "${name}"`);
    await pool.query(['create schema snapshot', ...copies].join(';'));
    return new DatabaseSnapshot(pool, tables);
  }

  /** Foreign keys are checked at the end of a statement, so one statement needs no table order. */
  async restoreRows(): Promise<void> {
    const combineStatements = (formatStatement: (table: string) => string) =>
      `with ${this.tables.map((table, index) => `t${index} as (${formatStatement(`"${table}"`)})`).join()} select`;
    await this.pool.query({
      name: 'delete_rows',
      text: combineStatements((table) => `delete from ${table}`),
    });
    await this.pool.query({
      name: 'copy_rows',
      text: combineStatements((table) => `insert into ${table} table snapshot.${table}`),
    });
  }

  /** Lists the tables that differ from the snapshot, in the rows that contain `rowText`. */
  async listChangedTables(rowText = ''): Promise<string[]> {
    const selectChecksum = (table: string) =>
      `(select sum(hashtextextended(t::text, 0)) from ${table} t where strpos(t::text, $1) > 0)`;
    const text = this.tables
      .filter((name) => !CREDENTIAL_TABLES.includes(name))
      .map(
        (name) =>
          `select '${name}' as name where ${selectChecksum(`"${name}"`)} is distinct from ${selectChecksum(`snapshot."${name}"`)}`,
      )
      .join(' union all ');
    const { rows } = await this.pool.query<{ name: string }>({
      name: 'list_changed_tables',
      text,
      values: [rowText],
    });
    return rows.map(({ name }) => name);
  }
}
