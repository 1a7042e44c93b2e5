import { create } from 'zustand';

export interface ConfirmDialogOptions {
  title: string;
  message?: string;
  /** A verb that names the action, such as "Delete". */
  confirmLabel: string;
  /** "Cancel" by default. Null leaves the button out, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface ConfirmDialogRequest extends ConfirmDialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmDialogStore = create<{ request: ConfirmDialogRequest | null }>(() => ({
  request: null,
}));

export function closeConfirmDialog(isConfirmed: boolean): void {
  useConfirmDialogStore.getState().request?.resolve(isConfirmed);
  useConfirmDialogStore.setState({ request: null });
}

/** Resolves to true on confirmation, and to false when cancelled or replaced by another dialog. */
export function showConfirmDialog(options: ConfirmDialogOptions): Promise<boolean> {
  closeConfirmDialog(false);
  return new Promise((resolve) => {
    useConfirmDialogStore.setState({ request: { ...options, resolve } });
  });
}
