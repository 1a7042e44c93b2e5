import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@src/hooks/sync/useSyncStatus';
import { Banner } from '@src/ui';

/** For a screen whose changes cannot be queued: says so while offline, and otherwise draws nothing. */
export function ConnectionBanner() {
  const { t } = useTranslation('members');
  return useIsOffline() ? <Banner variant="offline" message={t('offline')} /> : null;
}
