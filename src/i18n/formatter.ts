import type { TFunction } from 'i18next';

import type { Language } from '@domain/fields';
import { MINUTE_MS, padNumber } from '@domain/local-date';

import { createDateFormatter } from './dateFormatter';

export interface FormatSettings {
  language: Language;
  /** ISO 3166-1 alpha-2 code of the device's region. */
  regionCode: string | null;
  /** Null selects the locale's convention. */
  uses24HourClock: boolean | null;
  /** 0 for Sunday to 6, as in `Date.getDay`. */
  firstWeekday: number;
}

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

function isLocale24Hour(locale: string): boolean {
  return !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
}

/** Rounds to the precision that a relative time shows: minutes, then hours, then days. */
function roundMinutes(minutes: number): number {
  if (minutes < 2 * MINUTES_PER_HOUR) return minutes;
  const step = minutes < MINUTES_PER_DAY ? MINUTES_PER_HOUR : MINUTES_PER_DAY;
  return Math.round(minutes / step) * step;
}

/** `t` must be fixed to `settings.language` and the `common` namespace. */
export function createFormatter(settings: FormatSettings, t: TFunction) {
  const { language, regionCode, firstWeekday } = settings;
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const uses24HourClock = settings.uses24HourClock ?? isLocale24Hour(locale);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  /** "45 min", "1 hour 30 min" or "2 days". */
  function formatDuration(totalMinutes: number): string {
    const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
    const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const parts: string[] = [];
    if (days > 0) parts.push(t('format.days', { count: days }));
    if (hours > 0) parts.push(t('format.hours', { count: hours }));
    if (minutes > 0 || parts.length === 0) parts.push(t('format.minutes', { count: minutes }));
    return parts.join(' ');
  }

  return {
    /** BCP 47 tag of the language and the device's region, for other Intl formatters. */
    locale,
    uses24HourClock,
    firstWeekday,
    ...createDateFormatter(locale, uses24HourClock, t),
    formatDuration,

    /** "in 45 min", "3 hours ago" or "now". */
    formatRelativeTime(instant: Date | string, now: Date = new Date()): string {
      const minutes = Math.round((new Date(instant).getTime() - now.getTime()) / MINUTE_MS);
      if (minutes === 0) return t('format.now');
      const duration = formatDuration(roundMinutes(Math.abs(minutes)));
      return t(minutes > 0 ? 'format.future' : 'format.past', { duration });
    },

    /** The length of a recording: "0:42". */
    formatSeconds(totalSeconds: number): string {
      const seconds = Math.max(0, Math.round(totalSeconds));
      return `${Math.floor(seconds / 60)}:${padNumber(seconds % 60)}`;
    },

    /** "1,284.5", with at most one decimal. */
    formatNumber: (value: number) => numberFormat.format(value),

    /** "3.2 GB", in decimal units (1 GB is 10^9 bytes). */
    formatBytes(byteCount: number): string {
      let value = byteCount;
      let unitIndex = 0;
      // 999.95 and above would round to "1,000" of the smaller unit.
      while (value >= 999.95 && unitIndex < BYTE_UNITS.length - 1) {
        value /= 1000;
        unitIndex += 1;
      }
      return `${numberFormat.format(value)} ${BYTE_UNITS[unitIndex]}`;
    },

    /** "Mei, Wei and Anna". */
    formatList(items: readonly string[]): string {
      if (items.length < 2) return items.join('');
      const head = items.slice(0, -1).join(t('format.listSeparator'));
      return t('format.listEnd', { head, last: items.at(-1) });
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
