import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** The centres of the concentric arcs in one 24-point tile of the wave pattern. */
const WAVE_CENTERS = [
  [12, 12],
  [0, 24],
  [24, 24],
] as const;

const WAVE_PATH = WAVE_CENTERS.flatMap(([x, y]) =>
  [11.5, 7.5, 3.5].map((radius) => `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0`),
).join('');

const CANCELLATION_PATH = [28, 40, 52, 64]
  .map((y) => `M50 ${y}q9-7 18 0${'t18 0'.repeat(6)}`)
  .join('');

/** The theme's ornament, in the top right corner of its parent. */
export function HeroMotif() {
  const { heroMotif, colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute right-0 top-0">
      <Svg width={160} height={140}>
        {heroMotif === 'circles' && (
          <G fill={colors.inverse} fillOpacity={0.05}>
            <Circle cx={130} cy={30} r={86} />
            <Circle cx={130} cy={30} r={54} />
          </G>
        )}
        {heroMotif === 'waves' && (
          <G opacity={0.3}>
            <Defs>
              <Pattern id={patternId} width={24} height={24} patternUnits="userSpaceOnUse">
                <Path d={WAVE_PATH} fill="none" stroke={colors.highlight} />
              </Pattern>
            </Defs>
            <Circle cx={120} cy={46} r={79} fill={`url(#${patternId})`} />
            <Circle cx={120} cy={46} r={84} fill="none" stroke={colors.highlight} strokeWidth={2} />
          </G>
        )}
        {heroMotif === 'postmark' && (
          <G opacity={0.32} fill="none" stroke={colors.border} strokeWidth={1.2}>
            <Circle cx={110} cy={47} r={41} strokeWidth={2} />
            <Circle cx={110} cy={47} r={32} strokeDasharray="2 4" />
            <Path d={CANCELLATION_PATH} />
          </G>
        )}
      </Svg>
    </View>
  );
}
