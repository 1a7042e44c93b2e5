import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useTheme, type Theme } from '@src/theme';

import { Divider } from './Divider';
import type { GroupPosition } from './groupPosition';

interface Props {
  /** From `getGroupPosition(index, rowCount)`. */
  position: GroupPosition;
  children: ReactNode;
}

function getSliceStyle(theme: Theme, isFirst: boolean, isLast: boolean): ViewStyle {
  const topRadius = isFirst ? theme.radii.card : 0;
  const bottomRadius = isLast ? theme.radii.card : 0;
  const cornerStyle = {
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  if (theme.edge === 'shadow') return isLast ? { ...cornerStyle, ...theme.edgeStyle } : cornerStyle;
  return {
    ...cornerStyle,
    ...theme.edgeStyle,
    borderTopWidth: isFirst ? 1 : 0,
    borderBottomWidth: isLast ? 1 : 0,
  };
}

/** One row's slice of a card, so that a virtualized list can draw a `CardGroup` row by row. */
export function CardGroupItem({ position, children }: Props) {
  const theme = useTheme();
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  // A slice extends one point under the next, which hides the seam at fractional list offsets.
  return (
    <View
      className={`bg-surface ${isLast ? '' : '-mb-px pb-px'}`}
      style={getSliceStyle(theme, isFirst, isLast)}
    >
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}
