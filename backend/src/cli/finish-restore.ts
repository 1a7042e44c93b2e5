import { ServerConfig } from '../config/server-config.ts';
import { Database } from '../db/database.ts';
import { assertDatabaseMigrated } from '../db/migrations.ts';
import { runProgram } from '../errors/startup-error.ts';
import { finishRestore } from '../sync/finish-restore.ts';
import { SpaceWriter } from '../sync/space-writer.ts';

await runProgram(async () => {
  const config = new ServerConfig(process.env);
  await assertDatabaseMigrated(config.settings.DATABASE_URL);
  const database = new Database(config);
  try {
    const spaceCount = await finishRestore(database.db, new SpaceWriter(database));
    console.log(`Reset ${spaceCount} spaces and ended every sign-in. The servers can start.`);
  } finally {
    await database.pool.end();
  }
});
