import { act, screen, waitFor, within } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { AlbumItem, Member } from '@src/lib/api/generated';
import { createAlbumItem, createMediaSummary } from '@test/fakes/fakeAlbum';
import { confirmPickerValue } from '@test/fakes/fakeDatePicker';
import {
  createFamilyServer,
  createSpace,
  createTokens,
  SPACE_ID,
  WEI,
} from '@test/fakes/fakeFamily';
import { createPickedMedia } from '@test/fakes/fakeMediaPicker';
import {
  confirmDialog,
  dispatchEvent,
  pressButton,
  pressControl,
} from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const picnic = createAlbumItem({ caption: 'Picnic', checksum: 'file:///picnic.jpg' });
const walk = createAlbumItem({
  caption: 'Walk',
  adderId: WEI.userId,
  takenLocal: '2026-02-01T09:30:00',
  media: createMediaSummary({ kind: 'video', mimeType: 'video/mp4', durationMs: 42_000 }),
});

async function renderAlbum(items: AlbumItem[] = [picnic, walk], role?: Member['role']) {
  const server = createFamilyServer(role);
  for (const item of items) server.publishRecord(SPACE_ID, 'albumItem', item);
  return renderApp({ server, destination: { name: 'Home', params: { screen: 'Album' } } });
}

describe('browsing', () => {
  it('groups items by month, with the adder and the length of a video', async () => {
    await renderAlbum();

    expect(
      await screen.findByRole('button', { name: /^Walk, .*added by Wei · Husband$/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'March 2026' })).toBeOnTheScreen();
    expect(screen.getByText('0:42')).toBeOnTheScreen();
  });

  it('requests a picture again with the new token after the old one is refused', async () => {
    const { server, session } = await renderAlbum([picnic]);
    const tile = await screen.findByRole('button', { name: /^Picnic/ });
    const getImage = () => within(tile).UNSAFE_getByProps({ recyclingKey: picnic.media.id });
    const tokens = { ...createTokens(), accessToken: `${createTokens().accessToken}-rotated` };
    server.handleOperation('refreshSession', () => tokens);
    await session?.tokens.replaceAccessToken(createTokens().accessToken);

    await act(() => getImage().props.onError());

    expect(getImage().props.source).toEqual({
      uri: `https://kinyard.test/media/${picnic.media.id}/thumbnail`,
      headers: { Authorization: `Bearer ${tokens.accessToken}` },
      cacheKey: `${picnic.media.id}/thumbnail`,
    });
  });

  it('searches by address term while offline', async () => {
    const { adapters } = await renderAlbum();
    await screen.findByRole('button', { name: /^Picnic/ });
    act(() => adapters.network.setOnline(false));

    await dispatchEvent(screen.getByRole('searchbox'), 'changeText', 'husband');

    await waitFor(() => expect(screen.queryByRole('button', { name: /^Picnic/ })).toBeNull());
    expect(await screen.findByRole('button', { name: /^Walk/ })).toBeOnTheScreen();
  });
});

describe('adding', () => {
  it('uploads the new files of a selection and skips the repeats', async () => {
    const { adapters } = await renderAlbum();
    adapters.mediaPicker.selection = ['new', 'new', 'picnic', 'other'].map((name) =>
      createPickedMedia({ uri: `file:///${name}.jpg` }),
    );

    await pressButton('Add photos and videos');

    expect(await screen.findByText('2 were already in the album.')).toBeOnTheScreen();
    expect(await screen.findByText('Adding 1 of 2')).toBeOnTheScreen();
    await waitFor(() => expect(adapters.files.uploadedMediaIds).toHaveLength(2));
  });

  it('offers the trimmer for a video over 60 s, and uploads the trimmed one', async () => {
    const { adapters } = await renderAlbum([]);
    adapters.mediaPicker.selection = [createPickedMedia({ kind: 'video', durationMs: 90_000 })];
    adapters.mediaPicker.pickTrimmedVideo = async () => [
      createPickedMedia({ kind: 'video', durationMs: 59_000 }),
    ];

    await pressButton('Add photos');
    await confirmDialog('That video is too long', 'Choose and trim');

    expect(await screen.findByText('0:59')).toBeOnTheScreen();
  });

  it('leads from a refused upload to the largest files', async () => {
    const { adapters, server } = await renderAlbum();
    act(
      () =>
        void server.publishRecord(
          SPACE_ID,
          'space',
          createSpace({ storageUsedBytes: 9_999_000_000 }),
        ),
    );
    adapters.files.handleUpload = async () => ({ status: 409, body: '{"code":"STORAGE_FULL"}' });
    server.handleOperation('listLargeFiles', () => ({
      files: [{ media: walk.media, albumItemId: null, messageId: walk.id }],
    }));

    await pressButton('Add photos and videos');
    await screen.findByText('Storage full');
    await pressButton('Free up space');
    await pressButton('Delete Video, 2 MB');
    await confirmDialog('Delete this and free 2 MB?', 'Delete');

    expect(screen.getByText('1 item is waiting for space.')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.listRequests('deleteMessageAttachment')[0]?.path).toMatchObject({
        messageId: walk.id,
      }),
    );
  });
});

describe('the viewer', () => {
  it('shows a file from outside the album under its title, with Share but no Delete', async () => {
    const params = { media: createMediaSummary(), title: 'Receipt' };
    await renderApp({ destination: { name: 'MediaViewer', params } });

    expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it("swipes to another member's video, which plays with a token and cannot be deleted", async () => {
    await renderAlbum([picnic, walk], 'member');
    await pressButton(/^Picnic/);
    await screen.findByRole('button', { name: 'Delete' });

    act(() =>
      fireGestureHandler(getByGestureTestId('viewer-pan'), [
        { velocityX: -900 },
        { translationX: -400, velocityX: -900 },
      ]),
    );

    expect(await screen.findByText('Added by Wei · Husband')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    await waitFor(() =>
      expect(useVideoPlayer).toHaveBeenCalledWith({
        uri: `https://kinyard.test/media/${walk.media.id}`,
        headers: { Authorization: expect.stringMatching(/^Bearer /) },
      }),
    );
  });

  it('plays a voice message', async () => {
    const media = createMediaSummary({ kind: 'voice', mimeType: 'audio/mp4', thumbhash: null });

    await renderApp({ destination: { name: 'MediaViewer', params: { media } } });

    await waitFor(() =>
      expect(useVideoPlayer).toHaveBeenCalledWith(
        expect.objectContaining({ uri: `https://kinyard.test/media/${media.id}` }),
      ),
    );
  });

  it('offers Settings when saving to the phone is denied', async () => {
    const { adapters } = await renderAlbum();
    adapters.sharing.isLibraryDenied = true;

    await pressButton(/^Picnic/);
    await pressButton('Download');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('sends only the edited field', async () => {
    const { server } = await renderAlbum();
    await pressButton(/^Picnic/);
    await pressButton('Edit');

    await pressButton(/^Date,/);
    await act(async () => confirmPickerValue('1998-07-04'));
    await pressButton('Save');

    await waitFor(() =>
      expect(server.listRequests('editAlbumItem')[0]?.body.changes).toEqual({
        takenLocal: '1998-07-04T12:00:00',
      }),
    );
  });
});

describe('deleting', () => {
  it('deletes a selection, and brings it back with Undo', async () => {
    await renderAlbum();
    await dispatchEvent(await screen.findByRole('button', { name: /^Picnic/ }), 'longPress');
    await pressControl('checkbox', /^Walk/);

    await pressButton('Delete');
    await confirmDialog('Delete 2 items from the album?', 'Delete');
    await screen.findByText('Your family’s album starts here');
    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^Walk/ })).toBeOnTheScreen();
  });

  it('restores an item from Recently deleted', async () => {
    const { server } = await renderAlbum([{ ...picnic, deletedAt: new Date().toISOString() }]);
    server.handleOperation('restoreAlbumItem', () =>
      server.publishRecord(SPACE_ID, 'albumItem', picnic),
    );
    await pressButton('More options');
    await pressButton('Recently deleted');
    await screen.findByText('30 days left');

    await pressButton('Restore');

    expect(await screen.findByText('Nothing deleted lately')).toBeOnTheScreen();
    await waitFor(() => expect(server.listRequests('restoreAlbumItem')).toHaveLength(1));
  });
});
