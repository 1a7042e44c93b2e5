import { View } from 'react-native';

import { getToneColors, useTheme, type Tone } from '@src/theme';

import { Text } from './Text';

interface Props {
  label: string;
  /** A `success` seal or stamp takes the theme's red ink. */
  tone?: Tone;
}

/** A final state such as "Confirmed": an outlined pill, a seal or a tilted stamp, by theme. */
export function StatusBadge({ label, tone = 'success' }: Props) {
  const theme = useTheme();
  const inkTones = { pill: 'success', seal: 'primary', stamp: 'warning' } as const;
  const { color } = getToneColors(theme, tone === 'success' ? inkTones[theme.badgeShape] : tone);

  switch (theme.badgeShape) {
    case 'pill':
      return (
        <View className="rounded-full border px-2 py-0.5" style={{ borderColor: color }}>
          <Text variant="caption" style={{ color }}>
            {label}
          </Text>
        </View>
      );
    case 'seal':
      return (
        <View className="rounded-[3px] px-1.5 py-[3px]" style={{ backgroundColor: color }}>
          <Text variant="overline" tone="inverse" style={{ textTransform: 'none' }}>
            {label}
          </Text>
        </View>
      );
    case 'stamp':
      return (
        <View
          className="rounded-[3px] border px-1 py-0.5"
          style={{ borderColor: color, transform: [{ rotate: '-5deg' }] }}
        >
          <Text variant="overline" style={{ color, letterSpacing: 0 }}>
            {label}
          </Text>
        </View>
      );
  }
}
