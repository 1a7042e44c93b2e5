import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { MediaSummary, SnapshotPage } from '@src/lib/api/generated';
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/fakeAdapters';
import { createFamilyChat, createMessage, FakeChat } from '@test/fakes/fakeChat';
import { ANNA, createMember, MEI, SPACE_ID, WEI } from '@test/fakes/fakeFamily';
import { createPickedMedia } from '@test/fakes/fakeMediaPicker';
import { dispatchEvent, pressButton, pressControl, typeText } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const GROUP = {
  id: '00000000-0000-4000-8000-000000000900',
  name: 'Gift',
  memberIds: [MEI.userId, WEI.userId],
};
const PHOTO: MediaSummary = {
  id: '00000000-0000-4000-8000-000000000901',
  kind: 'photo',
  mimeType: 'image/jpeg',
  byteCount: 1000,
  width: 400,
  height: 300,
  durationMs: null,
  thumbhash: null,
};

function renderList({ server }: FakeChat) {
  return renderApp({ server, destination: { name: 'Home', params: { screen: 'Chat' } } });
}

function renderRoom({ server, id }: FakeChat, adapters?: FakeAdapters) {
  return renderApp({ server, adapters, destination: { name: 'ChatRoom', params: { chatId: id } } });
}

async function openMenu(text: string) {
  await dispatchEvent(await screen.findByText(text), 'longPress');
  await screen.findByRole('button', { name: 'Reply' });
}

async function typeMessage(text: string) {
  await typeText('Message', text);
}

async function sendText(text: string) {
  await typeMessage(text);
  await pressButton('Send');
}

async function waitForSend({ server }: FakeChat) {
  await waitFor(() => expect(server.listRequests('sendMessage')).toHaveLength(1));
  return server.listRequests('sendMessage')[0]?.body;
}

/** Advances in steps, so that React commits and promises settle between them. */
async function advanceClock(durationMs: number) {
  const stepCount = 10;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await act(async () => jest.advanceTimersByTime(durationMs / stepCount));
  }
}

describe('chat list', () => {
  function sendThreeAndRecallLast(chat: FakeChat) {
    chat.addMessage({ body: 'One' });
    chat.addMessage({ body: 'Two' });
    chat.eraseMessage(chat.addMessage({ body: 'Three' }), 'recalled');
  }

  it('leads the only member to invite a relative', async () => {
    const chat = createFamilyChat();
    for (const person of [WEI, ANNA])
      chat.server.publishRecord(SPACE_ID, 'member', createMember(person, { status: 'removed' }));
    await renderList(chat);

    await pressButton('Invite family');

    expect(await screen.findByText('Send a link')).toBeOnTheScreen();
  });

  it('counts 2 unread of three messages with one recalled, and 0 after opening', async () => {
    const chat = createFamilyChat();
    sendThreeAndRecallLast(chat);
    await renderList(chat);
    expect(await screen.findByLabelText('Chat, 2 new')).toBeOnTheScreen();

    await pressButton(/^Whole family, 2 unread messages, Message recalled/);
    expect(await screen.findByText('New messages')).toBeOnTheScreen();
    await waitFor(() => expect(chat.server.listRequests('markChatRead')).toHaveLength(1));
    await pressButton('Back');

    expect(await screen.findByLabelText(/^Whole family, Message recalled/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Chat, \d/)).toBeNull();
  });

  it('opens a chat while the rest of a first load is outstanding', async () => {
    const chat = createFamilyChat();
    chat.addMessage({ body: 'Dinner is ready' });
    const feed = await chat.server.handleRequest('listChanges', { path: { spaceId: SPACE_ID } });
    chat.server.handleOperation('listSnapshot', ({ query }) =>
      query?.type
        ? new Promise<never>(() => undefined)
        : { ...(feed as SnapshotPage), next: { type: 'memo', beforeVersion: 1 } },
    );
    await renderList(chat);

    await pressButton(/^Whole family/);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('counts and previews nothing from a blocked person', async () => {
    const chat = createFamilyChat();
    const block = { id: 'block', blockedUserId: WEI.userId, name: 'Wei', createdAt: '2027' };
    chat.server.publishRecord(SPACE_ID, 'block', block);
    sendThreeAndRecallLast(chat);

    await renderList(chat);

    expect(await screen.findByLabelText('Whole family, No messages yet')).toBeOnTheScreen();
  });

  it('keeps a draft after leaving the room', async () => {
    await renderList(createFamilyChat());
    await pressButton(/^Whole family/);
    await typeMessage('See you at');
    await pressButton('Back');

    await pressButton('Whole family, Draft, See you at');

    expect(await screen.findByDisplayValue('See you at')).toBeOnTheScreen();
  });

  it('creates a group once it has a name and a member', async () => {
    const { server } = await renderList(createFamilyChat());
    await pressButton('New group');
    await pressButton('Create group');
    expect(await screen.findByText('Give the group a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();

    await typeText('Group name', 'Trip');
    await pressControl('checkbox', /Anna/);
    await pressButton('Create group');

    expect(await screen.findByText('Say hello')).toBeOnTheScreen();
    expect(server.listRequests('createGroup')[0]?.body).toMatchObject({
      name: 'Trip',
      memberIds: [ANNA.userId],
    });
  });
});

describe('chat details', () => {
  it('mutes a chat', async () => {
    const { server } = await renderRoom(createFamilyChat());
    await pressButton('Chat details');

    await pressControl('switch', 'Mute notifications');

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
    expect(server.listRequests('setChatMuted')[0]?.body).toEqual({ isMuted: true });
  });

  it('renames a group and adds a member', async () => {
    await renderRoom(new FakeChat(createFamilyChat().server, GROUP));
    await pressButton('Chat details');
    await pressButton('Add people');

    await typeText('Group name', 'Party');
    await pressControl('checkbox', /Anna/);
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: '3 people' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Party' })).toBeOnTheScreen();
  });

  it('leaves a group after a confirmation', async () => {
    await renderRoom(new FakeChat(createFamilyChat().server, GROUP));
    await pressButton('Chat details');

    await pressButton('Leave group');
    await pressButton('Leave');

    expect(await screen.findByText('A smaller circle')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('shows a message as sending while offline, and sends it on reconnecting', async () => {
    const chat = createFamilyChat();
    const { adapters } = await renderRoom(chat);
    act(() => adapters.network.setOnline(false));

    await sendText('On my way');
    expect(await screen.findByText('Sending')).toBeOnTheScreen();
    act(() => adapters.network.setOnline(true));

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
    expect(screen.getAllByText('On my way')).toHaveLength(1);
  });

  it('sends text while a video is still uploading', async () => {
    const chat = createFamilyChat();
    const { adapters } = await renderRoom(chat);
    adapters.mediaPicker.selection = [createPickedMedia({ kind: 'video', durationMs: 5000 })];
    adapters.files.handleUpload = () => new Promise(() => {});
    await pressButton('Send photos or videos');
    await screen.findByLabelText('Video from Mei');

    await sendText('Look at this');

    expect(await waitForSend(chat)).toMatchObject({ body: 'Look at this' });
  });

  it('keeps a refused photo in the room with its reason', async () => {
    const { adapters } = await renderRoom(createFamilyChat());
    adapters.files.handleUpload = async () => ({ status: 409, body: '{"code":"STORAGE_FULL"}' });

    await pressButton('Send photos or videos');

    expect(await screen.findByText(/Storage full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo from Mei')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('mentions a relative found by their term of address', async () => {
    const chat = createFamilyChat();
    await renderRoom(chat);

    await typeMessage('Dinner, @daugh');
    await pressButton('Mention Anna · Daughter');
    await pressButton('Send');

    expect(await waitForSend(chat)).toMatchObject({
      body: 'Dinner, @Anna',
      mentionedUserIds: [ANNA.userId],
    });
  });

  it('keeps a text that is too long, and says so', async () => {
    await renderRoom(createFamilyChat());

    await typeMessage('x'.repeat(10_001));

    expect(await screen.findByText(/over 10,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('messages', () => {
  it.each([
    [90, true],
    [130, false],
  ])('acceptance check 7: after %i s, Recall is offered: %s', async (ageSeconds, isOffered) => {
    const chat = createFamilyChat();
    const sentAt = new Date(Date.now() - ageSeconds * 1000).toISOString();
    chat.addMessage({ senderId: MEI.userId, body: 'Oops', sentAt });
    await renderRoom(chat);

    await openMenu('Oops');

    expect(screen.queryByRole('button', { name: 'Recall' }) !== null).toBe(isOffered);
  });

  it('erases a recalled text from the room and from its quote', async () => {
    const chat = createFamilyChat();
    const original = chat.addMessage({ senderId: MEI.userId, body: 'Oops' });
    chat.addMessage({ body: 'What?', replyToId: original.id });
    const { adapters } = await renderRoom(chat);
    adapters.network.handleCommand = async () => chat.eraseMessage(original, 'recalled');
    await screen.findByText('You: Oops');

    await openMenu('Oops');
    await pressButton('Recall');

    await waitFor(() => expect(screen.getAllByText('Message recalled').length).toBe(2));
    expect(screen.queryByText(/Oops/)).toBeNull();
  });

  it('acceptance check 9: Make memo opens the editor with the text as its title', async () => {
    const chat = createFamilyChat();
    chat.addMessage({ body: 'Dentist Tue 3pm' });
    await renderRoom(chat);

    await openMenu('Dentist Tue 3pm');
    await pressButton(/^Make memo(?! ·)/);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dentist Tue 3pm');
  });

  it("warns that the family will see a group's photo, then saves it to the album", async () => {
    const group = new FakeChat(createFamilyChat().server, GROUP);
    group.addMessage({ type: 'photo', media: PHOTO });
    await renderRoom(group);

    await pressButton('Save to album');
    expect(await screen.findByText('The whole family will see this')).toBeOnTheScreen();
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'In the album' })).toBeOnTheScreen();
  });

  it('offers a member Report but not Remove, and sends the report', async () => {
    const chat = createFamilyChat('member');
    const { id } = chat.addMessage({ body: 'Rude' });
    await renderRoom(chat);
    await openMenu('Rude');
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();

    await pressButton('Report');
    await pressControl('radio', 'Bullying or harassment');
    await pressButton('Send report');

    await waitFor(() =>
      expect(chat.server.listRequests('createReport')[0]?.body).toMatchObject({
        targetType: 'message',
        targetId: id,
        reason: 'harassment',
      }),
    );
  });

  it("hides a person's messages and quotes once they are blocked", async () => {
    const chat = createFamilyChat();
    const original = chat.addMessage({ body: 'Rude' });
    chat.addMessage({ senderId: ANNA.userId, body: 'Dad!', replyToId: original.id });
    await renderRoom(chat);

    await pressButton('Wei · Husband');
    await pressButton('Block');
    await screen.findByText('Block Wei?');
    await pressButton('Block');

    await waitFor(() => expect(screen.queryAllByText(/Rude/).length).toBe(0));
    expect(screen.getByText('Dad!')).toBeOnTheScreen();
  });

  it('nudges on a double tap of an avatar', async () => {
    const chat = createFamilyChat();
    chat.addMessage({ body: 'Hello' });
    const { adapters } = await renderRoom(chat);
    adapters.network.handleCommand = async (_event, { nudgedUserId }) =>
      chat.addMessage({ type: 'nudge', senderId: MEI.userId, nudgedUserId: String(nudgedUserId) });
    const avatar = await screen.findByRole('button', { name: 'Wei · Husband' });

    fireEvent.press(avatar);
    fireEvent.press(avatar);

    expect(await screen.findByText('You nudged Wei')).toBeOnTheScreen();
  });

  it('fetches earlier messages, and offers a retry when that fails', async () => {
    const chat = createFamilyChat();
    chat.lastSequence = 1;
    chat.addMessage({ body: 'Second' });
    await renderRoom(chat);
    await pressButton(/earlier messages/i);
    await screen.findByRole('button', { name: /didn’t load/ });
    const record = createMessage({ body: 'First' });
    chat.server.handleOperation('listMessages', () => ({
      changes: [{ type: 'message', id: record.id, version: 1, record }],
    }));

    await pressButton(/didn’t load/);

    expect(await screen.findByText('First')).toBeOnTheScreen();
  });
});

describe('voice', () => {
  afterEach(() => jest.useRealTimers());

  async function startRecording() {
    const chat = createFamilyChat();
    const { adapters } = await renderRoom(chat);
    const recordButton = await screen.findByRole('button', { name: 'Record a voice message' });
    jest.useFakeTimers({
      now: Date.now(),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    fireEvent.press(recordButton);
    await screen.findByRole('button', { name: 'Send voice message' });
    return { chat, adapters };
  }

  it('stops at 60 s and sends with a waveform', async () => {
    const { chat, adapters } = await startRecording();

    await advanceClock(60_200);

    expect(await waitForSend(chat)).toMatchObject({ waveform: Array(24).fill(64) });
    expect(adapters.voiceRecorder.startedAtMs).toBeNull();
  });

  it('releases the microphone and sends nothing on Discard', async () => {
    const { adapters } = await startRecording();
    await advanceClock(2000);

    await pressButton('Discard recording');

    await waitFor(() => expect(adapters.voiceRecorder.startedAtMs).toBeNull());
    expect(adapters.files.attachments.size).toBe(0);
  });

  it('offers Settings when the microphone is denied', async () => {
    const { adapters } = await renderRoom(createFamilyChat());
    adapters.voiceRecorder.isAllowed = false;

    await pressButton('Record a voice message');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('camera', () => {
  afterEach(() => jest.useRealTimers());

  async function openCamera() {
    const chat = createFamilyChat();
    const { adapters } = await renderRoom(chat);
    await pressButton('Open camera');
    const shutter = await screen.findByRole('button', { name: 'Take a photo', disabled: false });
    jest.useFakeTimers({
      now: Date.now(),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    const touchShutter = (eventName: string, pageY = 700) =>
      fireEvent(shutter, eventName, { nativeEvent: { pageY } });
    return { chat, camera: adapters.camera, files: adapters.files, touchShutter };
  }

  /** The first second, in which the camera switches mode, passes in smaller steps. */
  async function holdFor(durationMs: number) {
    await advanceClock(1000);
    await advanceClock(durationMs - 1000);
  }

  it('sends a photo on a tap, without asking for the microphone', async () => {
    const { chat, camera, files, touchShutter } = await openCamera();

    touchShutter('responderGrant');
    touchShutter('responderRelease');

    expect(await waitForSend(chat)).toMatchObject({ mediaId: files.uploadedMediaIds[0] });
    expect(camera.recordings).toEqual([]);
    expect(camera.microphoneRequestCount).toBe(0);
  });

  it('acceptance check 8: a 70 s hold stops at 60 s and sends without a release', async () => {
    const { chat, camera, files, touchShutter } = await openCamera();

    touchShutter('responderGrant');
    await holdFor(70_000);

    expect(camera.recordings).toEqual([{ durationMs: 60_000, isMuted: false }]);
    expect(await waitForSend(chat)).toMatchObject({ mediaId: files.uploadedMediaIds[0] });
    expect(await screen.findByRole('heading', { name: 'Whole family' })).toBeOnTheScreen();
  });

  it('sends a video on release, silent if the microphone is denied', async () => {
    const { chat, camera, touchShutter } = await openCamera();
    camera.isMicrophoneAllowed = false;
    touchShutter('responderGrant');
    await holdFor(5000);
    expect(screen.getByText(/no sound/)).toBeOnTheScreen();

    touchShutter('responderRelease');

    await waitForSend(chat);
    expect(camera.recordings).toMatchObject([{ isMuted: true }]);
    expect(camera.recordings[0]?.durationMs).toBeLessThan(5000);
  });

  it('discards a video after a slide up, and can then take a photo', async () => {
    const { chat, camera, files, touchShutter } = await openCamera();
    touchShutter('responderGrant');
    await holdFor(1000);
    touchShutter('responderMove', 500);
    expect(screen.getByText('Release to cancel')).toBeOnTheScreen();

    touchShutter('responderRelease');
    await holdFor(2000);
    expect(camera.recordings).toHaveLength(1);
    touchShutter('responderGrant');
    touchShutter('responderRelease');

    await waitForSend(chat);
    expect(files.uploadedMediaIds).toHaveLength(1);
    expect(camera.recordings).toHaveLength(1);
  });

  it('offers Settings when the camera is denied', async () => {
    const chat = createFamilyChat();
    const adapters = createFakeAdapters(chat.server);
    adapters.camera.isCameraAllowed = false;
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderRoom(chat, adapters);

    await pressButton('Open camera');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});
