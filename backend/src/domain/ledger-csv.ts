import { formatCsv, type CsvCell } from './csv.ts';
import { getSpendingMinor, type EntryKind, type LedgerCategory, type Payment } from './ledger.ts';
import { formatAmountText } from './money.ts';

const LEDGER_CSV_COLUMNS = [
  'date',
  'ledger',
  'kind',
  'category',
  'note',
  'amount',
  'spending',
  'currency',
  'payer',
  'split',
] as const;

export interface LedgerCsvEntry extends Payment {
  date: string;
  shared: boolean;
  category: LedgerCategory;
  note: string | null;
}

export type LedgerCsvLabelKey =
  | `columns.${(typeof LEDGER_CSV_COLUMNS)[number]}`
  | `kinds.${EntryKind}`
  | `categories.${LedgerCategory}`
  | `scopes.${'shared' | 'private'}`;

export interface LedgerCsvOptions {
  getPersonName: (personId: string) => string;
  /** Translates headers and enumerated values. By default they are written as identifiers. */
  getLabel?: (key: LedgerCsvLabelKey) => string;
}

function getIdentifier(key: LedgerCsvLabelKey): string {
  return key.slice(key.indexOf('.') + 1);
}

/** One row an entry. The `spending` column sums to the ledger's total in each currency. */
export function formatLedgerCsv(
  entries: readonly LedgerCsvEntry[],
  { getPersonName, getLabel = getIdentifier }: LedgerCsvOptions,
): string {
  const rows = entries.map((entry): CsvCell[] => {
    const formatAmount = (amountMinor: number) => formatAmountText(amountMinor, entry.currency);
    return [
      entry.date,
      getLabel(entry.shared ? 'scopes.shared' : 'scopes.private'),
      getLabel(`kinds.${entry.kind}`),
      entry.kind === 'repayment' ? '' : getLabel(`categories.${entry.category}`),
      entry.note ?? '',
      { decimalText: formatAmount(entry.amountMinor) },
      { decimalText: formatAmount(getSpendingMinor(entry)) },
      entry.currency,
      getPersonName(entry.payerPersonId),
      entry.splits
        .map((split) => `${getPersonName(split.personId)} ${formatAmount(split.amountMinor)}`)
        .join(' / '),
    ];
  });
  return formatCsv([LEDGER_CSV_COLUMNS.map((column) => getLabel(`columns.${column}`)), ...rows]);
}
