import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { auditEntries } from '../src/db/schema/spaces.ts';
import { DAY_MS } from '../src/domain/local-date.ts';
import { PLAN_LIMITS } from '../src/domain/plans.ts';
import { MembershipHooks } from '../src/spaces/membership-hooks.ts';
import { addAlbumItem, sendAlbumRequest } from './support/album-requests.ts';
import { createJpeg, createVideo, createVoiceRecording } from './support/media-files.ts';
import { readStorageUsed, uploadMedia } from './support/media-uploads.ts';
import { setUpTestServer } from './support/test-server.ts';
import type { TestUser } from './support/test-user.ts';

const STORAGE_LIMIT = PLAN_LIMITS.household.storageLimitBytes;
const server = setUpTestServer();

/** Creates a family whose ordinary member has added one video. */
async function createAlbum() {
  const family = await server.createFamily();
  const media = await uploadMedia(family.member, family.spaceId, createVideo());
  const itemId: string = (await addAlbumItem(family.member, family.spaceId, media.id)).json().id;
  const deleteItem = (user: TestUser) => sendAlbumRequest(user, family.spaceId, 'delete', itemId);
  const restoreItem = (user: TestUser) => sendAlbumRequest(user, family.spaceId, 'restore', itemId);
  const editItem = (user: TestUser, changes: object) =>
    user.sendRequest('PATCH', `/spaces/${family.spaceId}/album/items/${itemId}`, {
      changes,
      baseVersion: 0,
      editedAt: new Date().toISOString(),
    });
  return { ...family, media, itemId, deleteItem, restoreItem, editItem };
}

function setStorageUsed(spaceId: string, storageUsedBytes: number) {
  return server.applyWrite(spaceId, (write) => write.updateSpace({ storageUsedBytes }));
}

describe('adding', () => {
  it('shows the file to every member, with its adder and its capture time as recorded', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const media = await uploadMedia(
      member,
      spaceId,
      await createJpeg({ dateTimeOriginal: '2027:02:05 22:40:00' }),
    );

    await addAlbumItem(member, spaceId, media.id, { fallbackTakenLocal: '2027-03-01T09:00:00' });

    expect(await creator.readRecords(spaceId, 'albumItem')).toMatchObject([
      { adderId: member.id, media, takenLocal: '2027-02-05T22:40:00' },
    ]);
    expect((await creator.sendRequest('GET', `/media/${media.id}`)).statusCode).toBe(200);
  });

  it('keeps one item and one charge when the same file is added again', async () => {
    const { spaceId, creator, media, itemId } = await createAlbum();
    const copy = await uploadMedia(creator, spaceId, createVideo());

    const response = await addAlbumItem(creator, spaceId, copy.id);

    expect(response.json().id).toBe(itemId);
    expect(await creator.readRecords(spaceId, 'albumItem')).toHaveLength(1);
    expect(await readStorageUsed(creator, spaceId)).toBe(media.byteCount);
  });

  it("answers MEDIA_MISSING for an unknown file, another member's upload and another space's", async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const otherSpaceId = randomUUID();
    await creator.sendRequest('POST', '/spaces', { id: otherSpaceId, name: 'Other' });
    const mediaIds = [
      randomUUID(),
      (await uploadMedia(member, spaceId)).id,
      (await uploadMedia(creator, otherSpaceId)).id,
    ];

    const responses = await Promise.all(mediaIds.map((id) => addAlbumItem(creator, spaceId, id)));

    expect(responses.map((response) => response.json().code)).toEqual(
      Array(3).fill('MEDIA_MISSING'),
    );
  });

  it('refuses a voice recording', async () => {
    const { spaceId, creator } = await server.createSpace();
    const media = await uploadMedia(creator, spaceId, createVoiceRecording());

    expect((await addAlbumItem(creator, spaceId, media.id)).json().code).toBe('MEDIA_UNSUPPORTED');
  });
});

describe('editing', () => {
  it('sets the date and clears the caption', async () => {
    const { spaceId, member, editItem } = await createAlbum();
    await editItem(member, { caption: '奶奶在家包饺子' });

    await editItem(member, { caption: ' ', takenLocal: '1968-05-01T12:00:00' });

    expect(await member.readRecords(spaceId, 'albumItem')).toMatchObject([
      { caption: null, takenLocal: '1968-05-01T12:00:00' },
    ]);
  });

  it.each(['2027-02-30T12:00:00', '2027-02-01T12:00:00Z', '0001-01-01T00:00:00'])(
    'refuses takenLocal %s',
    async (takenLocal) => {
      const { member, editItem } = await createAlbum();

      expect((await editItem(member, { takenLocal })).json().code).toBe('INVALID_INPUT');
    },
  );

  it('does not revive a deleted item', async () => {
    const { member, admin, deleteItem, editItem } = await createAlbum();
    await deleteItem(admin);

    expect((await editItem(member, { caption: 'Late' })).json().code).toBe('RECORD_DELETED');
  });
});

describe('deleting', () => {
  it('is refused, like editing, to a member who is neither the adder nor an admin', async () => {
    const { spaceId, deleteItem, editItem } = await createAlbum();
    const otherMember = await server.addMember(spaceId, 'member');

    expect((await deleteItem(otherMember)).statusCode).toBe(404);
    expect((await editItem(otherMember, { caption: 'Mine' })).statusCode).toBe(404);
  });

  it('frees the storage at once and hides the item and its file from others', async () => {
    const { spaceId, creator, member, media, deleteItem } = await createAlbum();

    await deleteItem(member);

    expect(await readStorageUsed(creator, spaceId)).toBe(0);
    expect(await creator.readRecords(spaceId, 'albumItem')).toEqual([]);
    expect((await creator.sendRequest('GET', `/media/${media.id}`)).statusCode).toBe(404);
  });

  it("logs an admin's removal, which the adder cannot undo", async () => {
    const { spaceId, admin, member, deleteItem, restoreItem } = await createAlbum();

    await deleteItem(admin);

    expect(
      await server.db.select().from(auditEntries).where(eq(auditEntries.spaceId, spaceId)),
    ).toMatchObject([{ action: 'albumItemRemoved', actorId: admin.id, targetId: member.id }]);
    expect((await restoreItem(member)).statusCode).toBe(404);
  });

  it("erases a member's items with their shared content", async () => {
    const { spaceId, creator, member } = await createAlbum();

    await server.applyWrite(spaceId, (write) =>
      server.app.get(MembershipHooks).runHooks('eraseSharedContent', write, member.id),
    );

    expect(await creator.readRecords(spaceId, 'albumItem')).toEqual([]);
    expect(await readStorageUsed(creator, spaceId)).toBe(0);
  });
});

describe('Recently deleted', () => {
  it('restores an item for everyone and counts it again', async () => {
    const { spaceId, creator, member, media, deleteItem, restoreItem } = await createAlbum();
    await deleteItem(member);

    await restoreItem(member);

    expect(await creator.readRecords(spaceId, 'albumItem')).toMatchObject([{ deletedAt: null }]);
    expect(await readStorageUsed(creator, spaceId)).toBe(media.byteCount);
  });

  it('refuses to restore without room', async () => {
    const { spaceId, member, deleteItem, restoreItem } = await createAlbum();
    await deleteItem(member);
    await setStorageUsed(spaceId, STORAGE_LIMIT - 1);

    expect((await restoreItem(member)).json().code).toBe('STORAGE_FULL');
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('after %i days holds %i items', async (dayCount, itemCount) => {
    const { spaceId, member, deleteItem } = await createAlbum();
    await deleteItem(member);

    vi.setSystemTime(Date.now() + dayCount * DAY_MS);
    await server.jobs.runCronJob('purge_deleted_album_items');

    const device = await server.signInDevice(member.row);
    expect(await device.readRecords(spaceId, 'albumItem')).toHaveLength(itemCount);
  });

  it('gives up its oldest item when an upload needs the room', async () => {
    const { spaceId, member, deleteItem } = await createAlbum();
    const newerMedia = await uploadMedia(member, spaceId, createVideo({ durationMs: 3000 }));
    const newerItemId = (await addAlbumItem(member, spaceId, newerMedia.id)).json().id;
    await deleteItem(member);
    vi.setSystemTime(Date.now() + 1000);
    await sendAlbumRequest(member, spaceId, 'delete', newerItemId);
    const upload = createVoiceRecording();
    await setStorageUsed(spaceId, STORAGE_LIMIT - newerMedia.byteCount - upload.length);

    await uploadMedia(member, spaceId, upload);

    expect(await member.readRecords(spaceId, 'albumItem')).toMatchObject([{ id: newerItemId }]);
  });
});

it('lists the largest files that each member may delete', async () => {
  const { spaceId, admin, member, media, itemId } = await createAlbum();
  const largerMedia = await uploadMedia(admin, spaceId, createVideo({ durationMs: 30_000 }));
  await addAlbumItem(admin, spaceId, largerMedia.id);
  const listFiles = async (user: TestUser) =>
    (await user.sendRequest('GET', `/spaces/${spaceId}/album/large-files`)).json().files;

  expect(await listFiles(admin)).toMatchObject([{ media: largerMedia }, { media }]);
  expect(await listFiles(member)).toEqual([{ media, albumItemId: itemId, messageId: null }]);
});
