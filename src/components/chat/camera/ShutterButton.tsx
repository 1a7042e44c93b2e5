import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@src/theme';

const SIZE = 88;
const RING_WIDTH = 5;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const HOLD_DELAY_MS = 400;
/** In points, upwards from where the finger landed. */
const CANCEL_DISTANCE = 80;

/** `cancelling` is a hold that has slid far enough to discard on release. */
export type HoldState = 'released' | 'holding' | 'cancelling';

interface Props {
  isRecording: boolean;
  isDisabled: boolean;
  /** The recorded part of the maximum length, from 0 to 1. */
  progress: number;
  onTap: () => void;
  onHoldChange: (state: HoldState) => void;
}

/** The camera's button: tap it, or hold it and then release or slide away. */
export function ShutterButton({ isRecording, isDisabled, progress, onTap, onHoldChange }: Props) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const pressRef = useRef<{
    startY: number;
    state: HoldState;
    holdTimer?: ReturnType<typeof setTimeout>;
  }>({ startY: 0, state: 'released' });

  useEffect(() => () => clearTimeout(pressRef.current.holdTimer), []);

  function changeHoldState(state: HoldState) {
    if (state === pressRef.current.state) return;
    pressRef.current.state = state;
    void impactAsync(ImpactFeedbackStyle.Light);
    onHoldChange(state);
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    setIsPressed(true);
    const holdTimer = isRecording
      ? undefined
      : setTimeout(() => changeHoldState('holding'), HOLD_DELAY_MS);
    pressRef.current = { startY: nativeEvent.pageY, state: 'released', holdTimer };
  }

  function handleMove({ nativeEvent }: GestureResponderEvent) {
    const { startY, state } = pressRef.current;
    if (state === 'released') return;
    changeHoldState(startY - nativeEvent.pageY > CANCEL_DISTANCE ? 'cancelling' : 'holding');
  }

  function endPress() {
    setIsPressed(false);
    clearTimeout(pressRef.current.holdTimer);
    changeHoldState('released');
  }

  function handleRelease() {
    if (pressRef.current.state === 'released') onTap();
    endPress();
  }

  const ringProps = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  const idleClassName = `rounded-full bg-inverse ${isPressed ? 'h-14 w-14' : 'h-[68px] w-[68px]'}`;
  return (
    <View
      accessible
      role="button"
      aria-label={t(isRecording ? 'camera.sendVideo' : 'camera.shutter')}
      aria-disabled={isDisabled}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onTap}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={endPress}
      className={`items-center justify-center ${isDisabled ? 'opacity-50' : ''}`}
      style={{ width: SIZE, height: SIZE }}
    >
      <View className="pointer-events-none absolute -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ringProps} stroke={colors.inverse} opacity={isRecording ? 0.4 : 1} />
          {isRecording && (
            <Circle
              {...ringProps}
              stroke={colors.highlight}
              strokeLinecap="round"
              strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <View
        className={`pointer-events-none ${isRecording ? 'h-9 w-9 rounded-lg bg-danger' : idleClassName}`}
      />
    </View>
  );
}
