import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A rain cloud with an exclamation mark. */
export function ErrorDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d="M48 104a22 22 0 0 1-3-43.8 32 32 0 0 1 62-6.2 25 25 0 0 1 5 50z"
        fill={colors.surface}
      />
      <Path
        d="M56 116l-4 11M80 116l-6 17M104 116l-4 11"
        stroke={colors.primaryMedium}
        strokeWidth={5}
      />
      <Path d="M64 74h0M92 74h0" stroke={colors.primary} strokeWidth={7} />
      <Path d="M70 90q8-6 16 0" stroke={colors.primary} strokeWidth={3} />
      <Circle cx={128} cy={42} r={15} fill={colors.highlight} />
      <Path d="M128 34v9M128 50h0" stroke={colors.surface} strokeWidth={3.5} />
    </>
  );
}
