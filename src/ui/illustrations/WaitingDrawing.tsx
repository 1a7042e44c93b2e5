import { Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** An hourglass. */
export function WaitingDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d="M52 36h56c0 26-10 34-21 44 11 10 21 18 21 44H52c0-26 10-34 21-44-11-10-21-18-21-44z"
        fill={colors.surface}
      />
      <Path
        d="M63 56h34c-3 9-10 14-17 21-7-7-14-12-17-21zM58 122c4-12 14-17 22-20 8 3 18 8 22 20z"
        fill={colors.highlight}
      />
      <Path d="M80 85v0M80 93v0" stroke={colors.highlight} strokeWidth={3} />
      <Rect x={44} y={28} width={72} height={10} rx={5} fill={colors.primary} />
      <Rect x={44} y={122} width={72} height={10} rx={5} fill={colors.primary} />
      <Path d="M128 70h0M134 84h0M128 98h0" stroke={colors.primaryMedium} strokeWidth={6} />
    </>
  );
}
