import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { DatePicker, DatePickerDialogProps } from '@src/adapters/datePicker';

const INPUT_LABEL = 'Date picker value';

function FakeDialog({ isVisible, value, onConfirm }: DatePickerDialogProps) {
  if (!isVisible) return null;
  return <TextInput aria-label={INPUT_LABEL} value={value} onChangeText={onConfirm} />;
}

export const fakeDatePicker: DatePicker = { Dialog: FakeDialog };

/** Confirms `value` ('YYYY-MM-DD' or 'HH:mm') in the picker that a date or time chip has opened. */
export function confirmPickerValue(value: string): void {
  fireEvent.changeText(screen.getByLabelText(INPUT_LABEL), value);
}
