import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  ANNA,
  createFamilyServer,
  createPerson,
  LEO,
  MEI,
  SPACE_ID,
  WEI,
} from '@test/fakes/fakeFamily';
import { renderApp } from '@test/support/renderApp';

const UNKNOWN_PERSON_ID = '00000000-0000-4000-8000-999999999999';
const TREE_TAB = { name: 'Home', params: { screen: 'Tree' } };

async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** The dialog is drawn last, after any button of the same name on the screen. */
async function confirmDialog(title: string, confirmLabel: string) {
  await screen.findByRole('heading', { name: title });
  const button = screen.getAllByRole('button', { name: confirmLabel }).at(-1);
  await act(async () => fireEvent.press(button));
}

function openProfile(personId: string) {
  return renderApp({ destination: { name: 'Profile', params: { personId } } });
}

describe('the tree', () => {
  it("names each relative with the viewer's term", async () => {
    await renderApp({ destination: TREE_TAB });

    expect(await screen.findByRole('button', { name: 'Wei · Husband' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Leo · Son' })).toBeOnTheScreen();
  });

  it('shows the next birthday', async () => {
    const server = createFamilyServer();
    const birthday = { birthMonth: 3, birthDay: 5 };
    server.publishRecord(
      SPACE_ID,
      'person',
      createPerson({ id: LEO.personId, name: 'Leo', ...birthday }),
    );

    await renderApp({ server, destination: TREE_TAB });

    expect(await screen.findByText('Leo’s birthday')).toBeOnTheScreen();
  });

  it('invites the only person in a tree to add a relative', async () => {
    const server = createFamilyServer();
    [WEI, ANNA, LEO].forEach(({ personId }) => server.deleteRecord(SPACE_ID, 'person', personId));

    await renderApp({ server, destination: TREE_TAB });

    expect(await screen.findByText('Every tree starts with you')).toBeOnTheScreen();
  });

  it("asks for the viewer's gender and saves it", async () => {
    const server = createFamilyServer();
    server.publishRecord(
      SPACE_ID,
      'person',
      createPerson({ id: MEI.personId, userId: MEI.userId, name: 'Mei' }),
    );
    await renderApp({ server, destination: TREE_TAB });

    await pressControl('button', 'Set gender');
    await pressControl('radio', 'Female');
    await pressControl('button', 'Save');

    await waitFor(() =>
      expect(server.listRequests('editPerson')[0]?.body.changes).toEqual({ gender: 'f' }),
    );
  });

  it('searches the list by term', async () => {
    await renderApp({ destination: TREE_TAB });
    await pressControl('button', 'Show as a list');

    fireEvent.changeText(screen.getByLabelText('Name or relationship'), 'DAUGH');

    expect(await screen.findByText('Anna')).toBeOnTheScreen();
    expect(screen.queryByText('Leo')).toBeNull();
  });
});

describe('adding a relative', () => {
  async function openEditor(name: string) {
    const app = await renderApp({ destination: TREE_TAB });
    await pressControl('button', 'Add a relative');
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    return app;
  }

  it('asks for the name and the relationship', async () => {
    await openEditor(' ');

    await pressControl('button', 'Save');

    expect(await screen.findByText('Enter their name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose how you’re related.')).toBeOnTheScreen();
  });

  it('shows a grandmother and her placeholder at once while offline', async () => {
    const { adapters } = await openEditor('Hua');
    act(() => adapters.network.setOnline(false));

    await pressControl('button', 'More…');
    await pressControl('radio', 'Grandma');
    await pressControl('radio', "Mother's mother");
    await pressControl('button', 'Save');

    expect(await screen.findByRole('button', { name: 'Hua · Grandma' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mum' })).toBeOnTheScreen();
  });

  it('leaves the spouse out when the second parent is switched off', async () => {
    const { server } = await openEditor('Rose');

    await pressControl('radio', 'Daughter');
    await pressControl('switch', 'Also Wei’s child');
    await pressControl('button', 'Save');

    await waitFor(() =>
      expect(server.listRequests('addRelative')[0]?.body).toMatchObject({
        gender: 'f',
        anchorPersonId: MEI.personId,
        relationship: { kind: 'daughter', links: [] },
      }),
    );
  });

  it('explains that February has no day 31', async () => {
    await openEditor('Rose');

    await pressControl('button', /Birthday/);
    await pressControl('radio', 'Feb');
    await pressControl('radio', '31');

    expect(screen.getByText(/February doesn’t have 31 days/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('explains why a third parent is refused, and keeps the input', async () => {
    await openProfile(LEO.personId);
    await pressControl('button', 'Add a relative of Leo');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Susan');

    await pressControl('radio', 'Mum');
    await pressControl('button', 'Save');

    expect(await screen.findByText(/only two parents/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Susan')).toBeOnTheScreen();
  });
});

describe('a profile', () => {
  it('sends only the field that was edited, and shows a refusal', async () => {
    const { server } = await openProfile(LEO.personId);
    server.refuseOperation('editPerson', 'RECORD_DELETED');
    await pressControl('button', 'Edit profile');

    fireEvent.changeText(await screen.findByLabelText('Name'), 'Leon');
    await pressControl('button', 'Save');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(server.listRequests('editPerson')[0]?.body.changes).toEqual({ name: 'Leon' });
  });

  it('offers no edit or removal of another member', async () => {
    await openProfile(WEI.personId);

    expect(await screen.findByRole('heading', { name: 'Wei' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit profile' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Remove from the tree' })).toBeNull();
  });

  it('blocks another member after a confirmation', async () => {
    await openProfile(WEI.personId);
    await pressControl('button', 'Block');

    await confirmDialog('Block Wei?', 'Block');

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  });

  it("replaces the term with the viewer's own", async () => {
    await openProfile(LEO.personId);
    await pressControl('button', /What I call them/);

    fireEvent.changeText(await screen.findByLabelText('What I call them'), ' Lele ');
    await pressControl('button', 'Save');

    expect(await screen.findByRole('button', { name: 'Lele' })).toBeOnTheScreen();
  });

  it('explains why a link would make a cycle', async () => {
    const server = createFamilyServer();
    const grandson = createPerson({ id: UNKNOWN_PERSON_ID, name: 'Bao' });
    const relation = {
      id: 'r',
      type: 'parent',
      fromPersonId: LEO.personId,
      toPersonId: grandson.id,
      isFormer: false,
    } as const;
    server.publishRecord(SPACE_ID, 'person', grandson);
    server.publishRecord(SPACE_ID, 'relation', relation);
    await renderApp({
      server,
      destination: { name: 'Profile', params: { personId: MEI.personId } },
    });

    await pressControl('button', 'Link someone already in the tree');
    await pressControl('button', 'Link a parent');
    await pressControl('radio', 'Bao');

    expect(await screen.findByText(/their own ancestor/)).toBeOnTheScreen();
  });

  it('links an unlinked person by their relationship to the viewer', async () => {
    const server = createFamilyServer();
    server.publishRecord(
      SPACE_ID,
      'person',
      createPerson({ id: UNKNOWN_PERSON_ID, name: 'Qi', gender: 'f' }),
    );
    await renderApp({
      server,
      destination: { name: 'Profile', params: { personId: UNKNOWN_PERSON_ID } },
    });

    await pressControl('button', 'Say how you’re related');
    await pressControl('radio', 'Sister');
    await pressControl('button', 'Save');

    expect(await screen.findByText('Qi’s close family')).toBeOnTheScreen();
  });

  it('marks a marriage as ended', async () => {
    await openProfile(MEI.personId);

    await pressControl('button', 'Link with Wei');
    await pressControl('button', 'No longer married');

    expect(await screen.findByText('Ex-husband')).toBeOnTheScreen();
  });

  it('removes a relative from the tree after a confirmation', async () => {
    await renderApp({ destination: TREE_TAB });
    await pressControl('button', 'Leo · Son');

    await pressControl('button', 'Remove from the tree');
    await confirmDialog('Remove Leo?', 'Remove');

    expect(await screen.findByRole('button', { name: 'Anna · Daughter' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Leo · Son' })).toBeNull());
  });

  it('says when the person is no longer in the tree', async () => {
    await openProfile(UNKNOWN_PERSON_ID);

    expect(await screen.findByText('No longer in the tree')).toBeOnTheScreen();
  });
});

describe('the person picker', () => {
  it('starts empty for a second child', async () => {
    await renderApp({ destination: { name: 'MemoEditor' } });
    await pressControl('button', 'Add a child');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Max');
    await pressControl('radio', /^Grandson$/);
    await pressControl('button', 'Add');
    await screen.findByRole('radio', { name: 'Max · Grandson' });

    await pressControl('button', 'Add a child');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: /^Granddaughter$/ })).not.toBeChecked();
    expect(screen.queryByText('Which side?')).toBeNull();
  });

  it('adds a child and selects them without leaving the form', async () => {
    await renderApp({ destination: { name: 'MemoEditor' } });

    await pressControl('button', 'Add a child');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Max');
    await pressControl('radio', /^Grandson$/);
    await pressControl('button', 'Add');

    expect(await screen.findByRole('radio', { name: 'Max · Grandson' })).toBeChecked();
  });
});
