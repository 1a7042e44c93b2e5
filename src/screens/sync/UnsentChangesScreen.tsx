import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemoRefusalBanner } from '@src/components/memos/MemoRefusalBanner';
import { useMutations } from '@src/hooks/sync/useOutbox';
import { BarHeader, Card, EmptyState, LIST_CONTENT_STYLE, Screen, Text } from '@src/ui';

/** The writes that the server refused, each with its reason, Retry and Discard. */
export function UnsentChangesScreen() {
  const { t } = useTranslation('sync');
  const mutations = useMutations('failed');

  return (
    <Screen isScrollable={false} header={<BarHeader title={t('title')} />}>
      {mutations.length === 0 ? (
        <EmptyState illustration="memos" title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <FlashList
          data={mutations}
          keyExtractor={(mutation) => mutation.idempotencyKey}
          contentContainerStyle={LIST_CONTENT_STYLE}
          renderItem={({ item }) => (
            <View className="pb-3">
              <Card className="gap-3">
                <Text variant="bodyStrong" numberOfLines={6} selectable>
                  {item.label}
                </Text>
                <MemoRefusalBanner mutations={[item]} />
              </Card>
            </View>
          )}
        />
      )}
    </Screen>
  );
}
