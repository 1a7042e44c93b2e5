import { and, eq, type SQL } from 'drizzle-orm';

import { getSingleRow } from '../db/database.ts';
import { ledgerEntries, type LedgerEntryRow } from '../db/schema/ledger.ts';
import { getLedgerKey } from '../domain/ledger.ts';
import { releaseMedia } from '../media/media-references.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { getLedgerAudience } from './ledger.records.ts';

export function publishEntry(write: SpaceWrite, entry: LedgerEntryRow): void {
  write.publishRecord(
    'ledgerEntry',
    { ...entry, createdAt: entry.createdAt.toISOString() },
    { audience: getLedgerAudience(getLedgerKey(entry)) },
  );
}

export async function findEntry(
  write: SpaceWrite,
  entryId: string,
): Promise<LedgerEntryRow | undefined> {
  const [entry] = await write.db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.spaceId, write.space.id), eq(ledgerEntries.id, entryId)));
  return entry;
}

export async function insertEntry(
  write: SpaceWrite,
  values: Omit<typeof ledgerEntries.$inferInsert, 'spaceId'>,
): Promise<void> {
  const rows = await write.db
    .insert(ledgerEntries)
    .values({ ...values, spaceId: write.space.id })
    .returning();
  publishEntry(write, getSingleRow(rows));
}

export async function updateEntry(write: SpaceWrite, entry: LedgerEntryRow): Promise<void> {
  await write.db.update(ledgerEntries).set(entry).where(eq(ledgerEntries.id, entry.id));
  publishEntry(write, entry);
}

export async function deleteEntries(write: SpaceWrite, condition: SQL | undefined): Promise<void> {
  const entries = await write.db
    .delete(ledgerEntries)
    .where(and(eq(ledgerEntries.spaceId, write.space.id), condition))
    .returning();
  for (const entry of entries) write.deleteRecord('ledgerEntry', entry.id);
  await releaseMedia(
    write,
    'ledgerEntry',
    entries.map((entry) => entry.id),
  );
}
