import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@src/theme';

import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  badge?: number | string;
  isSelected: boolean;
  onPress: () => void;
}

/** One tab. Six share the width, so its label shrinks to fit and iOS can magnify it on hold. */
export function TabBarItem({ label, renderIcon, badge, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? colors.primary : colors.textMuted;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badge ? t('tabs.labelWithBadge', { label, badge }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pb-1 pt-2"
    >
      <View
        className="h-[30px] w-[50px] items-center justify-center overflow-hidden rounded-chip"
        style={isSelected && { backgroundColor: colors.primaryTint }}
      >
        {renderIcon?.({ focused: isSelected, color, size: 22 })}
      </View>
      <Text
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={{ color }}
      >
        {label}
      </Text>
      <View className="absolute left-1/2 top-1 ml-1">
        <CountBadge count={badge ?? 0} />
      </View>
    </Touchable>
  );
}
