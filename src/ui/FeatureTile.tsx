import { View } from 'react-native';

import { getToneColors, useTheme, type Tone } from '@src/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  badgeCount?: number;
}

/** A tinted entry to a feature. Tiles in a `flex-row` share its width equally. */
export function FeatureTile({ title, subtitle, icon, tone, onPress, badgeCount = 0 }: Props) {
  const theme = useTheme();
  const { color, tint } = getToneColors(theme, tone);
  return (
    <Touchable
      onPress={onPress}
      className="flex-1 gap-0.5 rounded-card p-3.5"
      style={[theme.edge === 'hairline' && theme.edgeStyle, { backgroundColor: tint }]}
    >
      <View className="mb-1 flex-row items-start justify-between">
        <Icon name={icon} size={26} color={color} />
        <CountBadge count={badgeCount} />
      </View>
      <Text variant="bodyStrong">{title}</Text>
      {Boolean(subtitle) && (
        <Text variant="secondary" tone="muted">
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}
