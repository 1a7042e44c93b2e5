import {
  addDays,
  getDatePart,
  getTimePart,
  isValidLocalDateTime,
  padNumber,
} from '@domain/local-date';
import { MAX_TITLE_LENGTH, type MemoInput } from '@domain/memos/memo-input';

import { suggestKind } from './kindKeywords';
import { getKindByKey } from './memoKinds';

/** Values with which another screen opens the editor for a new memo. */
export interface MemoPrefill {
  title?: string;
  notes?: string;
  place?: string;
  kind?: number;
  /** 'YYYY-MM-DDTHH:mm' in the device's zone. */
  startLocal?: string;
}

const DEFAULT_TIME = '09:00';
const LAST_HOUR = 23;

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

/** The editor's values for a new memo. Title text past the limit moves to the notes. */
export function createMemoDraft(prefill: MemoPrefill, nowLocal: string, zone: string): MemoInput {
  const titleCharacters = [...(prefill.title ?? '')];
  const title = titleCharacters
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .replace(/\s*\n\s*/g, ' ');
  const overflowText = titleCharacters.slice(MAX_TITLE_LENGTH).join('');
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
    place: prefill.place ?? null,
    notes: [overflowText, prefill.notes].filter(Boolean).join('\n') || null,
    assigneePersonId: null,
    reminderOffsets: [0],
    alarmStyle: false,
    photoId: null,
    private: false,
  };
}
