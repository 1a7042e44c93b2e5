import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { MediaSummary } from '../src/media/media.schemas.ts';
import { addAlbumItem, sendAlbumRequest } from './support/album-requests.ts';
import { runCommand, sendMessage } from './support/chat-actions.ts';
import { createJpeg } from './support/media-files.ts';
import { readStorageUsed, uploadMedia } from './support/media-uploads.ts';
import { listStoredFiles } from './support/stored-files.ts';
import { setUpTestServer } from './support/test-server.ts';

const ACTIONS = [
  'add',
  'send',
  'save',
  'recall',
  'deleteAttachment',
  'delete',
  'restore',
  'erase',
] as const;
const COLORS = ['red', 'green', 'yellow', 'black', 'white'];

const server = setUpTestServer();

function listDistinctFiles(records: { media: MediaSummary | null }[]): MediaSummary[] {
  const files = records.flatMap((record) => record.media ?? []);
  return [...new Map(files.map((file) => [file.id, file])).values()];
}

it('counts exactly the files of live records after each step of a seeded random run', async () => {
  const { spaceId, creator: user } = await server.createSpace();
  const socket = await user.openSocket();
  const readItems = () => user.readRecords(spaceId, 'albumItem');
  const readMessages = async () =>
    (await user.readRecords(spaceId, 'message')).filter(({ media }) => media);
  const steps = fc.sample(
    fc.tuple(fc.constantFrom(...ACTIONS, 'send', 'save', 'delete'), fc.nat(59)),
    {
      seed: 6,
      numRuns: 60,
      unbiased: true,
    },
  );

  for (const [action, choice] of steps) {
    const chooseValue = <Value>(values: Value[]) => values[choice % values.length];
    // A few colours, so that the same file is often uploaded again.
    const uploadPhoto = async () =>
      uploadMedia(user, spaceId, await createJpeg({ color: chooseValue(COLORS) }));
    const message = chooseValue(await readMessages());
    const item = chooseValue(await readItems());

    if (action === 'add') {
      await addAlbumItem(user, spaceId, (await uploadPhoto()).id);
    } else if (action === 'send') {
      await sendMessage(user, spaceId, { mediaId: (await uploadPhoto()).id });
    } else if (action === 'delete' || action === 'restore' || action === 'erase') {
      if (item) await sendAlbumRequest(user, spaceId, action, item.id);
    } else if (message?.media && action === 'save') {
      await addAlbumItem(user, spaceId, message.media.id, { id: message.id });
    } else if (message && action === 'recall') {
      await runCommand(socket, 'message.recall', { spaceId, messageId: message.id });
    } else if (message) {
      await user.sendRequest('DELETE', `/spaces/${spaceId}/messages/${message.id}/attachment`);
    }

    const liveItems = (await readItems()).filter(({ deletedAt }) => deletedAt === null);
    const countedFiles = listDistinctFiles([...liveItems, ...(await readMessages())]);
    const expectedBytes = countedFiles.reduce((sum, file) => sum + file.byteCount, 0);
    expect(await readStorageUsed(user, spaceId), `after ${action}`).toBe(expectedBytes);
  }

  const retainedFiles = listDistinctFiles([...(await readItems()), ...(await readMessages())]);
  expect(retainedFiles.length).toBeGreaterThan(0);
  // Each photo is stored with its thumbnail.
  expect(await listStoredFiles(server, spaceId)).toHaveLength(2 * retainedFiles.length);
});
