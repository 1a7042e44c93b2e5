import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A wall calendar with one marked day. */
export function CalendarDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={30} y={36} width={100} height={94} rx={12} fill={colors.surface} />
      <Path d="M30 48a12 12 0 0 1 12-12h76a12 12 0 0 1 12 12v14H30z" fill={colors.primary} />
      <Path d="M55 29v14M105 29v14" stroke={colors.primaryMedium} strokeWidth={6} />
      <Path
        d="M50 79h0M70 79h0M90 79h0M110 79h0M50 96h0M70 96h0M110 96h0M50 113h0M70 113h0"
        stroke={colors.primarySoft}
        strokeWidth={9}
      />
      <Circle cx={90} cy={96} r={9} fill={colors.highlight} />
    </>
  );
}
