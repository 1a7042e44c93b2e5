import type {
  LocalNotification,
  NotificationLabels,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from '@src/adapters/notifications';

/** An in-memory notification centre. */
export class FakeNotifications implements Notifications {
  readonly pending = new Map<string, LocalNotification>();
  readonly presented = new Map<string, LocalNotification>();
  labels: NotificationLabels | null = null;
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission = 'granted';
  settingsOpenCount = 0;
  private readonly listeners = new Set<(response: NotificationResponse) => void>();

  async configure(labels: NotificationLabels) {
    this.labels = labels;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  async schedule(notification: LocalNotification) {
    const target = notification.fireAtMs === null ? this.presented : this.pending;
    target.set(notification.id, notification);
  }

  async listPending() {
    return [...this.pending.values()];
  }

  async listPresented() {
    return [...this.presented.values()];
  }

  async cancel(id: string) {
    this.pending.delete(id);
  }

  async dismiss(id: string) {
    this.presented.delete(id);
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Fires the notification if it is pending, then acts on it as the user would. */
  respond(id: string, action: NotificationResponse['action']) {
    const notification = this.pending.get(id) ?? this.presented.get(id);
    if (!notification) throw new Error(`id ${id} is neither pending nor presented`);
    this.pending.delete(id);
    this.presented.set(id, notification);
    this.listeners.forEach((listener) => listener({ id, data: notification.data, action }));
  }
}
