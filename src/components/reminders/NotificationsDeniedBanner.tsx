import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useNotificationPermission } from '@src/hooks/reminders/useNotificationPermission';
import { notificationStateStore } from '@src/lib/notifications/notificationState';
import { Banner } from '@src/ui';

interface Props {
  /** Set where the user is about to add a reminder, so that a denial shows before it is saved. */
  isAddingReminder?: boolean;
  className?: string;
}

/** Says that this phone cannot ring. Shows nothing while it can, or while the user has no reminder. */
export function NotificationsDeniedBanner({ isAddingReminder = false, className }: Props) {
  const { t } = useTranslation(['reminders', 'common']);
  const { permission, enableNotifications } = useNotificationPermission();
  const hasReminders = useStore(
    notificationStateStore,
    (state) => state.scheduledOccurrenceIds.size > 0,
  );
  const isDenied = permission === 'denied';
  const isShown = isDenied
    ? hasReminders || isAddingReminder
    : permission === 'undetermined' && hasReminders;
  if (!isShown) return null;

  return (
    <Banner
      variant="warning"
      icon="notifications-off-outline"
      message={t(isDenied ? 'denied.message' : 'undetermined.message')}
      action={{
        label: t(isDenied ? 'common:actions.openSettings' : 'undetermined.action'),
        onPress: () => void enableNotifications(),
      }}
      className={className}
    />
  );
}
