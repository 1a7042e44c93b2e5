import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** Two parents and a child. */
export function TreeDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M60 56h40M80 56v40" stroke={colors.primaryMedium} strokeWidth={3} />
      <Rect x={22} y={32} width={44} height={48} rx={11} fill={colors.surface} />
      <Rect x={94} y={32} width={44} height={48} rx={11} fill={colors.surface} />
      <Rect x={58} y={92} width={44} height={48} rx={11} fill={colors.surface} />
      <Circle cx={44} cy={50} r={8} fill={colors.primary} />
      <Path d="M31 72a13 11 0 0 1 26 0z" fill={colors.primary} />
      <Circle cx={116} cy={50} r={8} fill={colors.primaryMedium} />
      <Path d="M103 72a13 11 0 0 1 26 0z" fill={colors.primaryMedium} />
      <Circle cx={80} cy={110} r={8} fill={colors.highlight} />
      <Path d="M67 132a13 11 0 0 1 26 0z" fill={colors.highlight} />
    </>
  );
}
