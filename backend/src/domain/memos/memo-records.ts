import { z } from 'zod';

import { REPEAT_FREQUENCIES } from '../recurrence.ts';
import { MEMO_SCOPES } from './memo-input.ts';

const scheduleSchema = z
  .object({
    startLocal: z.string(),
    zone: z.string(),
    isAllDay: z.boolean(),
    repeat: z.enum(REPEAT_FREQUENCIES),
    repeatInterval: z.int(),
    repeatWeekdays: z.array(z.int()),
    repeatEndDate: z.string().nullable(),
    isLunar: z.boolean(),
  })
  .meta({ id: 'MemoSchedule' });

const contentSchema = z.object({
  title: z.string(),
  kind: z.int(),
  place: z.string().nullable(),
  notes: z.string().nullable(),
  assigneePersonId: z.string().nullable(),
  /** Minutes before the start, for the default recipient. */
  reminderOffsets: z.array(z.int()),
  alarmStyle: z.boolean(),
});

/** The fields that can differ between the occurrences of a series. */
const detailsSchema = contentSchema.extend(scheduleSchema.shape);

/** The fields that an edit changes for the whole series, whatever its scope. */
const seriesShape = { photoId: z.string().nullable(), private: z.boolean() };

export const segmentSchema = detailsSchema.extend({
  /** Without a repeat: the occurrence's key, which stays when the date moves. */
  originalDate: z.string(),
});

/** The details from `fromDate` on: the result of a "this and following" edit. */
const revisionSchema = segmentSchema.extend({ fromDate: z.string() }).meta({ id: 'MemoRevision' });

/** The result of a "this one" edit. */
const exceptionSchema = z
  .object({
    occurrenceDate: z.string(),
    overrides: contentSchema
      .extend({ startLocal: z.string(), zone: z.string(), isAllDay: z.boolean() })
      .partial(),
  })
  .meta({ id: 'MemoException' });

const OCCURRENCE_STATUSES = ['open', 'done', 'confirmed', 'skipped'] as const;

/** A whole series in one record, so that no edit can duplicate it. */
export const memoSchema = segmentSchema
  .extend({
    ...seriesShape,
    id: z.string(),
    authorId: z.string(),
    /** Derived from `startLocal` and `zone`. */
    startAt: z.string(),
    /** A copy of the only occurrence's status, for indexes. Always `open` for a series. */
    status: z.enum(OCCURRENCE_STATUSES),
    /** Ascending by `fromDate`. The top-level details apply before the first. */
    revisions: z.array(revisionSchema),
    exceptions: z.array(exceptionSchema),
    /** Occurrences deleted with "this one". */
    deletedDates: z.array(z.string()),
    /** Cut-offs made with "this and following". The earliest applies; Undo removes its own. */
    deletedFromDates: z.array(z.string()),
    createdAt: z.string(),
  })
  .meta({ id: 'Memo' });

/** An occurrence without this record is open. */
export const occurrenceStateSchema = z
  .object({
    id: z.string(),
    memoId: z.string(),
    occurrenceDate: z.string(),
    status: z.enum(OCCURRENCE_STATUSES),
    /** The user who completed or skipped it. */
    doneBy: z.string().nullable(),
    doneAt: z.string().nullable(),
    confirmedBy: z.string().nullable(),
    confirmedAt: z.string().nullable(),
  })
  .meta({ id: 'OccurrenceState' });

/** One user's own reminders for a memo. */
export const memoSubscriptionSchema = z
  .object({
    id: z.string(),
    memoId: z.string(),
    userId: z.string(),
    /** `null` leaves the default: the memo's offsets for its default recipient, else none. */
    offsets: z.array(z.int()).nullable(),
    /** "Tell me if it isn't done", in minutes after the start. */
    followUpMinutes: z.int().nullable(),
  })
  .meta({ id: 'MemoSubscription' });

const MEMO_EVENT_TYPES = [
  'created',
  'edited',
  'conflict',
  'deleted',
  'restored',
  'completed',
  'skipped',
  'confirmed',
  'reopened',
] as const;

const fieldValuesSchema = contentSchema
  .extend({ ...seriesShape, schedule: scheduleSchema })
  .partial()
  .meta({ id: 'MemoFieldValues' });

/** A line of a memo's history. */
export const memoEventSchema = z
  .object({
    id: z.string(),
    memoId: z.string(),
    type: z.enum(MEMO_EVENT_TYPES),
    /** In a conflict, the user whose values lost. */
    actorId: z.string(),
    at: z.string(),
    scope: z.enum(MEMO_SCOPES),
    occurrenceDate: z.string().nullable(),
    /** In an edit, the old values. In a conflict, the values that lost. */
    before: fieldValuesSchema,
    /** In an edit, the new values. In a conflict, the values that won. */
    after: fieldValuesSchema,
  })
  .meta({ id: 'MemoEvent' });

export type Memo = z.infer<typeof memoSchema>;
export type MemoDetails = z.infer<typeof detailsSchema>;
export type MemoSegment = z.infer<typeof segmentSchema>;
export type MemoRevision = z.infer<typeof revisionSchema>;
export type MemoException = z.infer<typeof exceptionSchema>;
export type OccurrenceState = z.infer<typeof occurrenceStateSchema>;
export type OccurrenceStatus = OccurrenceState['status'];
export type MemoSubscription = z.infer<typeof memoSubscriptionSchema>;
export type MemoEvent = z.infer<typeof memoEventSchema>;

/** The ID of an occurrence and of its state record. */
export function getOccurrenceId(memoId: string, occurrenceDate: string): string {
  return `${memoId}_${occurrenceDate}`;
}

export function getSubscriptionId(memoId: string, userId: string): string {
  return `${memoId}_${userId}`;
}
