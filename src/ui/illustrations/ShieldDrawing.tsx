import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A shield with a check mark. */
export function ShieldDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d="M80 24c14 10 30 15 46 16 0 46-10 78-46 98-36-20-46-52-46-98 16-1 32-6 46-16z"
        fill={colors.surface}
      />
      <Path
        d="M80 38c10 6 22 10 34 12-1 34-9 58-34 74-25-16-33-40-34-74 12-2 24-6 34-12z"
        fill={colors.primary}
      />
      <Path d="M65 79l11 11 20-23" stroke={colors.surface} strokeWidth={6} />
      <Circle cx={128} cy={38} r={12} fill={colors.highlight} />
    </>
  );
}
