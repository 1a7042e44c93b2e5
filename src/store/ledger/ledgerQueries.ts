import {
  getClosedMonthId,
  getLedgerKey,
  getMonthOfDate,
  listBudgetLimits,
  shiftMonth,
  type Payment,
} from '@domain/ledger';
import { listBalanceChanges, sumBalances, type Balance } from '@domain/ledger-balances';
import type { LedgerEntry } from '@src/lib/api/generated';
import type { SpendingRow } from '@src/models/ledger/spending';
import type { RecordQuery, RecordReader } from '@src/store/recordReader';

const IS_NOT_REFUSED = ["sync_state != 'failed'"] as const;

export function createMonthQuery(
  ledgerKey: string,
  firstMonth: string,
  lastMonth = firstMonth,
): RecordQuery {
  return { groupKeys: [ledgerKey], sortFrom: firstMonth, sortBefore: shiftMonth(lastMonth, 1) };
}

/** A refused write changes no figure, so such an entry counts as the server has it, if it does. */
async function listEntriesBeforeRefusal(
  reader: RecordReader,
  ledgerKey: string,
): Promise<LedgerEntry[]> {
  const rows = await reader.database.runStatement<{ data: string }>(
    `select distinct confirmed_data as data from outbox_effect cross join record using (space_id, type, id)
     where space_id = ? and type = 'ledgerEntry' and sync_state = 'failed' and confirmed_data is not null`,
    [reader.spaceId],
  );
  return rows
    .map(({ data }) => JSON.parse(data) as LedgerEntry)
    .filter((entry) => getLedgerKey(entry) === ledgerKey);
}

/** Sums the months' entries in SQLite, off the JavaScript thread. */
export async function listSpendingRows(
  reader: RecordReader,
  ledgerKey: string,
  firstMonth: string,
  lastMonth: string,
): Promise<SpendingRow[]> {
  const rows = await reader.selectRows<SpendingRow>(
    `substr(sort_key, 1, 7) as month, data ->> 'kind' as kind, data ->> 'currency' as currency,
     data ->> 'category' as category, data ->> 'payerPersonId' as payerPersonId,
     sum(data ->> 'amountMinor') as amountMinor`,
    'ledgerEntry',
    { ...createMonthQuery(ledgerKey, firstMonth, lastMonth), condition: IS_NOT_REFUSED },
    'group by 1, 2, 3, 4, 5',
  );
  const refusedRows = (await listEntriesBeforeRefusal(reader, ledgerKey))
    .map((entry) => ({ ...entry, month: getMonthOfDate(entry.date) }))
    .filter(({ month }) => month >= firstMonth && month <= lastMonth);
  return [...rows, ...refusedRows];
}

/** Sums every shared entry in SQLite, to one row for each payer and participant. */
export async function listBalances(reader: RecordReader): Promise<Balance[]> {
  const rows = await reader.database.runStatement<Omit<Payment, 'splits'> & { personId: string }>(
    `select data ->> 'kind' as kind, data ->> 'currency' as currency,
       data ->> 'payerPersonId' as payerPersonId, split.value ->> 'personId' as personId,
       sum(split.value ->> 'amountMinor') as amountMinor
     from record, json_each(data, '$.splits') as split
     where space_id = ? and record.type = 'ledgerEntry' and group_key = 'shared'
       and data is not null and ${IS_NOT_REFUSED[0]}
     group by 1, 2, 3, 4`,
    [reader.spaceId],
  );
  const payments: Payment[] = [
    ...rows.map((row) => ({ ...row, splits: [{ ...row, shareCount: null }] })),
    ...(await listEntriesBeforeRefusal(reader, 'shared')),
  ];
  return sumBalances(payments.flatMap(listBalanceChanges));
}

export async function readMonthStatus(reader: RecordReader, ledgerKey: string, month: string) {
  const closedMonth = await reader.findRecord('closedMonth', getClosedMonthId(ledgerKey, month));
  const budgetLimits =
    closedMonth?.budgetLimits ??
    listBudgetLimits(await reader.listRecords('budget', { groupKeys: [ledgerKey] }), month);
  return { closedMonth, budgetLimits };
}
