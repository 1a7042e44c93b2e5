import { View } from 'react-native';

import { getToneColors, useTheme, type Tone } from '@src/theme';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square: a memo's kind or a ledger category. */
export function IconTile({ icon, tone = 'primary', size = 40 }: Props) {
  const { color, tint } = getToneColors(useTheme(), tone);
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor: tint }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}
