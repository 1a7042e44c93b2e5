import { and, eq, lte, type SQL } from 'drizzle-orm';

import type { Executor } from '../db/database.ts';
import { recurringBills, type RecurringBillRow } from '../db/schema/ledger.ts';
import { getLedgerKey } from '../domain/ledger.ts';
import { getStartOfDay } from '../domain/time-zone.ts';
import { listSpaceIds } from '../spaces/spaces.repository.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { getLedgerAudience } from './ledger.records.ts';

type BillValues = Omit<RecurringBillRow, 'spaceId' | 'nextPostAt'>;

function isDue(now: Date): SQL | undefined {
  return and(eq(recurringBills.active, true), lte(recurringBills.nextPostAt, now));
}

function toRow(write: SpaceWrite, bill: BillValues): RecurringBillRow {
  const nextPostAt = new Date(getStartOfDay(bill.nextDate, bill.zone));
  return { ...bill, spaceId: write.space.id, nextPostAt };
}

function publishBill(write: SpaceWrite, bill: RecurringBillRow): RecurringBillRow {
  write.publishRecord('recurringBill', bill, { audience: getLedgerAudience(getLedgerKey(bill)) });
  return bill;
}

export function listBills(write: SpaceWrite, condition?: SQL): Promise<RecurringBillRow[]> {
  return write.db
    .select()
    .from(recurringBills)
    .where(and(eq(recurringBills.spaceId, write.space.id), condition));
}

export async function findBill(
  write: SpaceWrite,
  billId: string,
): Promise<RecurringBillRow | undefined> {
  return (await listBills(write, eq(recurringBills.id, billId)))[0];
}

export function listDueBills(write: SpaceWrite): Promise<RecurringBillRow[]> {
  return listBills(write, isDue(write.now));
}

export function listSpaceIdsWithDueBills(db: Executor, now: Date): Promise<string[]> {
  return listSpaceIds(db, recurringBills, isDue(now));
}

export async function insertBill(write: SpaceWrite, bill: BillValues): Promise<RecurringBillRow> {
  const row = toRow(write, bill);
  await write.db.insert(recurringBills).values(row);
  return publishBill(write, row);
}

export async function updateBill(write: SpaceWrite, bill: BillValues): Promise<RecurringBillRow> {
  const row = toRow(write, bill);
  await write.db.update(recurringBills).set(row).where(eq(recurringBills.id, row.id));
  return publishBill(write, row);
}

export async function deleteBill(write: SpaceWrite, bill: RecurringBillRow): Promise<void> {
  await write.db.delete(recurringBills).where(eq(recurringBills.id, bill.id));
  write.deleteRecord('recurringBill', bill.id);
}
