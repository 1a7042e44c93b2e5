import pg from 'pg';

import { StartupError } from '../errors/startup-error.ts';

/** Runs `useClient` on one connection. A failure to connect becomes a `StartupError`. */
export async function withClient<T>(
  databaseUrl: string,
  useClient: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host}${pathname}: ${message || code}\n` +
        'Start PostgreSQL, and set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
  try {
    return await useClient(client);
  } finally {
    await client.end();
  }
}
