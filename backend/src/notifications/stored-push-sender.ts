import { Injectable } from '@nestjs/common';

import type { NotificationData, PushNotification, PushSender } from '../adapters/push-sender.ts';
import { Database } from '../db/database.ts';
import { insertNotifications } from './notifications.repository.ts';

/** No lock screen shows more. */
const MAX_BODY_LENGTH = 300;

/** Delivery without a push vendor: devices fetch stored notifications when connected or woken. */
@Injectable()
export class StoredPushSender implements PushSender {
  constructor(private readonly database: Database) {}

  sendNotification(
    userId: string,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void> {
    return this.sendNotifications([{ userId, title, body, data }]);
  }

  sendNotifications(notifications: PushNotification[]): Promise<void> {
    return insertNotifications(
      this.database.db,
      notifications.map((notification) => ({
        ...notification,
        body: Array.from(notification.body).slice(0, MAX_BODY_LENGTH).join(''),
      })),
    );
  }
}
