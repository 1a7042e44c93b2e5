import { getSpendingMinor, type EntryKind, type LedgerCategory } from '@domain/ledger';

/** The sum of the entries that agree in every other field. */
export interface SpendingRow {
  month: string;
  kind: EntryKind;
  currency: string;
  category: LedgerCategory;
  payerPersonId: string;
  amountMinor: number;
}

export interface SpendingTotal<Key> {
  key: Key;
  amountMinor: number;
}

/** The non-zero spending per value of `field`, largest first. Unless that is the currency, `rows` must share one. */
export function sumSpendingBy<
  Row extends Pick<SpendingRow, 'kind' | 'amountMinor'>,
  Field extends keyof Row,
>(rows: readonly Row[], field: Field): SpendingTotal<Row[Field]>[] {
  const totals = new Map<Row[Field], number>();
  for (const row of rows)
    totals.set(row[field], (totals.get(row[field]) ?? 0) + getSpendingMinor(row));
  return [...totals]
    .map(([key, amountMinor]) => ({ key, amountMinor }))
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort((a, b) => b.amountMinor - a.amountMinor);
}

export function findTotal<Key>(totals: readonly SpendingTotal<Key>[], key: Key): number {
  return totals.find((total) => total.key === key)?.amountMinor ?? 0;
}

/** The currencies with spending or a budget, the default one first; without any, the default one. */
export function listActiveCurrencies(
  items: readonly { currency: string }[],
  defaultCurrency: string,
): [string, ...string[]] {
  const [first = defaultCurrency, ...others] = [
    ...new Set(items.map((item) => item.currency)),
  ].sort(
    (a, b) => Number(b === defaultCurrency) - Number(a === defaultCurrency) || a.localeCompare(b),
  );
  return [first, ...others];
}
