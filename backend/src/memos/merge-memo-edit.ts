import type { MemoRow } from '../db/schema/memos.ts';
import {
  getMemoInput,
  pickSchedule,
  resolveScope,
  toFieldValues,
} from '../domain/memos/memo-edits.ts';
import type { MemoChanges } from '../domain/memos/memo-input.ts';
import { isSeries } from '../domain/memos/memo-series.ts';
import { isSameValue } from '../domain/values.ts';
import { mergeFieldEdits } from '../sync/field-merge.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import type { NewMemoEvent } from './memo-history.ts';
import type { MemoEditRequest } from './memos.schemas.ts';

const SERIES_STAMP_KEY = 'series';

type Field = keyof MemoChanges;

export function pickFields(values: MemoChanges, fields: Field[]): MemoChanges {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/**
 * Decides which fields of an edit apply. A "this one" edit competes only with edits of the same
 * occurrence; all other edits compete with each other.
 */
export function mergeMemoEdit(write: MemberWrite, row: MemoRow, request: MemoEditRequest) {
  const memo = row.record;
  const scope = resolveScope(memo, request);
  const target = { scope, occurrenceDate: isSeries(memo) ? request.occurrenceDate : null };
  const currentValues = toFieldValues(getMemoInput(memo, target.occurrenceDate));
  const incomingValues = { ...request.changes };
  if (incomingValues.schedule) incomingValues.schedule = pickSchedule(incomingValues.schedule);

  const fieldStamps = { ...row.fieldStamps };
  const acceptedFields: Field[] = [];
  const conflicts: NewMemoEvent[] = [];
  for (const field of Object.keys(incomingValues) as Field[]) {
    const isOccurrenceField = scope === 'this' && field !== 'photoId' && field !== 'private';
    const stampKey = (isOccurrenceField && target.occurrenceDate) || SERIES_STAMP_KEY;
    const incoming = pickFields(incomingValues, [field]);
    const current = pickFields(currentValues, [field]);
    const merge = mergeFieldEdits(write, fieldStamps[stampKey] ?? {}, {
      ...request,
      changes: incoming,
    });
    fieldStamps[stampKey] = merge.fieldStamps;
    if (field in merge.acceptedChanges) acceptedFields.push(field);

    const [conflict] = merge.conflicts;
    if (!conflict || isSameValue(incoming, current)) continue;
    const sides = conflict.isIncomingAccepted
      ? { actorId: conflict.otherUserId, before: current, after: incoming }
      : { before: incoming, after: current };
    conflicts.push({ type: 'conflict', ...target, ...sides });
  }

  return {
    target,
    currentValues,
    changes: pickFields(incomingValues, acceptedFields),
    /** The accepted fields whose value differs from that of the target occurrence. */
    changedFields: acceptedFields.filter(
      (field) => !isSameValue(incomingValues[field], currentValues[field]),
    ),
    conflicts,
    fieldStamps,
  };
}

export type MergedMemoEdit = ReturnType<typeof mergeMemoEdit>;
