import { Path, Rect } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** An open envelope with a heart. */
export function InvitationDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M28 72l52-40 52 40v40H28z" fill={colors.primaryMedium} />
      <Rect x={42} y={34} width={76} height={76} rx={8} fill={colors.surface} />
      <Path d="M80 76C58 62 68 44 80 55c12-11 22 7 0 21z" fill={colors.highlight} />
      <Path
        d="M28 72l52 32 52-32v48a10 10 0 0 1-10 10H38a10 10 0 0 1-10-10z"
        fill={colors.primary}
      />
      <Path d="M38 121l28-20M122 121l-28-20" stroke={colors.primaryMedium} strokeWidth={2} />
    </>
  );
}
