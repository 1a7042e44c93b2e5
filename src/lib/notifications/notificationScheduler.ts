import { AppState } from 'react-native';

import type { Adapters } from '@src/adapters/adapters';
import type { UserSession } from '@src/auth/userSession';
import { i18n } from '@src/i18n';
import type { DeviceReport } from '@src/lib/api/generated';
import { createSingleFlight } from '@src/lib/async/singleFlight';
import type { StoreChange, Topic } from '@src/store/localDatabase';
import { REMINDER_SETTING_KEYS } from '@src/store/reminders/reminderSettings';
import { readSetting, writeSetting } from '@src/store/settingTable';
import { listSpaceStates } from '@src/store/spaceStateTable';

import { buildNotificationLabels } from './alertContent';
import { sendDeviceReport } from './deviceReport';
import { handleNotificationResponse } from './notificationResponse';
import {
  notificationStateStore,
  onDeviceSettingsChanged,
  requestNotificationPermission,
} from './notificationState';
import { reconcileReminders } from './reconcileReminders';
import { showStoredNotifications } from './storedNotifications';
import { yieldToScreens } from './yieldToScreens';

const REMINDER_TOPICS: Topic[] = ['memo', 'occurrenceState', 'memoSubscription', 'member'];

/** The next trigger retries, and until a report arrives the server emails the reminders. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch(() => undefined);
}

/** Keeps the phone's notifications in step with one sign-in, in the app and the background task. */
export class NotificationScheduler {
  private readonly reconcile = this.createTask(async () => {
    await yieldToScreens();
    if (!this.isStopped) await this.runReconcile();
  });
  private readonly showStored = this.createTask(() =>
    showStoredNotifications(this.adapters.notifications, this.session),
  );
  /** Apart from `reconcile`, so that a slow network never delays scheduling. */
  private readonly sendReport = this.createTask(async () => {
    if (this.report) await sendDeviceReport(this.session, this.report);
  });

  private unsubscribers: (() => void)[] = [];
  private report?: DeviceReport;
  private isAwaitingFirstLoad = false;
  private isStopped = false;

  constructor(
    private readonly adapters: Pick<Adapters, 'network' | 'notifications'>,
    private readonly session: UserSession,
  ) {}

  async startScheduler(): Promise<void> {
    const { network, notifications } = this.adapters;
    const { database, sync } = this.session;
    const requestReconcile = () => runInBackground(this.reconcile());
    const handleLanguageChange = () => {
      runInBackground(notifications.configure(buildNotificationLabels()).then(this.reconcile));
    };
    await notifications.configure(buildNotificationLabels());
    if (this.isStopped) return;

    i18n.on('languageChanged', handleLanguageChange);
    this.unsubscribers = [
      () => i18n.off('languageChanged', handleLanguageChange),
      database.onChange.subscribe((changes) => runInBackground(this.handleStoreChanges(changes))),
      onDeviceSettingsChanged.subscribe(requestReconcile),
      network.subscribeToDeviceEvents((event) => {
        if (event === 'foreground') requestReconcile();
      }),
      sync.onPulled.subscribe(() => runInBackground(this.sendReport())),
      sync.socket.onEvent.subscribe(({ event }) => {
        if (event === 'ready' || event === 'notification.new') runInBackground(this.showStored());
      }),
      notifications.subscribeToResponses((response) =>
        runInBackground(
          handleNotificationResponse(notifications, this.session, response).then(this.reconcile),
        ),
      ),
    ];
    if (sync.socket.isReady) runInBackground(this.showStored());
    await this.reconcile();
  }

  /** Resolves once nothing more will be scheduled or shown. */
  async stopScheduler(): Promise<void> {
    this.isStopped = true;
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    await Promise.allSettled([this.reconcile(), this.showStored()]);
  }

  /** The background task's work. Without a connection the schedule still moves on. */
  async refreshAll(): Promise<void> {
    await Promise.allSettled([this.session.sync.syncNow()]);
    await this.reconcile();
    await Promise.all([this.sendReport(), this.showStored()]);
  }

  private createTask(runTask: () => Promise<void>): () => Promise<void> {
    return createSingleFlight(async () => {
      if (!this.isStopped) await runTask();
    });
  }

  /** A first load is reconciled once at its end, not after each page. */
  private async handleStoreChanges(changes: StoreChange[]): Promise<void> {
    const topics = changes.map(({ topic }) => topic);
    const isRelevant = topics.some(
      (topic) =>
        REMINDER_TOPICS.includes(topic) || (this.isAwaitingFirstLoad && topic === 'spaceState'),
    );
    if (!isRelevant) return;
    this.isAwaitingFirstLoad = await this.isAnySpaceLoading();
    if (!this.isAwaitingFirstLoad || topics.includes('outbox')) await this.reconcile();
  }

  private async isAnySpaceLoading(): Promise<boolean> {
    return (await listSpaceStates(this.session.database)).some(({ nextPage }) => nextPage !== null);
  }

  private async runReconcile(): Promise<void> {
    this.isAwaitingFirstLoad = await this.isAnySpaceLoading();
    this.report = await reconcileReminders(this.adapters.notifications, this.session, {
      isFirstRun: !this.report,
    });
    runInBackground(this.sendReport());
    await this.requestPermissionOnce();
  }

  /** Asks once. After that, the banner and the settings screen offer it. */
  private async requestPermissionOnce(): Promise<void> {
    const { database } = this.session;
    const { permission, scheduledOccurrenceIds } = notificationStateStore.getState();
    const isNeeded = permission === 'undetermined' && scheduledOccurrenceIds.size > 0;
    if (!isNeeded || AppState.currentState === 'background') return;
    if (await readSetting(database, REMINDER_SETTING_KEYS.hasAskedPermission)) return;
    await writeSetting(database, REMINDER_SETTING_KEYS.hasAskedPermission, true);
    runInBackground(requestNotificationPermission(this.adapters.notifications));
  }
}
