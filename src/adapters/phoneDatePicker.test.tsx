import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeProvider } from '@src/theme';

import { phoneDatePicker } from './phoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function chooseDate(date: Date) {
  if (Platform.OS === 'android') {
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, date);
    return;
  }
  fireEvent(screen.UNSAFE_getByProps({ themeVariant: 'light' }), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

describe('phoneDatePicker', () => {
  it.each([
    ['date', '2027-01-12', '2027-03-28'],
    ['time', '17:00', '01:30'],
  ] as const)('confirms the chosen %s as a wall-clock string', (mode, value, expected) => {
    const onConfirm = jest.fn();
    render(
      <ThemeProvider themeName="modern" language="en" textSize="standard">
        <phoneDatePicker.Dialog
          isVisible
          mode={mode}
          title="Start"
          value={value}
          onConfirm={onConfirm}
          onCancel={() => {}}
        />
      </ThemeProvider>,
    );

    chooseDate(new Date(2027, 2, 28, 1, 30));

    expect(onConfirm).toHaveBeenCalledWith(expected);
  });
});
