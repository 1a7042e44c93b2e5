import { getDatePart } from '@domain/local-date';
import { convertInstantToLocal } from '@domain/time-zone';
import type {
  LocalNotification,
  NotificationEntry,
  NotificationLabels,
} from '@src/adapters/notifications';
import { getFormatter, i18n } from '@src/i18n';
import { SNOOZE_MINUTES, type ReminderAlert } from '@src/models/notifications/reminderSchedule';

const ALERT_ID_PREFIX = 'reminder:';

/** Whether the scheduler owns the notification. */
export function isReminderAlert({ id }: NotificationEntry): boolean {
  return id.startsWith(ALERT_ID_PREFIX);
}

export function buildNotificationLabels(): NotificationLabels {
  const t = i18n.getFixedT(null, 'reminders');
  return {
    reminders: t('channels.reminders'),
    alarms: t('channels.alarms'),
    activity: t('channels.activity'),
    done: t('actions.done'),
    snooze: t('actions.snooze', { duration: getFormatter().formatDuration(SNOOZE_MINUTES) }),
  };
}

/** Words an alert for the moment at which it fires. A private memo shows only its time. */
export function buildAlertNotification(
  { id, spaceId, occurrence, fireAtMs }: ReminderAlert,
  zone: string,
): LocalNotification {
  const t = i18n.getFixedT(null, 'reminders');
  const format = getFormatter();
  const { memo, details, occurrenceDate, startAt } = occurrence;
  const fireLocal = convertInstantToLocal(fireAtMs, zone);
  const when = details.isAllDay
    ? t('alert.allDay', {
        day: format.formatRelativeDay(getDatePart(details.startLocal), fireLocal),
      })
    : format.formatDayAndTime(convertInstantToLocal(startAt, zone), fireLocal);
  const content = {
    title: memo.private ? t('alert.privateTitle') : details.title,
    body: memo.private || !details.place ? when : `${when} · ${details.place}`,
    channel: details.alarmStyle ? ('alarms' as const) : ('reminders' as const),
    fireAtMs,
  };
  // The systems list pending notifications in different shapes, so changes are detected through this.
  const fingerprint = JSON.stringify(content);
  return {
    ...content,
    id: ALERT_ID_PREFIX + id,
    data: { spaceId, type: 'memo', id: memo.id, occurrenceDate, fingerprint },
  };
}
