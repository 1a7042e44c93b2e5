import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A stack of photos. */
export function AlbumDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={24}
        y={38}
        width={92}
        height={88}
        rx={10}
        fill={colors.primaryMedium}
        transform="rotate(-10 70 82)"
      />
      <Rect x={40} y={34} width={96} height={98} rx={10} fill={colors.surface} />
      <Rect x={48} y={42} width={80} height={66} rx={5} fill={colors.primarySoft} />
      <Circle cx={108} cy={61} r={9} fill={colors.highlight} />
      <Path d="M48 96l22-26 30 38H53a5 5 0 0 1-5-5z" fill={colors.primaryMedium} />
      <Path d="M72 108l32-28 24 20v3a5 5 0 0 1-5 5z" fill={colors.primary} />
      <Path d="M52 120h34" stroke={colors.primarySoft} strokeWidth={5} />
    </>
  );
}
