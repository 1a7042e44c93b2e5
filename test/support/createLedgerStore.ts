import type { LedgerEntry } from '@src/lib/api/generated';
import { LocalDatabase } from '@src/store/localDatabase';
import { RecordReader } from '@src/store/recordReader';
import { applyChanges } from '@src/store/recordWriter';
import { FakeDatabases } from '@test/fakes/fakeDatabases';
import { SPACE_ID } from '@test/fakes/fakeFamily';

/** A local database that has received `entries` from the server. */
export async function createLedgerStore(entries: readonly LedgerEntry[]) {
  const database = await LocalDatabase.openDatabase(
    await new FakeDatabases().openDatabase('ledger'),
  );
  const changes = entries.map((record, index) => ({
    type: 'ledgerEntry' as const,
    id: record.id,
    version: index + 1,
    record,
  }));
  await database.runTransaction((transaction) => applyChanges(transaction, SPACE_ID, changes));
  return { database, reader: new RecordReader(database, SPACE_ID) };
}
