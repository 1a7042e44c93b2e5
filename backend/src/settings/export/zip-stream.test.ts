import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import { ApiError } from '../../errors/api-error.ts';
import { createZipStream } from './zip-stream.ts';

async function* iterateEntries(content: Readable) {
  yield { path: 'file', content, compress: false };
}

describe('createZipStream', () => {
  it('fails instead of ending when an entry fails', async () => {
    const content = new Readable({
      read: () => void content.destroy(new ApiError('UNAVAILABLE', 'store is down')),
    });

    await expect(buffer(createZipStream(iterateEntries(content)))).rejects.toThrow('store is down');
  });

  it('closes the open entry when the reader leaves', async () => {
    const content = new PassThrough();
    const archive = createZipStream(iterateEntries(content));
    await once(archive, 'readable');

    archive.destroy();

    await expect(once(content, 'close')).rejects.toThrow('aborted');
  });
});
