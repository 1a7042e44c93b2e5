import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server.ts';

const server = setUpTestServer();

describe('POST /spaces', () => {
  it('creates a space on the free plan', async () => {
    const user = await server.createUser();

    const response = await user.sendRequest('POST', '/spaces', {
      id: randomUUID(),
      name: ' 林家 ',
    });

    expect(response.json()).toMatchObject({ name: '林家', plan: 'free', creatorId: user.id });
  });

  it('gives the creator a membership and a tree node', async () => {
    const { spaceId, creator } = await server.createSpace();

    expect(await creator.readRecords(spaceId, 'member')).toMatchObject([
      { id: creator.id, role: 'creator' },
    ]);
    expect(await creator.readRecords(spaceId, 'person')).toMatchObject([
      { userId: creator.id, name: 'Mei' },
    ]);
  });

  it('answers a retry with the existing space', async () => {
    const { spaceId, creator } = await server.createSpace();

    const response = await creator.sendRequest('POST', '/spaces', { id: spaceId, name: 'Retry' });

    expect(response.json().name).toBe('The Lin family');
    expect(await creator.readRecords(spaceId, 'person')).toHaveLength(1);
  });

  it("refuses the ID of another user's space", async () => {
    const { spaceId } = await server.createSpace();
    const outsider = await server.createUser();

    const response = await outsider.sendRequest('POST', '/spaces', { id: spaceId, name: 'Mine' });

    expect(response.json().code).toBe('ALREADY_EXISTS');
  });

  it.each(['', '   ', 'x'.repeat(51), 'a\u0000b', '\ud800'])(
    'refuses the name %j',
    async (name) => {
      const user = await server.createUser();

      const response = await user.sendRequest('POST', '/spaces', { id: randomUUID(), name });

      expect(response.json()).toMatchObject({
        code: 'INVALID_INPUT',
        message: expect.stringContaining('name'),
      });
    },
  );
});

describe('/account', () => {
  it("lists the user's spaces", async () => {
    const { spaceId, member } = await server.createFamily();

    const response = await member.sendRequest('GET', '/account');

    expect(response.json().spaces).toMatchObject([{ id: spaceId }]);
  });

  it('shows a new name and time zone to relatives', async () => {
    const { spaceId, creator, member } = await server.createFamily();

    await member.sendRequest('PATCH', '/account', { displayName: 'Annie', timeZone: 'Asia/Tokyo' });

    expect((await creator.readRecords(spaceId, 'person')).at(-1).name).toBe('Annie');
    expect((await creator.readRecords(spaceId, 'member')).at(-1).timeZone).toBe('Asia/Tokyo');
  });

  it("keeps a member's email address and birth year from relatives", async () => {
    const { spaceId, creator, member } = await server.createFamily();

    const feed = JSON.stringify(await creator.readChanges(spaceId));

    expect(feed).not.toContain(member.row.email);
    expect(feed).not.toContain('birthYear');
  });
});
