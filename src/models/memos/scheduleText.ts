import type { TFunction } from 'i18next';

import { getDatePart, getWeekday } from '@domain/local-date';
import type { MemoSchedule } from '@domain/memos/memo-input';
import type { Formatter, Language } from '@src/i18n';

import { listWeekdays } from './monthGrid';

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
