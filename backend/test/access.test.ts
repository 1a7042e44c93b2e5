import { beforeAll, describe, expect, it } from 'vitest';

import { Database } from '../src/db/database.ts';
import { OPERATIONS } from './support/operations/api-description.ts';
import { listCases } from './support/operations/list-cases.ts';
import { setUpOperationFixture } from './support/operations/operation-fixture.ts';
import {
  getField,
  listFieldPaths,
  replaceField,
  sendOperation,
} from './support/operations/operation-request.ts';
import { setUpTestServer } from './support/test-server.ts';

const server = setUpTestServer();
// With one connection, a query on the pool inside a transaction times out, as it would under load.
beforeAll(() => {
  server.app.get(Database).pool.options.max = 1;
});
const getFixture = setUpOperationFixture(server);

it('leaves only sign-in and health open to the signed out', () => {
  const publicNames = OPERATIONS.filter(({ isPublic }) => isPublic).map(({ name }) => name);

  expect(publicNames.sort()).toEqual([
    'authenticate',
    'createSession',
    'getHealth',
    'listIdentityProviders',
    'ping',
    'refreshSession',
    'sendEmailCode',
  ]);
});

describe.each(OPERATIONS)('$name', (operation) => {
  it('succeeds for someone entitled', async () => {
    const fixture = getFixture();
    for (const [index, { request, user }] of listCases(fixture, operation).entries()) {
      if (index > 0) await fixture.snapshot.restoreRows();

      const outcome = await sendOperation(server, operation, request, user);

      expect(outcome, `case ${index}: ${outcome.message}`).toMatchObject({ code: 'OK' });
    }
  });

  if (operation.isPublic) return;

  it('refuses the signed out, outsiders, removed members and members without the right', async () => {
    const fixture = getFixture();
    for (const { request, isSelfService, deniedActors = [] } of listCases(fixture, operation)) {
      const readStatus = async (actorName?: string) =>
        (await sendOperation(server, operation, request, fixture.actors[actorName])).status;

      expect(await readStatus(), 'signed out').toBe(401);
      expect(await readStatus('endedSignIn'), 'ended sign-in').toBe(401);
      for (const actorName of isSelfService ? [] : ['outsider', 'removed', ...deniedActors]) {
        expect(await readStatus(actorName), actorName).toBe(404);
      }
    }
    expect(await fixture.snapshot.listChangedTables()).toEqual([]);
  });
});

it('writes nothing for a read cursor in a group that the member is not in', async () => {
  const { spaceId, ids, actors, snapshot } = getFixture();

  const response = await actors.admin.sendRequest(
    'PUT',
    `/spaces/${spaceId}/chats/${ids.groupId}/read-cursor`,
    { readSequence: 1 },
  );

  expect(response.statusCode).toBe(200);
  expect(await snapshot.listChangedTables()).toEqual([]);
});

const spaceOperations = OPERATIONS.filter(
  ({ method, pathTemplate, isPublic }) =>
    pathTemplate.includes('{spaceId}') || (method === 'SOCKET' && !isPublic),
);

describe("an ID from the caller's other space", () => {
  it.each(spaceOperations)('is refused or ignored by $name', async (operation) => {
    const fixture = getFixture();
    const { ids, otherSpace, snapshot } = fixture;
    for (const { request, user, ignoredIdFields = [] } of listCases(fixture, operation)) {
      const acceptedFields: string[] = [];
      for (const fieldPath of listFieldPaths(request)) {
        const idName = Object.keys(ids).find((name) => ids[name] === getField(request, fieldPath));
        if (!idName) continue;

        const foreignRequest = replaceField(request, fieldPath, otherSpace.ids[idName]);
        const { status, code } = await sendOperation(server, operation, foreignRequest, user);

        expect(status, fieldPath.join('.')).toBeLessThan(500);
        const protectedTexts = code === 'OK' ? [otherSpace.spaceId, otherSpace.ids[idName]] : [''];
        for (const text of protectedTexts)
          expect(await snapshot.listChangedTables(text)).toEqual([]);
        if (code !== 'OK') continue;
        acceptedFields.push(fieldPath.join('.'));
        await snapshot.restoreRows();
      }
      expect(acceptedFields).toEqual(ignoredIdFields);
    }
  });

  it.each([
    ['addAlbumItem', 'albumItemId'],
    ['addRelative', 'sonId'],
    ['createGroup', 'groupId'],
    ['createLedgerEntry', 'entryId'],
    ['createMemo', 'memoId'],
    ['createRecurringBill', 'billId'],
    ['createReport', 'reportId'],
    ['sendMessage', 'groupMessageId'],
    ['uploadMedia', 'uploadId'],
  ])('is not overwritten when %s reuses it', async (name, idName) => {
    const fixture = getFixture();
    const operation = OPERATIONS.find((candidate) => candidate.name === name);
    const [{ request, user }] = listCases(fixture, operation);
    const fieldPath = [request.form ? 'form' : 'body', 'id'];
    const foreignRequest = replaceField(request, fieldPath, fixture.otherSpace.ids[idName]);

    const { code } = await sendOperation(server, operation, foreignRequest, user);

    expect(['OK', 'ALREADY_EXISTS']).toContain(code);
    expect(await fixture.snapshot.listChangedTables(fixture.otherSpace.spaceId)).toEqual([]);
  });
});
