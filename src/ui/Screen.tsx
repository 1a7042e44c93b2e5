import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@src/theme';

import { ADD_BUTTON_CLEARANCE } from './layout';
import { ScreenFooter } from './ScreenFooter';
import { ScrollingBody } from './ScrollingBody';

interface Props {
  /** A `PageHeader` or `BarHeader`. It does not scroll. */
  header?: ReactNode;
  children: ReactNode;
  /**
   * True (the default) scrolls the content inside the page gutters, with 12 points between
   * children. False gives the content the remaining area without padding, for a list of its own.
   */
  isScrollable?: boolean;
  /** Buttons that stay at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** An `AddButton`. */
  floatingAction?: ReactNode;
  /** Added to the content's container, for example `justify-center`. */
  contentClassName?: string;
}

/** The frame of a screen: background, safe areas and keyboard handling. */
export function Screen({
  header,
  children,
  isScrollable = true,
  footer,
  floatingAction,
  contentClassName = '',
}: Props) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header}
      {isScrollable ? (
        <ScrollingBody
          footer={footer}
          bottomInset={bottomInset}
          bottomPadding={floatingAction ? ADD_BUTTON_CLEARANCE : spacing.xl}
          className={contentClassName}
        >
          {children}
        </ScrollingBody>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottomInset }}>
            <View className={`flex-1 ${contentClassName}`}>{children}</View>
          </View>
          {Boolean(footer) && (
            <ScreenFooter hasDivider bottomInset={bottomInset}>
              {footer}
            </ScreenFooter>
          )}
        </KeyboardAvoidingView>
      )}
      {Boolean(floatingAction) && (
        <View
          pointerEvents="box-none"
          className="absolute right-0"
          style={{ bottom: bottomInset, width: ADD_BUTTON_CLEARANCE, height: ADD_BUTTON_CLEARANCE }}
        >
          {floatingAction}
        </View>
      )}
    </View>
  );
}
