import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerDialogProps } from '@src/adapters/datePicker';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props extends DatePickerDialogProps {
  renderPicker: (draft: string, setDraft: (draft: string) => void) => ReactNode;
}

/** The sheet around an inline date or time picker. The choice applies only on Done. */
export function PickerSheet({
  isVisible,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
  renderPicker,
}: Props) {
  const { t } = useTranslation();
  const [editedValue, setEditedValue] = useState<string | null>(null);
  if (!isVisible && editedValue !== null) setEditedValue(null);

  const draft = editedValue ?? value;
  const isValid =
    draft !== '' && draft >= (minimumDate ?? draft) && draft <= (maximumDate ?? draft);
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t('actions.done')} isDisabled={!isValid} onPress={() => onConfirm(draft)} />
      }
    >
      {renderPicker(draft, setEditedValue)}
    </Sheet>
  );
}
