import {
  addDays,
  getDatePart,
  getTimePart,
  isValidLocalDateTime,
  padNumber,
} from '@domain/local-date';
import { pickSchedule } from '@domain/memos/memo-edits';
import {
  MAX_TITLE_LENGTH,
  MEMO_SCOPES,
  type MemoChanges,
  type MemoInput,
  type MemoSchedule,
  type MemoScope,
} from '@domain/memos/memo-input';
import { ALL_DATES } from '@domain/memos/memo-series';
import { iterateOccurrenceDates } from '@domain/recurrence';
import { isSameValue } from '@domain/values';

import { suggestKind } from './kindKeywords';
import { getKindByKey } from './memoKinds';
import { suggestDate, type DateSuggestion } from './suggestDate';

/** Values with which another screen opens the editor for a new memo. */
export interface MemoPrefill {
  title?: string;
  notes?: string;
  kind?: number;
  /** 'YYYY-MM-DDTHH:mm' in the device's zone. */
  startLocal?: string;
}

const DEFAULT_TIME = '09:00';
const LAST_HOUR = 23;
const TRAILING_WORD_PATTERN = /\s+\w{0,30}$/;

/** The next full hour after `nowLocal`. */
function getNextHour(nowLocal: string): string {
  const date = getDatePart(nowLocal);
  const hour = Number(getTimePart(nowLocal).slice(0, 2));
  return hour === LAST_HOUR ? `${addDays(date, 1)}T00:00` : `${date}T${padNumber(hour + 1)}:00`;
}

/** The start of a new memo on `date`: the next full hour today, and 09:00 on any other day. */
export function getDefaultStart(date: string, nowLocal: string): string {
  return date === getDatePart(nowLocal) ? getNextHour(nowLocal) : `${date}T${DEFAULT_TIME}`;
}

/** The kind that `title` names, or the general kind. */
export function getDefaultKind(title: string): number {
  return (suggestKind(title) ?? getKindByKey('general')).id;
}

/** Splits `text` at the title's limit, or just before a word or number that the limit would cut. */
function splitTitle(text: string): { title: string; overflowText: string } {
  const head = [...text].slice(0, MAX_TITLE_LENGTH).join('');
  const cutsWord = /^\w/.test(text.slice(head.length));
  const title = cutsWord ? head.replace(TRAILING_WORD_PATTERN, '') : head;
  return { title: title.replace(/\s*\n\s*/g, ' '), overflowText: text.slice(title.length).trim() };
}

/** The editor's values for a new memo. Title text past the limit moves to the notes. */
export function createMemoDraft(prefill: MemoPrefill, nowLocal: string, zone: string): MemoInput {
  const { title, overflowText } = splitTitle(prefill.title ?? '');
  const { startLocal = '' } = prefill;
  return {
    title,
    kind: prefill.kind ?? getDefaultKind(title),
    startLocal: isValidLocalDateTime(startLocal) ? startLocal : getNextHour(nowLocal),
    zone,
    isAllDay: false,
    repeat: 'none',
    repeatInterval: 1,
    repeatWeekdays: [],
    repeatEndDate: null,
    isLunar: false,
    place: null,
    notes: [overflowText, prefill.notes].filter(Boolean).join('\n') || null,
    assigneePersonId: null,
    reminderOffsets: [0],
    alarmStyle: false,
    photoId: null,
    private: false,
  };
}

/**
 * The start that the title names, unless `input` already has it. Where the title names only a day,
 * the time stays if `keepsTime`, and is otherwise that day's default.
 */
export function suggestStart(
  input: MemoInput,
  nowLocal: string,
  keepsTime: boolean,
): DateSuggestion | null {
  const suggestion = suggestDate(input.title, nowLocal);
  if (!suggestion) return null;
  if (suggestion.hasTime) {
    return suggestion.startLocal === input.startLocal && !input.isAllDay ? null : suggestion;
  }
  const date = getDatePart(suggestion.startLocal);
  if (date === getDatePart(input.startLocal)) return null;
  const startLocal = keepsTime
    ? `${date}T${getTimePart(input.startLocal)}`
    : getDefaultStart(date, nowLocal);
  return { startLocal, hasTime: false };
}

export function listFirstDates(schedule: MemoSchedule, count: number): string[] {
  const dates: string[] = [];
  for (const date of iterateOccurrenceDates(pickSchedule(schedule), ALL_DATES)) {
    if (dates.push(date) === count) break;
  }
  return dates;
}

/**
 * The scopes to which an edit of a series can apply. The photo and privacy belong to the whole
 * series, and one occurrence has no repeat rule of its own.
 */
export function listEditScopes(original: MemoInput, changes: MemoChanges): readonly MemoScope[] {
  if (Object.keys(changes).every((field) => field === 'photoId' || field === 'private')) {
    return ['all'];
  }
  const { startLocal, zone, isAllDay } = original;
  const rule = pickSchedule({ ...original, ...changes.schedule, startLocal, zone, isAllDay });
  return isSameValue(rule, pickSchedule(original)) ? MEMO_SCOPES : ['following', 'all'];
}
