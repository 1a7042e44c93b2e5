import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportCard } from '@src/components/settings/ReportCard';
import { SyncBanner } from '@src/components/sync/SyncBanner';
import { useRecords } from '@src/hooks/sync/useRecords';
import { BarHeader, EmptyState, LIST_CONTENT_STYLE, QueryFallback, Screen } from '@src/ui';

/** The open reports that this admin can decide, newest first. */
export function ReportsScreen() {
  const { t } = useTranslation('settings');
  const reports = useRecords('report');

  function renderContent() {
    if (!reports.data) return <QueryFallback query={reports} className="px-4" />;
    if (reports.data.length === 0) {
      return (
        <EmptyState
          illustration="shield"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      );
    }
    return (
      <FlashList
        data={[...reports.data].sort((first, second) =>
          second.createdAt.localeCompare(first.createdAt),
        )}
        keyExtractor={(report) => report.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item }) => (
          <View className="pb-3">
            <ReportCard report={item} />
          </View>
        )}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <BarHeader title={t('reports.title')} />
          <SyncBanner />
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}
