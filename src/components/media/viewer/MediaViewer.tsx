import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewerGestures } from '@src/hooks/media/useViewerGestures';
import type { MediaReference } from '@src/lib/media/mediaSource';
import { spacing, useTheme } from '@src/theme';
import { IconButton, Text } from '@src/ui';

import { ExportButtons } from './ExportButtons';
import { StepButton, type StepDirection } from './StepButton';
import { ViewerPage } from './ViewerPage';
import { ViewerPhoto } from './ViewerPhoto';
import { ViewerVideo } from './ViewerVideo';

interface Props {
  media: MediaReference;
  title?: string;
  subtitle?: string;
  /** The files on either side, for a viewer that swipes through several. */
  previous?: MediaReference;
  next?: MediaReference;
  onStep?: (direction: StepDirection) => void;
  onClose: () => void;
  /** An `IconButton` at the end of the top bar. */
  headerAction?: ReactNode;
  /** Drawn above the buttons, such as a caption. */
  details?: ReactNode;
  /** `ViewerButton`s after Share and Save. */
  actions?: ReactNode;
}

/** The video player also plays a voice message, which an admin opens from a report. */
function isRecording({ kind }: MediaReference): boolean {
  return kind === 'video' || kind === 'voice';
}

/** A photo or video on the whole screen. A tap on a photo hides the controls. */
export function MediaViewer({
  media,
  title,
  subtitle,
  previous,
  next,
  onStep,
  onClose,
  headerAction,
  details,
  actions,
}: Props) {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const [barHeights, setBarHeights] = useState({ paddingTop: 0, paddingBottom: 0 });
  const [index, setIndex] = useState(0);
  const hasPlayer = isRecording(media);

  function changeIndex(nextIndex: number) {
    setIndex(nextIndex);
    onStep?.(nextIndex > index ? 'next' : 'previous');
  }

  const { gesture, transform } = useViewerGestures({
    index,
    minIndex: previous ? index - 1 : index,
    maxIndex: next ? index + 1 : index,
    width,
    height,
    isZoomable: !hasPlayer,
    onChangeIndex: changeIndex,
    onTap: () => setAreControlsHidden(!areControlsHidden),
    onClose,
  });
  const { scale, offsetY } = transform;
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: scale.get() > 1 ? 1 : 1 - Math.abs(offsetY.get()) / height,
  }));

  return (
    <View className="flex-1 overflow-hidden" onAccessibilityEscape={onClose}>
      <StatusBar style="light" />
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.media }, backdropStyle]}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {[previous, media, next].map((pageMedia, slot) => {
            if (!pageMedia) return null;
            const isCurrent = slot === 1;
            return (
              <ViewerPage
                key={pageMedia.id}
                index={index + slot - 1}
                isCurrent={isCurrent}
                transform={transform}
              >
                {isRecording(pageMedia) ? (
                  // The bars would cover the player's own controls.
                  <View className="flex-1" style={barHeights}>
                    <ViewerVideo media={pageMedia} isCurrent={isCurrent} />
                  </View>
                ) : (
                  <ViewerPhoto media={pageMedia} isCurrent={isCurrent} />
                )}
              </ViewerPage>
            );
          })}
        </View>
      </GestureDetector>

      {(hasPlayer || !areControlsHidden) && (
        <View pointerEvents="box-none" className="flex-1 justify-between">
          <View
            className="flex-row items-center gap-2 bg-scrim px-4 pb-2"
            style={{ paddingTop: insets.top + spacing.sm }}
            onLayout={({ nativeEvent: { layout } }) =>
              setBarHeights((heights) => ({ ...heights, paddingTop: layout.height }))
            }
          >
            <IconButton
              icon="close"
              variant="translucent"
              label={t('common:actions.close')}
              onPress={onClose}
            />
            <View className="flex-1">
              <Text
                role="heading"
                variant="bodyStrong"
                tone="inverse"
                numberOfLines={2}
                className="text-center"
              >
                {title ?? t(`kinds.${media.kind ?? 'photo'}`)}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="secondary" tone="inverse" numberOfLines={1} className="text-center">
                  {subtitle}
                </Text>
              )}
            </View>
            <View className="min-w-11">{headerAction}</View>
          </View>
          {previous && <StepButton direction="previous" onPress={() => changeIndex(index - 1)} />}
          {next && <StepButton direction="next" onPress={() => changeIndex(index + 1)} />}
          <View
            className="gap-2 bg-scrim px-4 pt-3"
            style={{ paddingBottom: insets.bottom + spacing.xs }}
            onLayout={({ nativeEvent: { layout } }) =>
              setBarHeights((heights) => ({ ...heights, paddingBottom: layout.height }))
            }
          >
            {details}
            <View className="flex-row">
              <ExportButtons media={media} />
              {actions}
            </View>
          </View>
        </View>
      )}
    </View>
  );
}
