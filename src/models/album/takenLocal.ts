import dayjs from 'dayjs';

/** Returns the device's wall-clock time at `instant`, in the format of an item's `takenLocal`. */
export function toTakenLocal(instant: Date | string): string {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm:ss');
}
