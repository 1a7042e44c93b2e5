import { View } from 'react-native';

import { isCompleted, type MemoOccurrence } from '@domain/memos/memo-occurrences';
import { useHistoryContext } from '@src/hooks/memos/useHistoryContext';
import type { Clock } from '@src/hooks/useClock';
import { describeHomeTime, describeStartTime } from '@src/models/memos/scheduleText';
import { Icon, Text } from '@src/ui';

import { SyncTag } from '../SyncTag';

interface Props {
  occurrence: MemoOccurrence;
  clock: Clock;
  /** Adds the day, for a section that holds several days. */
  showsDate: boolean;
}

/** The lines below a row's title: time and place, then the notes or who completed it. */
export function OccurrenceSummary({ occurrence, clock, showsDate }: Props) {
  const context = useHistoryContext();
  const { t, format, getUserName } = context;
  const { memo, details, status, state, viewerDate, startAt } = occurrence;
  const homeTime = describeHomeTime(occurrence, clock.zone, context);
  const isLate =
    status === 'open' &&
    (details.isAllDay ? viewerDate < clock.today : Date.parse(startAt) < clock.now.getTime());
  const when = [
    showsDate && format.formatRelativeDay(viewerDate, clock.today),
    describeStartTime(occurrence, context),
  ];
  const whereText = homeTime ? t('row.timeInCity', homeTime) : details.place;
  const secondLine =
    status === 'done' && state?.doneBy
      ? t('detail.doneBy', { name: getUserName(state.doneBy, 'object') })
      : !isCompleted(status) && details.notes?.replace(/\s+/g, ' ');

  return (
    <>
      <View className="flex-row items-center gap-1">
        <Text variant="secondary" tone="muted" numberOfLines={2} className="shrink">
          <Text variant="secondary" tone={isLate ? 'warning' : 'muted'}>
            {when.filter(Boolean).join(' · ')}
          </Text>
          {whereText && ` · ${whereText}`}
        </Text>
        {details.repeat !== 'none' && (
          <Icon name="repeat-outline" size={14} tone="muted" label={t('row.repeats')} />
        )}
        {memo.private && (
          <>
            <Icon name="lock-closed" size={12} tone="muted" />
            <Text variant="secondary" tone="muted" className="shrink">
              {t('row.onlyYou')}
            </Text>
          </>
        )}
      </View>
      {Boolean(secondLine) && (
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          {secondLine}
        </Text>
      )}
      <SyncTag occurrence={occurrence} />
    </>
  );
}
