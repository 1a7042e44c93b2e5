import { insertMutation, listMutations, updateMutation } from '@src/store/outboxTable';
import { applyChanges, deleteSpaceRecords } from '@src/store/recordWriter';
import { MEI, SPACE_ID, WEI } from '@test/fakes/fakeFamily';
import { createCoupleSplits, createLedgerEntry } from '@test/fakes/fakeLedger';
import { createLedgerStore } from '@test/support/createLedgerStore';

import { listBalances, listSpendingRows } from './ledgerQueries';

it('sums a month from its first day to its last', async () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
  const { reader } = await createLedgerStore(dates.map((date) => createLedgerEntry({ date })));

  expect(await listSpendingRows(reader, 'shared', '2027-01', '2027-01')).toMatchObject([
    { amountMinor: 4000 },
  ]);
});

it('sums balances over expenses and refunds of every month', async () => {
  const { reader } = await createLedgerStore([
    createLedgerEntry({ date: '2025-03-01', splits: createCoupleSplits(1000) }),
    createLedgerEntry({ kind: 'refund', amountMinor: 600, splits: createCoupleSplits(300) }),
    createLedgerEntry({ payerPersonId: WEI.personId }),
  ]);

  expect(await listBalances(reader)).toEqual([
    { personId: MEI.personId, currency: 'GBP', amountMinor: 700 },
    { personId: WEI.personId, currency: 'GBP', amountMinor: -700 },
  ]);
});

it('keeps balances in step with edits and deletions from the server', async () => {
  const edited = createLedgerEntry({ splits: createCoupleSplits(1000) });
  const deleted = createLedgerEntry({ splits: createCoupleSplits(1000) });
  const { database, reader } = await createLedgerStore([edited, deleted]);
  const record = { ...edited, amountMinor: 600, splits: createCoupleSplits(300) };

  await database.runTransaction((transaction) =>
    applyChanges(transaction, SPACE_ID, [
      { type: 'ledgerEntry', id: edited.id, version: 3, record },
      { type: 'ledgerEntry', id: deleted.id, version: 4, record: null },
    ]),
  );

  expect(await listBalances(reader)).toMatchObject([{ amountMinor: 300 }, { amountMinor: -300 }]);
});

it('erases the split sums of a space with its records', async () => {
  const { database } = await createLedgerStore([
    createLedgerEntry({ splits: createCoupleSplits(1000) }),
  ]);

  await database.runTransaction((transaction) => deleteSpaceRecords(transaction, SPACE_ID));

  expect(await database.runStatement('select * from ledger_split_sum')).toEqual([]);
});

it('counts an entry with a refused edit as the server has it', async () => {
  const entry = createLedgerEntry({ splits: createCoupleSplits(1000) });
  const { database, reader } = await createLedgerStore([entry]);
  const fields = { amountMinor: 9000, date: '2027-02-01', splits: createCoupleSplits(4500) };
  await database.runTransaction(async (transaction) => {
    await insertMutation(
      transaction,
      { spaceId: SPACE_ID, idempotencyKey: 'key', errorCode: null },
      { operation: 'editLedgerEntry', path: {}, label: '', attachmentIds: [] },
      [{ action: 'patch', type: 'ledgerEntry', id: entry.id, fields }],
    );
    for (const mutation of await listMutations(transaction))
      await updateMutation(transaction, mutation, { state: 'failed' });
  });

  expect(await listSpendingRows(reader, 'shared', '2027-01', '2027-02')).toMatchObject([
    { month: '2027-01', amountMinor: 2000 },
  ]);
  expect(await listBalances(reader)).toMatchObject([{ amountMinor: 1000 }, { amountMinor: -1000 }]);
});
