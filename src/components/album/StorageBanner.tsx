import { useTranslation } from 'react-i18next';

import { useStorageUsage } from '@src/hooks/album/useStorageUsage';
import { useAppNavigation } from '@src/navigation/routes';
import { Banner } from '@src/ui';

/** Leads to the Storage screen when the plan is full or nearly so, and otherwise draws nothing. */
export function StorageBanner() {
  const { t } = useTranslation('album');
  const navigation = useAppNavigation();
  const { warning } = useStorageUsage();
  if (!warning) return null;
  return (
    <Banner
      icon="cloud-outline"
      message={t(`storage.${warning}`)}
      action={{ label: t('storage.manage'), onPress: () => navigation.navigate('Storage') }}
    />
  );
}
