import { describe, expect, it, vi } from 'vitest';

import { insertSystemAuditEntry } from '../src/audit/audit.repository.ts';
import { DAY_MS } from '../src/domain/local-date.ts';
import { MembershipHooks } from '../src/spaces/membership-hooks.ts';
import {
  confirmJoin,
  createLink,
  previewJoin,
  readAccount,
  readLog,
  readSpace,
} from './support/invitation-requests.ts';
import { uploadMedia } from './support/media-uploads.ts';
import { setUpTestServer } from './support/test-server.ts';
import type { TestUser } from './support/test-user.ts';

const server = setUpTestServer();

function setRole(actor: TestUser, spaceId: string, target: TestUser, role: string) {
  return actor.sendRequest('PUT', `/spaces/${spaceId}/members/${target.id}/role`, { role });
}

function removeMember(actor: TestUser, spaceId: string, target: TestUser) {
  return actor.sendRequest('DELETE', `/spaces/${spaceId}/members/${target.id}`);
}

async function readRoles(reader: TestUser, spaceId: string) {
  const members = await reader.readRecords(spaceId, 'member');
  return Object.fromEntries(members.map(({ id, role }) => [id, role]));
}

async function setCoverPhoto(admin: TestUser, spaceId: string): Promise<string> {
  const { id: photoId } = await uploadMedia(admin, spaceId);
  await admin.sendRequest('PATCH', `/spaces/${spaceId}`, { cover: { photoId } });
  return photoId;
}

describe('roles', () => {
  it('refuses every management action to an ordinary member', async () => {
    const { spaceId, admin, member } = await server.createFamily();

    const responses = [
      await setRole(member, spaceId, member, 'admin'),
      await removeMember(member, spaceId, admin),
      await member.sendRequest('PATCH', `/spaces/${spaceId}`, { name: 'Mine' }),
      await member.sendRequest('POST', `/spaces/${spaceId}/invite-code`),
      await member.sendRequest('GET', `/spaces/${spaceId}/management-log`),
    ];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404, 404, 404]);
  });

  it('lets an admin appoint and demote, and logs each real change', async () => {
    const { spaceId, admin, member } = await server.createFamily();

    await setRole(admin, spaceId, member, 'admin');
    await setRole(admin, spaceId, member, 'admin');
    expect((await readRoles(admin, spaceId))[member.id]).toBe('admin');
    await setRole(admin, spaceId, member, 'member');

    expect((await readLog(admin, spaceId)).entries).toMatchObject([
      { action: 'adminDemoted', actorId: admin.id, targetId: member.id },
      { action: 'adminAppointed' },
    ]);
  });

  it('never demotes or removes the creator, nor lets them leave', async () => {
    const { spaceId, creator, admin } = await server.createFamily();

    const responses = [
      await setRole(admin, spaceId, creator, 'member'),
      await removeMember(admin, spaceId, creator),
      await creator.sendRequest('DELETE', `/spaces/${spaceId}/membership`),
    ];

    expect(responses.map((response) => response.json().code)).toEqual(
      Array(3).fill('CREATOR_PROTECTED'),
    );
  });

  it('lets only the creator transfer the role, and makes them an admin', async () => {
    const { spaceId, creator, admin, member } = await server.createFamily();

    expect((await setRole(admin, spaceId, admin, 'creator')).statusCode).toBe(404);
    await setRole(creator, spaceId, member, 'creator');

    expect(await readRoles(member, spaceId)).toEqual({
      [creator.id]: 'admin',
      [admin.id]: 'admin',
      [member.id]: 'creator',
    });
    expect((await readSpace(member, spaceId)).creatorId).toBe(member.id);
  });
});

describe('ending a membership', () => {
  it('ends API and media access at once', async () => {
    const { spaceId, admin, member } = await server.createFamily();
    const photoId = await setCoverPhoto(admin, spaceId);
    expect((await member.sendRequest('GET', `/media/${photoId}`)).statusCode).toBe(200);

    await removeMember(admin, spaceId, member);

    expect((await member.sendRequest('GET', `/spaces/${spaceId}/changes`)).statusCode).toBe(404);
    expect((await member.sendRequest('GET', `/media/${photoId}`)).statusCode).toBe(404);
    expect((await readAccount(member)).spaces).toEqual([]);
  });

  it('signals the socket and sends it no later change', async () => {
    const { spaceId, admin, member } = await server.createFamily();
    const [adminSocket, memberSocket] = [await admin.openSocket(), await member.openSocket()];

    await removeMember(admin, spaceId, member);
    await admin.sendRequest('PATCH', `/spaces/${spaceId}`, { name: 'Renamed' });
    await adminSocket.waitForEvent((event) => JSON.stringify(event).includes('Renamed'));
    memberSocket.sendCommand('ping', null);
    await memberSocket.waitForEvent(({ event }) => event === 'pong');

    const eventNames = memberSocket.events.map(({ event }) => event);
    expect(eventNames).toEqual(['ready', 'account.changed', 'pong']);
  });

  it('erases private data after 30 days, except for a member who rejoined', async () => {
    const { spaceId, creator, admin, member } = await server.createFamily();
    const erasedUserIds: string[] = [];
    server.app.get(MembershipHooks).registerHook('erasePrivateData', async (write, userId) => {
      if (write.space.id === spaceId) erasedUserIds.push(userId);
    });
    await member.sendRequest('DELETE', `/spaces/${spaceId}/membership`);
    await removeMember(creator, spaceId, admin);
    await confirmJoin(admin, { token: (await createLink(creator, spaceId)).token });

    vi.setSystemTime(Date.now() + 29 * DAY_MS);
    await server.jobs.runDueJobs();
    expect(erasedUserIds).toEqual([]);
    vi.setSystemTime(Date.now() + DAY_MS + 1000);
    await server.jobs.runDueJobs();

    expect(erasedUserIds).toEqual([member.id]);
  });

  it('returns a rejoining admin to their node, as an ordinary member', async () => {
    const { spaceId, creator, admin } = await server.createFamily();
    await removeMember(creator, spaceId, admin);

    await confirmJoin(admin, { token: (await createLink(creator, spaceId)).token });

    expect((await creator.readRecords(spaceId, 'member')).at(-1)).toMatchObject({
      id: admin.id,
      personId: admin.personId,
      role: 'member',
      status: 'active',
    });
  });

  it('deletes a space only for its sole member', async () => {
    const family = await server.createFamily();
    const { spaceId, creator } = await server.createSpace();

    const refusal = await family.creator.sendRequest('DELETE', `/spaces/${family.spaceId}`);
    await creator.sendRequest('DELETE', `/spaces/${spaceId}`);

    expect(refusal.json().code).toBe('SPACE_HAS_MEMBERS');
    expect((await readAccount(creator)).spaces).toEqual([]);
  });
});

describe('space settings', () => {
  it('changes and logs the name and currency', async () => {
    const { spaceId, admin, member } = await server.createFamily();

    await admin.sendRequest('PATCH', `/spaces/${spaceId}`, { name: ' 林家 ', currency: 'CNY' });

    expect(await readSpace(member, spaceId)).toMatchObject({ name: '林家', currency: 'CNY' });
    const { entries } = await readLog(admin, spaceId);
    expect(entries).toContainEqual(
      expect.objectContaining({ action: 'spaceRenamed', details: { name: '林家' } }),
    );
    expect(entries).toContainEqual(expect.objectContaining({ action: 'currencyChanged' }));
  });

  it('shows the cover photo to an invitee without opening the media routes', async () => {
    const { spaceId, admin } = await server.createFamily();
    const photoId = await setCoverPhoto(admin, spaceId);
    const invitee = await server.createUser();

    const preview = await previewJoin(invitee, { token: (await createLink(admin, spaceId)).token });

    expect(preview.coverImageUri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
    expect((await invitee.sendRequest('GET', `/media/${photoId}`)).statusCode).toBe(404);
  });

  it('frees the photo when a drawn cover replaces it', async () => {
    const { spaceId, admin } = await server.createFamily();
    await setCoverPhoto(admin, spaceId);

    await admin.sendRequest('PATCH', `/spaces/${spaceId}`, { cover: { preset: 3 } });

    expect(await readSpace(admin, spaceId)).toMatchObject({
      coverPreset: 3,
      coverPhoto: null,
      storageUsedBytes: 0,
    });
  });
});

describe('management log', () => {
  it('pages through entries that share one instant', async () => {
    const { spaceId, creator } = await server.createSpace();
    await server.applyWrite(spaceId, async (write) => {
      for (let index = 0; index < 60; index += 1) {
        await insertSystemAuditEntry(write, {
          action: 'monthClosed',
          targetId: '2027-01',
          createdAt: write.now,
        });
      }
    });

    const firstPage = await readLog(creator, spaceId);
    const lastPage = await readLog(creator, spaceId, `?beforeId=${firstPage.nextBeforeId}`);

    expect(new Set([...firstPage.entries, ...lastPage.entries].map(({ id }) => id)).size).toBe(60);
    expect(lastPage).toMatchObject({ entries: { length: 10 }, nextBeforeId: null });
  });

  it('purges entries after 365 days', async () => {
    const { spaceId, creator } = await server.createSpace();
    await server.applyWrite(spaceId, async (write) => {
      for (const dayCount of [364, 366]) {
        const createdAt = new Date(Date.now() - dayCount * DAY_MS);
        await insertSystemAuditEntry(write, {
          action: 'spaceRenamed',
          details: { name: `${dayCount}` },
          createdAt,
        });
      }
    });

    await server.jobs.runCronJob('purge_management_log');

    expect((await readLog(creator, spaceId)).entries).toMatchObject([{ details: { name: '364' } }]);
  });
});
