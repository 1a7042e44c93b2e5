import { useTranslation } from 'react-i18next';

import { usePreference } from '@src/hooks/usePreference';
import { getDeviceLanguage, LANGUAGE_NAMES, LANGUAGES } from '@src/i18n';
import { updatePreferences } from '@src/store/preferences';
import { BarHeader, CardGroup, Footnote, ListRow, Screen } from '@src/ui';

/** Chooses the app's language, or lets it follow the device's. */
export function LanguageScreen() {
  const { t } = useTranslation('settings');
  const selectedLanguage = usePreference('language');
  return (
    <Screen header={<BarHeader title={t('language.title')} />}>
      <CardGroup>
        <ListRow
          title={t('language.device')}
          subtitle={LANGUAGE_NAMES[getDeviceLanguage()]}
          isChecked={selectedLanguage === null}
          onPress={() => updatePreferences({ language: null })}
        />
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isChecked={language === selectedLanguage}
            onPress={() => updatePreferences({ language })}
          />
        ))}
      </CardGroup>
      <Footnote>{t('language.hint')}</Footnote>
    </Screen>
  );
}
