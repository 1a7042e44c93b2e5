import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@src/theme';

interface Props {
  children: ReactNode;
  bottomInset: number;
  onLayout?: ViewProps['onLayout'];
}

/** The buttons at the bottom of a `Screen`. */
export function ScreenFooter({ children, bottomInset, onLayout }: Props) {
  return (
    <View
      onLayout={onLayout}
      className="gap-2.5 bg-background px-4 pt-3"
      style={{ paddingBottom: bottomInset + spacing.md }}
    >
      {children}
    </View>
  );
}
