import { useTranslation } from 'react-i18next';

import { convertInstantToLocal } from '@domain/time-zone';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import type { RecipientStatus } from '@src/hooks/reminders/useOccurrenceReminders';
import { usePeople } from '@src/hooks/tree/usePeople';
import { describeOtherTime } from '@src/models/memos/scheduleText';
import type { Tone } from '@src/theme';
import { ListRow, type IconName } from '@src/ui';

interface Props {
  recipient: RecipientStatus;
}

const STATUS_ICONS: Record<RecipientStatus['status'], { icon: IconName; iconTone: Tone }> = {
  phone: { icon: 'phone-portrait-outline', iconTone: 'success' },
  email: { icon: 'mail-outline', iconTone: 'warning' },
  outdated: { icon: 'time-outline', iconTone: 'warning' },
  unreachable: { icon: 'notifications-off-outline', iconTone: 'danger' },
  unknown: { icon: 'person-outline', iconTone: 'muted' },
};

/** How one member will be reminded, and at what time on their own clock. */
export function RecipientRow({ recipient }: Props) {
  const { t } = useTranslation('reminders');
  const textContext = useTextContext();
  const { userId, isViewer, zone, reminder, status } = recipient;
  const name = usePeople().getPersonByUserId(userId)?.spokenName ?? '';
  const fireLocal = convertInstantToLocal(reminder.fireAt, zone);
  const time = describeOtherTime(fireLocal, reminder.occurrence.viewerDate, textContext);

  return (
    <ListRow
      {...STATUS_ICONS[status]}
      title={isViewer ? t(`card.self.${status}`) : t(`card.other.${status}`, { name })}
      value={time}
    />
  );
}
