import { Injectable } from '@nestjs/common';

import type { NotificationData, PushSender } from '../adapters/push-sender.ts';
import { Database } from '../db/database.ts';
import { insertNotification } from './notifications.repository.ts';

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
    const shortBody = Array.from(body).slice(0, MAX_BODY_LENGTH).join('');
    return insertNotification(this.database.db, { userId, title, body: shortBody, data });
  }
}
