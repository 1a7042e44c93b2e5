import { act, screen, waitFor } from '@testing-library/react-native';

import {
  ANNA,
  createFamilyServer,
  createPerson,
  LEO,
  MEI,
  SPACE_ID,
  WEI,
} from '@test/fakes/fakeFamily';
import { confirmDialog, pressButton, pressControl, typeText } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const UNKNOWN_PERSON_ID = '00000000-0000-4000-8000-999999999999';
const TREE_TAB = { name: 'Home', params: { screen: 'Tree' } };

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

    await pressButton('Set gender');
    await pressControl('radio', 'Female');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.listRequests('editPerson')[0]?.body.changes).toEqual({ gender: 'f' }),
    );
  });

  it('searches the list by term', async () => {
    await renderApp({ destination: TREE_TAB });
    await pressButton('Show as a list');

    await typeText('Name or relationship', 'DAUGH');

    expect(await screen.findByText('Anna')).toBeOnTheScreen();
    expect(screen.queryByText('Leo')).toBeNull();
  });
});

describe('adding a relative', () => {
  async function openEditor(name: string) {
    const app = await renderApp({ destination: TREE_TAB });
    await pressButton('Add a relative');
    await typeText('Name', name);
    return app;
  }

  it('asks for the name and the relationship', async () => {
    await openEditor(' ');

    await pressButton('Save');

    expect(await screen.findByText('Enter their name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose how you’re related.')).toBeOnTheScreen();
  });

  it('shows a grandmother and her placeholder at once while offline', async () => {
    const { adapters } = await openEditor('Hua');
    act(() => adapters.network.setOnline(false));

    await pressButton('More…');
    await pressControl('radio', 'Grandma');
    await pressControl('radio', "Mother's mother");
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Hua · Grandma' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mum' })).toBeOnTheScreen();
  });

  it('leaves the spouse out when the second parent is switched off', async () => {
    const { server } = await openEditor('Rose');

    await pressControl('radio', 'Daughter');
    await pressControl('switch', 'Also Wei’s child');
    await pressButton('Save');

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

    await pressButton(/Birthday/);
    await pressControl('radio', 'Feb');
    await pressControl('radio', '31');

    expect(screen.getByText(/February doesn’t have 31 days/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('explains why a third parent is refused, and keeps the input', async () => {
    await openProfile(LEO.personId);
    await pressButton('Add a relative of Leo');
    await typeText('Name', 'Susan');

    await pressControl('radio', 'Mum');
    await pressButton('Save');

    expect(await screen.findByText(/only two parents/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Susan')).toBeOnTheScreen();
  });
});

describe('a profile', () => {
  it('sends only the field that was edited, and shows a refusal', async () => {
    const { server } = await openProfile(LEO.personId);
    server.refuseOperation('editPerson', 'RECORD_DELETED');
    await pressButton('Edit profile');

    await typeText('Name', 'Leon');
    await pressButton('Save');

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
    await pressButton('Block');

    await confirmDialog('Block Wei?', 'Block');

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  });

  it("replaces the term with the viewer's own", async () => {
    await openProfile(LEO.personId);
    await pressButton(/What I call them/);

    await typeText('What I call them', ' Lele ');
    await pressButton('Save');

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

    await pressButton('Link someone already in the tree');
    await pressButton('Link a parent');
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

    await pressButton('Say how you’re related');
    await pressControl('radio', 'Sister');
    await pressButton('Save');

    expect(await screen.findByText('Qi’s close family')).toBeOnTheScreen();
  });

  it('marks a marriage as ended', async () => {
    await openProfile(MEI.personId);

    await pressButton('Link with Wei');
    await pressButton('No longer married');

    expect(await screen.findByText('Ex-husband')).toBeOnTheScreen();
  });

  it('removes a relative from the tree after a confirmation', async () => {
    await renderApp({ destination: TREE_TAB });
    await pressButton('Leo · Son');

    await pressButton('Remove from the tree');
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
    await pressButton('Add a child');
    await typeText('Name', 'Max');
    await pressControl('radio', /^Grandson$/);
    await pressButton('Add');
    await screen.findByRole('radio', { name: 'Max · Grandson' });

    await pressButton('Add a child');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: /^Granddaughter$/ })).not.toBeChecked();
    expect(screen.queryByText('Which side?')).toBeNull();
  });

  it('adds a child and selects them without leaving the form', async () => {
    await renderApp({ destination: { name: 'MemoEditor' } });

    await pressButton('Add a child');
    await typeText('Name', 'Max');
    await pressControl('radio', /^Grandson$/);
    await pressButton('Add');

    expect(await screen.findByRole('radio', { name: 'Max · Grandson' })).toBeChecked();
  });
});
