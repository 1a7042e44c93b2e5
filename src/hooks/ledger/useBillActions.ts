import { randomUUID } from 'expo-crypto';

import { getNextBillDate } from '@domain/ledger';
import { pickChangedFields } from '@domain/values';
import { getDeviceTimeZone } from '@src/lib/deviceTimeZone';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useEnqueueMutation, useFailedMutations } from '@src/hooks/sync/useOutbox';
import { useToday } from '@src/hooks/useClock';
import { toBillForm, toPaymentFields, type BillForm } from '@src/models/ledger/ledgerForms';
import type { StoredRecord } from '@src/store/records';

/** Queues the writes to `bill`, or with `null` the creation of one in the device's zone. */
export function useBillActions(bill: StoredRecord<'recurringBill'> | null) {
  const enqueueMutation = useEnqueueMutation();
  const { member } = useSpace();
  const today = useToday();
  const refusedMutations = useFailedMutations('recurringBill', bill?.id);

  function toInput(form: BillForm) {
    const { name, category, dayOfMonth, active } = form;
    return { payment: toPaymentFields(form, member.personId), name, category, dayOfMonth, active };
  }

  /** A save replaces the bill's refused writes, so it repeats their content. */
  function saveBill(form: BillForm): Promise<void> {
    const input = toInput(form);
    const { payment, ...details } = input;
    const fields = { ...payment, ...details };
    const common = { label: form.name, replacesFailed: true };

    if (!bill || refusedMutations.some(({ operation }) => operation === 'createRecurringBill')) {
      const body = { ...fields, id: bill?.id ?? randomUUID(), zone: getDeviceTimeZone() };
      const record = {
        ...body,
        ownerId: member.id,
        nextDate: getNextBillDate(today, form.dayOfMonth),
      };
      return enqueueMutation({
        ...common,
        operation: 'createRecurringBill',
        body,
        effects: [{ action: 'put', type: 'recurringBill', record }],
      });
    }

    const changes =
      refusedMutations.length > 0 ? input : pickChangedFields(toInput(toBillForm(bill)), input);
    return enqueueMutation({
      ...common,
      operation: 'editRecurringBill',
      path: { billId: bill.id },
      body: { changes, baseVersion: bill.version, editedAt: new Date().toISOString() },
      effects: [{ action: 'patch', type: 'recurringBill', id: bill.id, fields }],
    });
  }

  async function deleteBill(): Promise<void> {
    if (!bill) return;
    await enqueueMutation({
      operation: 'deleteRecurringBill',
      path: { billId: bill.id },
      label: bill.name,
      effects: [{ action: 'delete', type: 'recurringBill', id: bill.id }],
    });
  }

  return { saveBill, deleteBill, refusedMutations };
}
