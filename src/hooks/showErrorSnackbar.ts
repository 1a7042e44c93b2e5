import { getErrorMessage } from '@src/lib/api/errorMessage';
import { showSnackbar } from '@src/ui';

export function showErrorSnackbar(error: unknown): void {
  showSnackbar({ message: getErrorMessage(error) });
}
