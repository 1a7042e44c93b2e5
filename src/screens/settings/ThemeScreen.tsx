import { useTranslation } from 'react-i18next';

import { ThemeOption } from '@src/components/settings/ThemeOption';
import { usePreference } from '@src/hooks/usePreference';
import { useLanguage } from '@src/i18n';
import { updatePreferences } from '@src/store/preferences';
import { THEME_NAMES, ThemeProvider } from '@src/theme';
import { BarHeader, Footnote, Screen } from '@src/ui';

/** Each theme as a live preview. A choice applies to the whole app at once. */
export function ThemeScreen() {
  const { t } = useTranslation('settings');
  const selectedTheme = usePreference('theme');
  const textSize = usePreference('textSize');
  const language = useLanguage();
  return (
    <Screen header={<BarHeader title={t('theme.title')} />}>
      {THEME_NAMES.map((theme) => (
        <ThemeProvider key={theme} themeName={theme} language={language} textSize={textSize}>
          <ThemeOption
            themeName={theme}
            isSelected={theme === selectedTheme}
            onSelect={() => updatePreferences({ theme })}
          />
        </ThemeProvider>
      ))}
      <Footnote>{t('theme.hint')}</Footnote>
    </Screen>
  );
}
