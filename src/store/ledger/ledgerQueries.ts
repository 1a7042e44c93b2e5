import { getClosedMonthId, getLedgerKey, listBudgetLimits, type Payment } from '@domain/ledger';
import { listBalanceChanges, sumBalances, type Balance } from '@domain/ledger-balances';
import { getMonthOfDate, shiftMonth } from '@domain/local-date';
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

/** The entries that count in totals, oldest first: those of `month`, or without it all of them. */
export async function listCountedEntries(
  reader: RecordReader,
  ledgerKey: string,
  month?: string,
): Promise<LedgerEntry[]> {
  const query = month ? createMonthQuery(ledgerKey, month) : { groupKeys: [ledgerKey] };
  const entries = await reader.listRecords('ledgerEntry', { ...query, condition: IS_NOT_REFUSED });
  const refusedEntries = (await listEntriesBeforeRefusal(reader, ledgerKey)).filter(
    ({ date }) => !month || getMonthOfDate(date) === month,
  );
  return [...entries, ...refusedEntries].sort(
    (a, b) => Number(a.date > b.date) - Number(a.date < b.date),
  );
}

/** Reads the sums that `SPLIT_SUM_SCHEMA` maintains. Only shared entries have splits. */
export async function listBalances(reader: RecordReader): Promise<Balance[]> {
  const rows = await reader.database.runStatement<Omit<Payment, 'splits'> & { personId: string }>(
    `select kind, currency, payer_person_id as payerPersonId, person_id as personId,
       amount_minor as amountMinor
     from ledger_split_sum where space_id = ?`,
    [reader.spaceId],
  );
  return sumBalances(
    rows.flatMap((row) => listBalanceChanges({ ...row, splits: [{ ...row, shareCount: null }] })),
  );
}

export async function readMonthStatus(reader: RecordReader, ledgerKey: string, month: string) {
  const closedMonth = await reader.findRecord('closedMonth', getClosedMonthId(ledgerKey, month));
  const budgetLimits =
    closedMonth?.budgetLimits ??
    listBudgetLimits(
      await reader.listRecords('budget', { groupKeys: [ledgerKey], condition: IS_NOT_REFUSED }),
      month,
    );
  return { closedMonth, budgetLimits };
}
