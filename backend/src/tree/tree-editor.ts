import { MAX_PERSON_COUNT } from '../domain/tree/person.ts';
import { TreeRuleError } from '../domain/tree/tree-draft.ts';
import { planTreeEdit, type TreeEdit } from '../domain/tree/tree-edits.ts';
import { ApiError } from '../errors/api-error.ts';
import type { SpaceWrite } from '../sync/space-write.ts';
import { loadTree, saveTreeChanges } from './tree.repository.ts';

/** Plans `edit` against the space's current tree and saves it, or throws the rule it breaks. */
export async function applyTreeEdit(
  write: SpaceWrite,
  edit: TreeEdit,
  idSeed: string,
): Promise<void> {
  const tree = await loadTree(write);
  try {
    const changes = planTreeEdit(tree, edit, idSeed);
    const personCount =
      tree.people.length + changes.addedPlaceholders.length - changes.removedPlaceholderIds.length;
    if (edit.type === 'place' && personCount > MAX_PERSON_COUNT) {
      throw new ApiError('TREE_FULL', `personCount ${personCount} exceeds ${MAX_PERSON_COUNT}`);
    }
    await saveTreeChanges(write, changes);
  } catch (error) {
    throw error instanceof TreeRuleError ? new ApiError(error.code, error.message) : error;
  }
}
