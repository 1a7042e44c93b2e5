import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

import {
  DAY_MS,
  fromEpochDay,
  getDatePart,
  HOUR_MS,
  MINUTE_MS,
  padNumber,
  toEpochDay,
} from './local-date.ts';

dayjs.extend(utc);
dayjs.extend(timezone);

/** An ISO string, epoch milliseconds or a `Date`. */
export type Instant = string | number | Date;

/** Offsets at UTC midnight, by lower-case zone and epoch day. An uncached lookup costs 30 µs. */
const midnightOffsetsByZone = new Map<string, Map<number, number>>();

function readOffsetMs(epochMs: number, zone: string): number {
  return Math.round(dayjs(epochMs).tz(zone).utcOffset() * MINUTE_MS);
}

function getMidnightOffsetMs(epochDay: number, zone: string): number {
  const zoneKey = zone.toLowerCase();
  const offsets = midnightOffsetsByZone.get(zoneKey) ?? new Map<number, number>();
  let offsetMs = offsets.get(epochDay);
  if (offsetMs === undefined) {
    offsetMs = readOffsetMs(epochDay * DAY_MS, zone);
    midnightOffsetsByZone.set(zoneKey, offsets.set(epochDay, offsetMs));
  }
  return offsetMs;
}

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : new Date(instant).getTime();
}

/** Milliseconds by which `zone` is ahead of UTC at `instant`. */
export function getOffsetMs(instant: Instant, zone: string): number {
  const epochMs = toEpochMs(instant);
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(epochDay, zone);
  const hasTransition = offsetMs !== getMidnightOffsetMs(epochDay + 1, zone);
  return hasTransition ? readOffsetMs(epochMs, zone) : offsetMs;
}

/** Accepts IANA names and their aliases, and rejects bare offsets such as `+08:00`. */
export function isValidTimeZone(zone: string): boolean {
  if (!/^[A-Za-z][\w+/-]{0,63}$/.test(zone)) return false;
  try {
    getMidnightOffsetMs(0, zone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Converts `YYYY-MM-DDTHH:mm` in `zone` to epoch milliseconds. A time in a daylight-saving gap
 * moves forward by the gap, and an ambiguous time takes the first instant.
 */
export function convertLocalToEpochMs(localDateTime: string, zone: string): number {
  const wallClockMs =
    toEpochDay(localDateTime) * DAY_MS +
    Number(localDateTime.slice(11, 13)) * HOUR_MS +
    Number(localDateTime.slice(14, 16)) * MINUTE_MS;
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  const offsetBefore = getMidnightOffsetMs(epochDay - 1, zone);
  const offsetAfter = getMidnightOffsetMs(epochDay + 2, zone);
  const isAfterTransition =
    offsetBefore !== offsetAfter &&
    getOffsetMs(wallClockMs - offsetBefore, zone) !== offsetBefore &&
    getOffsetMs(wallClockMs - offsetAfter, zone) === offsetAfter;
  return wallClockMs - (isAfterTransition ? offsetAfter : offsetBefore);
}

/** `convertLocalToEpochMs` as an ISO string. */
export function convertLocalToInstant(localDateTime: string, zone: string): string {
  return new Date(convertLocalToEpochMs(localDateTime, zone)).toISOString();
}

/** The wall clock of `zone` at `instant`, as `YYYY-MM-DDTHH:mm`. */
export function convertInstantToLocal(instant: Instant, zone: string): string {
  const epochMs = toEpochMs(instant);
  const wallClockMs = epochMs + getOffsetMs(epochMs, zone);
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  const minuteOfDay = Math.floor((wallClockMs - epochDay * DAY_MS) / MINUTE_MS);
  const time = `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
  return `${fromEpochDay(epochDay)}T${time}`;
}

/** The date in `zone` at `instant`, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Instant, zone: string): string {
  return getDatePart(convertInstantToLocal(instant, zone));
}

/** The first instant of `localDate` in `zone`, as an ISO string. */
export function getStartOfDay(localDate: string, zone: string): string {
  return convertLocalToInstant(`${localDate}T00:00`, zone);
}
