import { useEffect, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@src/theme';

/**
 * Animates `progress` between 0 and 1 as `isVisible` changes, and keeps `isMounted` true until the
 * exit ends. Reanimated skips the animation under the system's reduce-motion setting.
 */
export function useVisibilityTransition(isVisible: boolean) {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(
      withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS }, (hasFinished) => {
        if (hasFinished && !isVisible) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [isMounted, isVisible, progress]);

  return { isMounted, progress };
}
