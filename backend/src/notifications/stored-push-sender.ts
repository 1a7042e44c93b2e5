import { Injectable } from '@nestjs/common';

import type { PushSender } from '../adapters/push-sender.ts';
import { Database } from '../db/database.ts';
import { signalUser } from '../events/server-events.ts';

@Injectable()
export class StoredPushSender implements PushSender {
  constructor(private readonly database: Database) {}

  async sendNotification(userId: string): Promise<void> {
    await signalUser(this.database.db, userId, 'notification.new');
  }
}
