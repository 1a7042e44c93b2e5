import { useTranslation } from 'react-i18next';

import { PermissionCard } from '@src/components/reminders/PermissionCard';
import { useNotificationPermission } from '@src/hooks/reminders/useNotificationPermission';
import { useReminderSettings } from '@src/hooks/reminders/useReminderSettings';
import { showErrorSnackbar } from '@src/hooks/showErrorSnackbar';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import {
  Banner,
  BarHeader,
  CardGroup,
  Footnote,
  ListRow,
  Screen,
  SectionHeader,
  showSnackbar,
  SwitchRow,
} from '@src/ui';

/** Whether this phone can remind, and what happens when it cannot. */
export function ReminderSettingsScreen() {
  const { t } = useTranslation(['reminders', 'common']);
  const { permission, enableNotifications } = useNotificationPermission();
  const settings = useReminderSettings();
  const { isEmailEnabled, isOffline, loadError } = settings;
  const emailRow = {
    icon: 'mail-outline',
    title: t('settings.email'),
    subtitle: t('settings.emailHint'),
  } as const;

  function sendTestReminder() {
    settings
      .sendTestReminder()
      .then(() => showSnackbar({ message: t('settings.testScheduled') }), showErrorSnackbar);
  }

  return (
    <Screen header={<BarHeader title={t('settings.title')} />}>
      {permission && (
        <PermissionCard
          permission={permission}
          onEnable={() => void enableNotifications().catch(showErrorSnackbar)}
        />
      )}

      <SectionHeader title={t('settings.thisPhone')} className="-mb-1 mt-1" />
      <CardGroup>
        <ListRow
          icon="paper-plane-outline"
          title={t('settings.test')}
          subtitle={t('settings.testHint')}
          hasChevron={false}
          isDisabled={permission !== 'granted'}
          onPress={sendTestReminder}
        />
        <SwitchRow
          icon="chatbubble-ellipses-outline"
          title={t('settings.previews')}
          subtitle={t('settings.previewsHint')}
          value={settings.showsPreviews}
          onValueChange={(isShown) =>
            void settings.setShowsPreviews(isShown).catch(showErrorSnackbar)
          }
        />
      </CardGroup>

      <SectionHeader title={t('settings.backup')} className="-mb-1 mt-1" />
      {isOffline && <Banner variant="offline" message={t('settings.emailUnavailable')} />}
      {loadError && !isOffline && (
        <Banner
          variant="danger"
          message={getErrorMessage(loadError)}
          action={{ label: t('common:actions.retry'), onPress: settings.reloadSettings }}
        />
      )}
      <CardGroup>
        {isEmailEnabled === undefined ? (
          <ListRow {...emailRow} />
        ) : (
          <SwitchRow
            {...emailRow}
            value={isEmailEnabled}
            isDisabled={isOffline}
            onValueChange={(isEnabled) =>
              void settings.setEmailEnabled(isEnabled).catch(showErrorSnackbar)
            }
          />
        )}
      </CardGroup>

      <Footnote>{t('settings.footnote')}</Footnote>
    </Screen>
  );
}
