import type { TFunction } from 'i18next';

import { getDatePart, getWeekday } from '@domain/local-date';
import type { MemoSchedule } from '@domain/memos/memo-input';
import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { convertInstantToLocal } from '@domain/time-zone';
import type { Formatter, Language } from '@src/i18n';

import { getLunarDateNames } from './lunarLabels';
import { listWeekdays } from './monthGrid';
import { getZoneCity } from './timeZones';

/** What a sentence about a memo is built with. */
export interface TextContext {
  t: TFunction<'memos'>;
  format: Formatter;
  language: Language;
}

const WORKDAYS = [1, 2, 3, 4, 5];

/** "Every day" or "Every 2 weeks". */
export function describeInterval({ repeat, repeatInterval }: MemoSchedule, { t }: TextContext) {
  if (repeat === 'none') return t('repeat.options.none');
  return repeatInterval === 1
    ? t(`repeat.single.${repeat}`)
    : t(`repeat.multiple.${repeat}`, { interval: repeatInterval });
}

function describePeriod(schedule: MemoSchedule, context: TextContext): string {
  const { t, format } = context;
  const repeat = describeInterval(schedule, context);
  if (schedule.repeat === 'yearly' && schedule.isLunar) return t('repeat.byLunar', { repeat });
  if (schedule.repeat !== 'weekly' || schedule.repeatWeekdays.length === 0) return repeat;

  const weekdays = format.formatList(
    listWeekdays(format.firstWeekday)
      .filter((weekday) => schedule.repeatWeekdays.includes(weekday))
      .map((weekday) => format.formatWeekday(weekday)),
  );
  if (schedule.repeatInterval > 1) return t('repeat.onWeekdays', { repeat, weekdays });
  return [...schedule.repeatWeekdays].sort().join() === WORKDAYS.join()
    ? t('repeat.workdays')
    : t('repeat.everyWeekdays', { weekdays });
}

/** "Every Mon and Wed until 5 Mar 2027". */
export function describeRepeat(schedule: MemoSchedule, context: TextContext): string {
  const repeat = describePeriod(schedule, context);
  if (schedule.repeat === 'none' || schedule.repeatEndDate === null) return repeat;
  const date = context.format.formatDate(schedule.repeatEndDate);
  return context.t('repeat.until', { repeat, date });
}

/** "On time" or "10 min before". */
export function describeOffset(minutes: number, isAllDay: boolean, { t, format }: TextContext) {
  if (minutes > 0) return t('remind.before', { duration: format.formatDuration(minutes) });
  return t(isAllDay ? 'remind.onTheDay' : 'remind.onTime');
}

export function describeOffsets(offsets: number[], isAllDay: boolean, context: TextContext) {
  if (offsets.length === 0) return context.t('remind.none');
  return offsets
    .map((minutes) => describeOffset(minutes, isAllDay, context))
    .join(context.t('remind.separator'));
}

/** The time of `local`, with its weekday where it falls on another day than `referenceLocal`. */
export function describeOtherTime(local: string, referenceLocal: string, { format }: TextContext) {
  const time = format.formatTime(local);
  if (getDatePart(local) === getDatePart(referenceLocal)) return time;
  return `${format.formatWeekday(getWeekday(local))} ${time}`;
}

/** The start's time and city in the memo's own zone, or null where the viewer's clock agrees. */
export function describeHomeTime(
  { details, startAt }: MemoOccurrence,
  viewerZone: string,
  context: TextContext,
): { time: string; city: string } | null {
  if (details.isAllDay) return null;
  const homeLocal = convertInstantToLocal(startAt, details.zone);
  const viewerLocal = convertInstantToLocal(startAt, viewerZone);
  if (homeLocal === viewerLocal) return null;
  return {
    time: describeOtherTime(homeLocal, viewerLocal, context),
    city: getZoneCity(details.zone, context.language),
  };
}

/** "10:30" in the viewer's zone, or "All day". */
export function describeStartTime(
  { details, startAt }: MemoOccurrence,
  { t, format }: TextContext,
) {
  return details.isAllDay ? t('row.allDay') : format.formatTime(startAt);
}

/** The heading of a day in the list: "Today" with its date, or the date; in Chinese, the lunar date. */
export function describeDay(date: string, today: string, { format, language }: TextContext) {
  const dayName = format.getRelativeDayName(date, today);
  const lunarNames = language === 'en' ? null : getLunarDateNames(date, language);
  const details = [
    dayName && format.formatShortDay(date, today),
    lunarNames && lunarNames.month + lunarNames.day,
  ];
  return {
    title: dayName ?? format.formatLongDay(date, today),
    detail: details.filter(Boolean).join(' · '),
  };
}
