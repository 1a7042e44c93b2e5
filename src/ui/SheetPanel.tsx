import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TRANSITION_DURATION_MS } from '@src/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetPanelProps {
  title?: string;
  /** Muted text below the title. */
  message?: string;
  onClose: () => void;
  children?: ReactNode;
  /**
   * True (the default) fits the content, with gutters, and scrolls it when it is too tall. False
   * makes the sheet tall and gives the content its area without padding, for a list of its own.
   */
  isScrollable?: boolean;
  /** Buttons that stay below the content. */
  footer?: ReactNode;
}

interface Props extends SheetPanelProps {
  progress: SharedValue<number>;
}

const DISMISS_DRAG_DISTANCE = 80;

/** The visible part of a `Sheet`. Dragging its header down closes it. */
export function SheetPanel({
  title,
  message,
  onClose,
  children,
  isScrollable = true,
  footer,
  progress,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const dragStartRef = useRef(0);
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));

  function startDrag(event: GestureResponderEvent) {
    dragStartRef.current = event.nativeEvent.pageY;
  }

  function moveDrag(event: GestureResponderEvent) {
    dragDistance.set(Math.max(0, event.nativeEvent.pageY - dragStartRef.current));
  }

  function endDrag() {
    if (dragDistance.get() > DISMISS_DRAG_DISTANCE) onClose();
    dragDistance.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }

  const messageText = Boolean(message) && (
    <Text variant="callout" tone="muted" className={isScrollable ? '-mt-1 px-1' : 'px-5 pb-3'}>
      {message}
    </Text>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + spacing.xxl }}
    >
      <Animated.View style={[isScrollable ? { flexShrink: 1 } : { flex: 1 }, slideStyle]}>
        <View
          className="shrink grow rounded-t-sheet bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            onStartShouldSetResponder={() => true}
            onResponderGrant={startDrag}
            onResponderMove={moveDrag}
            onResponderRelease={endDrag}
            onResponderTerminate={endDrag}
            className="pb-1 pl-5 pr-2 pt-2"
          >
            <View className="mr-3 h-1 w-9 self-center rounded-full bg-outline opacity-50" />
            <View className="flex-row items-center justify-end gap-2">
              {Boolean(title) && (
                <Text role="heading" variant="barTitle" numberOfLines={3} className="flex-1 py-1.5">
                  {title}
                </Text>
              )}
              <IconButton
                icon="close"
                variant="plain"
                tone="muted"
                label={t('actions.close')}
                onPress={onClose}
              />
            </View>
          </View>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pb-4 pt-1"
            >
              {messageText}
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">
              {messageText}
              {children}
            </View>
          )}
          {Boolean(footer) && <View className="gap-2.5 px-4 pb-3 pt-2">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
