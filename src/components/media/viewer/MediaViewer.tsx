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
import { ViewerPage } from './ViewerPage';
import { ViewerPhoto } from './ViewerPhoto';
import { ViewerVideo } from './ViewerVideo';

/** The files on either side of the current one, for a viewer that swipes through several. */
export interface ViewerPaging {
  index: number;
  pageCount: number;
  previous?: MediaReference;
  next?: MediaReference;
  onChangeIndex: (index: number) => void;
}

interface Props {
  media: MediaReference;
  title?: string;
  subtitle?: string;
  paging?: ViewerPaging;
  onClose: () => void;
  /** An `IconButton` at the end of the top bar. */
  headerAction?: ReactNode;
  /** Drawn above the buttons, such as a caption. */
  details?: ReactNode;
  /** `ViewerButton`s after Share and Save. */
  actions?: ReactNode;
}

const SINGLE_PAGE: ViewerPaging = { index: 0, pageCount: 1, onChangeIndex: () => {} };

/** A photo or video on the whole screen. A tap on a photo hides the controls. */
export function MediaViewer(props: Props) {
  const {
    media,
    title,
    subtitle,
    paging = SINGLE_PAGE,
    onClose,
    headerAction,
    details,
    actions,
  } = props;
  const { index, pageCount, onChangeIndex } = paging;
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const [barHeights, setBarHeights] = useState({ paddingTop: 0, paddingBottom: 0 });
  const isVideo = media.kind === 'video';

  const { gesture, transform } = useViewerGestures({
    index,
    pageCount,
    width,
    height,
    isZoomable: !isVideo,
    onChangeIndex,
    onTap: () => setAreControlsHidden(!areControlsHidden),
    onClose,
  });
  const { scale, offsetY } = transform;
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: scale.get() > 1 ? 1 : 1 - Math.abs(offsetY.get()) / height,
  }));

  const renderStepButton = (direction: 'previous' | 'next', targetIndex: number) => (
    <View className={targetIndex >= 0 && targetIndex < pageCount ? 'rounded-full bg-scrim' : ''}>
      {targetIndex >= 0 && targetIndex < pageCount && (
        <IconButton
          icon={direction === 'next' ? 'chevron-forward' : 'chevron-back'}
          variant="plain"
          tone="inverse"
          label={t(`viewer.${direction}`)}
          onPress={() => onChangeIndex(targetIndex)}
        />
      )}
    </View>
  );

  return (
    <View className="flex-1 overflow-hidden" onAccessibilityEscape={onClose}>
      <StatusBar style="light" />
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.media }, backdropStyle]}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {[paging.previous, media, paging.next].map((pageMedia, slot) => {
            if (!pageMedia) return null;
            const isCurrent = slot === 1;
            return (
              <ViewerPage
                key={pageMedia.id}
                index={index + slot - 1}
                isCurrent={isCurrent}
                transform={transform}
              >
                {pageMedia.kind === 'video' ? (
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

      {(isVideo || !areControlsHidden) && (
        <View className="pointer-events-box-none flex-1 justify-between">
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
          <View className="pointer-events-box-none absolute inset-x-2 top-1/2 -mt-[22px] flex-row justify-between">
            {renderStepButton('previous', index - 1)}
            {renderStepButton('next', index + 1)}
          </View>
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
