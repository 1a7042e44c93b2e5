import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import type { LedgerMonthData } from '@src/hooks/ledger/useLedgerMonth';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { useRefreshProps } from '@src/hooks/sync/useSyncStatus';
import { useToday } from '@src/hooks/useClock';
import { useFormat } from '@src/i18n';
import { groupEntriesByDay } from '@src/models/ledger/entryList';
import { CardGroupItem, getGroupPosition, LIST_CONTENT_STYLE, SectionHeader } from '@src/ui';

import { EntryRow } from './EntryRow';

interface Props {
  entries: LedgerMonthData['entries'];
  header: ReactElement;
  emptyState: ReactElement;
}

/** A month's entries in one card for each day, under that day's total. */
export function MonthEntryList({ entries, header, emptyState }: Props) {
  const { formatRelativeDay } = useFormat();
  const { formatTotals } = useLedgerText();
  const today = useToday();
  const items = useMemo(() => groupEntriesByDay(entries), [entries]);
  return (
    <FlashList
      {...useRefreshProps()}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <SectionHeader
            title={formatRelativeDay(item.date, today)}
            detail={formatTotals(item.totals)}
          />
        ) : (
          <CardGroupItem position={getGroupPosition(item.index, item.rowCount)}>
            <EntryRow entry={item.entry} />
          </CardGroupItem>
        )
      }
    />
  );
}
