import { randomUUID } from 'expo-crypto';

import { pickChangedFields } from '@domain/values';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useEnqueueMutation, useFailedMutations } from '@src/hooks/sync/useOutbox';
import { isAttachment } from '@src/lib/media/attachments';
import { toEntryForm } from '@src/models/ledger/entryDefaults';
import { toPaymentFields, type EntryForm } from '@src/models/ledger/ledgerForms';
import type { StoredRecord } from '@src/store/records';

import { useLedgerText } from './useLedgerText';

/** Queues the writes to `entry`, or with `null` the creation of one. */
export function useEntryActions(entry: StoredRecord<'ledgerEntry'> | null) {
  const enqueueMutation = useEnqueueMutation();
  const { member } = useSpace();
  const { getEntryTitle } = useLedgerText();
  const refusedMutations = useFailedMutations('ledgerEntry', entry?.id);

  function toInput(form: EntryForm) {
    return {
      payment: { ...toPaymentFields(form, member.personId), kind: form.kind },
      category: form.category,
      date: form.date,
      note: form.note || null,
      receiptMediaId: form.receipt?.id ?? null,
    };
  }

  /** A save replaces the entry's refused writes, so it repeats their content and their upload. */
  function saveEntry(form: EntryForm): Promise<void> {
    const { receipt } = form;
    const input = toInput(form);
    const { payment, receiptMediaId, ...details } = input;
    const isRefused = refusedMutations.length > 0;
    const needsUpload =
      receipt && isAttachment(receipt) && (isRefused || receipt.id !== entry?.receipt?.id);
    const fields = { ...payment, ...details, receipt };
    const common = {
      label: getEntryTitle(fields),
      attachmentIds: needsUpload ? [receipt.id] : [],
      replacesFailed: true,
    };
    const now = new Date().toISOString();

    if (!entry || refusedMutations.some(({ operation }) => operation === 'createLedgerEntry')) {
      const id = entry?.id ?? randomUUID();
      const record = { ...fields, id, ownerId: member.id, recurringBillId: null, createdAt: now };
      return enqueueMutation({
        ...common,
        operation: 'createLedgerEntry',
        body: { id, ...payment, ...details, receiptMediaId },
        effects: [{ action: 'put', type: 'ledgerEntry', record }],
      });
    }

    const changes = isRefused ? input : pickChangedFields(toInput(toEntryForm(entry)), input);
    return enqueueMutation({
      ...common,
      operation: 'editLedgerEntry',
      path: { entryId: entry.id },
      body: { changes, baseVersion: entry.version, editedAt: now },
      effects: [{ action: 'patch', type: 'ledgerEntry', id: entry.id, fields }],
    });
  }

  async function deleteEntry(): Promise<void> {
    if (!entry) return;
    await enqueueMutation({
      operation: 'deleteLedgerEntry',
      path: { entryId: entry.id },
      label: getEntryTitle(entry),
      effects: [{ action: 'delete', type: 'ledgerEntry', id: entry.id }],
    });
  }

  return { saveEntry, deleteEntry, refusedMutations };
}
