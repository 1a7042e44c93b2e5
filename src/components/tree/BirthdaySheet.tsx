import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMaxBirthDay, type Birthday } from '@domain/tree/person';
import { useBirthdayText } from '@src/hooks/tree/useBirthdayText';
import { Button, Card, Chip, ChipRow, FieldError, Sheet } from '@src/ui';

import { ChoiceGrid } from './ChoiceGrid';

const MONTH_COUNT = 12;

interface Props {
  isVisible: boolean;
  value: Birthday | null;
  onChange: (birthday: Birthday | null) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

/** Chooses a month and day in either calendar. The system's date picker would ask for a year. */
export function BirthdaySheet({ isVisible, value, onChange, onClose }: Props) {
  const { t } = useTranslation(['tree', 'common']);
  const { formatMonth, formatDay } = useBirthdayText();
  const [changes, setChanges] = useState<Partial<Birthday>>({});
  const { month, day, isLunar = false } = { ...value, ...changes };
  const isDayMissing =
    month !== undefined && day !== undefined && day > getMaxBirthDay(month, isLunar);
  const birthday = month && day && !isDayMissing ? { month, day, isLunar } : null;

  function closeSheet() {
    setChanges({});
    onClose();
  }

  function submitBirthday(nextValue: Birthday | null) {
    onChange(nextValue);
    closeSheet();
  }

  const footer = (
    <>
      <FieldError
        message={
          isDayMissing
            ? t('birthday.noSuchDay', { month: formatMonth(month, isLunar, 'long'), day })
            : null
        }
      />
      <Button
        label={t('common:actions.done')}
        isDisabled={!birthday}
        onPress={() => submitBirthday(birthday)}
      />
      {value && (
        <Button
          variant="plain"
          label={t('common:actions.clear')}
          onPress={() => submitBirthday(null)}
        />
      )}
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('birthday.label')}
      message={t('birthday.hint')}
      footer={footer}
      onClose={closeSheet}
    >
      <ChipRow>
        {[false, true].map((isLunarOption) => (
          <Chip
            key={String(isLunarOption)}
            role="radio"
            label={t(isLunarOption ? 'birthday.lunar' : 'birthday.gregorian')}
            isSelected={isLunarOption === isLunar}
            onPress={() => setChanges({ ...changes, isLunar: isLunarOption })}
          />
        ))}
      </ChipRow>
      <Card isPadded={false}>
        <ChoiceGrid
          label={t('birthday.month')}
          count={MONTH_COUNT}
          columnCount={4}
          value={month}
          getLabel={(option) => formatMonth(option, isLunar, 'short')}
          onSelect={(option) => setChanges({ ...changes, month: option })}
        />
      </Card>
      <Card isPadded={false}>
        <ChoiceGrid
          label={t('birthday.day')}
          count={getMaxBirthDay(1, isLunar)}
          columnCount={7}
          value={day}
          getLabel={(option) => formatDay(option, isLunar)}
          onSelect={(option) => setChanges({ ...changes, day: option })}
        />
      </Card>
    </Sheet>
  );
}
