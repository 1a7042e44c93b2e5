import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AlbumList, type AlbumListHandle } from '@src/components/album/AlbumList';
import { AlbumSkeleton } from '@src/components/album/AlbumSkeleton';
import type { ItemInteraction } from '@src/components/album/itemInteraction';
import { MonthSheet } from '@src/components/album/MonthSheet';
import { StorageBanner } from '@src/components/album/StorageBanner';
import { UploadStatus } from '@src/components/album/UploadStatus';
import { SpaceHeader } from '@src/components/spaces/SpaceHeader';
import { useAddToAlbum } from '@src/hooks/album/useAddToAlbum';
import { useAlbumMonths, useSearchTerms } from '@src/hooks/album/useAlbumItems';
import { useAlbumLayout } from '@src/hooks/album/useAlbumLayout';
import { useDeleteItems } from '@src/hooks/album/useDeleteItems';
import { useItemSelection } from '@src/hooks/album/useItemSelection';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useIsSpaceLoaded } from '@src/hooks/sync/useSyncStatus';
import { useAppNavigation } from '@src/navigation/routes';
import {
  ActionSheet,
  AddButton,
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  PageHeader,
  Screen,
  SearchField,
} from '@src/ui';

/** The Album tab: the family's photos and videos by month, with search and selection. */
export function AlbumScreen() {
  const { t } = useTranslation(['album', 'common']);
  const navigation = useAppNavigation();
  const { space, isAdmin } = useSpace();
  const isSpaceLoaded = useIsSpaceLoaded('albumItem');
  const listRef = useRef<AlbumListHandle>(null);
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState<'menu' | 'months' | null>(null);
  const { layout, toggleLayout } = useAlbumLayout();
  const { selection, toggleItem, startSelection, endSelection } = useItemSelection();
  const { canManageItem, deleteItems } = useDeleteItems();
  const { addFromLibrary, isPreparing } = useAddToAlbum();
  const { data, isError, refetch } = useAlbumMonths(useSearchTerms(query));
  const { months = [], terms = [] } = data ?? {};
  const hasItems = months.length > 0;
  const isAlbumEmpty = !hasItems && terms.length === 0 && query === '';

  const interaction: ItemInteraction = {
    selection,
    canSelectItem: canManageItem,
    toggleItem,
    openItem: ({ id, takenLocal, adderId }) =>
      navigation.navigate('AlbumViewer', { position: { id, takenLocal, adderId }, terms }),
  };

  async function addItems() {
    if ((await addFromLibrary()) === 0) return;
    setQuery('');
    listRef.current?.scrollToTop();
  }

  async function deleteSelection() {
    if (selection && (await deleteItems([...selection.values()]))) endSelection();
  }

  function renderEmptyState() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!data || !isSpaceLoaded) return <AlbumSkeleton />;
    if (terms.length > 0) {
      return (
        <EmptyState
          illustration="search"
          title={t('noResults.title')}
          message={t('noResults.message')}
        />
      );
    }
    return (
      <EmptyState
        illustration="album"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), icon: 'add', onPress: addItems }}
      />
    );
  }

  const header = selection ? (
    <PageHeader
      eyebrow={isAdmin ? space.name : t('selection.ownOnly')}
      title={
        selection.size > 0 ? t('selection.count', { count: selection.size }) : t('selection.title')
      }
      actions={
        <IconButton icon="close" label={t('common:actions.cancel')} onPress={endSelection} />
      }
    />
  ) : (
    <SpaceHeader
      title={t('common:tabs.album')}
      actions={
        <>
          {!isAlbumEmpty && (
            <IconButton
              icon={layout === 'grid' ? 'reorder-four-outline' : 'grid-outline'}
              label={t(layout === 'grid' ? 'showTimeline' : 'showGrid')}
              onPress={toggleLayout}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common:actions.more')}
            onPress={() => setOpenSheet('menu')}
          />
        </>
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      floatingAction={hasItems && !selection && <AddButton label={t('add')} onPress={addItems} />}
      footer={
        selection && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('common:actions.delete')}
            isDisabled={selection.size === 0}
            onPress={deleteSelection}
          />
        )
      }
    >
      <View className="gap-2 px-4 pb-1">
        <StorageBanner />
        {!isAlbumEmpty && (
          <SearchField label={t('searchLabel')} value={query} onChangeText={setQuery} />
        )}
        <UploadStatus isPreparing={isPreparing} />
      </View>
      {hasItems ? (
        <AlbumList
          ref={listRef}
          months={months}
          terms={terms}
          layout={layout}
          interaction={interaction}
          onMonthPress={() => setOpenSheet('months')}
        />
      ) : (
        <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
          {renderEmptyState()}
        </ScrollView>
      )}
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('common:tabs.album')}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            label: t('jumpToMonth'),
            icon: 'calendar-outline',
            isDisabled: !hasItems,
            onPress: () => setOpenSheet('months'),
          },
          {
            label: t('selection.start'),
            icon: 'checkmark-circle-outline',
            isDisabled: !hasItems,
            onPress: startSelection,
          },
          {
            label: t('deleted.title'),
            icon: 'trash-outline',
            onPress: () => navigation.navigate('RecentlyDeleted'),
          },
          {
            label: t('storage.title'),
            icon: 'cloud-outline',
            onPress: () => navigation.navigate('Storage'),
          },
        ]}
      />
      <MonthSheet
        isVisible={openSheet === 'months'}
        months={months}
        onSelect={(month) => listRef.current?.scrollToMonth(month)}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
