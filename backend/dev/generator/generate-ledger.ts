import { randomUUID } from 'node:crypto';

import { ledgerEntries, type LedgerEntryRow } from '../../src/db/schema/ledger.ts';
import { createWeightedSplits } from '../../src/domain/ledger.ts';
import { getLocalDate } from '../../src/domain/time-zone.ts';
import { publishEntry } from '../../src/ledger/entries.repository.ts';
import {
  GENERATED_CURRENCY,
  GENERATED_ZONE,
  insertRows,
  writeInBatches,
  type Generation,
} from './generation.ts';
import { EXPENSE_TEMPLATES, fillTemplate } from './texts.ts';

export function generateLedger(generation: Generation): Promise<void> {
  return writeInBatches(generation, generation.size.ledgerEntryCount, async (write, instants) => {
    const entries = instants.map((createdAt) => createEntry(generation, createdAt));
    await insertRows(write.db, ledgerEntries, entries);
    for (const entry of entries) publishEntry(write, entry);
  });
}

function createEntry({ spaceId, random, members }: Generation, createdAt: Date): LedgerEntryRow {
  const [category, note, maxMinor] = random.pickEarlyItem(EXPENSE_TEMPLATES);
  const payer = random.pickEarlyItem(members);
  const amountMinor = random.pickInteger(150, maxMinor);
  const shared = random.hasChance(85);
  const others = Array.from({ length: random.pickInteger(1, 4) }, () => random.pickItem(members));
  const shares = [...new Set([payer, ...others])].map(({ personId }) => ({
    personId,
    shareCount: random.pickEarlyItem([1, 2]),
  }));
  return {
    id: randomUUID(),
    spaceId,
    ownerId: payer.userId,
    shared,
    amountMinor,
    currency: random.hasChance(95) ? GENERATED_CURRENCY : 'CNY',
    category,
    payerPersonId: payer.personId,
    splits: shared && random.hasChance(40) ? createWeightedSplits(amountMinor, shares) : [],
    fieldStamps: {},
    kind: random.hasChance(98) ? 'expense' : 'refund',
    date: getLocalDate(createdAt, GENERATED_ZONE),
    note: random.hasChance(80) ? fillTemplate(random, note) : null,
    receipt: null,
    recurringBillId: null,
    createdAt,
  };
}
