import { View } from 'react-native';

import { parseDateParts } from '@domain/local-date';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { getLunarDayLabel } from '@src/models/memos/lunarLabels';
import type { DayMarks } from '@src/models/memos/monthGrid';
import { getAccentName, useTheme, type Tone } from '@src/theme';
import { Text, Touchable } from '@src/ui';

interface Props {
  date: string;
  marks: DayMarks | undefined;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: string) => void;
}

/** Seven cells share the width, so their text cannot follow the largest system sizes. */
const MAX_FONT_SCALE = 1.3;

/** One day of the month grid: its number, its lunar label in Chinese, and a dot per plan. */
export function DayCell({ date, marks, isSelected, isToday, onSelect }: Props) {
  const { t, format, language } = useTextContext();
  const { accents, colors } = useTheme();
  const lunarLabel = language === 'en' ? null : getLunarDayLabel(date, language);
  const getTone = (tone: Tone): Tone => (isSelected ? 'inverse' : tone);
  const todayClassName = isToday ? 'bg-primary-tint' : '';
  const label = [
    format.formatLongDay(date),
    isToday && format.getRelativeDayName(date, date),
    lunarLabel?.text,
    marks && t('calendar.planCount', { count: marks.planCount }),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      className="flex-1 p-0.5"
    >
      <View
        className={`min-h-[50px] items-center justify-center rounded-tile pb-1.5 pt-0.5 ${
          isSelected ? 'bg-primary' : todayClassName
        }`}
      >
        <Text
          variant="bodyStrong"
          tone={getTone(isToday ? 'primary' : 'default')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {parseDateParts(date).day}
        </Text>
        {lunarLabel && (
          <Text
            variant="caption"
            tone={getTone(lunarLabel.isNotable ? 'primary' : 'muted')}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {lunarLabel.text}
          </Text>
        )}
        <View className={`h-[5px] flex-row gap-[3px] ${lunarLabel ? 'mt-px' : 'mt-1'}`}>
          {marks?.colorIndexes.map((colorIndex, index) => (
            <View
              key={index}
              className="h-[5px] w-[5px] rounded-full"
              style={{
                backgroundColor: isSelected
                  ? colors.inverse
                  : accents[getAccentName(colorIndex)].color,
              }}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}
