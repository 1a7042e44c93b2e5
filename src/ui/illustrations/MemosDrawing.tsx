import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A checklist with a clock. */
export function MemosDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={30}
        y={38}
        width={92}
        height={100}
        rx={12}
        fill={colors.primarySoft}
        transform="rotate(-8 76 88)"
      />
      <Rect x={38} y={30} width={100} height={104} rx={12} fill={colors.surface} />
      <Circle cx={58} cy={57} r={8} fill={colors.primary} />
      <Path d="M54.5 57l2.5 2.5 4.5-5" stroke={colors.surface} strokeWidth={2} />
      <Circle cx={58} cy={83} r={7} stroke={colors.primaryMedium} strokeWidth={2.5} />
      <Circle cx={58} cy={109} r={7} stroke={colors.primaryMedium} strokeWidth={2.5} />
      <Path d="M76 57h43M76 83h34M76 109h26" stroke={colors.primarySoft} strokeWidth={6} />
      <Circle cx={138} cy={35} r={15} fill={colors.highlight} />
      <Path d="M138 27v9l5 3" stroke={colors.surface} strokeWidth={2.5} />
    </>
  );
}
