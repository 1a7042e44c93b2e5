import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A house with a moon gate. */
export function SpacesDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={126} cy={38} r={13} fill={colors.highlight} />
      <Rect x={40} y={76} width={80} height={54} rx={3} fill={colors.surface} />
      <Path d="M22 68q38-6 58-34 20 28 58 34l-6 10H28z" fill={colors.primary} />
      <Path d="M66 130a21 21 0 1 1 28 0z" fill={colors.primarySoft} />
      <Circle cx={80} cy={115} r={7} fill={colors.highlight} />
      <Path d="M20 130a14 14 0 0 1 28 0zM116 130a11 11 0 0 1 22 0z" fill={colors.primaryMedium} />
      <Path d="M22 131h116" stroke={colors.primaryMedium} strokeWidth={3} />
    </>
  );
}
