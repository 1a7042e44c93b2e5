import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { linkIdentity } from '../src/accounts/users.repository.ts';
import type { AccountDeletion } from '../src/settings/settings.schemas.ts';
import { addAlbumItem } from './support/album-requests.ts';
import { readBodies, sendMessage } from './support/chat-actions.ts';
import { confirmJoin, createLink, readAccount, readSpace } from './support/invitation-requests.ts';
import { createLedgerFamily } from './support/ledger-client.ts';
import { createJpeg, createVoiceRecording } from './support/media-files.ts';
import { encodeForm, sendUpload, uploadMedia } from './support/media-uploads.ts';
import { MemoClient } from './support/memo-client.ts';
import { listStoredFiles } from './support/stored-files.ts';
import { setUpTestServer, type TestMember } from './support/test-server.ts';
import type { TestUser } from './support/test-user.ts';

const server = setUpTestServer();

function deleteAccount(user: TestUser, choices: Partial<AccountDeletion> = {}) {
  const defaults = { successorIdBySpaceId: {}, deletedSpaceIds: [], erasesSharedContent: false };
  return user.sendRequest('POST', '/account/deletion', { ...defaults, ...choices });
}

async function sendPhoto(user: TestUser, file: Buffer) {
  const { payload, headers } = await encodeForm({ file });
  return user.sendRequest('POST', '/profile-photos', payload, headers);
}

async function setPhoto(user: TestUser): Promise<string> {
  await sendPhoto(user, await createJpeg({ hasLocation: true }));
  return (await readAccount(user)).user.photoId;
}

async function readPerson(reader: TestUser, spaceId: string, { personId }: TestMember) {
  return (await reader.readRecords(spaceId, 'person')).find(({ id }) => id === personId);
}

/** Searches every row of every table, the job queue's included, and lists "<table>: <text>". */
async function scanDatabase(texts: string[]): Promise<string[]> {
  const { rows: tables } = await server.db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const matches: string[] = [];
  for (const { name } of tables) {
    const { rows } = await server.db.execute(
      sql`select stored::text from ${sql.raw(name)} as stored`,
    );
    const content = JSON.stringify(rows);
    matches.push(
      ...texts.filter((text) => content.includes(text)).map((text) => `${name}: ${text}`),
    );
  }
  return matches;
}

describe('account deletion', () => {
  it("leaves none of the user's email, identity, tokens or private content in any table or file", async () => {
    const { spaceId, creator, member } = await createLedgerFamily(server);
    const url = `/spaces/${spaceId}`;
    await linkIdentity(server.db, member.id, { provider: 'apple', subject: 'SECRET subject' });
    const photoId = await setPhoto(member);
    const uploadPhoto = async (color: string) =>
      (await uploadMedia(member, spaceId, await createJpeg({ color }))).id;
    await uploadPhoto('white');
    const memo = await MemoClient.createMemo(member, spaceId, {
      title: 'SECRET memo',
      private: true,
      photoId: await uploadPhoto('red'),
    });
    const responses = [
      await memo.editMemo(member, { notes: 'SECRET notes' }),
      await member.createEntry({
        shared: false,
        note: 'SECRET entry',
        receiptMediaId: await uploadPhoto('green'),
      }),
      await member.createBill({ shared: false, name: 'SECRET bill' }),
      await member.setBudget('2026-12', 987_654_321, false),
      await addAlbumItem(member, spaceId, await uploadPhoto('black'), {
        caption: 'SECRET caption',
      }),
      await member.sendRequest('PUT', `${url}/people/${creator.personId}/custom-term`, {
        term: 'SECRET term',
      }),
      await member.sendRequest('POST', `${url}/reports`, {
        id: randomUUID(),
        targetType: 'problem',
        reason: 'other',
        details: 'SECRET problem',
      }),
    ];
    await sendMessage(member, spaceId, { body: 'SECRET message' });
    await server.jobs.runDueJobs();
    const { email, accountId } = member.row;
    const texts = ['SECRET', '987654321', email, accountId, member.sessionId, photoId];
    expect(responses.map(({ statusCode }) => statusCode)).toEqual(responses.map(() => 200));
    expect(await scanDatabase(texts)).toContain('public.notification: SECRET');

    await deleteAccount(member, { erasesSharedContent: true });

    expect(await listStoredFiles(server, spaceId)).toEqual([]);
    expect(await listStoredFiles(server, 'profile-photos')).not.toContain(photoId);
    expect(await scanDatabase(texts)).toEqual([]);
  });

  it('erases private items from a space that the user had left, and their requests to join', async () => {
    const { spaceId } = await server.createFamily();
    const user = await server.addMember(spaceId, 'member');
    await MemoClient.createMemo(user, spaceId, { title: 'Old diary', private: true });
    await user.sendRequest('DELETE', `/spaces/${spaceId}/membership`);
    const other = await server.createFamily();
    await confirmJoin(user, { token: (await createLink(other.member, other.spaceId)).token });
    expect(await other.creator.readRecords(other.spaceId, 'invitation')).toHaveLength(1);

    await deleteAccount(user);

    expect(await scanDatabase(['Old diary'])).toEqual([]);
    expect(await other.creator.readRecords(other.spaceId, 'invitation')).toEqual([]);
  });

  it("keeps shared amounts and, by choice, messages, under a node that is no longer the user's", async () => {
    const { spaceId, creator, member } = await createLedgerFamily(server);
    await member.createEntry({
      splits: [creator, member].map(({ personId }) => ({
        personId,
        amountMinor: 1000,
        shareCount: 1,
      })),
    });
    await sendMessage(member, spaceId, { body: 'Goodbye' });
    const entries = await creator.listEntries();

    await deleteAccount(member);

    expect(entries).toHaveLength(1);
    expect(await creator.listEntries()).toEqual(entries);
    expect(await readBodies(creator, spaceId)).toEqual(['Goodbye']);
    expect(await readPerson(creator, spaceId, member)).toMatchObject({
      name: 'Anna',
      userId: null,
    });
  });

  it("takes the user off other people's block lists", async () => {
    const { spaceId, creator, member } = await server.createFamily();
    await creator.sendRequest('PUT', `/spaces/${spaceId}/blocks/${member.id}`);
    expect(await creator.readRecords(spaceId, 'block')).toHaveLength(1);

    await deleteAccount(member);

    expect(await creator.readRecords(spaceId, 'block')).toEqual([]);
  });

  it('ends every sign-in and closes its socket', async () => {
    const user = await server.createUser();
    const otherDevice = await server.signInDevice(user.row);
    const socket = await otherDevice.openSocket();

    await deleteAccount(user);

    await socket.closeCode;
    expect((await otherDevice.sendRequest('GET', '/account')).statusCode).toBe(401);
  });

  it("deletes a sole member's space with its files", async () => {
    const { spaceId, creator } = await server.createSpace();
    await addAlbumItem(creator, spaceId, (await uploadMedia(creator, spaceId)).id);
    await MemoClient.createMemo(creator, spaceId);
    const preview = await creator.sendRequest('GET', '/account/deletion');
    expect(preview.json()).toMatchObject({
      departures: [{ outcome: 'delete' }],
      hasSharedContent: false,
    });

    await deleteAccount(creator, { deletedSpaceIds: [spaceId] });

    expect(await listStoredFiles(server, spaceId)).toEqual([]);
    expect(await scanDatabase([spaceId, creator.id])).toEqual([]);
  });

  it('hands a space to the chosen successor', async () => {
    const { spaceId, creator, member } = await server.createFamily();

    await deleteAccount(creator, { successorIdBySpaceId: { [spaceId]: member.id } });

    expect((await readSpace(member, spaceId)).creatorId).toBe(member.id);
  });

  it('refuses to delete a space that the user did not confirm', async () => {
    const { creator } = await server.createSpace();

    expect((await deleteAccount(creator)).json().code).toBe('SPACES_CHANGED');
  });

  it('refuses a successor who is not an active member, and changes nothing', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    await member.sendRequest('DELETE', `/spaces/${spaceId}/membership`);

    const response = await deleteAccount(creator, {
      successorIdBySpaceId: { [spaceId]: member.id },
      deletedSpaceIds: [spaceId],
    });

    expect(response.json().code).toBe('SPACES_CHANGED');
    expect((await readSpace(creator, spaceId)).creatorId).toBe(creator.id);
  });
});

describe('profile photo', () => {
  it('reaches relatives as a square without metadata, and nobody else', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const outsider = (await server.createSpace()).creator;

    const photoId = await setPhoto(member);

    const response = await creator.sendRequest('GET', `/profile-photos/${photoId}`);
    const { width, height, exif } = await sharp(response.rawPayload).metadata();
    expect([width, height, exif]).toEqual([384, 384, undefined]);
    expect((await readPerson(creator, spaceId, member))?.photoId).toBe(photoId);
    expect((await outsider.sendRequest('GET', `/profile-photos/${photoId}`)).statusCode).toBe(404);
  });

  it('follows the user into a space and out of it', async () => {
    const { spaceId, creator } = await server.createFamily();
    const user = await server.createUser();
    const photoId = await setPhoto(user);
    const readStatus = async () =>
      (await creator.sendRequest('GET', `/profile-photos/${photoId}`)).statusCode;

    await confirmJoin(user, { token: (await createLink(creator, spaceId)).token });
    expect(await readStatus()).toBe(200);

    await user.sendRequest('DELETE', `/spaces/${spaceId}/membership`);
    expect(await readStatus()).toBe(404);
  });

  it('deletes the file when the photo is removed', async () => {
    const user = await server.createUser();
    const photoId = await setPhoto(user);
    expect(await listStoredFiles(server, 'profile-photos')).toContain(photoId);

    await user.sendRequest('DELETE', '/profile-photos');

    expect(await listStoredFiles(server, 'profile-photos')).not.toContain(photoId);
  });

  it('refuses a file that is not a photo', async () => {
    const response = await sendPhoto(await server.createUser(), createVoiceRecording());

    expect(response.json().code).toBe('MEDIA_UNSUPPORTED');
  });
});

describe('plans', () => {
  it('has no route for a plan, a purchase or a test login', () => {
    const routes = server.app.getHttpAdapter().getInstance().printRoutes({ commonPrefix: false });

    expect(routes).toContain('/account');
    expect(routes).not.toMatch(/\bdev\b|plan|purchase|billing|login/i);
  });

  it('ignores a plan in the body of a new or edited space', async () => {
    const user = await server.createUser();
    const id = randomUUID();

    await user.sendRequest('POST', '/spaces', { id, name: 'Created', plan: 'ext50' });
    await user.sendRequest('PATCH', `/spaces/${id}`, { name: 'Edited', plan: 'ext50' });

    expect(await readSpace(user, id)).toMatchObject({ name: 'Edited', plan: 'free' });
  });

  it('refuses only joins and uploads in a lapsed space that is over its limits', async () => {
    const { spaceId, creator, member } = await createLedgerFamily(server);
    const media = await uploadMedia(creator, spaceId);
    await addAlbumItem(creator, spaceId, media.id);
    const { token } = await createLink(creator, spaceId);
    const lapse = { planExpiresAt: new Date(Date.now() - 1), storageUsedBytes: 3_000_000_000 };
    await server.applyWrite(spaceId, (write) => write.updateSpace(lapse));

    expect((await confirmJoin(await server.createUser(), { token })).code).toBe('PLAN_FULL');
    expect((await sendUpload(member, spaceId, await createJpeg())).json().code).toBe(
      'STORAGE_FULL',
    );
    await MemoClient.createMemo(member, spaceId);
    await sendMessage(member, spaceId, { body: 'Still here' });
    const responses = [
      await member.createEntry(),
      await member.sendRequest('GET', `/media/${media.id}`),
      await member.sendRequest('GET', '/account/export?scope=shared'),
    ];
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    expect(await readBodies(creator, spaceId)).toEqual(['Still here']);
  });
});
