import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDatePart, MINUTE_MS } from '@domain/local-date';
import { convertInstantToLocal } from '@domain/time-zone';
import { getDeviceTimeZone } from '@src/lib/deviceTimeZone';

export interface Clock {
  now: Date;
  /** The device's IANA time zone. */
  zone: string;
  /** 'YYYY-MM-DDTHH:mm' in `zone`. */
  nowLocal: string;
  /** 'YYYY-MM-DD' in `zone`. */
  today: string;
}

function readClock(): Clock {
  const now = new Date();
  const zone = getDeviceTimeZone();
  const nowLocal = convertInstantToLocal(now, zone);
  return { now, zone, nowLocal, today: getDatePart(nowLocal) };
}

let cachedClock: Clock | null = null;

function getEpochMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS);
}

/** Cached for the current minute, since `useSyncExternalStore` needs a stable snapshot. */
function getClock(): Clock {
  if (!cachedClock || getEpochMinute(cachedClock.now.getTime()) !== getEpochMinute(Date.now())) {
    cachedClock = readClock();
  }
  return cachedClock;
}

function subscribeToClock(onChange: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timeout = setTimeout(
      () => {
        scheduleTick();
        onChange();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', () => {
    // The zone may have changed while the app was inactive.
    cachedClock = null;
    onChange();
  });
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Returns the device's time and zone, again each minute and on each return to the app. */
export function useClock(): Clock {
  return useSyncExternalStore(subscribeToClock, getClock);
}

/** Returns the device's date as `YYYY-MM-DD`, and renders again only when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => getClock().today);
}
