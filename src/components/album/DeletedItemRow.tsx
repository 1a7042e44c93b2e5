import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { RECENTLY_DELETED_DAYS } from '@domain/album';
import { useToday } from '@src/hooks/useClock';
import { useFormat } from '@src/i18n';
import type { AlbumItem } from '@src/lib/api/generated';
import { Button, ListRow } from '@src/ui';

import { RowThumbnail } from './RowThumbnail';

interface Props {
  item: AlbumItem;
  onPress: () => void;
  onRestore: () => void;
}

/** An item in Recently deleted, with the days that it has left. */
export function DeletedItemRow({ item, onPress, onRestore }: Props) {
  const { t } = useTranslation('album');
  const { formatDate } = useFormat();
  const elapsedDays = dayjs(useToday()).diff(dayjs(item.deletedAt).startOf('day'), 'day');
  return (
    <ListRow
      leading={<RowThumbnail media={item.media} />}
      title={item.caption ?? formatDate(item.takenLocal)}
      titleLineCount={2}
      subtitle={t('deleted.daysLeft', { count: Math.max(1, RECENTLY_DELETED_DAYS - elapsedDays) })}
      onPress={onPress}
      trailing={
        <Button size="small" variant="tonal" label={t('deleted.restore')} onPress={onRestore} />
      }
    />
  );
}
