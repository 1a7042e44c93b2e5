import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LargeFileRow } from '@src/components/album/LargeFileRow';
import { StorageMeter } from '@src/components/album/StorageMeter';
import { useLargeFiles } from '@src/hooks/album/useLargeFiles';
import { useStorageUsage } from '@src/hooks/album/useStorageUsage';
import { useSession } from '@src/hooks/auth/useSession';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { ScreenProps } from '@src/navigation/routes';
import {
  Banner,
  BarHeader,
  CardGroup,
  CardGroupItem,
  EmptyState,
  ErrorState,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  ListRow,
  ListSkeleton,
  Screen,
  SectionHeader,
} from '@src/ui';

/** The family's storage usage, and the largest files that the user may delete. */
export function StorageScreen({ navigation }: ScreenProps<'Storage'>) {
  const { t } = useTranslation(['album', 'common']);
  const { outbox } = useSession().sync;
  const { refusedMutations } = useStorageUsage();
  const { query, deleteFile } = useLargeFiles();
  const files = query.data ?? [];

  function renderEmptyState() {
    if (query.isFetching) return <ListSkeleton />;
    if (query.isError)
      return (
        <ErrorState isCompact message={getErrorMessage(query.error)} onRetry={query.refetch} />
      );
    return (
      <EmptyState
        isCompact
        illustration="storage"
        title={t('storage.emptyTitle')}
        message={t('storage.emptyMessage')}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<BarHeader title={t('storage.title')} />}>
      <FlashList
        data={files}
        keyExtractor={(file) => file.media.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View className="pt-1">
            <StorageMeter />
            {refusedMutations.length > 0 && (
              <Banner
                icon="cloud-upload-outline"
                message={t('storage.waiting', { count: refusedMutations.length })}
                action={{
                  label: t('common:actions.retry'),
                  onPress: () => outbox.retryMutations(refusedMutations),
                }}
                className="mt-3"
              />
            )}
            <CardGroup className="mt-3">
              <ListRow
                icon="trending-up-outline"
                title={t('storage.plans')}
                onPress={() => navigation.navigate('Plan', undefined, { pop: true })}
              />
            </CardGroup>
            <SectionHeader title={t('storage.largest')} />
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item: file, index }) => (
          <CardGroupItem position={getGroupPosition(index, files.length)}>
            <LargeFileRow file={file} onDelete={() => deleteFile(file)} />
          </CardGroupItem>
        )}
      />
    </Screen>
  );
}
