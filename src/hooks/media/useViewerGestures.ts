import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const CLOSE_DISTANCE = 120;
/** A drag counts as far as the finger would travel in this time at its final velocity. */
const VELOCITY_PROJECTION_SECONDS = 0.2;
const OVERSCROLL_PAGES = 0.15;
const TIMING = { duration: 220 };

interface Options {
  /** Counts from the page that the viewer opened on, so it may be negative. */
  index: number;
  minIndex: number;
  maxIndex: number;
  width: number;
  height: number;
  /** Pinch, double-tap and tap are off for a video, whose own controls take the touches. */
  isZoomable: boolean;
  onChangeIndex: (index: number) => void;
  onTap: () => void;
  onClose: () => void;
}

/** The viewer's gestures: swipe between pages, pinch or double-tap to zoom, drag down to close. */
export function useViewerGestures(options: Options) {
  const { index, minIndex, maxIndex, width, height, isZoomable, onChangeIndex, onTap, onClose } =
    options;
  /** The fractional index of the page on screen. */
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  /** Null until a drag's first movement shows its direction. */
  const dragMode = useSharedValue<'page' | 'close' | 'move' | null>(null);

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [index, position, scale, offsetX, offsetY]);

  const clampOffset = (offset: number, size: number, atScale: number) => {
    'worklet';
    const maxOffset = (size * (atScale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  };

  /** Returns the offsets that keep the point (x, y) still while the scale becomes `nextScale`. */
  const getZoomOffsets = (x: number, y: number, nextScale: number) => {
    'worklet';
    const ratio = nextScale / scale.get();
    return {
      x: clampOffset((x - width / 2) * (1 - ratio) + offsetX.get() * ratio, width, nextScale),
      y: clampOffset((y - height / 2) * (1 - ratio) + offsetY.get() * ratio, height, nextScale),
    };
  };

  const pan = Gesture.Pan()
    .withTestId('viewer-pan')
    .maxPointers(1)
    .onStart(() => dragMode.set(scale.get() > 1 ? 'move' : null))
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (dragMode.get() === null && (translationX !== 0 || translationY !== 0)) {
        dragMode.set(Math.abs(translationY) > Math.abs(translationX) ? 'close' : 'page');
      }
      if (dragMode.get() === 'move') {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      } else if (dragMode.get() === 'close') {
        offsetY.set(Math.max(0, translationY));
      } else {
        const dragPosition = index - translationX / width;
        position.set(clamp(dragPosition, minIndex - OVERSCROLL_PAGES, maxIndex + OVERSCROLL_PAGES));
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      if (dragMode.get() === 'close') {
        const distance = translationY + velocityY * VELOCITY_PROJECTION_SECONDS;
        if (distance > CLOSE_DISTANCE) scheduleOnRN(onClose);
        else offsetY.set(withTiming(0, TIMING));
      } else if (dragMode.get() !== 'move') {
        const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
        const step = clamp(Math.round(-distance / width), -1, 1);
        const nextIndex = clamp(index + step, minIndex, maxIndex);
        position.set(withTiming(nextIndex, TIMING));
        if (nextIndex !== index) scheduleOnRN(onChangeIndex, nextIndex);
      }
    });

  const pinch = Gesture.Pinch()
    .enabled(isZoomable)
    .onChange(({ focalX, focalY, scaleChange }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const offsets = getZoomOffsets(focalX, focalY, nextScale);
      offsetX.set(offsets.x);
      offsetY.set(offsets.y);
      scale.set(nextScale);
    });

  const doubleTap = Gesture.Tap()
    .enabled(isZoomable)
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offsets = getZoomOffsets(x, y, nextScale);
      offsetX.set(withTiming(offsets.x, TIMING));
      offsetY.set(withTiming(offsets.y, TIMING));
      scale.set(withTiming(nextScale, TIMING));
    });

  const tap = Gesture.Tap()
    .enabled(isZoomable)
    .onStart(() => scheduleOnRN(onTap));

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  return { gesture, transform: { position, scale, offsetX, offsetY } };
}

export type ViewerTransform = ReturnType<typeof useViewerGestures>['transform'];
