import type { MemberWrite } from './space-write.ts';

export interface FieldStamp {
  version: number;
  editedAt: string;
  userId: string;
  sessionId: string;
}

/** The last accepted edit of each field. Editable tables keep this in a jsonb column. */
export type FieldStamps = Record<string, FieldStamp>;

export interface FieldConflict<Field> {
  field: Field;
  isIncomingAccepted: boolean;
  /** The author of the edit that the incoming one conflicts with. */
  otherUserId: string;
}

interface Edit<Changes> {
  changes: Changes;
  baseVersion: number;
  editedAt: string;
}

/**
 * Decides which of an edit's fields to apply. A field conflicts only when another device changed it
 * after `baseVersion`; the later edit then wins. `editedAt` is capped at the server's time.
 */
export function mergeFieldEdits<Changes extends object>(
  write: Pick<MemberWrite, 'now' | 'nextVersion' | 'member'>,
  currentStamps: FieldStamps,
  edit: Edit<Changes>,
) {
  type Field = keyof Changes & string;
  const { userId, sessionId } = write.member;
  const editedAt = new Date(Math.min(Date.parse(edit.editedAt), write.now.getTime())).toISOString();
  const acceptedChanges: Partial<Changes> = {};
  const conflicts: FieldConflict<Field>[] = [];
  const fieldStamps = { ...currentStamps };

  for (const field of Object.keys(edit.changes) as Field[]) {
    if (edit.changes[field] === undefined) continue;
    const stamp = currentStamps[field];
    if (stamp && stamp.version > edit.baseVersion && stamp.sessionId !== sessionId) {
      const isIncomingAccepted = editedAt >= stamp.editedAt;
      conflicts.push({ field, isIncomingAccepted, otherUserId: stamp.userId });
      if (!isIncomingAccepted) continue;
    }
    acceptedChanges[field] = edit.changes[field];
    fieldStamps[field] = { version: write.nextVersion, editedAt, userId, sessionId };
  }
  return { acceptedChanges, conflicts, fieldStamps };
}
