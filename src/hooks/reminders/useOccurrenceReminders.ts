import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { SubscriptionInput } from '@domain/memos/memo-input';
import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import {
  getDefaultRecipientId,
  isFollowUp,
  listOccurrenceReminders,
  type Reminder,
} from '@domain/memos/memo-reminders';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { useRecords } from '@src/hooks/sync/useRecords';
import { useSetting } from '@src/hooks/sync/useSetting';
import { useClock } from '@src/hooks/useClock';
import type { ReminderDelivery } from '@src/lib/api/generated';
import { buildSubscriptionMutation } from '@src/lib/memos/memoMutations';
import { notificationStateStore } from '@src/lib/notifications/notificationState';
import { getSnoozeEndMs, type AlertResponse } from '@src/models/notifications/reminderSchedule';
import { mapUserIdsByPersonId } from '@src/store/reminders/reminderQueries';
import { REMINDER_SETTING_KEYS } from '@src/store/reminders/reminderSettings';

/** Another member's phone reports without changing any record, so its status is polled. */
const DELIVERY_POLL_INTERVAL_MS = 10_000;

export interface RecipientStatus {
  userId: string;
  isViewer: boolean;
  zone: string;
  /** The next one that is due, or else the last. */
  reminder: Reminder;
  /** `unknown` while offline, and once no reminder is left to deliver. */
  status: ReminderDelivery['status'] | 'unknown';
}

function useDeliveries(
  { memo, occurrenceDate, startAt, status }: MemoOccurrence,
  subscriptionVersions: number[],
): ReminderDelivery[] {
  const { api } = useSession();
  const path = { spaceId: useSpaceId(), memoId: memo.id, occurrenceDate };
  const query = useQuery({
    queryKey: ['reminderDeliveries', path, startAt, subscriptionVersions],
    queryFn: () => api.sendRequest('listReminderDeliveries', { path }),
    enabled: status === 'open',
    placeholderData: keepPreviousData,
    refetchInterval: DELIVERY_POLL_INTERVAL_MS,
    retry: false,
  });
  return status === 'open' && query.isSuccess ? query.data.deliveries : [];
}

function useSnoozeEnd({ memo, occurrenceDate, status }: MemoOccurrence, now: Date): Date | null {
  const response = useSetting<AlertResponse[]>(REMINDER_SETTING_KEYS.alertResponses).data?.find(
    (entry) => entry.memoId === memo.id && entry.occurrenceDate === occurrenceDate,
  );
  const snoozeEnd = response?.isSnoozed ? new Date(getSnoozeEndMs(response)) : null;
  return status === 'open' && snoozeEnd && snoozeEnd > now ? snoozeEnd : null;
}

/** Returns who is reminded of an occurrence and how, and the viewer's own choices. Null while read. */
export function useOccurrenceReminders(occurrence: MemoOccurrence) {
  const { memo, details } = occurrence;
  const { userId: viewerId } = useSession();
  const { now, zone: viewerZone } = useClock();
  const enqueueMutation = useEnqueueMutation();
  const members = useRecords('member').data;
  const subscriptions = useRecords('memoSubscription', { groupKeys: [memo.id] }).data;
  const deliveries = useDeliveries(occurrence, subscriptions?.map(({ version }) => version) ?? []);
  const snoozeEnd = useSnoozeEnd(occurrence, now);
  const isOnThisPhone = useStore(
    notificationStateStore,
    (state) => state.permission === 'granted' && state.scheduledOccurrenceIds.has(occurrence.id),
  );
  if (!members || !subscriptions) return null;

  const userIdsByPersonId = mapUserIdsByPersonId(members);
  const source = { memos: [memo], states: [], subscriptions, userIdsByPersonId };
  const defaultRecipientId = getDefaultRecipientId(memo, details, userIdsByPersonId);
  const recipients = members
    .filter(({ status }) => status === 'active')
    .flatMap(({ id: userId, timeZone }): RecipientStatus | [] => {
      const isViewer = userId === viewerId;
      const zone = isViewer ? viewerZone : timeZone;
      const reminders = listOccurrenceReminders(occurrence, source, { userId, zone }).filter(
        (reminder) => !isFollowUp(reminder),
      );
      const reminder = reminders.find(({ fireAt }) => new Date(fireAt) >= now) ?? reminders.at(-1);
      const reportedStatus = deliveries.find((delivery) => delivery.userId === userId)?.status;
      const status = isViewer && isOnThisPhone ? 'phone' : (reportedStatus ?? 'unknown');
      return reminder ? { userId, isViewer, zone, reminder, status } : [];
    })
    .sort(
      (left, right) =>
        Number(right.userId === defaultRecipientId) - Number(left.userId === defaultRecipientId),
    );

  const subscription = subscriptions.find(({ userId }) => userId === viewerId);
  const choices = {
    offsets: subscription?.offsets ?? null,
    followUpMinutes: subscription?.followUpMinutes ?? null,
  };
  const isDefaultRecipient = defaultRecipientId === viewerId;
  return {
    recipients,
    snoozeEnd,
    isDefaultRecipient,
    offsets: choices.offsets ?? (isDefaultRecipient ? details.reminderOffsets : []),
    followUpMinutes: choices.followUpMinutes,
    updateChoices: (changes: Partial<SubscriptionInput>) =>
      enqueueMutation(buildSubscriptionMutation(memo, { ...choices, ...changes }, viewerId)),
  };
}
