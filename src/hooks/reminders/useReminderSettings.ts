import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { useSession } from '@src/hooks/auth/useSession';
import { useIsOffline } from '@src/hooks/sync/useSyncStatus';
import { useSetting } from '@src/hooks/sync/useSetting';
import type { NotificationSettings } from '@src/lib/api/generated';
import { REMINDER_SETTING_KEYS } from '@src/store/reminders/reminderSettings';
import { writeSetting } from '@src/store/settingTable';

const SETTINGS_QUERY_KEY = ['notificationSettings'];
const TEST_REMINDER_DELAY_MS = 5000;

/** Returns the Reminders screen's values and actions. Each action rejects on failure. */
export function useReminderSettings() {
  const { t } = useTranslation('reminders');
  const { notifications } = useAdapters();
  const { api, database } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const hidesPreviews = useSetting<boolean>(REMINDER_SETTING_KEYS.hidesMessagePreviews).data;
  const settings = useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => api.sendRequest('getNotificationSettings'),
    enabled: !isOffline,
  });
  const update = useMutation({
    mutationFn: (body: NotificationSettings) =>
      api.sendRequest('updateNotificationSettings', { body }),
    onSuccess: (_result, body) => queryClient.setQueryData(SETTINGS_QUERY_KEY, body),
  });

  return {
    showsPreviews: !hidesPreviews,
    setShowsPreviews: (isShown: boolean) =>
      writeSetting(database, REMINDER_SETTING_KEYS.hidesMessagePreviews, !isShown),
    /** Undefined until the server has answered. */
    isEmailEnabled: (update.isPending ? update.variables : settings.data)?.isEmailFallbackEnabled,
    setEmailEnabled: (isEmailFallbackEnabled: boolean) =>
      update.mutateAsync({ isEmailFallbackEnabled }),
    isOffline,
    loadError: settings.error,
    reloadSettings: () => void settings.refetch(),
    sendTestReminder: () =>
      notifications.schedule({
        id: 'test',
        title: t('settings.testTitle'),
        body: t('settings.testBody'),
        channel: 'reminders',
        fireAtMs: Date.now() + TEST_REMINDER_DELAY_MS,
        data: {},
      }),
  };
}
