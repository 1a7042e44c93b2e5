import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@src/theme';

interface Props {
  size?: number;
  tone?: 'primary' | 'inverse';
}

/** The mark: a roof over a moon gate. */
export function Logo({ size = 96, tone = 'primary' }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d="M6 36Q34 32 48 12q14 20 42 24l-4 7H10z" fill={colors[tone]} />
        <Path d="M17 48h62v36H61a18 18 0 1 0-26 0H17z" fill={colors[tone]} />
        <Circle cx={48} cy={72} r={7} fill={colors.highlight} />
      </Svg>
    </View>
  );
}
