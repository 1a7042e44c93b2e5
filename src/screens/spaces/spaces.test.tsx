import { act, screen, waitFor } from '@testing-library/react-native';

import { openAccountScreen } from '@src/store/navigationRequest';
import {
  createAccountServer,
  createFamilyServer,
  createMember,
  createSpace,
  LEO,
  MEI,
  SPACE_ID,
} from '@test/fakes/fakeFamily';
import { pressButton, typeText } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

async function renderRefusedChange() {
  const app = await renderApp();
  app.server.refuseOperation('editPerson', 'RECORD_DELETED');
  const mutation = {
    operation: 'editPerson',
    path: { personId: LEO.personId },
    body: {},
    label: 'Leo',
    effects: [],
  };
  await act(() => app.session.sync.outbox.enqueueMutations(SPACE_ID, [mutation]));
  await pressButton('Review');
  return app;
}

function publishSpace(server, values) {
  server.publishRecord(values.id, 'space', createSpace(values));
  server.publishRecord(values.id, 'member', createMember(MEI, { role: 'creator' }));
  return createSpace(values);
}

async function submitNewSpace(name) {
  await pressButton('Create a space');
  await typeText('Name', name);
  await pressButton('Create space');
}

describe('space list', () => {
  it('switches spaces from the header', async () => {
    const server = createFamilyServer();
    publishSpace(server, { id: 'other-space', name: 'Chen cousins' });
    await renderApp({ server });

    await pressButton(/The Lin family/);
    await pressButton(/^Chen cousins, /);

    expect(await screen.findByRole('tab', { name: 'Memos' })).toBeOnTheScreen();
    expect(screen.getByText('Chen cousins')).toBeOnTheScreen();
  });

  it('returns to the list when the user is removed from the open space', async () => {
    const { server } = await renderApp();

    act(() => server.removeSpace(SPACE_ID));

    expect(await screen.findByText('Create or join a family space.')).toBeOnTheScreen();
  });

  it('says which space the user was removed from', async () => {
    const { server } = await renderApp();

    act(() => server.removeSpace(SPACE_ID));

    expect(await screen.findByText(/no longer a member of “The Lin family”/)).toBeOnTheScreen();
  });

  it('closes a dialog of the space that the user is removed from', async () => {
    const { server } = await renderApp({
      server: createFamilyServer('member'),
      destination: { name: 'SpaceSettings' },
    });
    await pressButton('Leave this space');
    await screen.findByText('Leave “The Lin family”?');

    act(() => server.removeSpace(SPACE_ID));

    await screen.findByText('Create or join a family space.');
    await waitFor(() => expect(screen.queryByText('Leave “The Lin family”?')).toBeNull());
  });

  it('goes back to the tab that opened it', async () => {
    await renderApp();
    await pressButton(/The Lin family/);

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Memos' })).toBeOnTheScreen();
  });

  it('offers Retry when the first load fails', async () => {
    const server = createAccountServer();
    server.refuseOperation('getAccount', 'UNAVAILABLE', 503);

    await renderApp({ server });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('new space', () => {
  it('opens the space that it creates', async () => {
    const server = createAccountServer();
    server.handleOperation('createSpace', ({ body }) =>
      publishSpace(server, { id: body.id, name: body.name }),
    );
    await renderApp({ server });

    await submitNewSpace(' 林家 ');

    expect(await screen.findByRole('tab', { name: 'Memos' })).toBeOnTheScreen();
    expect(screen.getByText('林家')).toBeOnTheScreen();
  });

  it('asks for a name', async () => {
    await renderApp({ server: createAccountServer() });

    await submitNewSpace('  ');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('says that it needs a connection, and keeps the name', async () => {
    const { adapters } = await renderApp({ server: createAccountServer() });
    act(() => adapters.network.setOnline(false));

    await submitNewSpace('The Lin family');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Lin family');
  });
});

describe('sync state', () => {
  it('says that the device is offline', async () => {
    const { adapters } = await renderApp();

    act(() => adapters.network.setOnline(false));

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('gives the reason for a refused change', async () => {
    await renderRefusedChange();

    expect(
      await screen.findByText('Someone deleted this before your change arrived.'),
    ).toBeOnTheScreen();
  });

  it('sends a refused change again on Retry', async () => {
    const { server } = await renderRefusedChange();
    server.handleOperation('editPerson', () => ({ id: LEO.personId, version: 1 }));

    await pressButton('Retry');

    expect(await screen.findByText('Nothing left to fix')).toBeOnTheScreen();
    expect(server.listRequests('editPerson')).toHaveLength(2);
  });
});

describe('screen presentation', () => {
  it.each([
    ['a pushed screen', 'SpaceList', 'push'],
    ['an editor', 'CreateSpace', 'fullScreenModal'],
  ] as const)('above %s (%s), uses %s', async (_description, name, expected) => {
    await renderApp({ destination: { name } });

    act(() => openAccountScreen({ name: 'Theme' }));

    await screen.findByRole('heading', { name: 'Theme' });
    const nativeScreens = screen.UNSAFE_root.findAll(({ type }) => /^RNS\w*Screen$/.test(type));
    expect(nativeScreens.at(-1)?.props.stackPresentation).toBe(expected);
  });
});
