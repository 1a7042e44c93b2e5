import {
  PushSender,
  type NotificationData,
  type PushNotification,
} from '../src/adapters/push-sender.ts';

/** Keeps notifications in memory in place of delivering them. */
export class FakePushSender extends PushSender {
  readonly sentNotifications: PushNotification[] = [];

  async sendNotification(
    userId: string,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void> {
    this.sentNotifications.push({ userId, title, body, data });
  }

  listNotificationsTo(userId: string): PushNotification[] {
    return this.sentNotifications.filter((notification) => notification.userId === userId);
  }
}
