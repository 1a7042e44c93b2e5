import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@src/theme';

interface Props {
  children: ReactNode;
  bottomInset: number;
  /** Draws a line above the buttons, where content scrolls out of view. */
  hasDivider?: boolean;
  onLayout?: ViewProps['onLayout'];
}

/** The buttons at the bottom of a `Screen`. */
export function ScreenFooter({ children, bottomInset, hasDivider = false, onLayout }: Props) {
  return (
    <View
      onLayout={onLayout}
      className={`gap-2.5 border-t bg-background px-4 pt-3 ${hasDivider ? 'border-border' : 'border-background'}`}
      style={{ paddingBottom: bottomInset + spacing.md }}
    >
      {children}
    </View>
  );
}
