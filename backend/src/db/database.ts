import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { ServerConfig } from '../config/server-config.ts';

/** The connection pool or an open transaction. Repository functions take either. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly db: Executor;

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
    this.db = drizzle(this.pool, { casing: 'snake_case' });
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
