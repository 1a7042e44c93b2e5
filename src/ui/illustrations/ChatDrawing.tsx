import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@src/theme';

/** Two speech bubbles. */
export function ChatDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d="M34 34h60a14 14 0 0 1 14 14v24a14 14 0 0 1-14 14H48L30 100V85a14 14 0 0 1-10-13V48a14 14 0 0 1 14-14z"
        fill={colors.surface}
      />
      <Path d="M38 53h52M38 68h32" stroke={colors.primarySoft} strokeWidth={6} />
      <Path
        d="M80 78h48a14 14 0 0 1 14 14v16a14 14 0 0 1-10 13v15l-18-14H80a14 14 0 0 1-14-14V92a14 14 0 0 1 14-14z"
        fill={colors.primary}
      />
      <Path d="M88 100h0M104 100h0M120 100h0" stroke={colors.surface} strokeWidth={8} />
      <Circle cx={130} cy={40} r={12} fill={colors.highlight} />
    </>
  );
}
