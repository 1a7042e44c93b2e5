import { View } from 'react-native';

import { getDatePart } from '@domain/local-date';
import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useMonthItems } from '@src/hooks/album/useAlbumItems';
import { useItemLabel } from '@src/hooks/album/useItemLabel';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useFormat } from '@src/i18n';
import type { MediaSummary } from '@src/lib/api/generated';
import type { AlbumSearchTerm } from '@src/models/album/albumQuery';
import type { AlbumRow } from '@src/models/album/albumRows';
import { Card, Skeleton, Text } from '@src/ui';

import { AlbumTile } from './AlbumTile';
import type { ItemInteraction } from './itemInteraction';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;
const PLACEHOLDER_HEIGHT = 300;

interface Props {
  row: AlbumRow;
  terms: AlbumSearchTerm[];
  interaction: ItemInteraction;
}

function getAspectRatio({ width, height }: MediaSummary): number {
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio));
}

/** One item as a card on the timeline's rail, below its day if it is that day's first. */
export function TimelineEntry({ row, terms, interaction }: Props) {
  const items = useMonthItems(row.month, terms);
  const getItemLabel = useItemLabel();
  const { getPersonByUserId, getUserLabel } = usePeople();
  const { formatLongDay, formatTime, getRelativeDayName } = useFormat();
  const item = items?.[row.offset];
  if (!item) return <Skeleton height={PLACEHOLDER_HEIGHT} className="mb-3 ml-6 rounded-card" />;

  const day = getDatePart(item.takenLocal);
  const isFirstOfDay = !items[row.offset - 1]?.takenLocal.startsWith(day);
  return (
    <View className="pb-3 pl-6">
      <View className="absolute bottom-0 left-2 top-0 w-0.5 bg-border" />
      {isFirstOfDay && (
        <View className="-ml-6 flex-row items-center pb-2">
          <View className="mr-1.5 h-[18px] w-[18px] rounded-full border-4 border-background bg-primary" />
          <Text variant="label" tone="muted" className="flex-1">
            {getRelativeDayName(day) ?? formatLongDay(day)}
          </Text>
        </View>
      )}
      <Card isPadded={false}>
        <AlbumTile
          item={item}
          label={getItemLabel(item)}
          interaction={interaction}
          style={{ aspectRatio: getAspectRatio(item.media) }}
        />
        <View className="gap-2 p-3.5">
          {item.caption !== null && (
            <Text variant="bodyStrong" numberOfLines={4}>
              {item.caption}
            </Text>
          )}
          <View className="flex-row items-center gap-2">
            <PersonAvatar person={getPersonByUserId(item.adderId)} size={24} />
            <Text variant="secondary" tone="muted" className="flex-1">
              {getUserLabel(item.adderId)}
            </Text>
            <Text variant="secondary" tone="muted">
              {formatTime(item.takenLocal)}
            </Text>
          </View>
        </View>
      </Card>
    </View>
  );
}
