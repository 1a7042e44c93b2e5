import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import exifReader from 'exif-reader';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { processUpload } from '../src/media/processing/process-upload.ts';
import {
  createHeic,
  createJpeg,
  createVideo,
  createVoiceRecording,
  VIDEO_LOCATION,
} from './support/media-files.ts';

const directory = mkdtempSync(path.join(tmpdir(), 'kinyard-processing-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function writeTemporaryFile(content: Buffer): Promise<string> {
  const filePath = path.join(directory, randomUUID());
  await writeFile(filePath, content);
  return filePath;
}

async function processFile(content: Buffer, thumbnail: Buffer | null = null) {
  const filePath = await writeTemporaryFile(content);
  return processUpload({ filePath, thumbnail }, 'Asia/Shanghai');
}

async function readTopRightPixel(image: string | Buffer | undefined): Promise<string> {
  const [red = 0, , blue = 0] = await sharp(image).flop().raw().toBuffer();
  return red > blue ? 'red' : 'blue';
}

describe('a photo', () => {
  it('is stored upright with its thumbnail when its orientation is 6', async () => {
    const photo = await processFile(await createJpeg({ orientation: 6 }));

    expect(photo).toMatchObject({ kind: 'photo', width: 300, height: 400 });
    expect(await sharp(photo.thumbnail?.data).metadata()).toMatchObject({
      width: 300,
      height: 400,
    });
    expect(await readTopRightPixel(photo.filePath)).toBe('red');
    expect(await readTopRightPixel(photo.thumbnail?.data)).toBe('red');
  });

  it('loses its location and keeps its capture time as recorded', async () => {
    const original = await createJpeg({
      hasLocation: true,
      dateTimeOriginal: '2027:02:05 22:40:00',
    });
    const readExif = async (image: string | Buffer | undefined) => {
      const { exif } = await sharp(image).metadata();
      return exif && exifReader(exif);
    };

    const photo = await processFile(original);

    const storedExif = await readExif(photo.filePath);
    expect((await readExif(original))?.GPSInfo?.GPSLatitudeRef).toBe('N');
    expect(storedExif?.GPSInfo).toBeUndefined();
    expect(storedExif?.Photo?.DateTimeOriginal).toEqual(new Date('2027-02-05T22:40:00Z'));
    expect(await readExif(photo.thumbnail?.data)).toBeUndefined();
    expect(photo.capturedLocal).toBe('2027-02-05T22:40:00');
  });

  it("has no capture time when the camera's clock was unset", async () => {
    const photo = await processFile(await createJpeg({ dateTimeOriginal: '0000:00:00 00:00:00' }));

    expect(photo.capturedLocal).toBeNull();
  });

  it('is converted from HEIC to JPEG', async () => {
    const photo = await processFile(createHeic());

    expect(await sharp(photo.filePath).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
    expect(await readTopRightPixel(photo.filePath)).toBe('red');
  });

  it('is refused above 100 megapixels', async () => {
    const jpeg = await createJpeg();
    const startOfFrame = jpeg.lastIndexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(10_001, startOfFrame + 5);
    jpeg.writeUInt16BE(10_000, startOfFrame + 7);

    await expect(processFile(jpeg)).rejects.toMatchObject({ code: 'MEDIA_TOO_LARGE' });
  });

  it('is refused above 30 MB', async () => {
    const file = Buffer.concat([await createJpeg()], 30_000_001);

    await expect(processFile(file)).rejects.toMatchObject({ code: 'MEDIA_TOO_LARGE' });
  });

  it('is refused when truncated', async () => {
    const file = (await createJpeg()).subarray(0, -600);

    await expect(processFile(file)).rejects.toMatchObject({ code: 'MEDIA_CORRUPT' });
  });
});

describe.each([
  ['video/mp4', 'video', (durationMs: number) => createVideo({ durationMs })],
  [
    'video/quicktime',
    'video',
    (durationMs: number) => createVideo({ durationMs, container: 'mov' }),
  ],
  ['audio/mp4', 'voice', createVoiceRecording],
])('a recording of type %s', (mimeType, kind, createRecording) => {
  it('is accepted at 61 s', async () => {
    expect(await processFile(createRecording(61_000))).toMatchObject({
      kind,
      mimeType,
      durationMs: 61_000,
    });
  });

  it('is refused at 61.1 s', async () => {
    await expect(processFile(createRecording(61_100))).rejects.toMatchObject({
      code: 'MEDIA_TOO_LONG',
    });
  });

  it('is refused when truncated', async () => {
    const file = createRecording(2000).subarray(0, -40);

    await expect(processFile(file)).rejects.toMatchObject({ code: 'MEDIA_CORRUPT' });
  });
});

describe('a video', () => {
  it('loses its location from tags and data tracks, and stays valid', async () => {
    const original = createVideo({ hasLocation: true, container: 'mov' });

    const stored = await readFile((await processFile(original)).filePath);

    expect(original.includes(VIDEO_LOCATION)).toBe(true);
    expect(stored.includes(VIDEO_LOCATION)).toBe(false);
    expect(await processFile(stored)).toMatchObject({ durationMs: 2000, width: 32 });
  });

  it('reports its size after rotation', async () => {
    expect(await processFile(createVideo({ isRotated: true }))).toMatchObject({
      width: 16,
      height: 32,
    });
  });

  it("keeps an iPhone's wall-clock time", async () => {
    const video = await processFile(createVideo({ creationDate: '2027-02-05T22:40:00-0800' }));

    expect(video.capturedLocal).toBe('2027-02-05T22:40:00');
  });

  it("converts a UTC creation time to the uploader's zone", async () => {
    const video = await processFile(createVideo({ createdAt: new Date('2027-02-05T22:40:00Z') }));

    expect(video.capturedLocal).toBe('2027-02-06T06:40:00');
  });

  it('takes its thumbnail from the phone', async () => {
    const video = await processFile(createVideo(), await createJpeg({ width: 1440, height: 1080 }));

    expect(await sharp(video.thumbnail?.data).metadata()).toMatchObject({
      width: 720,
      height: 540,
    });
  });

  it('is accepted or refused by name after any byte of its index changes', async () => {
    const original = createVideo({ hasLocation: true });
    const offsets = fc.integer({ min: original.indexOf('moov') - 4, max: original.length - 1 });

    await fc.assert(
      fc.asyncProperty(offsets, fc.nat(255), async (offset, value) => {
        const file = Buffer.from(original).fill(value, offset, offset + 1);
        const outcome = await processFile(file).then(
          () => 'ACCEPTED',
          (error) => error.code,
        );
        expect(['ACCEPTED', 'MEDIA_CORRUPT', 'MEDIA_TOO_LONG']).toContain(outcome);
      }),
      { seed: 1, numRuns: 12 },
    );
  });
});

it.each([
  ['an empty file', ''],
  ['text', 'Not a photo'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
])('refuses %s as unsupported', async (_name, content) => {
  await expect(processFile(Buffer.from(content))).rejects.toMatchObject({
    code: 'MEDIA_UNSUPPORTED',
  });
});
