import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, type Ref } from 'react';

import { useRefreshProps } from '@src/hooks/sync/useSyncStatus';
import type { AlbumSearchTerm } from '@src/models/album/albumQuery';
import {
  listAlbumRows,
  type AlbumLayout,
  type AlbumRow,
  type MonthCount,
} from '@src/models/album/albumRows';
import { LIST_CONTENT_STYLE } from '@src/ui';

import { GridRow } from './GridRow';
import type { ItemInteraction } from './itemInteraction';
import { MonthHeading } from './MonthHeading';
import { TimelineEntry } from './TimelineEntry';

export interface AlbumListHandle {
  scrollToMonth: (month: string) => void;
  scrollToTop: () => void;
}

interface Props {
  ref: Ref<AlbumListHandle>;
  months: MonthCount[];
  terms: AlbumSearchTerm[];
  layout: AlbumLayout;
  interaction: ItemInteraction;
  onMonthPress: () => void;
}

const getRowKey = ({ type, month, offset }: AlbumRow) => `${month}/${type}/${offset}`;
const getRowType = (row: AlbumRow) => row.type;
/** Otherwise a new month would be inserted above the visible rows, out of sight. */
const POSITION_OPTIONS = { disabled: true };

/** The album's months as a grid or a timeline. */
export function AlbumList({ ref, months, terms, layout, interaction, onMonthPress }: Props) {
  const listRef = useRef<FlashListRef<AlbumRow>>(null);
  const refreshProps = useRefreshProps();
  const rows = useMemo(() => listAlbumRows(months, layout), [months, layout]);

  useImperativeHandle(ref, () => ({
    scrollToMonth: (month) =>
      void listRef.current?.scrollToIndex({ index: rows.findIndex((row) => row.month === month) }),
    scrollToTop: () => listRef.current?.scrollToTop(),
  }));

  function renderRow({ item: row }: { item: AlbumRow }) {
    if (row.type === 'heading')
      return <MonthHeading month={row.month} terms={terms} onPress={onMonthPress} />;
    const Row = row.type === 'entry' ? TimelineEntry : GridRow;
    return <Row row={row} terms={terms} interaction={interaction} />;
  }

  return (
    <FlashList
      // A new search or layout starts at the top.
      key={JSON.stringify([layout, terms])}
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      contentContainerStyle={LIST_CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...refreshProps}
    />
  );
}
