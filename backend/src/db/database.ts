import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { ServerConfig } from '../config/server-config.ts';

/** The connection pool or an open transaction. Repository functions take either. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly db: Executor;
  private readonly executorsByClient = new WeakMap<pg.PoolClient, Executor>();

  constructor(config: ServerConfig) {
    const logger = new Logger(Database.name);
    const logConnectionError = (error: Error) => logger.warn(`Connection lost: ${error.message}`);
    this.pool = new pg.Pool({
      connectionString: config.settings.DATABASE_URL,
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // Without both listeners, a dropped connection (idle or checked out) ends the process.
    this.pool.on('error', logConnectionError);
    this.pool.on('connect', (client) => client.on('error', logConnectionError));
    this.db = drizzle(this.pool, DRIZZLE_OPTIONS);
  }

  /** Use this in place of `db.transaction`, which never releases a connection whose `begin` fails. */
  async runTransaction<T>(runStatements: (db: Executor) => Promise<T>): Promise<T> {
    const client = await this.pool.connect();
    try {
      const executor = this.executorsByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      this.executorsByClient.set(client, executor);
      // The connection's own executor is passed on, since prepared queries are cached by executor.
      return await executor.transaction(() => runStatements(executor));
    } finally {
      client.release();
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}

/** Returns the row of a statement that always yields one, such as `INSERT … RETURNING`. */
export function getSingleRow<T>(rows: T[]): T {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row, received 0');
  return row;
}
