import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { LabelledAction } from './labelledAction';

export interface SnackbarOptions {
  message: string;
  action?: LabelledAction;
}

interface SnackbarState {
  snackbar: SnackbarOptions | null;
  /** Changes with each call, which restarts the display timeout. */
  sequenceNumber: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  snackbar: null,
  sequenceNumber: 0,
}));

/** Shows a short message, replacing the current one. */
export function showSnackbar(snackbar: SnackbarOptions): void {
  useSnackbarStore.setState((state) => ({ snackbar, sequenceNumber: state.sequenceNumber + 1 }));
  AccessibilityInfo.announceForAccessibility(snackbar.message);
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}
