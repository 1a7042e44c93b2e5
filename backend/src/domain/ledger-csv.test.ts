import { expect, it } from 'vitest';
import { formatLedgerCsv, type LedgerCsvEntry } from './ledger-csv.ts';

it('writes a refund with negative spending and its note as text', () => {
  const refund: LedgerCsvEntry = {
    date: '2027-01-12',
    shared: true,
    kind: 'refund',
    category: 'groceries',
    note: '=饺子',
    amountMinor: 1250,
    currency: 'GBP',
    payerPersonId: 'mei',
    splits: [
      { personId: 'mei', amountMinor: 625, shareCount: 1 },
      { personId: 'wei', amountMinor: 625, shareCount: 1 },
    ],
  };

  const csv = formatLedgerCsv([refund], { getPersonName: (id) => id.toUpperCase() });

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFdate,ledger,kind,category,note,amount,spending,currency,payer,split',
    "2027-01-12,shared,refund,groceries,'=饺子,12.50,-12.50,GBP,MEI,MEI 6.25 / WEI 6.25",
    '',
  ]);
});
