import { AdaptersModule } from './adapters/adapters.module.ts';
import { AppModule } from './app.module.ts';
import { ServerConfig } from './config/server-config.ts';
import { createServer, startServer } from './create-server.ts';
import { assertDatabaseMigrated } from './db/migrations.ts';
import { runProgram } from './errors/startup-error.ts';

await runProgram(async () => {
  const config = new ServerConfig(process.env);
  await assertDatabaseMigrated(config.settings.DATABASE_URL);
  const app = await createServer(AppModule.register(AdaptersModule.register(config)), config);
  await startServer(app, config);
});
