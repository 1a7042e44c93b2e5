import { AppState } from 'react-native';

const YIELD_MS = 1000;

/**
 * Lets the screens read and draw a change before work that shares their database and thread.
 * Leaving the app ends the wait, because the system may then pause its timers or end it.
 */
export function yieldToScreens(): Promise<void> {
  if (AppState.currentState !== 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const timeout = setTimeout(endWait, YIELD_MS);
    const subscription = AppState.addEventListener('change', endWait);

    function endWait(): void {
      clearTimeout(timeout);
      subscription.remove();
      resolve();
    }
  });
}
