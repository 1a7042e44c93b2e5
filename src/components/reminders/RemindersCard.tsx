import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubscriptionInput } from '@domain/memos/memo-input';
import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { ReminderOffsetSheet } from '@src/components/memos/ReminderOffsetSheet';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { useOccurrenceReminders } from '@src/hooks/reminders/useOccurrenceReminders';
import { showErrorSnackbar } from '@src/hooks/showErrorSnackbar';
import { describeOffsets } from '@src/models/memos/scheduleText';
import { CardGroup, ListRow, OptionSheet, SectionHeader, SwitchRow } from '@src/ui';

import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';
import { RecipientRow } from './RecipientRow';

interface Props {
  occurrence: MemoOccurrence;
}

const FOLLOW_UP_MINUTES = [null, 15, 30, 60, 120, 360, 1440];

/** The memo detail's Reminders section: who is reminded and how, and the viewer's own choices. */
export function RemindersCard({ occurrence }: Props) {
  const { t } = useTranslation('reminders');
  const textContext = useTextContext();
  const [openSheet, setOpenSheet] = useState<'offsets' | 'followUp' | null>(null);
  const reminders = useOccurrenceReminders(occurrence);
  if (!reminders) return null;

  const { format } = textContext;
  const { isAllDay, reminderOffsets } = occurrence.details;
  const { recipients, snoozeEnd, isDefaultRecipient, offsets, followUpMinutes, updateChoices } =
    reminders;
  const isReminded = offsets.length > 0;
  const closeSheet = () => setOpenSheet(null);
  const describeFollowUp = (minutes: number | null) =>
    minutes === null
      ? t('card.followUpOff')
      : t('card.after', { duration: format.formatDuration(minutes) });

  function saveChoices(changes: Partial<SubscriptionInput>) {
    updateChoices(changes).catch(showErrorSnackbar);
  }

  /** The default recipient goes back to following the memo's own offsets. */
  function setReminded(isOn: boolean) {
    if (!isOn) saveChoices({ offsets: isDefaultRecipient ? [] : null });
    else if (reminderOffsets.length === 0) saveChoices({ offsets: [0] });
    else saveChoices({ offsets: isDefaultRecipient ? null : reminderOffsets });
  }

  return (
    <>
      <SectionHeader title={t('card.title')} className="-mb-1 mt-1" />
      {isReminded && <NotificationsDeniedBanner />}
      <CardGroup>
        {recipients.map((recipient) => (
          <RecipientRow key={recipient.userId} recipient={recipient} />
        ))}
        {snoozeEnd && (
          <ListRow
            icon="alarm-outline"
            title={t('card.snoozed')}
            value={format.formatTime(snoozeEnd)}
          />
        )}
        <SwitchRow
          icon="notifications-outline"
          title={t(isDefaultRecipient ? 'card.remindMe' : 'card.remindMeToo')}
          value={isReminded}
          onValueChange={setReminded}
        />
        {isReminded && (
          <ListRow
            icon="hourglass-outline"
            title={t('card.when')}
            value={describeOffsets(offsets, isAllDay, textContext)}
            onPress={() => setOpenSheet('offsets')}
          />
        )}
        <ListRow
          icon="eye-outline"
          title={t('card.followUp')}
          value={describeFollowUp(followUpMinutes)}
          onPress={() => setOpenSheet('followUp')}
        />
      </CardGroup>
      <ReminderOffsetSheet
        isVisible={openSheet === 'offsets'}
        offsets={offsets}
        isAllDay={isAllDay}
        onChange={(nextOffsets) => saveChoices({ offsets: nextOffsets })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'followUp'}
        title={t('card.followUp')}
        options={FOLLOW_UP_MINUTES.map((value) => ({ value, label: describeFollowUp(value) }))}
        value={followUpMinutes}
        onSelect={(value) => saveChoices({ followUpMinutes: value })}
        onClose={closeSheet}
      />
    </>
  );
}
