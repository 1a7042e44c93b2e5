import { View } from 'react-native';

import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useMemoActions } from '@src/hooks/memos/useMemoActions';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Clock } from '@src/hooks/useClock';
import { describeHomeTime, describeStartTime } from '@src/models/memos/scheduleText';
import { useAppNavigation } from '@src/navigation/routes';
import { Button, HeroCard, Icon, Text, Touchable } from '@src/ui';

import { SyncTag } from '../SyncTag';

interface Props {
  occurrence: MemoOccurrence;
  clock: Clock;
}

/** The hero card: the family's next open memo, who has it, and Done. */
export function NextUpCard({ occurrence, clock }: Props) {
  const context = useTextContext();
  const { t, format } = context;
  const navigation = useAppNavigation();
  const { getPerson } = usePeople();
  const { completeWithUndo } = useMemoActions();
  const { memo, occurrenceDate, details, startAt, viewerDate } = occurrence;
  const assignee = getPerson(details.assigneePersonId);
  const homeTime = describeHomeTime(occurrence, clock.zone, context);

  const hasStarted = Date.parse(startAt) <= clock.now.getTime();
  const when =
    viewerDate === clock.today && !details.isAllDay
      ? format.formatRelativeTime(hasStarted ? clock.now : startAt, clock.now)
      : format.formatRelativeDay(viewerDate, clock.today);
  const summary = [
    describeStartTime(occurrence, context),
    homeTime && t('row.timeInCity', homeTime),
    details.place,
    details.notes?.replace(/\s+/g, ' '),
  ];

  function describeResponsibility(): string {
    if (memo.private) return t('row.onlyYou');
    if (!assignee) return t('detail.unassigned');
    return assignee.isViewer ? t('next.yours') : t('next.theirs', { name: assignee.spokenName });
  }

  return (
    <HeroCard className="mb-2 mt-1">
      <Touchable
        onPress={() => navigation.navigate('MemoDetail', { memoId: memo.id, occurrenceDate })}
        className="gap-1"
      >
        <Text variant="overline" tone="inverse">
          {t('next.label', { when })}
        </Text>
        <Text variant="heroTitle" tone="inverse" numberOfLines={2}>
          {details.title}
        </Text>
        <Text variant="callout" tone="inverse" numberOfLines={2}>
          {summary.filter(Boolean).join(' · ')}
        </Text>
        <SyncTag occurrence={occurrence} />
      </Touchable>
      <View className="-mb-1 mt-1 flex-row items-center gap-2">
        {memo.private ? (
          <Icon name="lock-closed" size={16} tone="inverse" />
        ) : (
          assignee && <PersonAvatar person={assignee} size={28} />
        )}
        <Text variant="callout" tone="inverse" className="flex-1">
          {describeResponsibility()}
        </Text>
        <Button
          variant="inverse"
          size="small"
          icon="checkmark"
          label={t('next.done')}
          accessibilityLabel={t('row.markDone', { title: details.title })}
          onPress={() => void completeWithUndo(occurrence)}
        />
      </View>
    </HeroCard>
  );
}
