import type { Mutation } from '@src/store/outboxTable';
import { formatRecordKey } from '@src/store/records';

/** Whether `later` names a record that exists only because of `earlier`. */
export function dependsOnMutation(later: Mutation, earlier: Mutation): boolean {
  if (later.spaceId !== earlier.spaceId || later.sequence <= earlier.sequence) return false;
  if (earlier.createdIds.length === 0) return false;
  const references = JSON.stringify([later.path, later.body, later.recordKeys]);
  return earlier.createdIds.some((id) => references.includes(id));
}

function sharesRecord(later: Mutation, earlier: Mutation): boolean {
  const earlierKeys = earlier.recordKeys.map(formatRecordKey);
  return (
    later.spaceId === earlier.spaceId &&
    later.recordKeys.some((key) => earlierKeys.includes(formatRecordKey(key)))
  );
}

/** Returns `roots` and every mutation that depends on one of them, directly or not. */
export function listWithDependents(roots: Mutation[], mutations: Mutation[]): Mutation[] {
  const selected: Mutation[] = [];
  for (const mutation of mutations) {
    const isRoot = roots.some((root) => root.sequence === mutation.sequence);
    if (isRoot || selected.some((earlier) => dependsOnMutation(mutation, earlier)))
      selected.push(mutation);
  }
  return selected;
}

/**
 * Returns the first of the `pendingMutations` that can be sent. One that waits for an upload holds
 * back only later ones on the same record or dependent on it.
 */
export function selectNextMutation(pendingMutations: Mutation[]): Mutation | undefined {
  const waiting: Mutation[] = [];
  for (const mutation of pendingMutations) {
    const isWaiting =
      mutation.needsUpload ||
      waiting.some(
        (earlier) => sharesRecord(mutation, earlier) || dependsOnMutation(mutation, earlier),
      );
    if (!isWaiting) return mutation;
    waiting.push(mutation);
  }
  return undefined;
}
