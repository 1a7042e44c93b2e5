import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A wallet with a receipt and a coin. */
export function LedgerDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M46 28l8 5 8-5 8 5 8-5 8 5 8-5 8 5v50H46z" fill={colors.surface} />
      <Path d="M58 47h32M58 59h20" stroke={colors.primarySoft} strokeWidth={5} />
      <Rect x={28} y={70} width={102} height={62} rx={12} fill={colors.primary} />
      <Rect x={100} y={89} width={36} height={24} rx={12} fill={colors.primaryMedium} />
      <Circle cx={113} cy={101} r={4} fill={colors.surface} />
      <Circle cx={126} cy={44} r={15} fill={colors.highlight} />
      <Circle cx={126} cy={44} r={8} stroke={colors.surface} strokeWidth={2.5} />
    </>
  );
}
