import { View } from 'react-native';

import { useFormat } from '@src/i18n';
import { listWeekdays } from '@src/models/memos/monthGrid';
import { Text, Touchable } from '@src/ui';

interface Props {
  /** 0 is Sunday. The last selected weekday cannot be cleared. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

/** Seven toggles for the days of a weekly repeat. */
export function WeekdayPicker({ weekdays, onChange }: Props) {
  const { firstWeekday, formatWeekday } = useFormat();

  function toggleWeekday(weekday: number) {
    const otherWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
    if (!weekdays.includes(weekday)) onChange([...weekdays, weekday].sort());
    else if (otherWeekdays.length > 0) onChange(otherWeekdays);
  }

  return (
    <View className="flex-row px-1.5 py-1.5">
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday, 'long')}
            onPress={() => toggleWeekday(weekday)}
            className="min-h-11 flex-1 items-center justify-center"
          >
            <View
              className={`min-h-9 w-9 items-center justify-center rounded-chip ${
                isSelected ? 'bg-primary' : 'bg-primary-tint'
              }`}
            >
              <Text variant="calloutStrong" tone={isSelected ? 'inverse' : 'primary'}>
                {formatWeekday(weekday, 'narrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
