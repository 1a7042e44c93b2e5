import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemDetails } from '@src/components/album/ItemDetails';
import { MediaViewer } from '@src/components/media/viewer/MediaViewer';
import { ViewerButton } from '@src/components/media/viewer/ViewerButton';
import { ReportSheet } from '@src/components/safety/ReportSheet';
import { useItemPager } from '@src/hooks/album/useAlbumItems';
import { useDeleteItems } from '@src/hooks/album/useDeleteItems';
import { useSession } from '@src/hooks/auth/useSession';
import { useFormat } from '@src/i18n';
import type { ScreenProps } from '@src/navigation/routes';
import { IconButton } from '@src/ui';

/** Swipes through the album, or through a search's results. */
export function AlbumViewerScreen({ navigation, route }: ScreenProps<'AlbumViewer'>) {
  const { t } = useTranslation(['album', 'common']);
  const { formatLongDay, formatTime } = useFormat();
  const { userId } = useSession();
  const { item, isExhausted, showItem, ...neighbours } = useItemPager(
    route.params.position,
    route.params.terms,
  );
  const { canManageItem, deleteItems } = useDeleteItems();
  const [reportedItemId, setReportedItemId] = useState<string | null>(null);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isExhausted && isFocused) navigation.goBack();
  }, [isExhausted, isFocused, navigation]);

  if (!item) return null;
  return (
    <>
      <MediaViewer
        media={item.media}
        title={formatLongDay(item.takenLocal)}
        subtitle={formatTime(item.takenLocal)}
        previous={neighbours.previous?.media}
        next={neighbours.next?.media}
        onStep={(direction) => showItem(neighbours[direction] ?? item)}
        onClose={() => navigation.goBack()}
        details={<ItemDetails item={item} />}
        headerAction={
          item.adderId !== userId && (
            <IconButton
              icon="flag-outline"
              variant="translucent"
              label={t('report')}
              onPress={() => setReportedItemId(item.id)}
            />
          )
        }
        actions={
          canManageItem(item) && (
            <>
              <ViewerButton
                icon="create-outline"
                label={t('common:actions.edit')}
                onPress={() => navigation.navigate('AlbumItemEditor', { item })}
              />
              <ViewerButton
                icon="trash-outline"
                label={t('common:actions.delete')}
                onPress={() => deleteItems([item])}
              />
            </>
          )
        }
      />
      <ReportSheet
        target={reportedItemId === null ? null : { type: 'photo', id: reportedItemId }}
        onClose={() => setReportedItemId(null)}
      />
    </>
  );
}
