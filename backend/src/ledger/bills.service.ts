import { Injectable } from '@nestjs/common';

import type { RecurringBillRow } from '../db/schema/ledger.ts';
import { getNextBillDate } from '../domain/ledger.ts';
import { getDateInMonth, getMonthOfDate } from '../domain/local-date.ts';
import { getLocalDate } from '../domain/time-zone.ts';
import type { MemberContext } from '../http/request-context.ts';
import { mergeFieldEdits } from '../sync/field-merge.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import type { WriteResult } from '../sync/write-schemas.ts';
import { postDueEntries } from './bill-posting.ts';
import { deleteBill, findBill, insertBill, updateBill } from './bills.repository.ts';
import { assertEditable, assertValidPayment, rejectMissingRecord } from './ledger-guards.ts';
import type { BillEdit, NewBill } from './ledger.schemas.ts';

/** A new day applies to the first month without an entry. The months of a pause are skipped. */
function getNextDateAfterEdit(
  previous: RecurringBillRow,
  edited: RecurringBillRow,
  now: Date,
): string {
  const date = getDateInMonth(getMonthOfDate(previous.nextDate), edited.dayOfMonth);
  const upcomingDate = getNextBillDate(getLocalDate(now, edited.zone), edited.dayOfMonth);
  return !previous.active && upcomingDate > date ? upcomingDate : date;
}

/** Entries that are already due are posted first, so that a change never alters or drops them. */
async function loadBillForChange(write: MemberWrite, billId: string, shared?: boolean) {
  const bill =
    (await findBill(write, billId)) ?? (await rejectMissingRecord(write, 'recurringBill', billId));
  assertEditable(write, bill, shared);
  return postDueEntries(write, bill);
}

@Injectable()
export class BillsService {
  constructor(private readonly writer: SpaceWriter) {}

  createBill(member: MemberContext, input: NewBill): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      await assertValidPayment(write, { ...input, kind: 'expense' });
      const nextDate = getNextBillDate(getLocalDate(write.now, input.zone), input.dayOfMonth);
      const bill = await insertBill(write, {
        ...input,
        ownerId: member.userId,
        nextDate,
        fieldStamps: {},
      });
      await postDueEntries(write, bill);
      return bill.id;
    });
  }

  editBill(member: MemberContext, billId: string, edit: BillEdit): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      const bill = await loadBillForChange(write, billId, edit.changes.payment?.shared);
      const { acceptedChanges, fieldStamps } = mergeFieldEdits(write, bill.fieldStamps, edit);
      const { payment, ...details } = acceptedChanges;
      if (payment) await assertValidPayment(write, { ...payment, kind: 'expense' });

      const edited = { ...bill, ...payment, ...details, fieldStamps };
      const nextDate = getNextDateAfterEdit(bill, edited, write.now);
      await postDueEntries(write, await updateBill(write, { ...edited, nextDate }));
      return billId;
    });
  }

  deleteBill(member: MemberContext, billId: string): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      await deleteBill(write, await loadBillForChange(write, billId));
      return billId;
    });
  }
}
