import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A box of photos. */
export function StorageDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={44}
        y={32}
        width={44}
        height={52}
        rx={6}
        fill={colors.primaryMedium}
        transform="rotate(-12 66 58)"
      />
      <Rect
        x={72}
        y={30}
        width={46}
        height={54}
        rx={6}
        fill={colors.surface}
        transform="rotate(9 95 57)"
      />
      <Circle cx={98} cy={48} r={7} fill={colors.highlight} />
      <Rect x={36} y={76} width={88} height={56} rx={9} fill={colors.surface} />
      <Rect x={28} y={66} width={104} height={20} rx={7} fill={colors.primary} />
      <Path d="M68 103h24" stroke={colors.primarySoft} strokeWidth={8} />
    </>
  );
}
