import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { spaces } from '../src/db/schema/spaces.ts';
import { saveMembership } from '../src/spaces/memberships.repository.ts';
import { SpaceWriter } from '../src/sync/space-writer.ts';
import { setUpTestServer } from './support/test-server.ts';
import { TestSocket } from './support/test-socket.ts';

const server = setUpTestServer();

function createRelation() {
  return {
    id: randomUUID(),
    type: 'spouse',
    fromPersonId: randomUUID(),
    toPersonId: randomUUID(),
    isFormer: false,
  };
}

async function publishRelations(spaceId, count, options = {}) {
  const relations = Array.from({ length: count }, createRelation);
  await server.applyWrite(spaceId, async (write) => {
    for (const relation of relations) write.publishRecord('relation', relation, options);
  });
  return relations;
}

async function readRelationChanges(user, spaceId) {
  return (await user.readChanges(spaceId)).filter((change) => change.type === 'relation');
}

async function readCursor(user, spaceId) {
  return (await user.sendRequest('GET', `/spaces/${spaceId}/changes`)).json().cursor;
}

describe('change feed', () => {
  it('answers 404 to a non-member', async () => {
    const { spaceId } = await server.createSpace();
    const outsider = await server.createUser();

    const response = await outsider.sendRequest('GET', `/spaces/${spaceId}/changes`);

    expect(response.statusCode).toBe(404);
  });

  it('returns only the changes after the cursor', async () => {
    const { spaceId, creator } = await server.createSpace();
    const cursor = await readCursor(creator, spaceId);
    const [relation] = await publishRelations(spaceId, 1);

    const response = await creator.sendRequest(
      'GET',
      `/spaces/${spaceId}/changes?cursor=${cursor}`,
    );

    expect(response.json().changes).toMatchObject([
      { type: 'relation', id: relation.id, record: relation },
    ]);
  });

  it('pages through more changes than one page holds', async () => {
    const { spaceId, creator } = await server.createSpace();
    const relations = await publishRelations(spaceId, 2100);

    expect(await creator.readRecords(spaceId, 'relation')).toEqual(relations);
  });

  it('sends nothing about a record to someone who was never in its audience', async () => {
    const { spaceId, admin, member } = await server.createFamily();
    const [relation] = await publishRelations(spaceId, 1, { audience: [member.id] });

    await server.applyWrite(spaceId, async (write) => write.deleteRecord('relation', relation.id));

    expect(await readRelationChanges(admin, spaceId)).toEqual([]);
    expect(await readRelationChanges(member, spaceId)).toMatchObject([{ record: null }]);
  });

  it('sends tombstones of the dependents to those who lose access', async () => {
    const { spaceId, admin, member } = await server.createFamily();
    await publishRelations(spaceId, 2, { parentId: 'parent' });

    await server.applyWrite(spaceId, (write) => write.setDependentAudience('parent', [member.id]));

    expect(await readRelationChanges(admin, spaceId)).toMatchObject([
      { record: null },
      { record: null },
    ]);
    expect(await member.readRecords(spaceId, 'relation')).toHaveLength(2);
  });

  it('removes one reader from the dependents', async () => {
    const { spaceId, admin, member } = await server.createFamily();
    await publishRelations(spaceId, 1, { parentId: 'parent', audience: [admin.id, member.id] });

    await server.applyWrite(spaceId, (write) => write.removeDependentReader('parent', admin.id));

    expect(await readRelationChanges(admin, spaceId)).toMatchObject([{ record: null }]);
    expect(await member.readRecords(spaceId, 'relation')).toHaveLength(1);
  });

  it('refuses a cursor from before a restore', async () => {
    const { spaceId, creator } = await server.createSpace();
    const cursor = await readCursor(creator, spaceId);
    await server.db.update(spaces).set({ epoch: randomUUID() }).where(eq(spaces.id, spaceId));

    const response = await creator.sendRequest(
      'GET',
      `/spaces/${spaceId}/changes?cursor=${cursor}`,
    );

    expect(response.json().code).toBe('CURSOR_RESET');
  });
});

describe('snapshot', () => {
  it('returns every visible record once across its pages', async () => {
    const { spaceId, creator } = await server.createSpace();
    await publishRelations(spaceId, 1500);
    await publishRelations(spaceId, 1, { audience: [randomUUID()] });

    const firstPage = (await creator.sendRequest('GET', `/spaces/${spaceId}/snapshot`)).json();
    const query = new URLSearchParams(firstPage.next);
    const lastPage = (
      await creator.sendRequest('GET', `/spaces/${spaceId}/snapshot?${query}`)
    ).json();

    const changes = [...firstPage.changes, ...lastPage.changes];
    expect(changes.filter((change) => change.type === 'relation')).toHaveLength(1500);
    expect(lastPage.next).toBeNull();
  });
});

describe('lost records', () => {
  it('lists a record that the server never had, and not one that it deleted', async () => {
    const { spaceId, creator } = await server.createSpace();
    const [relation] = await publishRelations(spaceId, 1);
    await server.applyWrite(spaceId, async (write) => write.deleteRecord('relation', relation.id));
    const lostKey = { type: 'relation', id: randomUUID() };

    const response = await creator.sendRequest('POST', `/spaces/${spaceId}/lost-records`, {
      keys: [{ type: 'relation', id: relation.id }, lostKey],
    });

    expect(response.json().keys).toEqual([lostKey]);
  });
});

describe('SpaceWriter', () => {
  it('applies simultaneous writes with one idempotency key once', async () => {
    const { spaceId, creator } = await server.createSpace();
    const context = {
      spaceId,
      userId: creator.id,
      sessionId: creator.sessionId,
      idempotencyKey: 'key',
    };
    const applyChanges = vi.fn(async (write) => {
      write.publishRecord('relation', createRelation());
      return 'record';
    });

    const results = await Promise.all(
      [1, 2, 3].map(() => server.app.get(SpaceWriter).applyWrite(context, applyChanges)),
    );

    expect(applyChanges).toHaveBeenCalledOnce();
    expect(results).toEqual([results[0], results[0], results[0]]);
  });

  it('publishes nothing from a write that fails', async () => {
    const { spaceId, creator } = await server.createSpace();

    const failedWrite = server.applyWrite(spaceId, async (write) => {
      write.publishRecord('relation', createRelation());
      await write.flushChanges();
      throw new Error('Simulated failure');
    });

    await expect(failedWrite).rejects.toThrow('Simulated failure');
    expect(await readRelationChanges(creator, spaceId)).toEqual([]);
  });
});

describe('socket', () => {
  const carriesRecord = (id) => (event) => event.data?.change?.id === id;

  it('links each event to the previous one that this user could see', async () => {
    const { spaceId, admin, member } = await server.createFamily();
    const socket = await member.openSocket();

    const [first] = await publishRelations(spaceId, 1);
    await publishRelations(spaceId, 1, { audience: [admin.id] });
    const [second] = await publishRelations(spaceId, 1);

    const firstEvent = await socket.waitForEvent(carriesRecord(first.id));
    const secondEvent = await socket.waitForEvent(carriesRecord(second.id));
    expect(secondEvent.data.previousVersion).toBe(firstEvent.data.change.version);
  });

  it('asks for a pull when too much changed at once', async () => {
    const { spaceId, creator } = await server.createSpace();
    const socket = await creator.openSocket();

    await publishRelations(spaceId, 300);

    expect(await socket.waitForEvent(({ event }) => event === 'space.stale')).toMatchObject({
      data: { spaceId },
    });
  });

  it('sends a removed member no later change', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const [creatorSocket, memberSocket] = [await creator.openSocket(), await member.openSocket()];
    const membership = {
      userId: member.id,
      personId: member.personId,
      role: 'member',
      joinedAt: new Date(),
    };
    await server.applyWrite(spaceId, (write) =>
      saveMembership(write, { ...membership, status: 'removed' }),
    );

    const [relation] = await publishRelations(spaceId, 1);

    await creatorSocket.waitForEvent(carriesRecord(relation.id));
    memberSocket.sendCommand('ping', null);
    await memberSocket.waitForEvent(({ event }) => event === 'pong');
    expect(memberSocket.events.filter(carriesRecord(relation.id))).toEqual([]);
  });

  it('refuses an invalid access token', async () => {
    const socket = await TestSocket.openSocket(await server.app.getUrl(), 'invalid');

    expect(socket.events).toMatchObject([
      { event: 'command.refused', data: { error: { code: 'UNAUTHENTICATED' } } },
    ]);
  });

  it('closes on sign-out', async () => {
    const user = await server.createUser();
    const socket = await user.openSocket();

    await user.sendRequest('DELETE', '/auth/session');

    expect(await socket.closeCode).toBe(4401);
  });
});
