import { findUserIdByEmail } from '../src/accounts/users.repository.ts';
import { createServer, startServer } from '../src/create-server.ts';
import { Database } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrations.ts';
import { runProgram } from '../src/errors/startup-error.ts';
import { createDatabase } from './database-admin.ts';
import { DEMO_DOMAIN, DemoSeeder } from './demo/demo-seeder.ts';
import { createDevConfig } from './dev-config.ts';
import { DevModule } from './dev.module.ts';

await runProgram(async () => {
  const config = createDevConfig(process.env);
  await createDatabase(config.settings.DATABASE_URL);
  await migrateDatabase(config.settings.DATABASE_URL);

  const app = await createServer(DevModule.register(config), config);
  // The browser preview is served from another origin. Phones need no CORS.
  app.enableCors({ methods: '*', maxAge: 7200 });
  await app.init();
  if (!(await findUserIdByEmail(app.get(Database).db, `mei@${DEMO_DOMAIN}`))) {
    await app.get(DemoSeeder).seedFamily('en', DEMO_DOMAIN);
  }
  await startServer(app, config);
});
