import { useEffect, useState } from 'react';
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

/** Returns the device's time and zone, again each minute and on each return to the app. */
export function useClock(): Clock {
  const [clock, setClock] = useState(readClock);

  useEffect(() => {
    const updateClock = () => setClock(readClock());
    const timeout = setTimeout(updateClock, MINUTE_MS - (clock.now.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener('change', updateClock);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [clock]);

  return clock;
}
