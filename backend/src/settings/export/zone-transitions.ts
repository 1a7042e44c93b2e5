import { DAY_MS, getDatePart, MINUTE_MS } from '../../domain/local-date.ts';
import { getOffsetMs } from '../../domain/time-zone.ts';

/** No zone changes its offset twice within this time. */
const SCAN_STEP_MS = 14 * DAY_MS;

export interface ZoneTransition {
  epochMs: number;
  offsetBeforeMs: number;
  offsetAfterMs: number;
}

/** By lower-case zone and year. A year costs about 80 lookups of the zone's offset. */
const transitionsByKey = new Map<string, ZoneTransition[]>();

/** Bisects to the minute. The offset at `startMs` must differ from the one at `endMs`. */
function findTransition(zone: string, startMs: number, endMs: number): ZoneTransition {
  const offsetBeforeMs = getOffsetMs(startMs, zone);
  let [lowMinute, highMinute] = [startMs / MINUTE_MS, endMs / MINUTE_MS];
  while (highMinute - lowMinute > 1) {
    const minute = Math.floor((lowMinute + highMinute) / 2);
    if (getOffsetMs(minute * MINUTE_MS, zone) === offsetBeforeMs) lowMinute = minute;
    else highMinute = minute;
  }
  const epochMs = highMinute * MINUTE_MS;
  return { epochMs, offsetBeforeMs, offsetAfterMs: getOffsetMs(epochMs, zone) };
}

function scanYear(zone: string, year: number): ZoneTransition[] {
  const transitions: ZoneTransition[] = [];
  const yearEndMs = Date.UTC(year + 1, 0);
  for (let startMs = Date.UTC(year, 0); startMs < yearEndMs; startMs += SCAN_STEP_MS) {
    const endMs = Math.min(startMs + SCAN_STEP_MS, yearEndMs);
    if (getOffsetMs(startMs, zone) !== getOffsetMs(endMs, zone))
      transitions.push(findTransition(zone, startMs, endMs));
  }
  return transitions;
}

/** Lists the changes of `zone`'s UTC offset in the UTC years from `firstYear` to `lastYear`. */
export function listZoneTransitions(
  zone: string,
  firstYear: number,
  lastYear: number,
): ZoneTransition[] {
  const transitions: ZoneTransition[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    const key = `${zone.toLowerCase()}:${year}`;
    const yearTransitions = transitionsByKey.get(key) ?? scanYear(zone, year);
    transitionsByKey.set(key, yearTransitions);
    transitions.push(...yearTransitions);
  }
  return transitions;
}

/** Lists the local dates on which the transition skips or repeats the wall-clock `time` (HH:mm). */
export function listAffectedDates(
  { epochMs, offsetBeforeMs, offsetAfterMs }: ZoneTransition,
  time: string,
): string[] {
  const formatWallClock = (offsetMs: number) =>
    new Date(epochMs + offsetMs).toISOString().slice(0, 16);
  const start = formatWallClock(Math.min(offsetBeforeMs, offsetAfterMs));
  const end = formatWallClock(Math.max(offsetBeforeMs, offsetAfterMs));
  const dates = new Set([getDatePart(start), getDatePart(end)]);
  return [...dates].filter((date) => `${date}T${time}` >= start && `${date}T${time}` < end);
}
