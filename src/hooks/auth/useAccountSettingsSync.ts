import { useEffect } from 'react';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { usePreference } from '@src/hooks/usePreference';
import { useLanguage } from '@src/i18n';
import type { Account } from '@src/lib/api/generated';
import { getDeviceTimeZone } from '@src/lib/deviceTimeZone';
import { preferencesStore } from '@src/store/preferences';

import { useSession } from './useSession';

/**
 * Reports this device's language, theme and time zone, which mail and relatives' screens use. It
 * reports once per change or return to the app, so that two devices do not overwrite each other in a loop.
 */
export function useAccountSettingsSync(): void {
  const { api, sync } = useSession();
  const { network } = useAdapters();
  const language = useLanguage();
  const theme = usePreference('theme');

  useEffect(() => {
    let isReportDue = true;
    function reportSettings({ user }: Account) {
      if (!isReportDue) return;
      isReportDue = false;
      const body = {
        language,
        theme: preferencesStore.getState().theme,
        timeZone: getDeviceTimeZone(),
      };
      if (
        user.language === body.language &&
        user.theme === body.theme &&
        user.timeZone === body.timeZone
      )
        return;
      api.sendRequest('updateAccount', { body }).catch(() => (isReportDue = true));
    }
    const unsubscribeFromPulls = sync.onPulled.subscribe(reportSettings);
    const unsubscribeFromDevice = network.subscribeToDeviceEvents(() => (isReportDue = true));
    // After a failed pull, the engine's next one brings the report.
    if (sync.statusStore.getState().hasPulled) sync.pullAccount().catch(() => undefined);
    return () => {
      unsubscribeFromPulls();
      unsubscribeFromDevice();
    };
  }, [api, language, network, sync, theme]);
}
