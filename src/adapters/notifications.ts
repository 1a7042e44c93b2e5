export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** An Android channel. On both platforms, `reminders` and `alarms` offer Done and Snooze. */
export type NotificationChannel = 'reminders' | 'alarms' | 'activity';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Scheduling an ID again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  /** Epoch milliseconds, or `null` to show it at once. */
  fireAtMs: number | null;
  data: NotificationData;
}

export type NotificationEntry = Pick<LocalNotification, 'id' | 'data'>;

export interface NotificationResponse extends NotificationEntry {
  action: 'open' | 'done' | 'snooze';
}

/** Text that the system shows in its settings and on a notification's buttons. */
export type NotificationLabels = Record<NotificationChannel | 'done' | 'snooze', string>;

/** The device's local notifications. */
export interface Notifications {
  /** Registers the channels and actions. Call again when the language changes. */
  configure(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  schedule(notification: LocalNotification): Promise<void>;
  listPending(): Promise<NotificationEntry[]>;
  /** The notifications that have fired and are still in the notification centre. */
  listPresented(): Promise<NotificationEntry[]>;
  cancel(id: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Also delivers the response that launched the app. Returns the function that unsubscribes. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
