import { act, screen, waitFor } from '@testing-library/react-native';

import { addDays } from '@domain/local-date';
import type { MemoInput } from '@domain/memos/memo-input';
import { createOpenState } from '@domain/memos/occurrence-actions';
import { getLocalDate } from '@domain/time-zone';
import type { NotificationPermission } from '@src/adapters/notifications';
import type { StoredNotification } from '@src/lib/api/generated';
import type { Destination } from '@src/store/navigationRequest';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { FakeChat } from '@test/fakes/fakeChat';
import { createFamilyServer, SPACE_ID, WEI } from '@test/fakes/fakeFamily';
import { createMemo } from '@test/fakes/fakeMemos';
import { pressButton, pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const MEMO_ID = '00000000-0000-4000-8000-000000000500';
const MEMO_DATE = addDays(getLocalDate(Date.now(), 'UTC'), 3);
const SETTINGS: Destination = { name: 'ReminderSettings' };
const DETAIL: Destination = {
  name: 'MemoDetail',
  params: { memoId: MEMO_ID, occurrenceDate: MEMO_DATE },
};

function createDentistMemo(fields: Partial<MemoInput> = {}) {
  const start = { startLocal: `${MEMO_DATE}T09:00`, zone: 'Asia/Shanghai' };
  return createMemo({ id: MEMO_ID, title: 'Dentist', ...start, ...fields });
}

interface Options {
  memo?: Partial<MemoInput>;
  permission?: NotificationPermission;
  destination?: Destination;
}

async function renderPhone({ memo, permission = 'granted', destination = SETTINGS }: Options = {}) {
  const server = createFamilyServer();
  const storedNotifications: StoredNotification[] = [];
  server.handleOperation('reportDevice', () => undefined);
  server.handleOperation('getNotificationSettings', () => ({ isEmailFallbackEnabled: true }));
  server.handleOperation('listNotifications', () => ({
    notifications: storedNotifications.splice(0),
    hasMore: false,
  }));
  server.handleOperation('acknowledgeNotifications', () => undefined);
  server.handleOperation('listReminderDeliveries', () => ({
    deliveries: [{ userId: WEI.userId, status: 'email' }],
  }));
  if (memo) server.publishRecord(SPACE_ID, 'memo', createDentistMemo(memo));
  const adapters = createFakeAdapters(server);
  const { notifications } = adapters;
  notifications.permission = permission;
  const app = await renderApp({ server, adapters, destination });
  await waitFor(() =>
    expect(server.listRequests('reportDevice').at(-1)?.body.spaces).toHaveLength(1),
  );

  const listPending = () => [...notifications.pending.values()];
  return {
    ...app,
    notifications,
    listPending,
    waitForPendingCount: (count: number) =>
      waitFor(() => expect(listPending()).toHaveLength(count)),
    respondToFirstAlert: (action: 'open' | 'done' | 'snooze') =>
      act(() => notifications.respond(listPending()[0]?.id ?? '', action)),
    sendMessages: async (...messages: { id: string; chatId: string; erasedId?: string }[]) => {
      const acknowledgementCount = server.listRequests('acknowledgeNotifications').length;
      for (const { id, chatId, erasedId = null } of messages) {
        storedNotifications.push({
          id,
          title: 'Family',
          body: 'Wei: Hello',
          erasedId,
          data: { spaceId: SPACE_ID, type: 'message', id, chatId },
        });
      }
      act(() => server.onSocketEvent.emit({ event: 'notification.new' }));
      await waitFor(() =>
        expect(server.listRequests('acknowledgeNotifications')).toHaveLength(
          acknowledgementCount + 1,
        ),
      );
    },
  };
}

describe('the reminder scheduler', () => {
  it("schedules a synced memo at its UTC instant, and reports the space's version", async () => {
    const { server, listPending, waitForPendingCount } = await renderPhone();

    const { version } = await act(async () =>
      server.publishRecord(SPACE_ID, 'memo', createDentistMemo()),
    );

    await waitForPendingCount(1);
    expect(listPending()).toMatchObject([
      { title: 'Dentist', channel: 'reminders', fireAtMs: Date.parse(`${MEMO_DATE}T01:00Z`) },
    ]);
    await waitFor(() =>
      expect(server.listRequests('reportDevice').at(-1)?.body).toMatchObject({
        allowsNotifications: true,
        spaces: [{ spaceId: SPACE_ID, version }],
      }),
    );
  });

  it('cancels the alerts of an occurrence that another member completes', async () => {
    const { server, listPending, waitForPendingCount } = await renderPhone({
      memo: { alarmStyle: true },
    });
    expect(listPending().map(({ channel }) => channel)).toEqual(['alarms', 'alarms', 'alarms']);

    act(
      () =>
        void server.publishRecord(SPACE_ID, 'occurrenceState', {
          ...createOpenState(MEMO_ID, MEMO_DATE),
          status: 'done',
          doneBy: WEI.userId,
        }),
    );

    await waitForPendingCount(0);
  });

  it("keeps a private memo's text off the lock screen", async () => {
    const { listPending } = await renderPhone({
      memo: { private: true, title: 'Secret', place: 'Secret' },
    });

    expect(listPending()).toMatchObject([{ title: 'Private reminder' }]);
    expect(JSON.stringify(listPending())).not.toContain('Secret');
  });

  it('asks for permission at the first reminder, and not before', async () => {
    const { server, notifications, waitForPendingCount } = await renderPhone({
      permission: 'undetermined',
    });
    expect(notifications.permission).toBe('undetermined');

    act(() => void server.publishRecord(SPACE_ID, 'memo', createDentistMemo()));

    await waitForPendingCount(1);
  });

  it('completes the occurrence from the Done button, and shows it', async () => {
    const { server, respondToFirstAlert } = await renderPhone({ memo: {} });

    respondToFirstAlert('done');

    expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
    expect(server.listRequests('applyOccurrenceAction')[0]).toMatchObject({
      path: { memoId: MEMO_ID, occurrenceDate: MEMO_DATE },
      body: { action: 'complete' },
    });
  });

  it('alerts again after Snooze, and says when', async () => {
    const { listPending, respondToFirstAlert } = await renderPhone({ memo: {} });

    respondToFirstAlert('snooze');

    expect(await screen.findByText('Snoozed until')).toBeOnTheScreen();
    await waitFor(() =>
      expect(listPending().filter(({ id }) => id.includes('snooze'))).toHaveLength(1),
    );
  });

  it('syncs and schedules in the background task', async () => {
    const { server, adapters, session, listPending } = await renderPhone();
    session?.sync.socket.stopClient();
    server.publishRecord(SPACE_ID, 'memo', createDentistMemo());

    await act(() => adapters.backgroundTask.run());

    expect(listPending()).toHaveLength(1);
  });

  it('erases its notifications on sign-out', async () => {
    const { adapters, authenticator, waitForPendingCount } = await renderPhone({ memo: {} });

    await act(() => authenticator.signOut());

    await waitForPendingCount(0);
    expect(adapters.backgroundTask.isRegistered).toBe(false);
  });
});

describe('stored notifications', () => {
  it('open their chat, which then raises no more', async () => {
    const { server, notifications, sendMessages } = await renderPhone();
    const chat = await act(async () => new FakeChat(server));
    act(() => void chat.addMessage({ body: 'Dinner at seven' }));
    await sendMessages({ id: 'first', chatId: chat.id });

    act(() => notifications.respond('first', 'open'));
    await screen.findByText('Dinner at seven');
    await sendMessages({ id: 'second', chatId: chat.id }, { id: 'third', chatId: 'other' });

    expect([...notifications.presented.values()]).toMatchObject([
      { id: 'third', body: 'Wei: Hello' },
    ]);
  });

  it('are taken down when the server erases them', async () => {
    const { notifications, sendMessages } = await renderPhone();
    await sendMessages({ id: 'first', chatId: 'other' });

    await sendMessages({ id: 'second', chatId: 'other', erasedId: 'first' });

    expect(notifications.presented.size).toBe(0);
  });
});

describe('the Reminders card', () => {
  it("shows the assignee's status, and adds the viewer with Remind me too", async () => {
    const { waitForPendingCount } = await renderPhone({
      memo: { assigneePersonId: WEI.personId },
      destination: DETAIL,
    });
    expect(await screen.findByText('Wei will get an email')).toBeOnTheScreen();

    await pressControl('switch', 'Remind me too');

    expect(await screen.findByText('Set on your phone')).toBeOnTheScreen();
    await waitForPendingCount(1);
  });

  it("saves Tell me if it isn't done", async () => {
    const { server } = await renderPhone({ memo: {}, destination: DETAIL });

    await pressButton(/Tell me if it isn’t done/);
    await pressControl('radio', 'After 30 min');

    await waitFor(() =>
      expect(server.listRequests('setMemoSubscription')[0]?.body).toEqual({
        offsets: null,
        followUpMinutes: 30,
      }),
    );
  });

  it('says when this phone cannot ring', async () => {
    await renderPhone({ memo: {}, permission: 'denied', destination: DETAIL });

    expect(
      await screen.findByText('Notifications are off, so this phone can’t remind you.'),
    ).toBeOnTheScreen();
  });
});

describe('the Reminders screen', () => {
  it('leads to Settings when notifications are denied', async () => {
    const { notifications } = await renderPhone({ permission: 'denied' });

    await pressButton('Open Settings');

    await waitFor(() => expect(notifications.settingsOpenCount).toBe(1));
  });

  it('schedules a test reminder', async () => {
    const { listPending } = await renderPhone();

    await pressButton(/Send a test reminder/);

    expect(await screen.findByText('Your test reminder is on its way')).toBeOnTheScreen();
    expect(listPending()).toMatchObject([{ title: 'Reminders are working' }]);
  });

  it('hides the text of messages when previews are off', async () => {
    const { notifications, sendMessages } = await renderPhone();
    await pressControl('switch', /Show message previews/);
    await screen.findByRole('switch', { name: /Show message previews/, checked: false });

    await sendMessages({ id: 'first', chatId: 'other' });

    expect(notifications.presented.get('first')).toMatchObject({
      title: 'Kinyard',
      body: 'You have a new message',
    });
  });

  it('says that the email setting needs a connection', async () => {
    const { adapters } = await renderPhone();

    act(() => adapters.network.setOnline(false));

    expect(await screen.findByText('Connect to the internet to change this.')).toBeOnTheScreen();
  });

  it('turns the email fallback off', async () => {
    const { server } = await renderPhone();
    server.handleOperation('updateNotificationSettings', () => undefined);

    await pressControl('switch', /Email me instead/);

    await screen.findByRole('switch', { name: /Email me instead/, checked: false });
    await waitFor(() =>
      expect(server.listRequests('updateNotificationSettings')).toMatchObject([
        { body: { isEmailFallbackEnabled: false } },
      ]),
    );
  });

  it('keeps the email fallback on, and says why, when the change fails', async () => {
    await renderPhone();

    await pressControl('switch', /Email me instead/);

    expect(await screen.findByText(/isn’t answering right now/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: /Email me instead/, checked: true }),
    ).toBeOnTheScreen();
  });
});
