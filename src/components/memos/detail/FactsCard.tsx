import { View } from 'react-native';

import { MediaImage } from '@src/components/media/MediaImage';
import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useMemoActions } from '@src/hooks/memos/useMemoActions';
import type { StoredOccurrence } from '@src/hooks/memos/useOccurrence';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useClock } from '@src/hooks/useClock';
import { describeHomeTime } from '@src/models/memos/scheduleText';
import { useAppNavigation } from '@src/navigation/routes';
import { Button, CardGroup, Icon, ListRow, Text, Touchable } from '@src/ui';

interface Props {
  occurrence: StoredOccurrence;
}

/** The time, place, responsible person, notes and photo of an occurrence, in one card. */
export function FactsCard({ occurrence }: Props) {
  const context = useTextContext();
  const { t, format } = context;
  const navigation = useAppNavigation();
  const { zone, today } = useClock();
  const { assignToViewer } = useMemoActions();
  const { getPerson } = usePeople();
  const { memo, details, status, startAt, viewerDate } = occurrence;
  const assignee = getPerson(details.assigneePersonId);
  const photo = memo.photoId === null ? null : { id: memo.photoId };
  const homeTime = describeHomeTime(occurrence, zone, context);
  const when = details.isAllDay
    ? `${format.formatRelativeDay(viewerDate, today)} · ${t('row.allDay')}`
    : format.formatDayAndTime(startAt, today);
  const canTake =
    details.assigneePersonId === null && status === 'open' && memo.syncState !== 'failed';
  const takeButton = canTake && (
    <Button
      size="small"
      variant="tonal"
      label={t('detail.take')}
      onPress={() => void assignToViewer(occurrence)}
    />
  );

  return (
    <CardGroup>
      <ListRow
        isStrong
        icon="time-outline"
        title={homeTime ? t('detail.yourTime', { when }) : when}
        subtitle={homeTime && t('detail.timeInCity', homeTime)}
      />
      {details.place !== null && <ListRow icon="location-outline" title={details.place} />}
      {memo.private ? (
        <ListRow icon="lock-closed-outline" title={t('row.onlyYou')} />
      ) : (
        <ListRow
          icon="person-outline"
          title={assignee?.label ?? t('detail.unassigned')}
          trailing={assignee ? <PersonAvatar person={assignee} size={28} /> : takeButton}
        />
      )}
      {details.notes !== null && (
        <View className="flex-row gap-3 p-3.5">
          <Icon name="document-text-outline" tone="primary" />
          <Text selectable className="flex-1">
            {details.notes}
          </Text>
        </View>
      )}
      {photo && (
        <Touchable
          aria-label={t('detail.photo', { title: details.title })}
          onPress={() => navigation.navigate('MediaViewer', { media: photo, title: details.title })}
          className="p-3.5"
        >
          <MediaImage media={photo} className="h-44 rounded-tile" />
        </Touchable>
      )}
    </CardGroup>
  );
}
