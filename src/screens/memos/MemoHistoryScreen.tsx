import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import type { MemoEvent } from '@domain/memos/memo-records';
import { isSeries } from '@domain/memos/memo-series';
import { getLocalDate } from '@domain/time-zone';
import { HistoryRow } from '@src/components/memos/detail/HistoryRow';
import { MemoPlaceholder } from '@src/components/memos/MemoPlaceholder';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { useClock } from '@src/hooks/useClock';
import { describeDay } from '@src/models/memos/scheduleText';
import type { ScreenProps } from '@src/navigation/routes';
import {
  BarHeader,
  CardGroupItem,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  Screen,
  SectionHeader,
  type GroupPosition,
} from '@src/ui';

const PAGE_SIZE = 50;

/** A date stands for that day's heading. */
type Row = string | { event: MemoEvent; position: GroupPosition };

function listRows(events: MemoEvent[], zone: string): Row[] {
  const eventsByDate = new Map<string, MemoEvent[]>();
  for (const event of events) {
    const date = getLocalDate(event.at, zone);
    eventsByDate.set(date, [...(eventsByDate.get(date) ?? []), event]);
  }
  return [...eventsByDate].flatMap(([date, dayEvents]) => [
    date,
    ...dayEvents.map((event, index) => ({
      event,
      position: getGroupPosition(index, dayEvents.length),
    })),
  ]);
}

/** Every completion, edit and conflict of a memo by day, the latest first. */
export function MemoHistoryScreen({
  route: {
    params: { memoId },
  },
}: ScreenProps<'MemoHistory'>) {
  const context = useTextContext();
  const { zone, today } = useClock();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useSpaceQuery({
    key: ['memoHistory', memoId, limit],
    topics: ['memo', 'memoEvent'],
    keepsPreviousData: true,
    readData: async (reader) => ({
      memo: await reader.findRecord('memo', memoId),
      events: await reader.listRecords('memoEvent', { groupKeys: [memoId], order: 'desc', limit }),
    }),
  });
  const { memo, events = [] } = query.data ?? {};
  if (!memo) return <MemoPlaceholder query={query} />;

  return (
    <Screen
      isScrollable={false}
      header={<BarHeader title={context.t('history.title')} subtitle={memo.title} />}
    >
      <FlashList
        data={listRows(events, zone)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.event.id)}
        getItemType={(row) => typeof row}
        contentContainerStyle={LIST_CONTENT_STYLE}
        onEndReached={() => {
          if (events.length === limit) setLimit(limit + PAGE_SIZE);
        }}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionHeader {...describeDay(row, today, context)} />
          ) : (
            <CardGroupItem position={row.position}>
              <HistoryRow
                event={row.event}
                when={context.format.formatTime(row.event.at)}
                isSeries={isSeries(memo)}
                zone={zone}
              />
            </CardGroupItem>
          )
        }
      />
    </Screen>
  );
}
