import { useState } from 'react';
import { View } from 'react-native';

import { getDatePart, getTimePart, MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '@domain/local-date';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { describeRepeat } from '@src/models/memos/scheduleText';
import { getZoneCity } from '@src/models/memos/timeZones';
import {
  CardGroup,
  Chip,
  ChipRow,
  DateChip,
  FieldError,
  Icon,
  InputRow,
  ListRow,
  SwitchRow,
  TimeChip,
} from '@src/ui';

import type { MemoFieldProps } from './fieldProps';
import { RecipientTimes } from './RecipientTimes';
import { RepeatSheet } from './RepeatSheet';
import { ZoneSheet } from './ZoneSheet';

interface Props extends MemoFieldProps {
  /** The users who will be reminded. */
  recipientIds: string[];
}

/** When and where: date, time, zone, repeat and place. */
export function ScheduleCard({ recipientIds, ...fieldProps }: Props) {
  const { input, onChange, getError } = fieldProps;
  const context = useTextContext();
  const { t, language } = context;
  const [visibleSheet, setVisibleSheet] = useState<'zone' | 'repeat' | null>(null);
  const date = getDatePart(input.startLocal);
  const time = getTimePart(input.startLocal);
  const city = getZoneCity(input.zone, language);
  const repeatError = getError('repeatEndDate') ?? getError('repeatInterval');

  return (
    <>
      <CardGroup>
        <View className="flex-row gap-3 px-3.5 py-1.5">
          <View className="h-11 justify-center">
            <Icon name="time-outline" tone="primary" />
          </View>
          <View className="flex-1">
            <ChipRow>
              <DateChip
                label={t('editor.date')}
                value={date}
                minimumDate={MIN_LOCAL_DATE}
                maximumDate={MAX_LOCAL_DATE}
                onChange={(newDate) => onChange({ startLocal: `${newDate}T${time}` })}
              />
              {!input.isAllDay && (
                <>
                  <TimeChip
                    label={t('editor.time')}
                    value={time}
                    onChange={(newTime) => onChange({ startLocal: `${date}T${newTime}` })}
                  />
                  <Chip
                    label={city}
                    accessibilityLabel={t('editor.zoneLabel', { city })}
                    onPress={() => setVisibleSheet('zone')}
                  />
                </>
              )}
            </ChipRow>
            <RecipientTimes input={input} recipientIds={recipientIds} />
            <FieldError message={getError('startLocal') ?? getError('zone')} className="py-1" />
          </View>
        </View>
        <SwitchRow
          icon="sunny-outline"
          title={t('row.allDay')}
          value={input.isAllDay}
          onValueChange={(isAllDay) => onChange({ isAllDay })}
        />
        <View>
          <ListRow
            icon="repeat-outline"
            title={t('repeat.title')}
            value={describeRepeat(input, context)}
            onPress={() => setVisibleSheet('repeat')}
          />
          <FieldError message={repeatError} className="px-3.5 pb-3" />
        </View>
        <InputRow
          icon="location-outline"
          label={t('editor.place')}
          placeholder={t('editor.placePlaceholder')}
          value={input.place ?? ''}
          onChangeText={(place) => onChange({ place: place || null })}
          returnKeyType="done"
          error={getError('place')}
        />
      </CardGroup>
      <ZoneSheet
        isVisible={visibleSheet === 'zone'}
        selectedZone={input.zone}
        onSelect={(zone) => onChange({ zone })}
        onClose={() => setVisibleSheet(null)}
      />
      <RepeatSheet
        {...fieldProps}
        isVisible={visibleSheet === 'repeat'}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}
