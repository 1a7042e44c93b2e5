import { migrateDatabase } from '../db/migrations.ts';
import { runProgram, StartupError } from '../errors/startup-error.ts';

await runProgram(async () => {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new StartupError('DATABASE_URL must be set to a PostgreSQL address');
  await migrateDatabase(databaseUrl);
  console.log('The database is up to date');
});
