import { getDatePart } from '@domain/local-date';
import type { MemoSchedule } from '@domain/memos/memo-input';
import { getMemoKindKey } from '@domain/memos/memo-kinds';
import type { MemoEvent } from '@domain/memos/memo-records';
import { getLocalDate } from '@domain/time-zone';
import { isSameValue } from '@domain/values';

import { describeOffsets, describeRepeat, type TextContext } from './scheduleText';
import { getZoneCity } from './timeZones';

export interface SentenceContext extends TextContext {
  /** `position` selects the form of the viewer's pronoun: "You" or "you". */
  getUserName: (userId: string, position: 'subject' | 'object') => string;
  getPersonName: (personId: string) => string;
}

export interface EventDescription {
  summary: string;
  /** The part of a series that the event concerns, then one line per changed field. */
  details: string[];
}

type FieldValues = MemoEvent['before'];
type Field = keyof FieldValues;

const STATUS_EVENT_TYPES: MemoEvent['type'][] = ['completed', 'skipped', 'confirmed', 'reopened'];

const FIELDS: Field[] = [
  'title',
  'schedule',
  'place',
  'assigneePersonId',
  'notes',
  'kind',
  'reminderOffsets',
  'alarmStyle',
  'photoId',
  'private',
];

/** Describes only the parts in which `schedule` differs from `other`. */
function describeSchedule(schedule: MemoSchedule, other: MemoSchedule, context: TextContext) {
  const { t, format, language } = context;
  const describeTime = ({ isAllDay, startLocal }: MemoSchedule) =>
    isAllDay ? t('row.allDay') : format.formatTime(startLocal);
  const describers = [
    ({ startLocal }: MemoSchedule) => format.formatShortDay(getDatePart(startLocal)),
    describeTime,
    ({ zone }: MemoSchedule) => getZoneCity(zone, language),
    (value: MemoSchedule) => describeRepeat(value, context),
  ];
  return describers
    .filter((describe) => describe(schedule) !== describe(other))
    .map((describe) => describe(schedule))
    .join(' ');
}

function describeValue(
  field: Field,
  values: FieldValues,
  otherValues: FieldValues,
  context: SentenceContext,
): string | null {
  const { t } = context;
  switch (field) {
    case 'title':
    case 'place':
    case 'notes':
      return values[field] ? t('history.quoted', { text: values[field] }) : null;
    case 'schedule':
      return values.schedule && otherValues.schedule
        ? describeSchedule(values.schedule, otherValues.schedule, context)
        : null;
    case 'assigneePersonId':
      return values.assigneePersonId ? context.getPersonName(values.assigneePersonId) : null;
    case 'kind':
      return values.kind ? t(`kinds.${getMemoKindKey(values.kind)}`) : null;
    case 'reminderOffsets':
      return describeOffsets(values.reminderOffsets ?? [], false, context);
    case 'photoId':
      return values.photoId ? t('history.values.photo') : null;
    case 'alarmStyle':
    case 'private':
      return t(values[field] ? 'history.values.on' : 'history.values.off');
  }
}

function describeChange(field: Field, { before, after }: MemoEvent, context: SentenceContext) {
  const noneText = context.t('history.values.none');
  const label = context.t(`history.fields.${field}`);
  return {
    field: label.charAt(0).toUpperCase() + label.slice(1),
    before: describeValue(field, before, after, context) || noneText,
    after: describeValue(field, after, before, context) || noneText,
  };
}

/** True where the edit changed the start and nothing else. */
function isMove({ before, after }: MemoEvent, fields: Field[]): boolean {
  return (
    fields.length === 1 &&
    after.schedule !== undefined &&
    isSameValue({ ...before.schedule, startLocal: null }, { ...after.schedule, startLocal: null })
  );
}

/** A completion on the occurrence's own day needs no date. */
function describeScope(
  { scope, occurrenceDate, type, at }: MemoEvent,
  zone: string,
  { t, format }: TextContext,
): string[] {
  if (occurrenceDate === null || scope === 'all') return [];
  if (STATUS_EVENT_TYPES.includes(type) && getLocalDate(at, zone) === occurrenceDate) return [];
  const day = format.formatShortDay(occurrenceDate);
  return [t(scope === 'this' ? 'history.forDay' : 'history.fromDay', { day })];
}

/** Puts one history event into words. `isSeries` adds its occurrence; `zone` is the viewer's. */
export function describeEvent(
  event: MemoEvent,
  { isSeries, zone }: { isSeries: boolean; zone: string },
  context: SentenceContext,
): EventDescription {
  const { t, format } = context;
  const name = context.getUserName(event.actorId, event.type === 'conflict' ? 'object' : 'subject');
  const scopeLines = isSeries ? describeScope(event, zone, context) : [];
  if (event.type !== 'edited' && event.type !== 'conflict') {
    return { summary: t(`history.${event.type}`, { name }), details: scopeLines };
  }

  const fields = FIELDS.filter((field) => field in event.after);
  if (event.type === 'edited' && isMove(event, fields)) {
    const change = describeChange('schedule', event, context);
    return { summary: t('history.moved', { name, ...change }), details: scopeLines };
  }
  const fieldList = format.formatList(fields.map((field) => t(`history.fields.${field}`)));
  const lineKey = event.type === 'edited' ? 'history.change' : 'history.conflictChange';
  return {
    summary: t(`history.${event.type}`, { name, fields: fieldList }),
    details: [
      ...scopeLines,
      ...fields.map((field) => t(lineKey, describeChange(field, event, context))),
    ],
  };
}
