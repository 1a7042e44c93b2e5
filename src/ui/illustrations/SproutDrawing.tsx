import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A seedling in a pot. */
export function SproutDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={125} cy={37} r={14} fill={colors.highlight} />
      <Path d="M80 100V66" stroke={colors.primary} strokeWidth={4.5} />
      <Path d="M80 72c0-22 12-33 31-33 0 21-11 33-31 33z" fill={colors.primary} />
      <Path d="M79 82c-22 0-34-10-34-28 22 0 34 10 34 28z" fill={colors.primaryMedium} />
      <Path d="M55 110h50l-5 26a6 6 0 0 1-6 5H66a6 6 0 0 1-6-5z" fill={colors.surface} />
      <Rect x={49} y={98} width={62} height={12} rx={5} fill={colors.primarySoft} />
    </>
  );
}
