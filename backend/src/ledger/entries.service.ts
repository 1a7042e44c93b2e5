import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { ledgerEntries, type LedgerEntryRow } from '../db/schema/ledger.ts';
import { getLedgerKey } from '../domain/ledger.ts';
import { getMonthOfDate } from '../domain/local-date.ts';
import type { MemberContext } from '../http/request-context.ts';
import { attachMedia } from '../media/media-references.ts';
import { mergeFieldEdits } from '../sync/field-merge.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import type { WriteResult } from '../sync/write-schemas.ts';
import { deleteEntries, findEntry, insertEntry, updateEntry } from './entries.repository.ts';
import { assertEditable, assertValidPayment, rejectMissingRecord } from './ledger-guards.ts';
import type { EntryEdit, NewEntry } from './ledger.schemas.ts';
import { assertMonthOpen } from './months.repository.ts';

function assertEntryMonthOpen(
  write: MemberWrite,
  entry: Pick<LedgerEntryRow, 'shared' | 'ownerId' | 'date'>,
): Promise<void> {
  return assertMonthOpen(write, getLedgerKey(entry), getMonthOfDate(entry.date));
}

function attachReceipt(write: MemberWrite, entryId: string, mediaId: string | null) {
  return attachMedia(write, { type: 'ledgerEntry', id: entryId }, mediaId);
}

async function loadEntryForChange(write: MemberWrite, entryId: string, shared?: boolean) {
  const entry =
    (await findEntry(write, entryId)) ?? (await rejectMissingRecord(write, 'ledgerEntry', entryId));
  assertEditable(write, entry, shared);
  await assertEntryMonthOpen(write, entry);
  return entry;
}

@Injectable()
export class EntriesService {
  constructor(private readonly writer: SpaceWriter) {}

  createEntry(member: MemberContext, { receiptMediaId, ...input }: NewEntry): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      const entry = { ...input, ownerId: member.userId };
      await assertValidPayment(write, entry);
      await assertEntryMonthOpen(write, entry);
      const receipt =
        receiptMediaId === null ? null : await attachReceipt(write, entry.id, receiptMediaId);
      await insertEntry(write, { ...entry, receipt });
      return entry.id;
    });
  }

  editEntry(member: MemberContext, entryId: string, edit: EntryEdit): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      const entry = await loadEntryForChange(write, entryId, edit.changes.payment?.shared);
      const { acceptedChanges, fieldStamps } = mergeFieldEdits(write, entry.fieldStamps, edit);
      const { payment, receiptMediaId, ...details } = acceptedChanges;
      if (payment) await assertValidPayment(write, payment);

      const edited = { ...entry, ...payment, ...details, fieldStamps };
      await assertEntryMonthOpen(write, edited);
      if (receiptMediaId !== undefined) {
        edited.receipt = await attachReceipt(write, entryId, receiptMediaId);
      }
      await updateEntry(write, edited);
      return entryId;
    });
  }

  deleteEntry(member: MemberContext, entryId: string): Promise<WriteResult> {
    return this.writer.applyWrite(member, async (write) => {
      await loadEntryForChange(write, entryId);
      await deleteEntries(write, eq(ledgerEntries.id, entryId));
      return entryId;
    });
  }
}
