import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogEntryRow } from '@src/components/members/LogEntryRow';
import { useManagementLog } from '@src/hooks/members/useManagementLog';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import {
  Banner,
  BarHeader,
  CardGroupItem,
  EmptyState,
  ErrorState,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  ListSkeleton,
  Screen,
} from '@src/ui';

/** What the creator and admins have done in the past year, newest first. */
export function ManagementLogScreen() {
  const { t } = useTranslation(['members', 'common']);
  const log = useManagementLog();
  const entries = log.data ?? [];

  function loadNextPage() {
    if (log.hasNextPage && !log.isFetching) void log.fetchNextPage();
  }

  function renderPlaceholder() {
    if (log.isError)
      return <ErrorState message={getErrorMessage(log.error)} onRetry={log.refetch} />;
    if (log.isPending) return <ListSkeleton rowCount={6} />;
    return (
      <EmptyState
        illustration="shield"
        title={t('log.emptyTitle')}
        message={t('log.emptyMessage')}
      />
    );
  }

  const header = <BarHeader title={t('log.title')} subtitle={t('log.subtitle')} />;
  if (entries.length === 0) return <Screen header={header}>{renderPlaceholder()}</Screen>;

  return (
    <Screen isScrollable={false} header={header}>
      {log.isError && (
        <Banner
          className="mx-4 mb-2"
          message={getErrorMessage(log.error)}
          action={{
            label: t('common:actions.retry'),
            onPress: () => void (log.isFetchNextPageError ? log.fetchNextPage() : log.refetch()),
          }}
        />
      )}
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        ListFooterComponent={
          log.isFetchingNextPage ? (
            <View className="pt-3">
              <ListSkeleton rowCount={2} />
            </View>
          ) : null
        }
        renderItem={({ item, index }) => (
          <CardGroupItem position={getGroupPosition(index, entries.length)}>
            <LogEntryRow entry={item} />
          </CardGroupItem>
        )}
      />
    </Screen>
  );
}
