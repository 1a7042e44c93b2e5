import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@src/theme';

import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** False lets rows or a picture reach the edges, and clips them to the corners. */
  isPadded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** A surface with the theme's corner radius and edge. */
export function Card({
  children,
  isPadded = true,
  onPress,
  accessibilityLabel,
  className = '',
  style,
}: Props) {
  const { edgeStyle } = useTheme();
  const viewProps = {
    'aria-label': accessibilityLabel,
    className: `rounded-card bg-surface ${isPadded ? 'p-3.5' : 'overflow-hidden'} ${className}`,
    style: [edgeStyle, style],
    children,
  };
  return onPress ? <Touchable onPress={onPress} {...viewProps} /> : <View {...viewProps} />;
}
