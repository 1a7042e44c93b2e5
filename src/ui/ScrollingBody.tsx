import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '@src/theme';

import { ScreenFooter } from './ScreenFooter';

interface Props {
  children: ReactNode;
  footer: ReactNode;
  bottomInset: number;
  bottomPadding: number;
  className: string;
}

/** The body of a scrolling `Screen`. It keeps the focused field above the keyboard and footer. */
export function ScrollingBody({ children, footer, bottomInset, bottomPadding, className }: Props) {
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className={`grow gap-3 px-4 pt-1 ${className}`}
          style={{ paddingBottom: bottomPadding + (footer ? 0 : bottomInset) }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter
            bottomInset={bottomInset}
            hasDivider={contentHeight - bottomPadding > viewportHeight}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}
