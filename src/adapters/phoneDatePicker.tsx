import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useFormat } from '@src/i18n';
import { useTheme } from '@src/theme';
import { PickerSheet } from '@src/ui/PickerSheet';

import type { DatePicker, DatePickerDialogProps } from './datePicker';

type Mode = DatePickerDialogProps['mode'];

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Uses noon for a date and a fixed day for a time, which keeps clear of daylight-saving gaps. */
function parseValue(mode: Mode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-10T${value}`).toDate();
}

function formatValue(mode: Mode, date: Date): string {
  return dayjs(date).format(VALUE_FORMATS[mode]);
}

function getBounds({ minimumDate, maximumDate }: DatePickerDialogProps) {
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

function AndroidDialog(props: DatePickerDialogProps) {
  const { isVisible, mode, value, onConfirm, onCancel } = props;
  const { uses24HourClock } = useFormat();

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: uses24HourClock,
      ...getBounds(props),
      onValueChange: (_event, date) => onConfirm(formatValue(mode, date)),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    if (isVisible) openDialog();
  }, [isVisible]);

  return null;
}

function IosDialog(props: DatePickerDialogProps) {
  const { mode } = props;
  const { colors } = useTheme();
  const { locale } = useFormat();
  return (
    <PickerSheet
      {...props}
      renderPicker={(draft, setDraft) => (
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={parseValue(mode, draft)}
          {...getBounds(props)}
          locale={locale}
          themeVariant="light"
          accentColor={colors.primary}
          onValueChange={(_event, date) => setDraft(formatValue(mode, date))}
          style={{ alignSelf: 'center' }}
        />
      )}
    />
  );
}

/** The system's dialog on Android, and the system's picker in a sheet on iOS. */
export const phoneDatePicker: DatePicker = {
  Dialog: Platform.OS === 'ios' ? IosDialog : AndroidDialog,
};
