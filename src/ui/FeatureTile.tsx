import { View } from 'react-native';

import { getToneColors, useFontScale, useTheme, type Tone } from '@src/theme';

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

const MIN_WIDTH = 132;

/** A tinted entry to a feature. In a `flex-row flex-wrap`, tiles stack when text is large. */
export function FeatureTile({ title, subtitle, icon, tone, onPress, badgeCount = 0 }: Props) {
  const theme = useTheme();
  const { color, tint } = getToneColors(theme, tone);
  const flexBasis = MIN_WIDTH * useFontScale();
  return (
    <Touchable
      onPress={onPress}
      className="shrink grow gap-0.5 rounded-card p-3.5"
      style={[theme.edge === 'hairline' && theme.edgeStyle, { backgroundColor: tint, flexBasis }]}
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
