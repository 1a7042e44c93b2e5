import { z } from 'zod';

import { createTextSchema, idSchema } from '../fields.ts';
import { getDatePart, isValidLocalDate, isValidLocalDateTime } from '../local-date.ts';
import { REPEAT_FREQUENCIES } from '../recurrence.ts';
import { isValidTimeZone } from '../time-zone.ts';
import { MEMO_KIND_KEYS } from './memo-kinds.ts';

export const MAX_TITLE_LENGTH = 100;
const MAX_PLACE_LENGTH = 200;
const MAX_NOTES_LENGTH = 10_000;
export const MAX_REPEAT_INTERVAL = 99;
export const MAX_REMINDER_COUNT = 5;
/** Four weeks. */
export const MAX_REMINDER_OFFSET_MINUTES = 40_320;
/** One week. */
export const MAX_FOLLOW_UP_MINUTES = 10_080;

/** The API returns these messages. A form translates them through `getMemoInputErrorKey`. */
const MESSAGES = {
  titleRequired: 'title must not be empty',
  titleTooLong: `title must have at most ${MAX_TITLE_LENGTH} characters`,
  placeTooLong: `place must have at most ${MAX_PLACE_LENGTH} characters`,
  notesTooLong: `notes must have at most ${MAX_NOTES_LENGTH} characters`,
  invalidStart: 'startLocal must be an existing YYYY-MM-DDTHH:mm between 1901 and 2099',
  invalidDate: 'date must be an existing YYYY-MM-DD between 1901 and 2099',
  unknownZone: 'zone must be an IANA time zone name',
  invalidInterval: `repeatInterval must be an integer from 1 to ${MAX_REPEAT_INTERVAL}`,
  endBeforeStart: 'repeatEndDate must not be before the date of startLocal',
  invalidCharacter: 'invalidCharacter',
  tooManyReminders: `offsets must have at most ${MAX_REMINDER_COUNT} entries`,
};

export type MemoInputErrorKey = keyof typeof MESSAGES;

export function getMemoInputErrorKey(message: string | undefined): MemoInputErrorKey | undefined {
  return (Object.keys(MESSAGES) as MemoInputErrorKey[]).find((key) => MESSAGES[key] === message);
}

/** Blank text becomes `null`. */
function createNullableTextSchema(maxLength: number, tooLong: string) {
  return createTextSchema(0, maxLength, { tooLong })
    .nullable()
    .overwrite((text) => text || null);
}

export function sortUnique(values: number[]): number[] {
  return [...new Set(values)].sort((left, right) => left - right);
}

export const occurrenceDateSchema = z.string().refine(isValidLocalDate, MESSAGES.invalidDate);

/** Minutes before the start. */
const reminderOffsetsSchema = z
  .array(z.int().min(0).max(MAX_REMINDER_OFFSET_MINUTES))
  .overwrite(sortUnique)
  .max(MAX_REMINDER_COUNT, MESSAGES.tooManyReminders);

const scheduleShape = {
  startLocal: z.string().refine(isValidLocalDateTime, MESSAGES.invalidStart),
  zone: z.string().refine(isValidTimeZone, MESSAGES.unknownZone),
  isAllDay: z.boolean().default(false),
  repeat: z.enum(REPEAT_FREQUENCIES).default('none'),
  repeatInterval: z
    .int(MESSAGES.invalidInterval)
    .min(1, MESSAGES.invalidInterval)
    .max(MAX_REPEAT_INTERVAL, MESSAGES.invalidInterval)
    .default(1),
  repeatWeekdays: z.array(z.int().min(0).max(6)).overwrite(sortUnique).default([]),
  repeatEndDate: occurrenceDateSchema.nullable().default(null),
  isLunar: z.boolean().default(false),
};

const endDateCheck = z.refine<{ startLocal: string; repeat: string; repeatEndDate: string | null }>(
  ({ startLocal, repeat, repeatEndDate }) =>
    repeat === 'none' || repeatEndDate === null || repeatEndDate >= getDatePart(startLocal),
  { path: ['repeatEndDate'], error: MESSAGES.endBeforeStart },
);

const fieldSchemas = {
  title: createTextSchema(1, MAX_TITLE_LENGTH, {
    required: MESSAGES.titleRequired,
    tooLong: MESSAGES.titleTooLong,
  }),
  kind: z.int().min(1).max(MEMO_KIND_KEYS.length),
  place: createNullableTextSchema(MAX_PLACE_LENGTH, MESSAGES.placeTooLong),
  notes: createNullableTextSchema(MAX_NOTES_LENGTH, MESSAGES.notesTooLong),
  assigneePersonId: idSchema.nullable(),
  reminderOffsets: reminderOffsetsSchema,
  alarmStyle: z.boolean(),
  photoId: idSchema.nullable(),
  private: z.boolean(),
};

/** Everything that the editor holds. */
export const memoInputSchema = z
  .object({
    ...scheduleShape,
    title: fieldSchemas.title,
    kind: fieldSchemas.kind,
    place: fieldSchemas.place.default(null),
    notes: fieldSchemas.notes.default(null),
    assigneePersonId: fieldSchemas.assigneePersonId.default(null),
    reminderOffsets: fieldSchemas.reminderOffsets.default([0]),
    alarmStyle: fieldSchemas.alarmStyle.default(false),
    photoId: fieldSchemas.photoId.default(null),
    private: fieldSchemas.private.default(false),
  })
  .check(endDateCheck);

/** The fields that an edit changes. The schedule counts as one field. */
export const memoChangesSchema = z
  .object({ ...fieldSchemas, schedule: z.object(scheduleShape).check(endDateCheck) })
  .partial();

export const MEMO_SCOPES = ['this', 'following', 'all'] as const;
export const OCCURRENCE_ACTIONS = ['complete', 'skip', 'confirm', 'reopen'] as const;

export const subscriptionInputSchema = z.object({
  offsets: reminderOffsetsSchema.nullable(),
  followUpMinutes: z.int().min(1).max(MAX_FOLLOW_UP_MINUTES).nullable(),
});

export type MemoInput = z.output<typeof memoInputSchema>;
export type MemoChanges = z.output<typeof memoChangesSchema>;
export type MemoSchedule = NonNullable<MemoChanges['schedule']>;
export type MemoScope = (typeof MEMO_SCOPES)[number];
export type OccurrenceAction = (typeof OCCURRENCE_ACTIONS)[number];
export type SubscriptionInput = z.output<typeof subscriptionInputSchema>;
