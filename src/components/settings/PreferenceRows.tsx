import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@src/hooks/reminders/useNotificationPermission';
import { usePreference } from '@src/hooks/usePreference';
import { LANGUAGE_NAMES, useLanguage } from '@src/i18n';
import { useAppNavigation } from '@src/navigation/routes';
import { CardGroup, ListRow } from '@src/ui';

interface Props {
  /** Further rows of the same card. */
  children?: ReactNode;
}

/** The card of this device's preferences, each with its current value. */
export function PreferenceRows({ children }: Props) {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const theme = usePreference('theme');
  const textSize = usePreference('textSize');
  const language = useLanguage();
  const { permission } = useNotificationPermission();
  return (
    <CardGroup>
      <ListRow
        icon="color-palette-outline"
        title={t('theme.title')}
        value={t(`theme.shortNames.${theme}`)}
        onPress={() => navigation.navigate('Theme')}
      />
      <ListRow
        icon="language-outline"
        title={t('language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <ListRow
        icon="text-outline"
        title={t('textSize.title')}
        value={t(`textSize.names.${textSize}`)}
        onPress={() => navigation.navigate('TextSize')}
      />
      <ListRow
        icon="notifications-outline"
        title={t('more.reminders')}
        value={
          permission
            ? t(permission === 'granted' ? 'more.remindersOn' : 'more.remindersOff')
            : undefined
        }
        onPress={() => navigation.navigate('ReminderSettings')}
      />
      {children}
    </CardGroup>
  );
}
