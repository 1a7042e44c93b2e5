import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from '@src/adapters/notifications';

/** Browser tests read the pending notifications from this key, and can preset the permission. */
const PENDING_STORAGE_KEY = 'kinyard.preview.pendingNotifications';
const PERMISSION_STORAGE_KEY = 'kinyard.preview.notificationPermission';
const POLL_INTERVAL_MS = 1000;

const presented = new Map<string, { notification: LocalNotification; element: HTMLElement }>();
const listeners = new Set<(response: NotificationResponse) => void>();
let pollTimer: ReturnType<typeof setInterval> | undefined;

function readPending(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(PENDING_STORAGE_KEY) ?? '[]') as LocalNotification[];
}

function replacePending(id: string, replacements: LocalNotification[]): void {
  const others = readPending().filter((notification) => notification.id !== id);
  localStorage.setItem(PENDING_STORAGE_KEY, JSON.stringify([...others, ...replacements]));
}

function dismissNotification(id: string): void {
  presented.get(id)?.element.remove();
  presented.delete(id);
}

function createButton(label: string, onClick: () => void): HTMLElement {
  return Object.assign(document.createElement('button'), { textContent: label, onclick: onClick });
}

/** Draws a reminder as a plain banner in place of the system's. Activity goes to the console. */
function presentNotification(notification: LocalNotification): void {
  const { id, title, body, data, channel } = notification;
  if (channel === 'activity') {
    console.info(`Notification: ${title}: ${body}`);
    return;
  }
  const element = document.createElement('dialog');
  element.style.cssText = 'position:fixed;top:8px;z-index:9999;font-family:system-ui';
  element.append(Object.assign(document.createElement('p'), { textContent: `${title}: ${body}` }));
  for (const action of ['open', 'done', 'snooze'] as const) {
    element.append(
      createButton(action, () => {
        dismissNotification(id);
        listeners.forEach((listener) => listener({ id, data, action }));
      }),
    );
  }
  element.open = true;
  dismissNotification(id);
  presented.set(id, { notification, element });
  document.body.append(element);
}

function presentDueNotifications(): void {
  for (const notification of readPending()) {
    if ((notification.fireAtMs ?? 0) > Date.now()) continue;
    replacePending(notification.id, []);
    presentNotification(notification);
  }
}

async function grantPermission(): Promise<NotificationPermission> {
  localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
  return 'granted';
}

export const previewNotifications: Notifications = {
  async configure() {
    pollTimer ??= setInterval(presentDueNotifications, POLL_INTERVAL_MS);
  },
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_STORAGE_KEY) ?? 'granted') as NotificationPermission,
  requestPermission: grantPermission,
  async openSettings() {
    await grantPermission();
  },
  schedule: async (notification) => replacePending(notification.id, [notification]),
  listPending: async () => readPending(),
  listPresented: async () => [...presented.values()].map(({ notification }) => notification),
  cancel: async (id) => replacePending(id, []),
  dismiss: async (id) => dismissNotification(id),
  subscribeToResponses(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
