import type { IconName } from './Icon';

/** The button of a section header, banner, snackbar or empty state. */
export interface LabelledAction {
  label: string;
  onPress: () => void;
  /** Shown only by an empty state. */
  icon?: IconName;
}
