/** What a notification is about: the app opens this record when the notification is tapped. */
export interface NotificationData {
  spaceId: string;
  type: string;
  id: string;
}

export abstract class PushSender {
  abstract sendNotification(
    userId: string,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void>;
}
