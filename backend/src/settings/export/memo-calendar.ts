import ICAL from 'ical.js';

import { getDatePart, getTimePart, parseDateParts } from '../../domain/local-date.ts';
import type { Memo, MemoDetails, OccurrenceState } from '../../domain/memos/memo-records.ts';
import { convertLocalToEpochMs, getOffsetMs } from '../../domain/time-zone.ts';
import { listCalendarEvents, type CalendarEvent, type Recurrence } from './calendar-events.ts';
import { listZoneTransitions } from './zone-transitions.ts';

/** Listed dates and zone rules reach this many years past the export. */
const HORIZON_YEAR_COUNT = 30;
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

export interface MemoPage {
  memos: Memo[];
  completedStates: OccurrenceState[];
}

/** jCal (RFC 7265), which ical.js escapes and folds. */
type Property = [name: string, parameters: object, type: string, value: unknown];
type Component = [name: string, properties: Property[], components: Component[]];

function formatComponent(component: Component): string {
  return `${new ICAL.Component(component).toString()}\r\n`;
}

function formatWallClock(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 19);
}

function formatUtc(local: string, zone: string): string {
  return `${formatWallClock(convertLocalToEpochMs(local, zone))}Z`;
}

/** Only an event with an RRULE needs its zone. UTC leaves a calendar nothing to interpret. */
function isZoned({ details, recurrence }: CalendarEvent): boolean {
  return !details.isAllDay && Boolean(recurrence?.hasRule);
}

function createDateProperty(name: string, event: CalendarEvent, date: string): Property {
  const { isAllDay, startLocal, zone } = event.details;
  const local = `${date}T${getTimePart(startLocal)}`;
  if (isAllDay) return [name, {}, 'date', date];
  if (isZoned(event)) return [name, { tzid: zone }, 'date-time', `${local}:00`];
  return [name, {}, 'date-time', formatUtc(local, zone)];
}

function createRule(details: MemoDetails, { monthDay, lastDate }: Recurrence): Property {
  const { repeat, repeatInterval, repeatWeekdays, startLocal, zone, isAllDay } = details;
  const hasWeekdays = repeat === 'weekly' && repeatWeekdays.length > 0;
  // The default WKST is Monday, as in the app.
  const rule = {
    freq: repeat.toUpperCase(),
    interval: repeatInterval,
    ...(lastDate && { until: isAllDay ? lastDate : formatUtc(`${lastDate}T23:59`, zone) }),
    ...(hasWeekdays && { byday: repeatWeekdays.map((weekday) => WEEKDAY_CODES[weekday]) }),
    ...(monthDay && repeat === 'yearly' && { bymonth: parseDateParts(startLocal).month }),
    ...(monthDay && { bymonthday: monthDay }),
  };
  return ['rrule', {}, 'recur', rule];
}

function createEvent(event: CalendarEvent, isPrivate: boolean, now: Date): Component {
  const { uid, details, recurrence } = event;
  const startDate = getDatePart(details.startLocal);
  const texts = {
    uid: `${uid}@kinyard`,
    summary: details.title,
    location: details.place,
    description: details.notes,
    class: isPrivate ? 'PRIVATE' : null,
  };
  const properties: Property[] = [
    ...Object.entries(texts).flatMap(([name, text]): Property[] =>
      text ? [[name, {}, 'text', text.replace(/\r\n?/g, '\n')]] : [],
    ),
    ['dtstamp', {}, 'date-time', `${formatWallClock(now.getTime())}Z`],
    createDateProperty('dtstart', event, startDate),
  ];
  if (recurrence) {
    const { hasRule, extraDates, excludedDates } = recurrence;
    properties.push(
      // Without an RRULE, some parsers count DTSTART only if it is also an RDATE.
      hasRule ? createRule(details, recurrence) : createDateProperty('rdate', event, startDate),
      ...extraDates.map((date) => createDateProperty('rdate', event, date)),
      ...excludedDates.map((date) => createDateProperty('exdate', event, date)),
    );
  }
  return ['vevent', properties, []];
}

function createTimeZone(zone: string, firstYear: number, lastYear: number): Component {
  const formatOffset = (offsetMs: number) => ICAL.UtcOffset.fromSeconds(offsetMs / 1000).toString();
  const epochMs = Date.UTC(firstYear, 0);
  const offsetMs = getOffsetMs(epochMs, zone);
  const observances = [
    { epochMs, offsetBeforeMs: offsetMs, offsetAfterMs: offsetMs },
    ...listZoneTransitions(zone, firstYear, lastYear),
  ].map((transition): Component => [
    transition.offsetAfterMs > transition.offsetBeforeMs ? 'daylight' : 'standard',
    [
      ['dtstart', {}, 'date-time', formatWallClock(transition.epochMs + transition.offsetBeforeMs)],
      ['tzoffsetfrom', {}, 'utc-offset', formatOffset(transition.offsetBeforeMs)],
      ['tzoffsetto', {}, 'utc-offset', formatOffset(transition.offsetAfterMs)],
    ],
    [],
  ]);
  return ['vtimezone', [['tzid', {}, 'text', zone]], observances];
}

/** Yields an iCalendar file in pieces. Its events expand to the instants that the app shows. */
export async function* formatCalendar(
  pages: AsyncIterable<MemoPage> | Iterable<MemoPage>,
  now: Date,
): AsyncGenerator<string> {
  const lastYear = now.getUTCFullYear() + HORIZON_YEAR_COUNT;
  const firstYearByZone = new Map<string, number>();
  yield 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Kinyard//Export//EN\r\n';
  for await (const { memos, completedStates } of pages) {
    for (const memo of memos) {
      const states = completedStates.filter(({ memoId }) => memoId === memo.id);
      for (const event of listCalendarEvents(memo, states, lastYear)) {
        yield formatComponent(createEvent(event, memo.private, now));
        if (!isZoned(event)) continue;
        const { zone, startLocal } = event.details;
        const year = parseDateParts(startLocal).year - 1;
        firstYearByZone.set(zone, Math.min(year, firstYearByZone.get(zone) ?? year));
      }
    }
  }
  for (const [zone, firstYear] of firstYearByZone)
    yield formatComponent(createTimeZone(zone, firstYear, lastYear));
  yield 'END:VCALENDAR\r\n';
}
