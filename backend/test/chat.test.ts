import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { auditEntries } from '../src/db/schema/spaces.ts';
import { MembershipHooks } from '../src/spaces/membership-hooks.ts';
import type { Change } from '../src/sync/record-types.ts';
import {
  createGroup,
  postMessage,
  readBodies,
  recallMessage,
  runCommand,
  sendMessage,
  sendNudge,
} from './support/chat-actions.ts';
import { createVideo, createVoiceRecording } from './support/media-files.ts';
import { readStorageUsed, sendUpload, uploadMedia } from './support/media-uploads.ts';
import { setUpTestServer } from './support/test-server.ts';

const server = setUpTestServer();

function listSequences(changes: Change[]) {
  return changes.flatMap(({ type, record }) => (type === 'message' ? [record?.sequence] : []));
}

describe('sending', () => {
  it('delivers a socket command to a relative as message.new', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const [senderSocket, readerSocket] = [await creator.openSocket(), await member.openSocket()];
    const data = { spaceId, chatId: spaceId, id: randomUUID(), body: ' 吃饭了 ' };

    expect(await runCommand(senderSocket, 'message.send', data)).toBe('applied');

    expect(await readerSocket.waitForEvent(({ event }) => event === 'message.new')).toMatchObject({
      data: { change: { record: { body: '吃饭了', senderId: creator.id, sequence: 1 } } },
    });
  });

  it('stores a message once when the socket command is retried over REST', async () => {
    const { spaceId, creator } = await server.createFamily();
    const socket = await creator.openSocket();
    const message = { id: randomUUID(), body: 'Hello' };
    socket.sendCommand('message.send', {
      ...message,
      spaceId,
      chatId: spaceId,
      idempotencyKey: 'k',
    });

    const url = `/spaces/${spaceId}/chats/${spaceId}/messages`;
    const retry = await creator.sendRequest('POST', url, message, { 'idempotency-key': 'k' });
    await socket.waitForEvent(({ event }) => event === 'command.applied');

    expect(retry.statusCode).toBe(200);
    expect(await readBodies(creator, spaceId)).toEqual(['Hello']);
  });

  it('numbers concurrent messages without gaps', async () => {
    const { spaceId, creator, admin, member } = await server.createFamily();

    await Promise.all(
      [creator, admin, member, creator, admin].map((user) =>
        sendMessage(user, spaceId, { body: 'x' }),
      ),
    );

    expect(listSequences(await member.readChanges(spaceId))).toEqual([1, 2, 3, 4, 5]);
  });

  it.each([{}, { body: ' ' }, { body: 'x'.repeat(10_001) }, { body: 'x', mediaId: randomUUID() }])(
    'refuses invalid content %#',
    async (content) => {
      const { spaceId, creator } = await server.createSpace();

      expect((await postMessage(creator, spaceId, content)).json().code).toBe('INVALID_INPUT');
    },
  );

  it('refuses a socket command from outside the space', async () => {
    const { spaceId } = await server.createSpace();
    const socket = await (await server.createUser()).openSocket();
    const data = { spaceId, chatId: spaceId, id: randomUUID(), body: 'Hello' };

    expect(await runCommand(socket, 'message.send', data)).toBe('NOT_FOUND');
  });

  it("refuses a reply to another chat's message", async () => {
    const { spaceId, creator, admin } = await server.createFamily();
    const chatId = await createGroup(creator, spaceId, [admin]);
    const replyToId = await sendMessage(creator, spaceId, { chatId, body: 'Secret' });

    const response = await postMessage(creator, spaceId, { body: 'Yes', replyToId });

    expect(response.json().code).toBe('NOT_FOUND');
  });

  it.each([
    ['MP4', 'video', (durationMs: number) => createVideo({ durationMs })],
    ['MOV', 'video', (durationMs: number) => createVideo({ durationMs, container: 'mov' })],
    ['M4A', 'voice', createVoiceRecording],
  ])('sends a 60 s %s and refuses one of 62 s', async (_format, type, createFile) => {
    const { spaceId, creator } = await server.createSpace();
    const media = await uploadMedia(creator, spaceId, createFile(60_000));

    await sendMessage(creator, spaceId, { mediaId: media.id });
    const refusal = await sendUpload(creator, spaceId, createFile(62_000));

    expect(await creator.readRecords(spaceId, 'message')).toMatchObject([
      { type, media: { durationMs: 60_000 } },
    ]);
    expect(refusal.json().code).toBe('MEDIA_TOO_LONG');
  });
});

describe('history and read cursors', () => {
  async function createHistory(messageCount: number) {
    const family = await server.createFamily();
    for (let index = 0; index < messageCount; index += 1) {
      await sendMessage(family.creator, family.spaceId, { body: `Message ${index}` });
    }
    return { ...family, chatUrl: `/spaces/${family.spaceId}/chats/${family.spaceId}` };
  }

  it('pages backwards from a sequence', async () => {
    const { member, chatUrl } = await createHistory(5);

    const response = await member.sendRequest(
      'GET',
      `${chatUrl}/messages?beforeSequence=4&limit=2`,
    );

    expect(listSequences(response.json().changes)).toEqual([3, 2]);
  });

  it('includes every unread message in a first load, and otherwise the latest 30', async () => {
    const { spaceId, admin, member, chatUrl } = await createHistory(33);
    await admin.sendRequest('PUT', `${chatUrl}/read-cursor`, { readSequence: 33 });

    const readSnapshot = await admin.sendRequest('GET', `/spaces/${spaceId}/snapshot`);
    const unreadSnapshot = await member.sendRequest('GET', `/spaces/${spaceId}/snapshot`);

    expect(listSequences(readSnapshot.json().changes)).toHaveLength(30);
    expect(listSequences(unreadSnapshot.json().changes)).toHaveLength(33);
  });

  it('keeps a read cursor between its last value and the latest message', async () => {
    const { spaceId, member, chatUrl } = await createHistory(2);

    await member.sendRequest('PUT', `${chatUrl}/read-cursor`, { readSequence: 9 });
    await member.sendRequest('PUT', `${chatUrl}/read-cursor`, { readSequence: 1 });

    expect(await member.readRecords(spaceId, 'chatState')).toMatchObject([{ readSequence: 2 }]);
  });

  it("shows a new member the family chat's history, as read", async () => {
    const { spaceId } = await createHistory(1);

    const newcomer = await server.addMember(spaceId, 'member');

    expect(await readBodies(newcomer, spaceId)).toEqual(['Message 0']);
    expect(await newcomer.readRecords(spaceId, 'chatState')).toMatchObject([
      { firstSequence: 1, readSequence: 1 },
    ]);
  });
});

describe('sub-groups', () => {
  async function createGroupWithPhoto() {
    const family = await server.createFamily();
    const { spaceId, creator, member } = family;
    const chatId = await createGroup(creator, spaceId, [member]);
    const media = await uploadMedia(creator, spaceId);
    const messageId = await sendMessage(creator, spaceId, { chatId, mediaId: media.id });
    return { ...family, chatId, media, messageId, chatUrl: `/spaces/${spaceId}/chats/${chatId}` };
  }

  it('gives an admin outside the group none of its records, history or files', async () => {
    const { spaceId, admin, chatId, media, messageId, chatUrl } = await createGroupWithPhoto();

    const responses = await Promise.all([
      admin.sendRequest('GET', `${chatUrl}/messages`),
      admin.sendRequest('GET', `/spaces/${spaceId}/messages/${messageId}`),
      admin.sendRequest('DELETE', `/spaces/${spaceId}/messages/${messageId}`),
      admin.sendRequest('POST', `${chatUrl}/members`, { memberIds: [admin.id] }),
      admin.sendRequest('GET', `/media/${media.id}`),
      postMessage(admin, spaceId, { chatId, body: 'Hello' }),
    ]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404, 404, 404, 404]);
    expect(JSON.stringify(await admin.readChanges(spaceId))).not.toContain(chatId);
  });

  it('sends no event to a socket outside the group', async () => {
    const { spaceId, creator, admin, chatId } = await createGroupWithPhoto();
    const socket = await admin.openSocket();

    await sendMessage(creator, spaceId, { chatId, body: 'Secret' });
    await sendMessage(creator, spaceId, { body: 'Public' });
    await socket.waitForEvent(({ event }) => event === 'message.new');

    expect(JSON.stringify(socket.events)).toContain('Public');
    expect(JSON.stringify(socket.events)).not.toContain(chatId);
  });

  it('shows an added member only the messages sent afterwards', async () => {
    const { spaceId, creator, admin, member, chatId, chatUrl } = await createGroupWithPhoto();

    await member.sendRequest('POST', `${chatUrl}/members`, { memberIds: [admin.id] });
    await sendMessage(creator, spaceId, { chatId, body: 'Welcome' });

    const history = await admin.sendRequest('GET', `${chatUrl}/messages`);
    expect(listSequences(history.json().changes)).toEqual([2]);
    expect(await readBodies(admin, spaceId)).toEqual(['Welcome']);
  });

  it('takes the group, its messages and its files from a member who leaves', async () => {
    const { spaceId, member, media, chatUrl } = await createGroupWithPhoto();

    await member.sendRequest('DELETE', `${chatUrl}/members/me`);

    expect(await member.readRecords(spaceId, 'chat')).toMatchObject([{ id: spaceId }]);
    expect(await member.readRecords(spaceId, 'message')).toEqual([]);
    expect((await member.sendRequest('GET', `/media/${media.id}`)).statusCode).toBe(404);
  });

  it('frees the files when the last member leaves', async () => {
    const { spaceId, creator, member, chatUrl } = await createGroupWithPhoto();

    await member.sendRequest('DELETE', `${chatUrl}/members/me`);
    await creator.sendRequest('DELETE', `${chatUrl}/members/me`);

    expect(await readStorageUsed(creator, spaceId)).toBe(0);
  });

  it('removes a member who leaves the space from its groups', async () => {
    const { spaceId, creator, member } = await createGroupWithPhoto();

    await server.applyWrite(spaceId, (write) =>
      server.app.get(MembershipHooks).runHooks('memberLeft', write, member.id),
    );

    expect((await creator.readRecords(spaceId, 'chat')).at(-1)?.memberIds).toEqual([creator.id]);
  });

  it('renames a group', async () => {
    const { spaceId, member, chatUrl } = await createGroupWithPhoto();

    await member.sendRequest('PATCH', chatUrl, { name: 'Trip' });

    expect(await member.readRecords(spaceId, 'chat')).toMatchObject([
      { name: null },
      { name: 'Trip' },
    ]);
  });

  it('does not rename the family chat', async () => {
    const { spaceId, member } = await server.createFamily();

    await member.sendRequest('PATCH', `/spaces/${spaceId}/chats/${spaceId}`, { name: 'Mine' });

    expect(await member.readRecords(spaceId, 'chat')).toMatchObject([{ name: null }]);
  });
});

describe('recall and removal', () => {
  it.each([
    [90, 'applied'],
    [120, 'applied'],
    [121, 'RECALL_EXPIRED'],
  ])('acceptance check 7: a recall after %i s is %s', async (ageSeconds, expected) => {
    const { spaceId, creator } = await server.createSpace();
    const sentAtMs = Date.now();
    vi.setSystemTime(sentAtMs);
    const messageId = await sendMessage(creator, spaceId, { body: 'Oops' });

    vi.setSystemTime(sentAtMs + ageSeconds * 1000);

    expect(await recallMessage(creator, spaceId, messageId)).toBe(expected);
  });

  it('erases recalled text from the feed, quotes and stored notifications', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const messageId = await sendMessage(creator, spaceId, { body: 'Surprise party' });
    await sendMessage(member, spaceId, { body: 'What?', replyToId: messageId });
    await server.jobs.runDueJobs();
    const readNotifications = async () => (await member.sendRequest('GET', '/notifications')).body;
    expect(await readNotifications()).toContain('Surprise');
    const socket = await member.openSocket();

    await recallMessage(creator, spaceId, messageId);

    await socket.waitForEvent(({ event }) => event === 'message.recalled');
    expect(JSON.stringify(await member.readChanges(spaceId))).not.toContain('Surprise');
    expect(await readNotifications()).not.toContain('Surprise');
  });

  it('erases a recalled photo with the album item saved from it', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const mediaId = (await uploadMedia(creator, spaceId)).id;
    const id = await sendMessage(creator, spaceId, { mediaId });
    await member.sendRequest('POST', `/spaces/${spaceId}/album/items`, { id, mediaId });
    expect(await member.readRecords(spaceId, 'albumItem')).toHaveLength(1);

    await recallMessage(creator, spaceId, id);

    expect(await member.readRecords(spaceId, 'albumItem')).toEqual([]);
    expect(await readStorageUsed(member, spaceId)).toBe(0);
  });

  it("refuses the recall of someone else's message", async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const messageId = await sendMessage(member, spaceId, { body: 'Hello' });

    expect(await recallMessage(creator, spaceId, messageId)).toBe('NOT_FOUND');
  });

  it('lets only an admin remove a message, and logs it', async () => {
    const { spaceId, creator, admin, member } = await server.createFamily();
    const url = `/spaces/${spaceId}/messages/${await sendMessage(creator, spaceId, { body: 'Rude' })}`;
    const socket = await member.openSocket();

    expect((await member.sendRequest('DELETE', url)).statusCode).toBe(404);
    await admin.sendRequest('DELETE', url);

    expect(await socket.waitForEvent(({ event }) => event === 'message.removed')).toMatchObject({
      data: { change: { record: { state: 'removed', body: null } } },
    });
    expect(
      await server.db.select().from(auditEntries).where(eq(auditEntries.spaceId, spaceId)),
    ).toMatchObject([{ action: 'messageRemoved', actorId: admin.id, targetId: creator.id }]);
  });

  it('frees an attachment for its sender, but not for another member', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const mediaId = (await uploadMedia(creator, spaceId)).id;
    const url = `/spaces/${spaceId}/messages/${await sendMessage(creator, spaceId, { mediaId })}/attachment`;

    expect((await member.sendRequest('DELETE', url)).statusCode).toBe(404);
    await creator.sendRequest('DELETE', url);

    expect(await member.readRecords(spaceId, 'message')).toMatchObject([
      { type: 'photo', state: 'sent', media: null },
    ]);
    expect(await readStorageUsed(member, spaceId)).toBe(0);
  });

  it("erases only a deleted account's messages", async () => {
    const { spaceId, creator, member } = await server.createFamily();
    await sendMessage(member, spaceId, { body: 'Bye' });
    await sendMessage(creator, spaceId, { body: 'Take care' });

    await server.applyWrite(spaceId, (write) =>
      server.app.get(MembershipHooks).runHooks('eraseSharedContent', write, member.id),
    );

    expect(await readBodies(creator, spaceId)).toEqual([null, 'Take care']);
  });
});

describe('nudges', () => {
  it('allows one per pair per minute', async () => {
    const { spaceId, creator, admin, member } = await server.createFamily();
    const startMs = Date.now();
    vi.setSystemTime(startMs);
    expect(await sendNudge(creator, spaceId, member)).toBe('applied');

    vi.setSystemTime(startMs + 59_000);
    expect(await sendNudge(creator, spaceId, member)).toBe('NUDGE_LIMIT');
    expect(await sendNudge(creator, spaceId, admin)).toBe('applied');

    vi.setSystemTime(startMs + 60_000);
    expect(await sendNudge(creator, spaceId, member)).toBe('applied');
  });

  it('reaches the nudged member as a nudge event', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const socket = await member.openSocket();

    await sendNudge(creator, spaceId, member);

    expect(await socket.waitForEvent(({ event }) => event === 'nudge')).toMatchObject({
      data: { change: { record: { senderId: creator.id, nudgedUserId: member.id } } },
    });
  });
});
