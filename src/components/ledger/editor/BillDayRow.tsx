import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MAX_BILL_DAY } from '@domain/ledger';
import { Card, ListRow, Sheet, Text, Touchable } from '@src/ui';

const DAYS = Array.from({ length: MAX_BILL_DAY }, (_, index) => index + 1);

interface Props {
  value: number;
  onChange: (dayOfMonth: number) => void;
}

/** A bill's day of the month, chosen from a grid of the days that every month has. */
export function BillDayRow({ value, onChange }: Props) {
  const { t } = useTranslation('ledger');
  const [isChoosing, setChoosing] = useState(false);
  const formatDay = (count: number) => t('bills.dayNumber', { count, ordinal: true });

  function openSheet() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  function selectDay(day: number) {
    onChange(day);
    setChoosing(false);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={t('bills.day')}
        value={formatDay(value)}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isChoosing}
        title={t('bills.day')}
        message={t('bills.dayHint')}
        onClose={() => setChoosing(false)}
      >
        <Card isPadded={false} className="flex-row flex-wrap py-2">
          {DAYS.map((day) => (
            <Touchable
              key={day}
              role="radio"
              aria-label={formatDay(day)}
              aria-checked={day === value}
              onPress={() => selectDay(day)}
              className="min-h-12 w-[14.28%] items-center justify-center"
            >
              <View
                className={`min-h-10 min-w-10 items-center justify-center rounded-chip ${day === value ? 'bg-primary' : ''}`}
              >
                <Text variant="bodyStrong" tone={day === value ? 'inverse' : 'default'}>
                  {day}
                </Text>
              </View>
            </Touchable>
          ))}
        </Card>
      </Sheet>
    </>
  );
}
