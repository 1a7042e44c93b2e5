import { randomUUID } from 'node:crypto';

import type { BillEdit, EntryEdit, NewBill, NewEntry } from '../../src/ledger/ledger.schemas.ts';
import type { TestMember, TestServer } from './test-server.ts';

function createEdit(changes: object) {
  return { changes, baseVersion: 0, editedAt: new Date().toISOString() };
}

function createLedgerClient(spaceId: string, user: TestMember) {
  const url = `/spaces/${spaceId}/ledger`;
  const payment = {
    shared: true,
    amountMinor: 2000,
    currency: 'GBP',
    payerPersonId: user.personId,
    splits: [],
  };
  const entry = {
    ...payment,
    kind: 'expense',
    category: 'groceries',
    date: '2026-12-12',
    note: null,
    receiptMediaId: null,
  };
  const bill = {
    ...payment,
    name: 'Electricity',
    category: 'utilities',
    dayOfMonth: 15,
    zone: 'Europe/London',
    active: true,
  };

  return Object.assign(user, {
    payment,
    createEntry: (values: Partial<NewEntry> = {}) =>
      user.sendRequest('POST', `${url}/entries`, { id: randomUUID(), ...entry, ...values }),
    editEntry: (entryId: string, changes: EntryEdit['changes']) =>
      user.sendRequest('PATCH', `${url}/entries/${entryId}`, createEdit(changes)),
    deleteEntry: (entryId: string) => user.sendRequest('DELETE', `${url}/entries/${entryId}`),
    listEntries: () => user.readRecords(spaceId, 'ledgerEntry'),
    createBill: (values: Partial<NewBill> = {}) =>
      user.sendRequest('POST', `${url}/bills`, { id: randomUUID(), ...bill, ...values }),
    editBill: (billId: string, changes: BillEdit['changes']) =>
      user.sendRequest('PATCH', `${url}/bills/${billId}`, createEdit(changes)),
    deleteBill: (billId: string) => user.sendRequest('DELETE', `${url}/bills/${billId}`),
    setBudget: (month: string, limitMinor: number | null, shared = true) =>
      user.sendRequest('PUT', `${url}/budget`, { shared, month, currency: 'GBP', limitMinor }),
    closeMonth: (month: string, shared = true) =>
      user.sendRequest('POST', `${url}/months/close`, { shared, month }),
    reopenMonth: (month: string) =>
      user.sendRequest('POST', `${url}/months/reopen`, { shared: true, month }),
  });
}

/** A family whose members have a method for each ledger route, with valid default values. */
export async function createLedgerFamily(server: TestServer) {
  const { spaceId, creator, admin, member } = await server.createFamily();
  return {
    spaceId,
    creator: createLedgerClient(spaceId, creator),
    admin: createLedgerClient(spaceId, admin),
    member: createLedgerClient(spaceId, member),
  };
}
