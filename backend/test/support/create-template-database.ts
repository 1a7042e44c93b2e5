import { randomUUID } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { createDatabase, dropDatabase, replaceDatabaseName } from '../../dev/database-admin.ts';
import { createDevConfig } from '../../dev/dev-config.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database on the server of DATABASE_URL, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `kinyard_template_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(createDevConfig(process.env).settings.DATABASE_URL, name);
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
