import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getOffsetBounds,
  MAX_ZOOM,
  MIN_ZOOM,
  type Camera,
  type Size,
} from '@src/models/tree/layout/camera';
import { TRANSITION_DURATION_MS } from '@src/theme';

/** The rendered range moves in steps of this many points, and extends one step past each side. */
const RANGE_STEP = 400;

function getRenderedRange(x: number, zoom: number, viewportWidth: number) {
  'worklet';
  return {
    left: (Math.floor(-x / zoom / RANGE_STEP) - 1) * RANGE_STEP,
    right: (Math.ceil((viewportWidth - x) / zoom / RANGE_STEP) + 1) * RANGE_STEP,
  };
}

/** Pan and pinch for a tree of size `content`. The camera follows `home` until the user moves it. */
export function useTreeCamera(viewport: Size, content: Size, home: Camera) {
  const x = useSharedValue(home.x);
  const y = useSharedValue(home.y);
  const zoom = useSharedValue(home.zoom);
  const isDragging = useSharedValue(false);
  const [isAtHome, setIsAtHome] = useState(true);
  const [renderedRange, setRenderedRange] = useState(
    getRenderedRange(home.x, home.zoom, viewport.width),
  );
  const { width: contentWidth, height: contentHeight } = content;

  useEffect(() => {
    if (!isAtHome) return;
    const config = { duration: TRANSITION_DURATION_MS };
    x.set(withTiming(home.x, config));
    y.set(withTiming(home.y, config));
    zoom.set(withTiming(home.zoom, config));
  }, [isAtHome, home.x, home.y, home.zoom, x, y, zoom]);

  useAnimatedReaction(
    () => getRenderedRange(x.get(), zoom.get(), viewport.width),
    (range, previousRange) => {
      if (range.left === previousRange?.left && range.right === previousRange.right) return;
      scheduleOnRN(setRenderedRange, range);
    },
  );

  function getBounds() {
    'worklet';
    return {
      x: getOffsetBounds(viewport.width, contentWidth * zoom.get()),
      y: getOffsetBounds(viewport.height, contentHeight * zoom.get()),
    };
  }

  function moveTo(nextX: number, nextY: number) {
    'worklet';
    const bounds = getBounds();
    x.set(clamp(nextX, bounds.x[0], bounds.x[1]));
    y.set(clamp(nextY, bounds.y[0], bounds.y[1]));
  }

  function leaveHome() {
    'worklet';
    isDragging.set(true);
    scheduleOnRN(setIsAtHome, false);
  }

  const pan = Gesture.Pan()
    .withTestId('tree-pan')
    .averageTouches(true)
    .onBegin(() => isDragging.set(false))
    .onStart(leaveHome)
    .onChange(({ changeX, changeY }) => moveTo(x.get() + changeX, y.get() + changeY))
    .onEnd(({ velocityX, velocityY }) => {
      const bounds = getBounds();
      x.set(withDecay({ velocity: velocityX, clamp: bounds.x }));
      y.set(withDecay({ velocity: velocityY, clamp: bounds.y }));
    });

  const pinch = Gesture.Pinch()
    .onStart(leaveHome)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextZoom = clamp(zoom.get() * scaleChange, MIN_ZOOM, MAX_ZOOM);
      const ratio = nextZoom / zoom.get();
      zoom.set(nextZoom);
      moveTo(focalX - (focalX - x.get()) * ratio, focalY - (focalY - y.get()) * ratio);
    });

  // A transform scales about the view's centre, so the translation makes up for that.
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() + ((zoom.get() - 1) * contentWidth) / 2 },
      { translateY: y.get() + ((zoom.get() - 1) * contentHeight) / 2 },
      { scale: zoom.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    contentStyle,
    /** The horizontal part of the tree that is on or near the screen. */
    renderedRange,
    /** True from the start of a drag until the next touch. */
    isDragging,
    isAtHome,
    returnHome: () => setIsAtHome(true),
  };
}
