import type { TreeEdit } from '@domain/tree/tree-edits';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import { showSnackbar } from '@src/ui';

import { useTreeActions } from './useTreeActions';

/** Returns a function that queues an edit, or says in a snackbar why the tree does not allow it. */
export function useTreeEdit(): (edit: TreeEdit) => void {
  const { editTree } = useTreeActions();
  return (edit) => {
    editTree(edit).catch((error: unknown) => showSnackbar({ message: getErrorMessage(error) }));
  };
}
