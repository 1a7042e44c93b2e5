import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { addMonths, getMonthStart, isValidLocalDate } from '@domain/local-date';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { buildMonthGrid, listWeekdays, type DayMarks } from '@src/models/memos/monthGrid';
import { TRANSITION_DURATION_MS } from '@src/theme';
import { Card, Chip, IconButton, Text } from '@src/ui';

import { DayCell } from './DayCell';

interface Props {
  /** The grid shows the month of this date. */
  selectedDate: string;
  today: string;
  marksByDate: ReadonlyMap<string, DayMarks>;
  onSelect: (date: string) => void;
}

const SWIPE_SLOP = 14;
const SWIPE_DISTANCE = 48;
/** The horizontal offset at which a month is fully transparent. */
const FADE_DISTANCE = 160;

/** A month grid with a mark per plan. A swipe or an arrow changes the month. */
export function MonthCalendar({ selectedDate, today, marksByDate, onSelect }: Props) {
  const { t, format } = useTextContext();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));
  const monthStart = getMonthStart(selectedDate);
  const isCurrentMonth = monthStart === getMonthStart(today);

  function resetOffset(fromOffset: number) {
    offset.set(
      withSequence(
        withTiming(fromOffset, { duration: 0 }),
        withTiming(0, { duration: TRANSITION_DURATION_MS }),
      ),
    );
  }

  function changeMonth(direction: 1 | -1) {
    const newMonthStart = addMonths(monthStart, direction);
    resetOffset((direction * FADE_DISTANCE) / 2);
    if (!isValidLocalDate(newMonthStart)) return;
    onSelect(newMonthStart === getMonthStart(today) ? today : newMonthStart);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < SWIPE_DISTANCE) resetOffset(offset.get());
      else changeMonth(translationX < 0 ? 1 : -1);
    });

  return (
    <Card isPadded={false} className="mt-1 px-2 pb-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-end pl-2.5">
        <Text role="heading" aria-live="polite" variant="barTitle" className="max-w-full grow">
          {format.formatMonthYear(selectedDate)}
        </Text>
        <View className="flex-row items-center">
          {!isCurrentMonth && (
            <Chip
              variant="tonal"
              label={format.formatRelativeDay(today, today)}
              onPress={() => onSelect(today)}
            />
          )}
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t('calendar.previousMonth')}
            onPress={() => changeMonth(-1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="plain"
            label={t('calendar.nextMonth')}
            onPress={() => changeMonth(1)}
          />
        </View>
      </View>
      <View aria-hidden className="flex-row pb-1">
        {listWeekdays(format.firstWeekday).map((weekday) => (
          <Text key={weekday} variant="overline" tone="muted" className="flex-1 text-center">
            {format.formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} className="overflow-hidden">
          <Animated.View style={slideStyle}>
            {buildMonthGrid(selectedDate, format.firstWeekday).map((week, rowIndex) => (
              <View key={rowIndex} className="flex-row">
                {week.map((date, columnIndex) =>
                  date === null ? (
                    <View key={columnIndex} className="flex-1 p-0.5" />
                  ) : (
                    <DayCell
                      key={date}
                      date={date}
                      marks={marksByDate.get(date)}
                      isSelected={date === selectedDate}
                      isToday={date === today}
                      onSelect={onSelect}
                    />
                  ),
                )}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </Card>
  );
}
