import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '@src/theme';
import { createVariableStyle } from '@src/theme/libraryThemes';

import { FrozenContent } from './FrozenContent';
import { NO_OUTLINE_STYLE } from './layout';

interface Props {
  /** False during the exit transition, when the content is frozen and ignores touches. */
  isVisible: boolean;
  progress: SharedValue<number>;
  /** Called by a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A scrim and its content, above every screen. iOS uses a window overlay and not a `Modal`: a view
 * controller presents one modal at a time, which would block a dialog above a native-stack modal,
 * and a picker or share sheet that opens while a sheet closes.
 */
export function Overlay({ isVisible, progress, onClose, children }: Props) {
  const theme = useTheme();
  // A Modal has its own root view, which must define the theme's variables again.
  const variableStyle = useMemo(() => createVariableStyle(theme), [theme]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      className={`flex-1 ${isVisible ? '' : 'pointer-events-none'}`}
      style={variableStyle}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="flex-1 bg-scrim"
          style={NO_OUTLINE_STYLE}
        />
      </Animated.View>
      <FrozenContent isFrozen={!isVisible}>{children}</FrozenContent>
    </View>
  );

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
