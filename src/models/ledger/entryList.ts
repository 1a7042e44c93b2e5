import type { LedgerEntry } from '@src/lib/api/generated';

import { sumSpendingBy, type SpendingTotal } from './spending';

export type EntryListItem<Entry> =
  | { type: 'day'; id: string; date: string; totals: SpendingTotal<string>[] }
  | { type: 'entry'; id: string; entry: Entry; index: number; rowCount: number };

/** Puts a heading with each currency's total before each day of the sorted `entries`. */
export function groupEntriesByDay<Entry extends LedgerEntry & { syncState: string }>(
  entries: readonly Entry[],
): EntryListItem<Entry>[] {
  const entriesByDate = new Map<string, Entry[]>();
  for (const entry of entries) {
    const dayEntries = entriesByDate.get(entry.date) ?? [];
    dayEntries.push(entry);
    entriesByDate.set(entry.date, dayEntries);
  }
  return [...entriesByDate].flatMap(([date, dayEntries]): EntryListItem<Entry>[] => [
    {
      type: 'day',
      id: date,
      date,
      totals: sumSpendingBy(
        dayEntries.filter((entry) => entry.syncState !== 'failed'),
        'currency',
      ),
    },
    ...dayEntries.map((entry, index) => ({
      type: 'entry' as const,
      id: entry.id,
      entry,
      index,
      rowCount: dayEntries.length,
    })),
  ]);
}
