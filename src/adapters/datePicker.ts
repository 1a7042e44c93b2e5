import type { ComponentType } from 'react';

export interface DatePickerDialogProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  title: string;
  /** 'YYYY-MM-DD' or 'HH:mm', by `mode`. */
  value: string;
  /** Inclusive 'YYYY-MM-DD' bounds of a date. */
  minimumDate?: string;
  maximumDate?: string;
  /** Receives the chosen value, in the format of `value`. */
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** The device's date and time picker. It is a component because iOS has no picker dialog. */
export interface DatePicker {
  Dialog: ComponentType<DatePickerDialogProps>;
}
