/** What a notification is about: the app opens this record when the notification is tapped. */
export interface NotificationData {
  spaceId: string;
  type: string;
  id: string;
  /** For a message or nudge: the chat to open, and in which no notification is shown. */
  chatId?: string;
  /** For a memo: the occurrence to open. */
  occurrenceDate?: string;
}

export interface PushNotification {
  userId: string;
  title: string;
  body: string;
  data: NotificationData;
}

export abstract class PushSender {
  abstract sendNotification(
    userId: string,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void>;

  /** A sender that can deliver a batch at once overrides this. */
  async sendNotifications(notifications: PushNotification[]): Promise<void> {
    for (const { userId, title, body, data } of notifications) {
      await this.sendNotification(userId, title, body, data);
    }
  }
}
