import type { SqlConnection, SqlValue } from '@src/adapters/databases';
import { Emitter } from '@src/lib/async/emitter';

import { MIGRATIONS } from './migrations';
import type { RecordType } from './records';

export interface SqlReader {
  runStatement<Row = never>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** What a query can depend on: a record type, or one of the other tables. */
export type Topic = RecordType | 'outbox' | 'spaceState' | 'setting';

export interface StoreChange {
  /** Null for a change outside any space. */
  spaceId: string | null;
  topic: Topic;
}

export interface Transaction extends SqlReader {
  /** Announces a change to `onChange` once the transaction commits. */
  markChanged(spaceId: string | null, topic: Topic): void;
}

/**
 * One user's SQLite database. Statements and transactions run one at a time, because a connection
 * has a single transaction state that concurrent statements would otherwise join.
 */
export class LocalDatabase implements SqlReader {
  readonly onChange = new Emitter<StoreChange[]>();
  private queueTail: Promise<unknown> = Promise.resolve();
  private closing?: Promise<void>;

  private constructor(private readonly connection: SqlConnection) {}

  static async openDatabase(
    connection: SqlConnection,
    migrations = MIGRATIONS,
  ): Promise<LocalDatabase> {
    // secure_delete overwrites freed pages, so that recalled text does not remain in the file.
    // recursive_triggers makes `insert or replace` fire delete triggers.
    // A first-load page changes index pages all over the file, more than the default 2 MB cache holds.
    await connection.execAsync(
      `pragma journal_mode = wal; pragma secure_delete = on; pragma recursive_triggers = on;
       pragma cache_size = -16000; pragma temp_store = memory`,
    );
    const database = new LocalDatabase(connection);
    const [row] = await database.runStatement<{ user_version: number }>('pragma user_version');
    for (const [index, migration] of migrations.entries()) {
      if (index < (row?.user_version ?? 0)) continue;
      await database.runTransaction(() =>
        connection.execAsync(`${migration}; pragma user_version = ${index + 1}`),
      );
    }
    return database;
  }

  runStatement<Row = never>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.enqueueTask(() => this.connection.getAllAsync<Row>(statement, parameters));
  }

  /** `runStatements` must use only the transaction that it is given. */
  runTransaction<Result>(
    runStatements: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueTask(async () => {
      const changes = new Map<string, StoreChange>();
      await this.connection.execAsync('begin immediate');
      let result: Result;
      try {
        result = await runStatements({
          runStatement: (statement, parameters = []) =>
            this.connection.getAllAsync(statement, parameters),
          markChanged: (spaceId, topic) => changes.set(`${spaceId}/${topic}`, { spaceId, topic }),
        });
        await this.connection.execAsync('commit');
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        await this.connection.execAsync('rollback').catch(() => undefined);
        throw error;
      }
      if (changes.size > 0) this.onChange.emit([...changes.values()]);
      return result;
    });
  }

  /** Closes once the queued statements have run. */
  closeDatabase(): Promise<void> {
    this.closing ??= this.enqueueTask(() => this.connection.closeAsync());
    return this.closing;
  }

  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    if (this.closing) return Promise.reject(new Error('The local database is closed'));
    const result = this.queueTail.then(runTask);
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}
