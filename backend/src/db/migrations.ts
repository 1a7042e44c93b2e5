import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { StartupError } from '../errors/startup-error.ts';
import { jobLogger } from '../jobs/job-logger.ts';
import { withClient } from './connect-client.ts';

/** Relative to the package directory, from which npm runs every script. */
const migrationsFolder = 'migrations';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withClient(databaseUrl, (client) => migrate(drizzle(client), { migrationsFolder }));
  await runMigrations({ connectionString: databaseUrl, logger: jobLogger });
}

/** Stops the start when the database is unreachable or lacks a migration of this release. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedCount = await withClient(databaseUrl, async (client) => {
    const table = await client.query("select to_regclass('drizzle.__drizzle_migrations') as name");
    if (table.rows[0].name === null) return 0;
    return (await client.query('select id from drizzle.__drizzle_migrations')).rows.length;
  });
  const expectedCount = readMigrationFiles({ migrationsFolder }).length;
  if (appliedCount < expectedCount) {
    throw new StartupError(
      `The database has ${appliedCount} of ${expectedCount} migrations. Run \`npm run db:migrate\`.`,
    );
  }
}
