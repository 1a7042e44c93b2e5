import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  subtitle?: string;
  /** Replaces the title, for example with a step indicator or a `SearchField`. */
  children?: ReactNode;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back in the navigator. */
  onLeadingPress?: () => void;
  /** An `IconButton`. */
  action?: ReactNode;
}

/** The header of a pushed or modal screen. */
export function BarHeader({
  title,
  subtitle,
  children,
  leading = 'back',
  onLeadingPress,
  action,
}: Props) {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="min-h-11 min-w-11">
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={t(`actions.${leading}`)}
            onPress={onLeadingPress ?? (() => navigation?.goBack())}
          />
        )}
      </View>
      <View className="flex-1">
        {children}
        {Boolean(title) && (
          <Text role="heading" variant="barTitle" numberOfLines={2} className="text-center">
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="secondary" tone="muted" numberOfLines={1} className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{action}</View>
    </View>
  );
}
