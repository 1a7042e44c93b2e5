import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@src/adapters/AdaptersContext';
import type { DatePickerDialogProps } from '@src/adapters/datePicker';

import { Chip } from './Chip';

export interface PickerChipProps {
  /** Names the field for screen readers ("Date, Tue 12 Jan") and titles the picker. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  isDisabled?: boolean;
}

interface Props
  extends PickerChipProps, Pick<DatePickerDialogProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  formattedValue: string;
}

/** A chip that opens the device's picker. */
export function PickerChip({ label, formattedValue, onChange, isDisabled, ...dialogProps }: Props) {
  const { t } = useTranslation();
  const { datePicker } = useAdapters();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Chip
        variant="tonal"
        label={formattedValue}
        accessibilityLabel={t('format.labelledValue', { label, value: formattedValue })}
        isDisabled={isDisabled}
        onPress={() => setIsVisible(true)}
      />
      <datePicker.Dialog
        {...dialogProps}
        isVisible={isVisible}
        title={label}
        onConfirm={(value) => {
          setIsVisible(false);
          onChange(value);
        }}
        onCancel={() => setIsVisible(false)}
      />
    </>
  );
}
