import { act, fireEvent, screen } from '@testing-library/react-native';

import { LEO, SPACE_ID } from '@test/fakes/fakeFamily';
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
  fireEvent.press(await screen.findByRole('button', { name: 'Review' }));
  return app;
}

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

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Nothing left to fix')).toBeOnTheScreen();
  expect(server.listRequests('editPerson')).toHaveLength(2);
});
