import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { PushSender } from '../src/adapters/push-sender.ts';
import { eraseNotifications } from '../src/notifications/notifications.repository.ts';
import { MemoClient } from './support/memo-client.ts';
import { setUpTestServer } from './support/test-server.ts';
import type { TestUser } from './support/test-user.ts';

const server = setUpTestServer();

async function listNotifications(user: TestUser): Promise<{ id: string; body: string }[]> {
  return (await user.sendRequest('GET', '/notifications')).json().notifications;
}

async function acknowledgeAll(user: TestUser): Promise<string[]> {
  const ids = (await listNotifications(user)).map(({ id }) => id);
  await user.sendRequest('POST', '/notifications/acknowledgements', { ids });
  return ids;
}

async function sendMessageNotification(userId: string, spaceId: string): Promise<string> {
  const id = randomUUID();
  await server.app
    .get(PushSender)
    .sendNotification(userId, 'Wei', 'Hello', { spaceId, type: 'message', id });
  return id;
}

describe('stored notifications', () => {
  it("signals the recipient's socket, and is listed for the recipient alone", async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const socket = await member.openSocket();

    await sendMessageNotification(member.id, spaceId);

    await socket.waitForEvent(({ event }) => event === 'notification.new');
    expect(await listNotifications(member)).toMatchObject([{ title: 'Wei', body: 'Hello' }]);
    expect(await listNotifications(creator)).toEqual([]);
  });

  it('is delivered once to each device that was signed in', async () => {
    const { spaceId, creator } = await server.createSpace();
    const secondDevice = await server.signInDevice(creator.row);
    await sendMessageNotification(creator.id, spaceId);
    const laterDevice = await server.signInDevice(creator.row);

    await acknowledgeAll(creator);

    const lists = await Promise.all([creator, secondDevice, laterDevice].map(listNotifications));
    expect(lists.map((list) => list.length)).toEqual([0, 1, 0]);
  });

  it('tells a device to take down an erased notification', async () => {
    const { spaceId, creator } = await server.createSpace();
    const recordId = await sendMessageNotification(creator.id, spaceId);
    const [shownId] = await acknowledgeAll(creator);

    await eraseNotifications(server.db, { spaceId, recordId });

    expect(await listNotifications(creator)).toMatchObject([{ body: '', erasedId: shownId }]);
  });

  it('sends no follow-up mail once a phone has taken the notification', async () => {
    vi.setSystemTime('2030-03-04T08:00:00Z');
    const { spaceId, creator } = await server.createSpace();
    const memo = await MemoClient.createMemo(creator, spaceId, { reminderOffsets: [] });
    await memo.setSubscription(creator, { followUpMinutes: 30 });
    vi.setSystemTime('2030-03-04T09:30:00Z');
    await server.jobs.runDueJobs();

    expect(await acknowledgeAll(creator)).toHaveLength(1);
    vi.setSystemTime('2030-03-04T09:35:00Z');
    await server.jobs.runDueJobs();

    expect(server.mailer.listMailsTo(creator.row.email)).toEqual([]);
  });
});
