import { useTranslation } from 'react-i18next';

import { MAX_REMINDER_COUNT, sortUnique } from '@domain/memos/memo-input';
import { ALL_DAY_REMINDER_TIME } from '@domain/memos/memo-reminders';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { describeOffset } from '@src/models/memos/scheduleText';
import { Button, CardGroup, ListRow, Sheet } from '@src/ui';

interface Props {
  isVisible: boolean;
  /** Minutes before the start. */
  offsets: number[];
  isAllDay: boolean;
  onChange: (offsets: number[]) => void;
  onClose: () => void;
}

const TIMED_OFFSETS = [0, 5, 10, 30, 60, 120, 1440, 2880, 10_080];
const ALL_DAY_OFFSETS = [0, 1440, 2880, 4320, 10_080, 20_160, 40_320];

/** A checklist of the moments at which to be reminded. */
export function ReminderOffsetSheet({ isVisible, offsets, isAllDay, onChange, onClose }: Props) {
  const { t: translateCommon } = useTranslation();
  const context = useTextContext();
  const { t, format } = context;
  const options = sortUnique([...(isAllDay ? ALL_DAY_OFFSETS : TIMED_OFFSETS), ...offsets]);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('remind.title')}
      message={
        isAllDay
          ? t('remind.allDayHint', { time: format.formatTime(ALL_DAY_REMINDER_TIME) })
          : t('remind.hint')
      }
      onClose={onClose}
      footer={<Button label={translateCommon('actions.done')} onPress={onClose} />}
    >
      <CardGroup>
        {options.map((option) => {
          const isChecked = offsets.includes(option);
          return (
            <ListRow
              key={option}
              role="checkbox"
              title={describeOffset(option, isAllDay, context)}
              isChecked={isChecked}
              isDisabled={!isChecked && offsets.length >= MAX_REMINDER_COUNT}
              onPress={() =>
                onChange(
                  isChecked
                    ? offsets.filter((offset) => offset !== option)
                    : sortUnique([...offsets, option]),
                )
              }
            />
          );
        })}
      </CardGroup>
    </Sheet>
  );
}
