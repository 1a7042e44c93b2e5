import { isCompleted, type MemoOccurrence } from '@domain/memos/memo-occurrences';
import { useSentenceContext } from '@src/hooks/memos/useSentenceContext';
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

const NO_BREAK_SPACE = '\u00a0';

/** The lines below a row's title: time and place, then the notes or who completed it. */
export function OccurrenceSummary({ occurrence, clock, showsDate }: Props) {
  const context = useSentenceContext();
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
  const openLine = [showsDate && whereText, details.notes?.replace(/\s+/g, ' ')];
  const secondLine =
    status === 'done' && state?.doneBy
      ? t('detail.doneBy', { name: getUserName(state.doneBy, 'object') })
      : !isCompleted(status) && openLine.filter(Boolean).join(' · ');

  return (
    <>
      <Text variant="secondary" tone="muted" numberOfLines={3}>
        <Text variant="secondary" tone={isLate ? 'warning' : 'muted'}>
          {when.filter(Boolean).join(' · ')}
        </Text>
        {!showsDate && whereText && ` · ${whereText}`}
        {details.repeat !== 'none' && (
          <>
            {NO_BREAK_SPACE}
            <Icon name="repeat-outline" size={14} tone="muted" label={t('row.repeats')} />
          </>
        )}
        {memo.private && (
          <>
            {' '}
            <Icon name="lock-closed" size={12} tone="muted" />
            {NO_BREAK_SPACE + t('row.onlyYou')}
          </>
        )}
      </Text>
      {Boolean(secondLine) && (
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          {secondLine}
        </Text>
      )}
      <SyncTag occurrence={occurrence} />
    </>
  );
}
