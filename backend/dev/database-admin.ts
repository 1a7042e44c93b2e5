import pg from 'pg';

import { withClient } from '../src/db/connect-client.ts';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

/** Creates the database unless it exists, as a copy of `templateUrl` when that is given. */
export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  return withClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount !== 0) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    await client.query(
      `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
    );
  });
}
