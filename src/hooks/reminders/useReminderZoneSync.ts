import { useCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';

import { onDeviceSettingsChanged } from '@src/lib/notifications/notificationState';

/** Reschedules reminders when the device's zone changes while the app is open. */
export function useReminderZoneSync(): void {
  const [{ timeZone }] = useCalendars();
  const lastZone = useRef(timeZone);

  useEffect(() => {
    if (lastZone.current !== timeZone) onDeviceSettingsChanged.emit();
    lastZone.current = timeZone;
  }, [timeZone]);
}
