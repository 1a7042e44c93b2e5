import { useState } from 'react';

import { useTextContext } from '@src/hooks/memos/useTextContext';
import { describeOffsets } from '@src/models/memos/scheduleText';
import { CardGroup, ListRow, SwitchRow } from '@src/ui';

import { ReminderOffsetSheet } from '../ReminderOffsetSheet';
import type { MemoFieldProps } from './fieldProps';

interface Props extends Omit<MemoFieldProps, 'getError'> {
  /** Only the author can change privacy. */
  isAuthor: boolean;
}

/** Reminders, alarm style and privacy. */
export function OptionsCard({ input, onChange, isAuthor }: Props) {
  const context = useTextContext();
  const { t } = context;
  const [isOffsetSheetVisible, setIsOffsetSheetVisible] = useState(false);

  return (
    <>
      <CardGroup>
        <ListRow
          icon="notifications-outline"
          title={t('remind.title')}
          value={describeOffsets(input.reminderOffsets, input.isAllDay, context)}
          onPress={() => setIsOffsetSheetVisible(true)}
        />
        <SwitchRow
          icon="alarm-outline"
          title={t('editor.alarmStyle')}
          subtitle={input.alarmStyle ? t('editor.alarmStyleHint') : undefined}
          value={input.alarmStyle}
          onValueChange={(alarmStyle) => onChange({ alarmStyle })}
        />
        {isAuthor && (
          <SwitchRow
            icon="lock-closed-outline"
            title={t('editor.private')}
            subtitle={input.private ? t('editor.privateHint') : undefined}
            value={input.private}
            onValueChange={(isPrivate) => onChange({ private: isPrivate })}
          />
        )}
      </CardGroup>
      <ReminderOffsetSheet
        isVisible={isOffsetSheetVisible}
        offsets={input.reminderOffsets}
        isAllDay={input.isAllDay}
        onChange={(reminderOffsets) => onChange({ reminderOffsets })}
        onClose={() => setIsOffsetSheetVisible(false)}
      />
    </>
  );
}
