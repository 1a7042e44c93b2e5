import type { TreeEdit } from '@domain/tree/tree-edits';
import { showErrorSnackbar } from '@src/hooks/showErrorSnackbar';

import { useTreeActions } from './useTreeActions';

/** Returns a function that queues an edit, or says in a snackbar why the tree does not allow it. */
export function useTreeEdit(): (edit: TreeEdit) => void {
  const { editTree } = useTreeActions();
  return (edit) => {
    editTree(edit).catch(showErrorSnackbar);
  };
}
