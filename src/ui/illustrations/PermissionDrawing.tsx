import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** A phone with a padlock. */
export function PermissionDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={46} y={22} width={68} height={116} rx={14} fill={colors.surface} />
      <Path d="M72 32h16" stroke={colors.primarySoft} strokeWidth={4} />
      <Path d="M69 74v-9a11 11 0 0 1 22 0v9" stroke={colors.primaryMedium} strokeWidth={5} />
      <Rect x={61} y={72} width={38} height={31} rx={7} fill={colors.primary} />
      <Path d="M80 84v7" stroke={colors.surface} strokeWidth={5} />
      <Rect x={64} y={113} width={32} height={14} rx={7} fill={colors.primarySoft} />
      <Circle cx={71} cy={120} r={5} fill={colors.primaryMedium} />
      <Circle cx={124} cy={42} r={12} fill={colors.highlight} />
    </>
  );
}
