import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RECENTLY_DELETED_DAYS } from '@domain/album';
import { DeletedItemRow } from '@src/components/album/DeletedItemRow';
import { MediaImage } from '@src/components/media/MediaImage';
import { SyncBanner } from '@src/components/sync/SyncBanner';
import { useStorageUsage } from '@src/hooks/album/useStorageUsage';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { useRecords } from '@src/hooks/sync/useRecords';
import { useFormat } from '@src/i18n';
import { getErrorCodeMessage } from '@src/lib/api/errorMessage';
import type { AlbumItem } from '@src/lib/api/generated';
import { buildEraseItemMutation, buildRestoreItemMutation } from '@src/lib/media/albumMutations';
import type { ScreenProps } from '@src/navigation/routes';
import { DELETED_GROUP_KEY } from '@src/store/album/indexers';
import {
  BarHeader,
  Button,
  CardGroupItem,
  EmptyState,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  QueryFallback,
  Screen,
  Sheet,
  showConfirmDialog,
  showSnackbar,
  Text,
} from '@src/ui';

/** The album items that the user deleted, to restore or to erase. */
export function RecentlyDeletedScreen({ navigation }: ScreenProps<'RecentlyDeleted'>) {
  const { t } = useTranslation(['album', 'common']);
  const { formatDate } = useFormat();
  const enqueueMutation = useEnqueueMutation();
  const { usedBytes, limitBytes } = useStorageUsage();
  const query = useRecords('albumItem', { groupKeys: [DELETED_GROUP_KEY], order: 'desc' });
  const items = query.data;
  const [openItem, setOpenItem] = useState<AlbumItem | null>(null);
  const days = RECENTLY_DELETED_DAYS;

  async function restoreItem(item: AlbumItem) {
    setOpenItem(null);
    // A file that a message still holds needs no room, which only the server knows.
    if (item.sourceMessageId === null && usedBytes + item.media.byteCount > limitBytes) {
      const action = { label: t('storage.manage'), onPress: () => navigation.navigate('Storage') };
      return showSnackbar({ message: getErrorCodeMessage('STORAGE_FULL'), action });
    }
    await enqueueMutation(buildRestoreItemMutation(item));
    showSnackbar({ message: t('deleted.restored') });
  }

  async function eraseItems(erasedItems: AlbumItem[]) {
    setOpenItem(null);
    const isConfirmed = await showConfirmDialog({
      title: t('deleted.eraseTitle', { count: erasedItems.length }),
      message: t('deleted.eraseMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await enqueueMutation(...erasedItems.map(buildEraseItemMutation));
  }

  function renderContent() {
    if (query.isError || !items) return <QueryFallback query={query} className="px-4" />;
    if (items.length === 0) {
      return (
        <EmptyState
          illustration="album"
          title={t('deleted.emptyTitle')}
          message={t('deleted.emptyMessage', { days })}
        />
      );
    }
    return (
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <Text variant="callout" tone="muted" className="px-1 pb-3 pt-1">
            {t('deleted.note', { days })}
          </Text>
        }
        ListFooterComponent={
          <Button
            variant="dangerPlain"
            label={t('deleted.eraseAll')}
            onPress={() => eraseItems(items)}
            className="mt-3"
          />
        }
        renderItem={({ item, index }) => (
          <CardGroupItem position={getGroupPosition(index, items.length)}>
            <DeletedItemRow
              item={item}
              onPress={() => setOpenItem(item)}
              onRestore={() => restoreItem(item)}
            />
          </CardGroupItem>
        )}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<BarHeader title={t('deleted.title')} />}>
      <SyncBanner />
      {renderContent()}
      <Sheet
        isVisible={openItem !== null}
        title={openItem ? (openItem.caption ?? formatDate(openItem.takenLocal)) : ''}
        onClose={() => setOpenItem(null)}
      >
        {openItem && (
          <>
            <MediaImage media={openItem.media} className="h-72 rounded-card" />
            <Button label={t('deleted.restore')} onPress={() => restoreItem(openItem)} />
            <Button
              variant="dangerPlain"
              label={t('deleted.erase')}
              onPress={() => eraseItems([openItem])}
            />
          </>
        )}
      </Sheet>
    </Screen>
  );
}
