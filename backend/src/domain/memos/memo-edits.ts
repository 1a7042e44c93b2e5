import { getDatePart, MIN_LOCAL_DATE } from '../local-date.ts';
import { convertLocalToInstant } from '../time-zone.ts';
import { pickChangedFields } from '../values.ts';
import type { MemoChanges, MemoInput, MemoSchedule, MemoScope } from './memo-input.ts';
import type { Memo } from './memo-records.ts';
import { findSegment, getOccurrenceDetails, isSeries } from './memo-series.ts';
import { editOccurrence, editSegments } from './series-edits.ts';

/** The part of a series that an edit or deletion applies to. */
export interface MemoTarget {
  scope: MemoScope;
  /** The occurrence from which the user started. `null` is the first. */
  occurrenceDate: string | null;
}

export interface MemoEdit extends MemoTarget {
  /** `changes.schedule.startLocal` is the new start of the target occurrence, in every scope. */
  changes: MemoChanges;
}

/** Takes the schedule fields out of `source`, and resets those that its repeat does not use. */
export function pickSchedule(source: MemoSchedule): MemoSchedule {
  const { startLocal, zone, isAllDay, repeat } = source;
  return {
    startLocal: isAllDay ? `${getDatePart(startLocal)}T00:00` : startLocal,
    zone,
    isAllDay,
    repeat,
    repeatInterval: repeat === 'none' ? 1 : source.repeatInterval,
    repeatWeekdays: repeat === 'weekly' ? source.repeatWeekdays : [],
    repeatEndDate: repeat === 'none' ? null : source.repeatEndDate,
    isLunar: repeat === 'yearly' && source.isLunar,
  };
}

export function buildMemo(
  input: MemoInput,
  identity: Pick<Memo, 'id' | 'authorId' | 'createdAt'>,
): Memo {
  const schedule = pickSchedule(input);
  return {
    ...input,
    ...schedule,
    ...identity,
    startAt: convertLocalToInstant(schedule.startLocal, schedule.zone),
    originalDate: getDatePart(schedule.startLocal),
    status: 'open',
    revisions: [],
    exceptions: [],
    deletedDates: [],
    deletedFromDates: [],
  };
}

/** The editor's values for one occurrence. */
export function getMemoInput(memo: Memo, occurrenceDate: string | null): MemoInput {
  const details = getOccurrenceDetails(memo, occurrenceDate ?? memo.originalDate);
  return { ...details, photoId: memo.photoId, private: memo.private };
}

/** `input` in the shape of `MemoChanges`, with every field present. */
export function toFieldValues(input: MemoInput): Required<MemoChanges> {
  const { title, kind, place, notes, assigneePersonId, reminderOffsets, alarmStyle } = input;
  return {
    title,
    kind,
    place,
    notes,
    assigneePersonId,
    reminderOffsets,
    alarmStyle,
    photoId: input.photoId,
    private: input.private,
    schedule: pickSchedule(input),
  };
}

/** The fields of `edited` that differ from `original`. */
export function diffMemoInput(original: MemoInput, edited: MemoInput): MemoChanges {
  return pickChangedFields(toFieldValues(original), toFieldValues(edited));
}

/** A private memo can have no assignee but its author, in any part of the series. */
function clearOtherAssignees(memo: Memo, authorPersonId: string | null): Memo {
  const clearAssignee = <Source extends { assigneePersonId?: string | null }>(source: Source) =>
    source.assigneePersonId && source.assigneePersonId !== authorPersonId
      ? { ...source, assigneePersonId: null }
      : source;
  return {
    ...clearAssignee(memo),
    revisions: memo.revisions.map(clearAssignee),
    exceptions: memo.exceptions.map((entry) => ({
      ...entry,
      overrides: clearAssignee(entry.overrides),
    })),
  };
}

/** A memo that is not a series has one scope, and "following" from the first date is "all". */
export function resolveScope(memo: Memo, { scope, occurrenceDate }: MemoTarget): MemoScope {
  if (occurrenceDate === null || !isSeries(memo)) return 'all';
  const isFirst = occurrenceDate <= memo.originalDate && findSegment(memo, occurrenceDate) === memo;
  return scope === 'following' && isFirst ? 'all' : scope;
}

/** The server stores this result, and the phone shows it while the request is pending. */
export function applyMemoEdit(memo: Memo, edit: MemoEdit, authorPersonId: string | null): Memo {
  const { photoId = memo.photoId, private: isPrivate = memo.private, ...changes } = edit.changes;
  if (changes.schedule) changes.schedule = pickSchedule(changes.schedule);
  const scope = resolveScope(memo, edit);
  const date = (isSeries(memo) ? edit.occurrenceDate : null) ?? memo.originalDate;

  let edited: Memo = { ...memo, photoId, private: isPrivate };
  if (Object.keys(changes).length > 0) {
    edited =
      scope === 'this'
        ? editOccurrence(edited, date, changes)
        : editSegments(edited, scope, date, changes);
  }
  if (isPrivate) edited = clearOtherAssignees(edited, authorPersonId);
  return {
    ...edited,
    startAt: convertLocalToInstant(edited.startLocal, edited.zone),
    status: isSeries(edited) ? 'open' : edited.status,
  };
}

function getDeletionMarker(memo: Memo, target: MemoTarget) {
  const scope = resolveScope(memo, target);
  return {
    list: scope === 'this' ? ('deletedDates' as const) : ('deletedFromDates' as const),
    date: (scope === 'all' ? null : target.occurrenceDate) ?? MIN_LOCAL_DATE,
  };
}

/**
 * Returns `null` when the whole record goes. A series with completions is ended in place of that,
 * so they stay listed; deleting all of an ended series removes them too.
 */
export function applyMemoDeletion(
  memo: Memo,
  target: MemoTarget,
  hasCompletions: boolean,
): Memo | null {
  const { list, date } = getDeletionMarker(memo, target);
  const isMarked = memo[list].includes(date);
  if (date === MIN_LOCAL_DATE && (isMarked || !hasCompletions || !isSeries(memo))) return null;
  return isMarked ? memo : { ...memo, [list]: [...memo[list], date] };
}

/** Undoes an `applyMemoDeletion` of the same target that kept the record. */
export function applyMemoRestoration(memo: Memo, target: MemoTarget): Memo {
  const { list, date } = getDeletionMarker(memo, target);
  return { ...memo, [list]: memo[list].filter((entry) => entry !== date) };
}
