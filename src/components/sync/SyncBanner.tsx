import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMutations } from '@src/hooks/sync/useOutbox';
import { useIsOffline, useIsServerDiskFull } from '@src/hooks/sync/useSyncStatus';
import { useAppNavigation } from '@src/navigation/routes';
import { Banner } from '@src/ui';

/** Says that changes were refused or why they wait, and otherwise draws nothing. */
export function SyncBanner() {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const isDiskFull = useIsServerDiskFull();
  const failedCount = useMutations('failed').length;
  if (!isOffline && !isDiskFull && failedCount === 0) return null;

  return (
    <View className="gap-2 px-4 pb-3">
      {isOffline && <Banner variant="offline" message={t('common:states.offline')} />}
      {!isOffline && isDiskFull && <Banner message={t('diskFull')} />}
      {failedCount > 0 && (
        <Banner
          variant="danger"
          message={t('failedCount', { count: failedCount })}
          action={{ label: t('review'), onPress: () => navigation.navigate('UnsentChanges') }}
        />
      )}
    </View>
  );
}
