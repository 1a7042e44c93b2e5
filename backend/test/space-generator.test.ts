import { randomUUID } from 'node:crypto';

import { ModuleRef } from '@nestjs/core';
import { beforeAll, expect, it } from 'vitest';

import { getItem } from '../dev/generator/random.ts';
import { SpaceGenerator } from '../dev/generator/space-generator.ts';
import { getUser } from '../src/accounts/users.repository.ts';
import { Database } from '../src/db/database.ts';
import { SpaceWriter } from '../src/sync/space-writer.ts';
import { setUpTestServer } from './support/test-server.ts';
import type { TestUser } from './support/test-user.ts';

const server = setUpTestServer();
let spaceId: string;
let creator: TestUser;

beforeAll(async () => {
  const { app } = server;
  const generator = new SpaceGenerator(app.get(Database), app.get(ModuleRef), app.get(SpaceWriter));
  const space = await generator.ensureSpace('small', 'small');
  spaceId = space.spaceId;
  creator = await server.signInDevice(await getUser(server.db, getItem(space.members, 0).userId));
});

it('publishes album items whose files can be read', async () => {
  const items = await creator.readRecords(spaceId, 'albumItem');

  const response = await creator.sendRequest('GET', `/media/${getItem(items, 0).media.id}`);

  expect(items).toHaveLength(100);
  expect(response.statusCode).toBe(200);
});

it('numbers a new message after the generated ones', async () => {
  const body = { id: randomUUID(), body: 'Hello' };
  await creator.sendRequest('POST', `/spaces/${spaceId}/chats/${spaceId}/messages`, body);

  const messages = (await creator.readRecords(spaceId, 'message')).filter(
    ({ chatId }) => chatId === spaceId,
  );

  expect(messages.at(-1)).toMatchObject({ id: body.id, sequence: messages.length });
});
