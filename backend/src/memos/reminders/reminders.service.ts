import { Injectable } from '@nestjs/common';

import { Database } from '../../db/database.ts';
import type { SubscriptionInput } from '../../domain/memos/memo-input.ts';
import { getSubscriptionId } from '../../domain/memos/memo-records.ts';
import { isFollowUp, listOccurrenceReminders } from '../../domain/memos/memo-reminders.ts';
import type { MemberContext } from '../../http/request-context.ts';
import {
  getNotificationSettings,
  listNotifiableDevices,
} from '../../notifications/devices.repository.ts';
import { SpaceWriter } from '../../sync/space-writer.ts';
import type { WriteResult } from '../../sync/write-schemas.ts';
import { getLiveMemoRow, getVisibleMemoRow } from '../memos.repository.ts';
import type { OccurrenceKey } from '../occurrence-states.repository.ts';
import { saveSubscription } from '../subscriptions.repository.ts';
import { hasOutdatedSchedule, isReminderCovered, type DeliveryStatus } from './coverage.ts';
import { findOpenOccurrence, loadReminderContext, toRecipient } from './reminder-context.ts';
import { scheduleReminderJob } from './reminder-queue.ts';

@Injectable()
export class RemindersService {
  constructor(
    private readonly database: Database,
    private readonly writer: SpaceWriter,
  ) {}

  setSubscription(
    member: MemberContext,
    memoId: string,
    input: SubscriptionInput,
  ): Promise<WriteResult> {
    const { userId } = member;
    return this.writer.applyWrite(member, async (write) => {
      const row = await getLiveMemoRow(write, memoId);
      const id = getSubscriptionId(memoId, userId);
      await saveSubscription(write, row.record, { ...input, id, memoId, userId });
      await scheduleReminderJob(write, row);
      return id;
    });
  }

  /** How the next reminder of an open occurrence will reach each member who has one left. */
  async listDeliveries(caller: MemberContext, { memoId, occurrenceDate }: OccurrenceKey) {
    const { db } = this.database;
    const context = await loadReminderContext(db, await getVisibleMemoRow(db, caller, memoId));
    const occurrence = findOpenOccurrence(context, occurrenceDate);
    if (!occurrence) return { deliveries: [] };

    const devices = await listNotifiableDevices(
      db,
      context.members.map(({ userId }) => userId),
    );
    const deliveries: { userId: string; status: DeliveryStatus }[] = [];
    for (const member of context.members) {
      const { userId } = member;
      const nextReminder = listOccurrenceReminders(
        occurrence,
        context.source,
        toRecipient(member),
      ).find((reminder) => !isFollowUp(reminder) && Date.parse(reminder.fireAt) >= Date.now());
      if (!nextReminder) continue;
      if (isReminderCovered(context, devices, userId, nextReminder)) {
        deliveries.push({ userId, status: 'phone' });
      } else if (hasOutdatedSchedule(context, devices, userId)) {
        deliveries.push({ userId, status: 'outdated' });
      } else {
        const { isEmailFallbackEnabled } = await getNotificationSettings(db, userId);
        deliveries.push({ userId, status: isEmailFallbackEnabled ? 'email' : 'unreachable' });
      }
    }
    return { deliveries };
  }
}
