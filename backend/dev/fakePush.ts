import type { NotificationData, PushSender } from '../src/adapters/push-sender.ts';

export interface SentNotification {
  userId: string;
  title: string;
  body: string;
  data: NotificationData;
}

/** Keeps notifications in memory in place of delivering them. */
export class FakePushSender implements PushSender {
  readonly sentNotifications: SentNotification[] = [];

  async sendNotification(
    userId: string,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void> {
    this.sentNotifications.push({ userId, title, body, data });
  }

  listNotificationsTo(userId: string): SentNotification[] {
    return this.sentNotifications.filter((notification) => notification.userId === userId);
  }
}
