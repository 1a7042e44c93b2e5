import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  addMonths,
  getDatePart,
  getWeekday,
  isValidLocalDateTime,
  MAX_LOCAL_DATE,
} from '@domain/local-date';
import { MAX_REPEAT_INTERVAL } from '@domain/memos/memo-input';
import { REPEAT_FREQUENCIES } from '@domain/recurrence';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { getLunarDateNames } from '@src/models/memos/lunarLabels';
import { listFirstDates } from '@src/models/memos/memoDraft';
import { describeInterval } from '@src/models/memos/scheduleText';
import {
  Button,
  CardGroup,
  Chip,
  ChipRow,
  DateChip,
  FieldError,
  Footnote,
  IconButton,
  ListRow,
  Sheet,
  SwitchRow,
} from '@src/ui';

import type { MemoFieldProps } from './fieldProps';
import { WeekdayPicker } from './WeekdayPicker';

interface Props extends MemoFieldProps {
  isVisible: boolean;
  onClose: () => void;
}

const PREVIEW_DATE_COUNT = 3;
const DEFAULT_MONTH_COUNTS = { none: 0, daily: 1, weekly: 3, monthly: 12, yearly: 60 };

/** Edits a memo's repeat rule, and previews the dates that it gives. */
export function RepeatSheet({ isVisible, input, onChange, getError, onClose }: Props) {
  const { t: translateCommon } = useTranslation();
  const context = useTextContext();
  const { t, format, language } = context;
  const { repeat, repeatInterval, repeatWeekdays, repeatEndDate } = input;
  const startDate = getDatePart(input.startLocal);
  const hasOptions = repeat !== 'none' && isValidLocalDateTime(input.startLocal);
  const previewDates = hasOptions ? listFirstDates(input, PREVIEW_DATE_COUNT) : [];

  return (
    <Sheet
      isVisible={isVisible}
      title={t('repeat.title')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            label={t('repeat.clear')}
            onPress={() => {
              onChange({ repeat: 'none' });
              onClose();
            }}
            className="grow"
          />
          {hasOptions && (
            <Button
              label={translateCommon('actions.done')}
              onPress={onClose}
              className="grow-[3]"
            />
          )}
        </View>
      }
    >
      <ChipRow>
        {REPEAT_FREQUENCIES.filter((frequency) => frequency !== 'none').map((frequency) => (
          <Chip
            key={frequency}
            role="radio"
            label={t(`repeat.options.${frequency}`)}
            isSelected={frequency === repeat}
            onPress={() => onChange({ repeat: frequency })}
          />
        ))}
      </ChipRow>
      {hasOptions && (
        <CardGroup>
          <ListRow
            title={describeInterval(input, context)}
            trailing={
              <>
                <IconButton
                  icon="remove"
                  variant="plain"
                  label={t('repeat.moreOften')}
                  isDisabled={repeatInterval <= 1}
                  onPress={() => onChange({ repeatInterval: repeatInterval - 1 })}
                />
                <IconButton
                  icon="add"
                  variant="plain"
                  label={t('repeat.lessOften')}
                  isDisabled={repeatInterval >= MAX_REPEAT_INTERVAL}
                  onPress={() => onChange({ repeatInterval: repeatInterval + 1 })}
                />
              </>
            }
          />
          {repeat === 'weekly' && (
            <WeekdayPicker
              weekdays={repeatWeekdays.length > 0 ? repeatWeekdays : [getWeekday(startDate)]}
              onChange={(weekdays) => onChange({ repeatWeekdays: weekdays })}
            />
          )}
          {repeat === 'yearly' && (
            <SwitchRow
              title={t('repeat.lunar')}
              subtitle={t('repeat.lunarDate', getLunarDateNames(startDate, language))}
              value={input.isLunar}
              onValueChange={(isLunar) => onChange({ isLunar })}
            />
          )}
          <SwitchRow
            title={t('repeat.hasEnd')}
            value={repeatEndDate !== null}
            onValueChange={(hasEnd) =>
              onChange({
                repeatEndDate: hasEnd ? addMonths(startDate, DEFAULT_MONTH_COUNTS[repeat]) : null,
              })
            }
          />
          {repeatEndDate !== null && (
            <ListRow
              title={t('repeat.endDate')}
              trailing={
                <DateChip
                  label={t('repeat.endDate')}
                  value={repeatEndDate}
                  minimumDate={startDate}
                  maximumDate={MAX_LOCAL_DATE}
                  onChange={(date) => onChange({ repeatEndDate: date })}
                />
              }
            />
          )}
        </CardGroup>
      )}
      <FieldError message={getError('repeatEndDate')} />
      {previewDates.length > 0 && (
        <Footnote>
          {t('repeat.preview', {
            dates: previewDates.map((date) => format.formatShortDay(date)).join(' · '),
          })}
        </Footnote>
      )}
    </Sheet>
  );
}
