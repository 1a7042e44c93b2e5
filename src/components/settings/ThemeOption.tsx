import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ThemeName } from '@src/theme';
import { HeroCard, Icon, Text, Touchable } from '@src/ui';

import { SampleMemoRow } from './SampleMemoRow';

interface Props {
  themeName: ThemeName;
  isSelected: boolean;
  onSelect: () => void;
}

/** A theme's radio button, drawn with the app's own parts. Place it in that theme's provider. */
export function ThemeOption({ themeName, isSelected, onSelect }: Props) {
  const { t } = useTranslation('settings');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`theme.names.${themeName}`)}
      onPress={onSelect}
      className={`gap-2.5 rounded-hero border-2 bg-background p-2.5 ${isSelected ? 'border-primary' : 'border-border'}`}
    >
      <HeroCard>
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="heroTitle" tone="inverse">
              {t(`theme.names.${themeName}`)}
            </Text>
            <Text variant="callout" tone="inverse">
              {t(`theme.descriptions.${themeName}`)}
            </Text>
          </View>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={30}
            tone="inverse"
          />
        </View>
      </HeroCard>
      <SampleMemoRow />
    </Touchable>
  );
}
