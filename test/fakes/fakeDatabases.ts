import initSqlJs, { type Database } from 'sql.js';

import type { Databases, SqlConnection, SqlValue } from '@src/adapters/databases';

const sqlJs = initSqlJs();

/** Real SQLite in memory. A database keeps its content when it is closed and opened again. */
export class FakeDatabases implements Databases {
  readonly databasesByName = new Map<string, Database>();

  async openDatabase(name: string): Promise<SqlConnection> {
    const database = this.databasesByName.get(name) ?? new (await sqlJs).Database();
    this.databasesByName.set(name, database);
    return {
      execAsync: async (statements) => void database.exec(statements),
      async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
        const statement = database.prepare(source, parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        statement.free();
        return rows;
      },
      closeAsync: async () => {},
    };
  }

  async deleteDatabase(name: string): Promise<void> {
    this.databasesByName.get(name)?.close();
    this.databasesByName.delete(name);
  }
}
