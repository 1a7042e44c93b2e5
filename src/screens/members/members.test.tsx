import { act, screen, waitFor } from '@testing-library/react-native';

import type { Invitation, JoinPreview } from '@src/lib/api/generated';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import {
  ANNA,
  createAccountServer,
  createFamilyServer,
  createMember,
  createSpace,
  LEO,
  MEI,
  SPACE_ID,
  WEI,
} from '@test/fakes/fakeFamily';
import {
  dispatchEvent,
  pressButton,
  pressControl,
  pressTopmostButton,
  typeText,
} from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const TOKEN = 't'.repeat(43);
const LINK = `https://family.example/join#${TOKEN}`;

const PREVIEW: JoinPreview = {
  status: 'pending',
  invitationId: 'invitation-id',
  spaceId: SPACE_ID,
  spaceName: 'The Lin family',
  coverPreset: 0,
  coverImageUri: null,
  anchor: { name: 'Ping', colorIndex: 0 },
  hasInviter: true,
  relationship: { kind: 'daughter' },
  needsApproval: true,
};

const REQUEST: Invitation = {
  id: 'request-id',
  channel: 'code',
  status: 'awaitingApproval',
  inviterId: null,
  inviteeName: 'Little Leo',
  anchorPersonId: MEI.personId,
  relationship: { kind: 'nephew', side: 'brother' },
  personId: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  expiresAt: '2027-01-08T00:00:00.000Z',
};

function createInviteeDevice(preview = PREVIEW) {
  const server = createAccountServer();
  server.handleOperation('previewJoin', () => preview);
  server.handleOperation('confirmJoin', ({ body }) => ({
    ...preview,
    status: 'awaitingApproval',
    relationship: body.relationship,
  }));
  return { server, adapters: createFakeAdapters(server) };
}

function renderLink(device = createInviteeDevice()) {
  device.adapters.deepLinks.launchUrl = LINK;
  return renderApp(device);
}

function renderRequest(role: 'creator' | 'member' = 'creator') {
  const server = createFamilyServer(role);
  server.publishRecord(SPACE_ID, 'invitation', REQUEST);
  return renderApp({ server, destination: { name: 'Members' } });
}

describe('inviting', () => {
  it('shares a link only once a relationship is chosen', async () => {
    const { server, adapters } = await renderApp({ destination: { name: 'Invite' } });
    server.handleOperation('createInvitationLink', () => ({ id: 'id', token: TOKEN }));
    await pressButton('Share a link');
    expect(await screen.findByText('Choose how you’re related.')).toBeOnTheScreen();

    await pressControl('radio', 'Sister');
    await pressButton('Share a link');

    await waitFor(() =>
      expect(adapters.sharing.sharedTexts).toEqual([expect.stringContaining(`/join#${TOKEN}`)]),
    );
    expect(server.listRequests('createInvitationLink')).toMatchObject([
      { body: { relationship: { kind: 'sister' } } },
    ]);
  });

  it('invites an account to take over a tree node, and keeps a refused ID', async () => {
    const { server } = await renderApp({
      destination: { name: 'Invite', params: { personId: LEO.personId } },
    });
    server.refuseOperation('inviteAccount', 'ACCOUNT_NOT_FOUND', 404);
    await screen.findByText(/^Son · /);

    await pressButton('Invite by account ID');
    await typeText('Their account ID', 'm4k 8pq 2wy');
    await pressButton('Send invitation');

    expect(await screen.findByText(/Nobody has that account ID/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Their account ID')).toHaveDisplayValue('m4k 8pq 2wy');
    expect(server.listRequests('inviteAccount')).toMatchObject([
      { body: { accountId: 'M4K8PQ2WY', personId: LEO.personId, relationship: { kind: 'son' } } },
    ]);
  });
});

describe('joining', () => {
  it('opens the link that launched the app, and sends a corrected relationship', async () => {
    const { server } = await renderLink();
    expect(await screen.findByText('You are Ping’s daughter')).toBeOnTheScreen();

    await pressButton('That’s not right');
    await pressControl('radio', 'Wife');
    await pressButton('Ask to join');

    expect(await screen.findByRole('heading', { name: 'Waiting for approval' })).toBeOnTheScreen();
    expect(server.listRequests('confirmJoin')).toMatchObject([
      { body: { key: { token: TOKEN }, relationship: { kind: 'wife' } } },
    ]);
  });

  it('shows a rejection that arrives while waiting', async () => {
    const { server } = await renderLink();
    await pressButton('Ask to join');
    await screen.findByRole('heading', { name: 'Waiting for approval' });

    act(() =>
      server.setOwnInvitations([
        { id: 'invitation-id', status: 'rejected', spaceName: 'Lin', inviterName: null },
      ]),
    );

    expect(await screen.findByRole('heading', { name: 'Not approved' })).toBeOnTheScreen();
  });

  it.each([
    ['ALREADY_USED', 'Already used'],
    ['REVOKED', 'Invitation withdrawn'],
  ] as const)('explains %s', async (code, title) => {
    const device = createInviteeDevice();
    device.server.refuseOperation('previewJoin', code);

    await renderLink(device);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('names the fault in a mistyped code, then takes one from a message', async () => {
    const device = createInviteeDevice({ ...PREVIEW, hasInviter: false, relationship: null });
    const { server } = await renderApp({ ...device, destination: { name: 'JoinSpace' } });
    const field = await screen.findByLabelText('Invite code or link');
    await dispatchEvent(field, 'changeText', 'K7QM 2XR0');
    await pressButton('Continue');
    expect(await screen.findByText(/never 0, 1, I, L or O/)).toBeOnTheScreen();

    await dispatchEvent(field, 'changeText', 'Use the code k7qm 2xrd, thanks');
    await pressButton('Continue');

    expect(await screen.findByText('You are Ping’s…')).toBeOnTheScreen();
    expect(server.listRequests('previewJoin')).toMatchObject([
      { body: { key: { code: 'K7QM2XRD' } } },
    ]);
  });

  it("refuses another app's QR code", async () => {
    const device = createInviteeDevice();
    device.adapters.qrScanner.text = 'https://menu.example/K7QM2XRD';

    await renderApp({ ...device, destination: { name: 'ScanQrCode' } });

    expect(await screen.findByText('That QR code isn’t a Kinyard invitation.')).toBeOnTheScreen();
  });

  it('reads a QR code from photos when the camera is denied', async () => {
    const device = createInviteeDevice();
    device.adapters.camera.isCameraAllowed = false;
    device.adapters.qrScanner.text = LINK;
    await renderApp({ ...device, destination: { name: 'ScanQrCode' } });
    await screen.findByRole('button', { name: 'Open Settings' });

    await pressButton('Choose from photos');

    expect(await screen.findByRole('heading', { name: 'Join the Lin family' })).toBeOnTheScreen();
  });

  it('declines an account-ID invitation from the space list', async () => {
    const server = createAccountServer();
    server.setOwnInvitations([
      { id: 'id', status: 'pending', spaceName: 'Lin', inviterName: 'Ping' },
    ]);
    server.handleOperation('withdrawJoin', () => server.setOwnInvitations([]));
    await renderApp({ server });

    await pressButton('Decline');
    await screen.findByText('Decline this invitation?');
    await pressTopmostButton('Decline');

    expect(await screen.findByText('Create or join a family space.')).toBeOnTheScreen();
  });
});

describe('members', () => {
  it('approves with a corrected relationship and an existing profile', async () => {
    const { server } = await renderRequest();
    server.handleOperation('approveJoinRequest', () =>
      server.deleteRecord(SPACE_ID, 'invitation', REQUEST.id),
    );

    await pressButton('Change how Little Leo is related');
    await pressControl('radio', 'Son');
    await pressControl('radio', 'Leo');
    await pressTopmostButton('Approve');

    expect(await screen.findByText('Little Leo is in the family')).toBeOnTheScreen();
    expect(server.listRequests('approveJoinRequest')).toMatchObject([
      { body: { correction: { relationship: { kind: 'son' }, personId: LEO.personId } } },
    ]);
  });

  it('says why an approval was refused', async () => {
    const { server } = await renderRequest();
    server.refuseOperation('approveJoinRequest', 'PLAN_FULL');

    await pressButton('Approve Little Leo');

    expect(await screen.findByText(/^Plan is full/)).toBeOnTheScreen();
  });

  it('offers an ordinary member no management action', async () => {
    await renderRequest('member');

    expect(await screen.findByText('3 of 5 people')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^(Manage|Approve|Reject) / })).toHaveLength(0);
  });

  it('removes a member after confirmation', async () => {
    const { server } = await renderApp({ destination: { name: 'Members' } });
    server.handleOperation('removeMember', () =>
      server.publishRecord(SPACE_ID, 'member', createMember(ANNA, { status: 'removed' })),
    );

    await pressButton('Manage Anna');
    await pressButton('Remove from space');
    await screen.findByText('Remove Anna?');
    await pressTopmostButton('Remove from space');

    expect(await screen.findByText('2 of 5 people')).toBeOnTheScreen();
  });
});

describe('space settings', () => {
  it('renames the space while offline, and sends only the name later', async () => {
    const { server, adapters } = await renderApp({ destination: { name: 'SpaceSettings' } });
    server.handleOperation('updateSpace', () =>
      server.publishRecord(SPACE_ID, 'space', createSpace({ name: '林家' })),
    );
    act(() => adapters.network.setOnline(false));

    await pressButton('Name and cover');
    await typeText('Name', '林家');
    await pressButton('Save');
    expect(await screen.findByText('Saving…')).toBeOnTheScreen();
    act(() => adapters.network.setOnline(true));

    await waitFor(() =>
      expect(server.listRequests('updateSpace').at(-1)?.body).toEqual({ name: '林家' }),
    );
  });

  it('asks the creator to choose a successor before leaving', async () => {
    await renderApp({ destination: { name: 'SpaceSettings' } });

    await pressButton('Leave this space');

    expect(await screen.findByText('Choose a new creator first')).toBeOnTheScreen();
  });

  it('returns to the space list after leaving', async () => {
    const server = createFamilyServer('member');
    server.handleOperation('leaveSpace', () => server.removeSpace(SPACE_ID));
    await renderApp({ server, destination: { name: 'SpaceSettings' } });

    await pressButton('Leave this space');
    await pressButton('Leave');

    expect(await screen.findByText('Create or join a family space.')).toBeOnTheScreen();
  });
});

describe('management log', () => {
  it('words each entry from the viewer’s side, after a failed load', async () => {
    const { server } = await renderApp({ destination: { name: 'ManagementLog' } });
    const entry = {
      actorId: WEI.userId,
      targetName: null,
      details: {},
      createdAt: REQUEST.createdAt,
    };
    await screen.findByRole('button', { name: 'Retry' });
    server.handleOperation('listLogEntries', () => ({
      entries: [
        { ...entry, id: 'first', action: 'adminAppointed', targetId: MEI.userId },
        { ...entry, id: 'second', action: 'monthClosed', targetId: '2026-12' },
      ],
      nextBeforeId: null,
    }));

    await pressButton('Retry');

    expect(await screen.findByText('Wei made you an admin')).toBeOnTheScreen();
    expect(screen.getByText('Wei closed December 2026 in the ledger')).toBeOnTheScreen();
  });
});
