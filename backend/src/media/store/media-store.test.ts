import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { DiskMediaStore } from './disk-media-store.ts';
import type { ByteRange, MediaStore } from './media-store.ts';
import { S3MediaStore } from './s3-media-store.ts';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'kinyard-store-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

const diskStore = new DiskMediaStore(rootDirectory);
const stores: [string, MediaStore][] = [['DiskMediaStore', diskStore]];

// The S3 side runs when TEST_S3_BUCKET_URL names an existing bucket.
if (process.env.TEST_S3_BUCKET_URL) {
  const s3Store = new S3MediaStore({
    bucketUrl: process.env.TEST_S3_BUCKET_URL,
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? '',
    region: 'us-east-1',
  });
  stores.push(['S3MediaStore', s3Store]);
}

async function* failAfterFirstChunk(error: Error): AsyncGenerator<Buffer> {
  yield Buffer.from('01234');
  throw error;
}

describe.each(stores)('%s contract', (_name, store) => {
  async function writeDigits(): Promise<string> {
    const key = `${randomUUID()}/digits`;
    await store.writeObject(key, Readable.from([Buffer.from('01234'), Buffer.from('56789')]), 10);
    return key;
  }

  async function readText(key: string, range?: ByteRange): Promise<string | null> {
    const stream = await store.readObject(key, range);
    return stream && text(stream);
  }

  it('reads what was written', async () => {
    expect(await readText(await writeDigits())).toBe('0123456789');
  });

  it('reads an inclusive range', async () => {
    expect(await readText(await writeDigits(), { start: 3, end: 6 })).toBe('3456');
  });

  it('returns null for an unknown key', async () => {
    expect(await readText('unknown/key')).toBeNull();
  });

  it('deletes an object, and succeeds when it is already deleted', async () => {
    const key = await writeDigits();

    await store.deleteObject(key);
    await store.deleteObject(key);

    expect(await readText(key)).toBeNull();
  });

  it('stores nothing when the source fails', async () => {
    const key = `${randomUUID()}/aborted`;
    const source = Readable.from(failAfterFirstChunk(new Error('aborted')));

    await expect(store.writeObject(key, source, 10)).rejects.toBeInstanceOf(Error);

    expect(await readText(key)).toBeNull();
  });
});

describe('DiskMediaStore', () => {
  it('reports ENOSPC as DISK_FULL and leaves no partial file', async () => {
    const error = Object.assign(new Error('write failed'), { code: 'ENOSPC' });

    const write = diskStore.writeObject('full/file', Readable.from(failAfterFirstChunk(error)));

    await expect(write).rejects.toMatchObject({ code: 'DISK_FULL' });
    expect(await readdir(path.join(rootDirectory, 'full'))).toEqual([]);
  });
});
