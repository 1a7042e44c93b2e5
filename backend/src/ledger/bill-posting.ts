import { randomUUID } from 'node:crypto';

import type { RecurringBillRow } from '../db/schema/ledger.ts';
import { getLedgerKey } from '../domain/ledger.ts';
import { addMonths } from '../domain/local-date.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { updateBill } from './bills.repository.ts';
import { insertEntry } from './entries.repository.ts';
import { findFirstOpenDate } from './months.repository.ts';

/**
 * Posts an entry for every due date that `bill` has reached, and returns the advanced bill. The
 * entry and the advance share one write under the space's lock, so no month posts twice.
 */
export async function postDueEntries(
  write: SpaceWrite,
  bill: RecurringBillRow,
): Promise<RecurringBillRow> {
  if (!bill.active || bill.nextPostAt > write.now) return bill;

  const { ownerId, shared, amountMinor, currency, category, payerPersonId, splits } = bill;
  await insertEntry(write, {
    id: randomUUID(),
    kind: 'expense',
    ownerId,
    shared,
    amountMinor,
    currency,
    category,
    payerPersonId,
    splits,
    date: await findFirstOpenDate(write, getLedgerKey(bill), bill.nextDate),
    note: bill.name,
    recurringBillId: bill.id,
  });
  return postDueEntries(
    write,
    await updateBill(write, { ...bill, nextDate: addMonths(bill.nextDate, 1) }),
  );
}
