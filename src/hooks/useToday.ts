import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatDateParts, MINUTE_MS } from '@domain/local-date';

function getToday(): string {
  const now = new Date();
  return formatDateParts({
    year: now.getFullYear(),
    month: now.getMonth() + 1,
    day: now.getDate(),
  });
}

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, MINUTE_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the device's date as `YYYY-MM-DD`, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
