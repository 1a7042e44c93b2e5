import { View } from 'react-native';

import { getToneColors, useTheme, type Tone } from '@src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small tinted label that cannot be pressed, such as "Admin" or "Sending". */
export function Tag({ label, tone = 'primary', icon }: Props) {
  const { tint } = getToneColors(useTheme(), tone);
  return (
    <View
      className="flex-row items-center gap-1 rounded-chip px-2 py-[3px]"
      style={{ backgroundColor: tint }}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
