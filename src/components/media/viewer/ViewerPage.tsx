import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ViewerTransform } from '@src/hooks/media/useViewerGestures';

const PAGE_GAP = 24;

interface Props {
  index: number;
  /** Only the current page zooms and is read out. */
  isCurrent: boolean;
  transform: ViewerTransform;
  children: ReactNode;
}

/** Positions one page of the viewer from its gestures. */
export function ViewerPage({ index, isCurrent, transform, children }: Props) {
  const { width } = useWindowDimensions();
  const { position, scale, offsetX, offsetY } = transform;
  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: (index - position.get()) * (width + PAGE_GAP) + (isCurrent ? offsetX.get() : 0),
      },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, pageStyle]}>
      {children}
    </Animated.View>
  );
}
