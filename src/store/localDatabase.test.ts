import { FakeDatabases } from '@test/fakes/fakeDatabases';

import { LocalDatabase } from './localDatabase';
import { MIGRATIONS } from './migrations';
import { readSetting, writeSetting } from './settingTable';

async function openDatabase(databases = new FakeDatabases(), migrations = MIGRATIONS) {
  return LocalDatabase.openDatabase(await databases.openDatabase('test.db'), migrations);
}

it('keeps stored data through a later migration', async () => {
  const databases = new FakeDatabases();
  await writeSetting(await openDatabase(databases), 'draft', '你好');

  const database = await openDatabase(databases, [
    ...MIGRATIONS,
    'alter table setting add column note text',
  ]);

  expect(await database.runStatement('select value, note from setting')).toEqual([
    { value: '"你好"', note: null },
  ]);
});

it('applies nothing of a migration that fails', async () => {
  const databases = new FakeDatabases();
  await writeSetting(await openDatabase(databases), 'draft', 'Hello');

  await expect(
    openDatabase(databases, [...MIGRATIONS, 'delete from setting; invalid statement']),
  ).rejects.toThrow('syntax error');

  expect(await readSetting(await openDatabase(databases), 'draft')).toBe('Hello');
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const database = await openDatabase();
  const failedTransaction = database.runTransaction(async (transaction) => {
    await transaction.runStatement('select 1');
    throw new Error('Simulated failure');
  });

  await Promise.allSettled([failedTransaction, writeSetting(database, 'draft', 'Hello')]);

  expect(await readSetting(database, 'draft')).toBe('Hello');
});
