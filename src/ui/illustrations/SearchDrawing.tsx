import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A magnifying glass over a page. */
export function SearchDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={32} y={28} width={80} height={100} rx={12} fill={colors.surface} />
      <Path d="M48 50h46M48 68h22M48 86h12M48 104h16" stroke={colors.primarySoft} strokeWidth={6} />
      <Path d="M118 110l17 17" stroke={colors.primary} strokeWidth={10} />
      <Circle
        cx={100}
        cy={91}
        r={24}
        fill={colors.primarySoft}
        stroke={colors.primary}
        strokeWidth={7}
      />
      <Path d="M88 88a13 13 0 0 1 10-10" stroke={colors.surface} strokeWidth={3.5} />
      <Circle cx={126} cy={40} r={11} fill={colors.highlight} />
    </>
  );
}
