import { expect, it } from 'vitest';

import { iterateRecordPages, listSelections } from '../src/settings/export/export.repository.ts';
import { buildNewMemo } from './support/operations/request-bodies.ts';
import { setUpTestServer } from './support/test-server.ts';

const server = setUpTestServer();

it("stops a running export's records when its user is removed from the space", async () => {
  const { spaceId, creator, member } = await server.createFamily();
  await creator.sendRequest('POST', `/spaces/${spaceId}/memos`, buildNewMemo());
  const [selection] = await listSelections(server.db, member.id, 'shared');
  const readFirstPage = async () =>
    (await iterateRecordPages(server.db, selection, 'memo').next()).value;
  expect(await readFirstPage()).toHaveLength(1);

  await creator.sendRequest('DELETE', `/spaces/${spaceId}/members/${member.id}`);

  expect(await readFirstPage()).toBeUndefined();
});
