import { closeUserSession } from '@src/auth/userSession';
import { createFamilyServer, createPerson, LEO, MEI, SPACE_ID } from '@test/fakes/fakeFamily';
import { Refusal } from '@test/fakes/fakeServer';
import { openTestDevice } from '@test/support/openTestDevice';
import { waitUntil } from '@test/support/waitUntil';

function publishPerson(server, name) {
  return server.publishRecord(SPACE_ID, 'person', createPerson({ id: name, name }));
}

async function openConnectedDevice() {
  const device = await openTestDevice();
  const firstPull = new Promise((resolve) => device.sync.onPulled.subscribe(resolve));
  device.sync.startEngine();
  await firstPull;
  return device;
}

it('pulls nothing when the space has not changed', async () => {
  const { server, sync } = await openTestDevice();

  await sync.syncNow();

  expect(server.listRequests('listChanges')).toEqual([]);
});

it('applies a change from the socket without a request', async () => {
  const { server, session, reader } = await openConnectedDevice();

  publishPerson(server, 'Jun');

  await waitUntil(session, async () => (await reader.findRecord('person', 'Jun')) !== null);
  expect(server.listRequests('listChanges')).toEqual([]);
});

it('pulls the feed when the socket has skipped a change', async () => {
  const { server, session, reader } = await openConnectedDevice();
  jest.spyOn(server.onSocketEvent, 'emit').mockImplementationOnce(() => {});

  publishPerson(server, 'Jun');
  publishPerson(server, 'Hui');

  await waitUntil(session, async () => (await reader.findRecord('person', 'Hui')) !== null);
  expect(await reader.findRecord('person', 'Jun')).toMatchObject({ name: 'Jun' });
});

it('does not revive a deleted record from an older page', async () => {
  const { server, sync, reader } = await openTestDevice();
  const leo = await reader.findRecord('person', LEO.personId);
  server.deleteRecord(SPACE_ID, 'person', leo.id);
  await sync.pullSpace(SPACE_ID);

  await sync.storeChanges(SPACE_ID, [
    { type: 'person', id: leo.id, version: leo.version, record: leo },
  ]);

  expect(await reader.findRecord('person', leo.id)).toBeNull();
});

it('resumes a first load after a restart', async () => {
  const server = createFamilyServer();
  const firstPage = await server.handleRequest('listSnapshot', { path: { spaceId: SPACE_ID } });
  server.handleOperation('listSnapshot', ({ query }) => {
    if (query.type) throw new Refusal('UNAVAILABLE', 503);
    return { ...firstPage, next: { type: 'person', beforeVersion: 5 } };
  });
  const device = await openTestDevice(server);
  await closeUserSession(device.session);
  const change = {
    type: 'person',
    id: 'Jun',
    version: 4,
    record: createPerson({ id: 'Jun', name: 'Jun' }),
  };
  server.handleOperation('listSnapshot', () => ({ ...firstPage, changes: [change] }));

  const { session, reader } = await openTestDevice(server, device.adapters);

  await waitUntil(session, async () => (await reader.findRecord('person', 'Jun')) !== null);
  expect(server.listRequests('listSnapshot').at(-1).query).toEqual({
    type: 'person',
    beforeVersion: '5',
  });
});

it('erases a space that the user has left', async () => {
  const { server, sync, session } = await openTestDevice();
  server.removeSpace(SPACE_ID);

  await sync.syncNow();

  expect(await session.database.runStatement('select id from record')).toEqual([]);
});

it('erases a write that was queued after its space was erased', async () => {
  const { server, sync, listQueue } = await openTestDevice();
  server.removeSpace(SPACE_ID);
  await sync.syncNow();
  await sync.outbox.enqueueMutations(SPACE_ID, [
    { operation: 'addRelative', body: {}, label: 'Jun', effects: [] },
  ]);

  await sync.syncNow();

  expect(await listQueue()).toEqual([]);
});

it("offers to send again the user's message that a restored server lost", async () => {
  const { server, sync, listQueue } = await openTestDevice();
  const message = {
    chatId: 'chat-id',
    sequence: 1,
    senderId: MEI.userId,
    type: 'text',
    state: 'sent',
    mentionedUserIds: [],
    sentAt: '2027-01-12T09:00:00.000Z',
  };
  server.publishRecord(SPACE_ID, 'message', { ...message, id: 'restored-id', body: 'Hello' });
  server.publishRecord(SPACE_ID, 'message', { ...message, id: 'lost-id', body: 'Dinner at six' });
  await sync.pullSpace(SPACE_ID);
  server.refuseOperation('listChanges', 'CURSOR_RESET');
  server.handleOperation('listLostRecords', () => ({ keys: [{ type: 'message', id: 'lost-id' }] }));

  await sync.pullSpace(SPACE_ID);

  expect(await listQueue()).toMatchObject([
    {
      operation: 'sendMessage',
      label: 'Dinner at six',
      state: 'failed',
      errorCode: 'CURSOR_RESET',
    },
  ]);
});
