import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LANGUAGES } from '@domain/fields';
import { LANGUAGE_NAMES, useLanguage } from '@src/i18n';
import { updatePreferences } from '@src/store/preferences';
import { Button, HeroGradient, Logo, OptionSheet, Text } from '@src/ui';

const RINGS = [
  { size: 184, opacity: 0.7 },
  { size: 300, opacity: 0.35 },
  { size: 420, opacity: 0.25 },
];
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** The first screen's logo, name and language choice. */
export function WelcomeHero() {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <View className="grow overflow-hidden px-4 pb-14" style={{ paddingTop: insets.top + 4 }}>
      <HeroGradient />
      <Button
        label={LANGUAGE_NAMES[language]}
        accessibilityLabel={t('common:format.labelledValue', {
          label: t('language'),
          value: LANGUAGE_NAMES[language],
        })}
        icon="language-outline"
        size="small"
        variant="translucent"
        className="z-10 self-end"
        onPress={() => setIsChoosingLanguage(true)}
      />
      <View className="grow items-center justify-center gap-1">
        <View className="h-[184px] w-[184px] items-center justify-center">
          {RINGS.map(({ size, opacity }) => (
            <View
              key={size}
              className="absolute rounded-full bg-inverse-tint"
              style={{ width: size, height: size, opacity }}
            />
          ))}
          <Logo size={112} tone="inverse" />
        </View>
        <Text role="heading" variant="display" tone="inverse" className="mt-2">
          {t('common:appName')}
        </Text>
        <Text tone="inverse" className="text-center">
          {t('welcome.tagline')}
        </Text>
      </View>
      <OptionSheet
        isVisible={isChoosingLanguage}
        title={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={(value) => updatePreferences({ language: value })}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </View>
  );
}
