import { listMutations } from '@src/store/outboxTable';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { createFamilyServer, createTokens, SPACE_ID, WEI } from '@test/fakes/fakeFamily';
import { Refusal } from '@test/fakes/fakeServer';
import { openTestDevice } from '@test/support/openTestDevice';

import { Authenticator } from './authenticator';
import { closeUserSession } from './userSession';

async function expireWithQueuedWrite() {
  const device = await openTestDevice();
  device.server.refuseOperation('addRelative', 'UNAUTHENTICATED', 401);
  device.server.refuseOperation('refreshSession', 'UNAUTHENTICATED', 401);
  const tokenRemoval = new Promise((resolve) => {
    jest
      .spyOn(device.adapters.tokenStorage, 'writeTokens')
      .mockImplementationOnce(async () => resolve());
  });
  await device.sync.outbox.enqueueMutations(SPACE_ID, [
    { operation: 'addRelative', body: {}, label: 'Jun', effects: [] },
  ]);
  await tokenRemoval;
  return device;
}

async function listQueueAfterSignIn({ authenticator }, tokens) {
  const session = await authenticator.signIn(tokens);
  const mutations = await listMutations(session.database);
  await closeUserSession(session);
  return mutations;
}

it('refreshes once for simultaneous refused requests', async () => {
  const { server, session, adapters } = await openTestDevice();
  const newTokens = { accessToken: `${createTokens().accessToken}2`, refreshToken: 'second' };
  server.handleOperation('refreshSession', () => newTokens);
  server.handleOperation('getHealth', () => {
    if (adapters.tokenStorage.tokens.refreshToken !== 'second')
      throw new Refusal('UNAUTHENTICATED', 401);
    return { status: 'ok' };
  });

  await Promise.all([1, 2, 3].map(() => session.api.sendRequest('getHealth')));

  expect(server.listRequests('refreshSession')).toHaveLength(1);
});

it('returns to sign-in when the refresh token is refused', async () => {
  const { authenticator } = await expireWithQueuedWrite();

  expect(authenticator.stateStore.getState().status).toBe('expired');
});

it("keeps an expired sign-in's queued writes for the same user", async () => {
  const device = await expireWithQueuedWrite();

  expect(await listQueueAfterSignIn(device, createTokens())).toMatchObject([
    { label: 'Jun', state: 'pending' },
  ]);
});

it("keeps an expired sign-in's queued writes from another user", async () => {
  const device = await expireWithQueuedWrite();

  expect(await listQueueAfterSignIn(device, createTokens(WEI.userId))).toEqual([]);
});

it('signs nobody out when the token storage cannot be read', async () => {
  const adapters = createFakeAdapters(createFamilyServer());
  adapters.tokenStorage.tokens = createTokens();
  jest
    .spyOn(adapters.tokenStorage, 'readTokens')
    .mockRejectedValueOnce(new Error('The keychain is locked'));
  const authenticator = new Authenticator(adapters);
  await authenticator.restoreSession();

  const session = await authenticator.restoreSession();

  expect(session).not.toBeNull();
  await closeUserSession(session);
});

it('erases the tokens, database and files on sign-out, even offline', async () => {
  const { authenticator, adapters } = await openTestDevice();
  await adapters.files.saveAttachment('photo-id', 'original', 'file:///photo.jpg');
  adapters.network.setOnline(false);

  await authenticator.signOut();

  expect([
    adapters.tokenStorage.tokens,
    adapters.databases.databasesByName.size,
    adapters.files.attachments.size,
  ]).toEqual([null, 0, 0]);
});
