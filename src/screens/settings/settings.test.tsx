import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { preferencesStore } from '@src/store/preferences';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import {
  ANNA,
  createAccountServer,
  createFamilyServer,
  createSpace,
  SPACE_ID,
  WEI,
} from '@test/fakes/fakeFamily';
import { confirmDialog, pressButton, pressControl, typeText } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const MORE_TAB = { name: 'Home', params: { screen: 'More' } };

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function renderScreen(name, options = {}) {
  return renderApp({ destination: { name }, ...options });
}

describe('More', () => {
  it('shows a member the plan and its use, without the entries for admins', async () => {
    await renderApp({ server: createFamilyServer('member'), destination: MORE_TAB });

    await expectText('Household · 3 of 5 people');
    expect(screen.queryByText(/^(Management log|Reports)$/)).not.toBeOnTheScreen();
  });

  it('lets a member leave the space', async () => {
    const server = createFamilyServer('member');
    server.handleOperation('leaveSpace', () => void server.removeSpace(SPACE_ID));
    await renderApp({ server, destination: MORE_TAB });

    await pressButton('Leave this space');
    await pressButton('Leave');

    await expectText('Create or join a family space.');
  });

  it('sends a problem report', async () => {
    const { server } = await renderApp({ destination: MORE_TAB });

    await pressButton('Report a problem');
    await typeText('What went wrong?', 'No sound');
    await pressButton('Send report');

    await waitFor(() =>
      expect(server.listRequests('createReport')[0].body).toMatchObject({
        targetType: 'problem',
        details: 'No sound',
      }),
    );
  });
});

describe('account', () => {
  it('copies the account ID while the user has no space', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await renderScreen('Account', { server: createAccountServer() });

    await pressButton('Copy account ID');

    await expectText('Copied');
    expect(setString).toHaveBeenCalledWith('M4K 8PQ 2WX');
  });

  it('changes the name', async () => {
    const { server } = await renderApp({
      destination: { name: 'NameEditor', params: { name: 'Mei' } },
    });

    await typeText('Name', ' 林美 ');
    await pressButton('Save');

    await waitFor(() => expect(screen.queryByText('Your name')).not.toBeOnTheScreen());
    expect(server.user.displayName).toBe('林美');
  });

  it('says that a new photo needs a connection', async () => {
    const { adapters } = await renderScreen('Account');
    adapters.files.uploadFile = () => Promise.reject(new Error('offline'));

    await pressButton('Add a photo');
    await pressButton('Choose from library');

    await expectText(/This needs a connection/);
  });

  it('explains what is stored', async () => {
    await renderScreen('Privacy');

    await expectText('No ads, no tracking');
  });
});

describe('preferences', () => {
  it.each([
    ['Theme', 'Historical archive', { theme: 'archive' }],
    ['TextSize', 'Largest', { textSize: 'largest' }],
  ])('%s applies %s', async (routeName, optionName, expected) => {
    await renderScreen(routeName);

    await pressControl('radio', optionName);

    expect(await screen.findByRole('radio', { name: optionName, checked: true })).toBeOnTheScreen();
    expect(preferencesStore.getState()).toMatchObject(expected);
  });

  it('changes the language at once', async () => {
    await renderScreen('Language');

    await pressControl('radio', '繁體中文');

    await expectText('跟隨手機');
  });
});

describe('sign-out', () => {
  async function requestSignOutWithUnsentChange() {
    const app = await renderScreen('Account');
    const mutation = {
      operation: 'blockUser',
      path: { userId: WEI.userId },
      label: 'Wei',
      effects: [],
    };
    await act(() => app.session.sync.outbox.enqueueMutations(SPACE_ID, [mutation]));
    await waitFor(() => expect(app.server.listRequests('blockUser')).not.toEqual([]));
    await pressButton('Sign out');
    await expectText('1 change hasn’t been sent');
    return app;
  }

  it('signs out once Send now has emptied the outbox', async () => {
    const { server } = await requestSignOutWithUnsentChange();
    server.handleOperation('blockUser', () => ({ id: 'block', version: 1 }));

    await pressButton('Send now');

    await expectText('Continue with email');
  });

  it('stays signed in when Send now fails', async () => {
    const { adapters } = await requestSignOutWithUnsentChange();

    await pressButton('Send now');

    await expectText(/That didn’t go through/);
    expect(adapters.tokenStorage.tokens).not.toBeNull();
  });

  it('discards the change on request', async () => {
    await requestSignOutWithUnsentChange();

    await pressButton('Discard and sign out');

    await expectText('Continue with email');
  });
});

describe('plan', () => {
  function renderStore(server, purchasePlan) {
    const adapters = createFakeAdapters(server);
    Object.assign(adapters.billing, { priceByPlan: { ext10: '£5.99' }, purchasePlan });
    return renderScreen('Plan', { server, adapters });
  }

  it('says that purchases are not open without a store', async () => {
    await renderScreen('Plan');

    await expectText('Purchases aren’t open yet.');
  });

  it('shows the limits of a plan that the creator buys', async () => {
    const server = createFamilyServer();
    await renderStore(server, async (plan) => {
      server.publishRecord(SPACE_ID, 'space', createSpace({ plan }));
      return 'purchased';
    });

    await pressButton(/Get Extended 10/);

    await expectText('3 of 10');
  });

  it('says that a purchase failed', async () => {
    await renderStore(createFamilyServer(), () => Promise.reject(new Error('declined')));

    await pressButton(/Get Extended 10/);

    await expectText(/The purchase didn’t go through/);
  });

  it('offers no purchase to an admin', async () => {
    await renderStore(createFamilyServer('admin'));

    await expectText('Wei created this space and chooses its plan.');
    expect(screen.queryByText('£5.99')).not.toBeOnTheScreen();
  });

  it('explains what a lapse pauses', async () => {
    const server = createFamilyServer();
    const lapse = { planExpiresAt: '2026-03-01T12:00:00.000Z', storageUsedBytes: 3e9 };
    server.publishRecord(SPACE_ID, 'space', createSpace(lapse));

    await renderScreen('Plan', { server });

    await expectText(/Household ended on .*2026.*New members and uploads are paused/s);
  });
});

describe('safety', () => {
  it('blocks and unblocks a relative', async () => {
    await renderScreen('BlockedPeople');

    await pressButton('Block someone');
    await pressControl('radio', /Anna/);
    await pressButton('Block');
    await pressButton('Unblock Anna');

    await expectText('You haven’t blocked anyone');
  });

  it('lets an admin remove a reported message', async () => {
    const server = createFamilyServer();
    server.publishRecord(SPACE_ID, 'report', {
      id: 'report',
      reporterId: WEI.userId,
      targetType: 'message',
      targetId: 'message',
      reportedUserId: ANNA.userId,
      reason: 'scam',
      details: '',
      messageBody: 'Win a phone',
      messageMedia: null,
      createdAt: '2026-03-01T12:00:00.000Z',
    });
    await renderScreen('Reports', { server });
    await expectText('Win a phone');

    await pressButton('Remove');
    await confirmDialog('Remove this for everyone?', 'Remove');

    await expectText('Nothing to review');
    await waitFor(() =>
      expect(server.listRequests('resolveReport')[0].body).toEqual({ decision: 'remove' }),
    );
  });
});

describe('export', () => {
  async function startExport(downloadFile) {
    const server = createFamilyServer();
    server.handleOperation('getExportSummary', () => ({
      estimatedByteCount: 4e6,
      formerSpaceNames: [],
    }));
    const { adapters } = await renderScreen('Export', { server });
    if (downloadFile) adapters.files.downloadFile = downloadFile;
    await pressButton('Export (about 4 MB)');
    return adapters;
  }

  it('hands the archive to the share sheet', async () => {
    const { sharing } = await startExport();

    await expectText(/Your export is ready/);
    expect(sharing.sharedFiles).toEqual([
      { uri: expect.stringMatching(/\.zip$/), mimeType: 'application/zip' },
    ]);
  });

  it('shows progress, and stops the download on Cancel', async () => {
    let downloadSignal;
    await startExport((_source, _fileName, { onProgress, signal }) => {
      downloadSignal = signal;
      onProgress(1e6);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('aborted'))),
      );
    });
    expect(await screen.findByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen();

    await pressButton('Cancel');

    await expectText('Export (about 4 MB)');
    expect(downloadSignal.aborted).toBe(true);
  });

  it('says that a download failed', async () => {
    await startExport(() => Promise.reject(new Error('reset')));

    await expectText(/The export stopped/);
  });
});

describe('account deletion', () => {
  function renderDeletion() {
    const server = createFamilyServer();
    const candidates = [{ userId: WEI.userId, name: 'Wei', colorIndex: 1, photoId: null }];
    server.handleOperation('getDeletionPreview', () => ({
      hasSharedContent: true,
      departures: [
        { spaceId: SPACE_ID, name: 'The Lin family', outcome: 'transfer', candidates },
        { spaceId: 'solo', name: 'Chen cousins', outcome: 'delete', candidates: [] },
      ],
    }));
    server.handleOperation('deleteAccount', () => undefined);
    return renderScreen('DeleteAccount', { server });
  }

  it('asks for a successor first', async () => {
    await renderDeletion();

    await pressButton('Delete my account');

    await expectText('Choose who takes over each space you created.');
  });

  it('names the space that goes, sends the choices and signs out', async () => {
    const { server } = await renderDeletion();

    await pressButton(/Choose who takes over/);
    await pressControl('radio', /Wei/);
    await pressControl('radio', /Delete them too/);
    await pressButton('Delete my account');
    await expectText(/Chen cousins will be deleted too/);
    await pressButton('Delete');

    await expectText('Your account has been deleted.');
    expect(screen.getByText('Continue with email')).toBeOnTheScreen();
    expect(server.listRequests('deleteAccount')[0].body).toEqual({
      successorIdBySpaceId: { [SPACE_ID]: WEI.userId },
      deletedSpaceIds: ['solo'],
      erasesSharedContent: true,
    });
  });
});
