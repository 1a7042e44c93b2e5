import type { Adapters } from '@src/adapters/adapters';
import type { Authenticator, AuthState } from '@src/auth/authenticator';
import { getDeviceLanguage, setLanguage } from '@src/i18n';
import { preferencesStore } from '@src/store/preferences';

import { clearDeviceReport } from './deviceReport';
import { NotificationScheduler, runInBackground } from './notificationScheduler';
import { notificationStateStore } from './notificationState';

/** A background launch draws nothing, and so has loaded no preferences. */
async function loadPreferences(): Promise<void> {
  if (preferencesStore.persist.hasHydrated()) return;
  await preferencesStore.persist.rehydrate();
  await setLanguage(preferencesStore.getState().language ?? getDeviceLanguage());
}

async function eraseNotifications({ notifications, backgroundTask }: Adapters): Promise<void> {
  notificationStateStore.setState({ scheduledOccurrenceIds: new Set() });
  for (const { id } of await notifications.listPending()) await notifications.cancel(id);
  for (const { id } of await notifications.listPresented()) await notifications.dismiss(id);
  await backgroundTask.unregister();
}

/** Runs a scheduler while a user is signed in, and erases the phone's notifications afterwards. */
export function startNotifications(adapters: Adapters, authenticator: Authenticator): void {
  let scheduler: NotificationScheduler | undefined;
  let lastTransition: Promise<unknown> = Promise.resolve();

  async function applyAuthState(
    { status, session }: AuthState,
    previous: AuthState,
  ): Promise<void> {
    // A sign-in that could not be read is still valid, and so are its reminders.
    if (status === 'unreadable') return;
    await scheduler?.stopScheduler();
    scheduler = undefined;
    if (!session) return eraseNotifications(adapters);

    scheduler = new NotificationScheduler(adapters, session);
    const isNewSignIn = previous.status === 'signedOut' || previous.status === 'expired';
    if (isNewSignIn) await clearDeviceReport(session);
    await loadPreferences();
    runInBackground(adapters.backgroundTask.register());
    await scheduler.startScheduler();
  }

  authenticator.stateStore.subscribe((state, previous) => {
    lastTransition = lastTransition.then(() =>
      Promise.allSettled([applyAuthState(state, previous)]),
    );
  });

  adapters.backgroundTask.define(async () => {
    await authenticator.restoreSession();
    await lastTransition;
    await scheduler?.refreshAll();
  });
}
