import { useTranslation } from 'react-i18next';

import type { Memo } from '@domain/memos/memo-records';
import { isSeries } from '@domain/memos/memo-series';
import { getLocalDate } from '@domain/time-zone';
import { useRecords } from '@src/hooks/sync/useRecords';
import { useClock } from '@src/hooks/useClock';
import { useFormat } from '@src/i18n';
import { useAppNavigation } from '@src/navigation/routes';
import { CardGroup, SectionHeader } from '@src/ui';

import { HistoryRow } from './HistoryRow';

interface Props {
  memo: Memo;
}

const EVENT_COUNT = 3;

/** The latest events of a memo, with a link to all of them. */
export function RecentHistory({ memo }: Props) {
  const { t } = useTranslation(['memos', 'common']);
  const { formatTime, formatRelativeDay } = useFormat();
  const { zone, today } = useClock();
  const navigation = useAppNavigation();
  const { data: events = [] } = useRecords('memoEvent', {
    groupKeys: [memo.id],
    order: 'desc',
    limit: EVENT_COUNT,
  });
  if (events.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('history.title')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.navigate('MemoHistory', { memoId: memo.id }),
        }}
        className="-mb-1 mt-1"
      />
      <CardGroup>
        {events.map((event) => (
          <HistoryRow
            key={event.id}
            isCompact
            event={event}
            when={
              getLocalDate(event.at, zone) === today
                ? formatTime(event.at)
                : formatRelativeDay(event.at)
            }
            isSeries={isSeries(memo)}
            zone={zone}
          />
        ))}
      </CardGroup>
    </>
  );
}
