import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { HOUR_MS } from '../src/domain/local-date.ts';
import { PLAN_LIMITS } from '../src/domain/plans.ts';
import { MembershipHooks } from '../src/spaces/membership-hooks.ts';
import { saveMembership } from '../src/spaces/memberships.repository.ts';
import { createJpeg, createVideo, createVoiceRecording } from './support/media-files.ts';
import { encodeForm, readStorageUsed, sendUpload, uploadMedia } from './support/media-uploads.ts';
import { listMediaDirectory, listStoredFiles } from './support/stored-files.ts';
import { setUpTestServer } from './support/test-server.ts';
import type { TestUser } from './support/test-user.ts';

const server = setUpTestServer();

async function openUpload(user: TestUser, headers: http.OutgoingHttpHeaders) {
  const authorization = `Bearer ${await user.getAccessToken()}`;
  const url = `${await server.app.getUrl()}/media`;
  const request = http.request(url, { method: 'POST', headers: { authorization, ...headers } });
  // Destroying an unfinished request emits an error.
  return request.on('error', () => {});
}

describe('POST /media', () => {
  it('identifies a mislabelled file by its content and counts its stored size', async () => {
    const { spaceId, creator } = await server.createSpace();

    const media = await uploadMedia(creator, spaceId);

    const download = await creator.sendRequest('GET', `/media/${media.id}`);
    expect(media).toMatchObject({ kind: 'photo', mimeType: 'image/jpeg', width: 400, height: 300 });
    expect(download.headers['content-type']).toBe('image/jpeg');
    expect(await readStorageUsed(creator, spaceId)).toBe(download.rawPayload.length);
  });

  it('stores and counts simultaneous uploads of one ID once', async () => {
    const { spaceId, creator } = await server.createSpace();
    const [id, file] = [randomUUID(), createVoiceRecording()];

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendUpload(creator, spaceId, file, { id })),
    );

    expect(responses.map((response) => response.json().id)).toEqual([id, id, id]);
    expect(await readStorageUsed(creator, spaceId)).toBe(file.length);
    expect(await listStoredFiles(server, spaceId)).toHaveLength(1);
  });

  it('never exceeds the plan with simultaneous uploads', async () => {
    const { spaceId, creator } = await server.createSpace();
    const file = createVoiceRecording();
    const limit = PLAN_LIMITS.free.storageLimitBytes;
    await server.applyWrite(spaceId, (write) =>
      write.updateSpace({ storageUsedBytes: limit - 2 * file.length }),
    );

    const responses = await Promise.all(
      [1, 2, 3, 4, 5].map(() => sendUpload(creator, spaceId, file)),
    );

    const refusals = responses.filter((response) => response.json().code === 'STORAGE_FULL');
    expect(refusals.map((response) => response.statusCode)).toEqual([409, 409, 409]);
    expect(await readStorageUsed(creator, spaceId)).toBe(limit);
    expect(await listStoredFiles(server, spaceId)).toHaveLength(2);
  });

  it('refuses an upload to a lapsed space with more members than the free plan allows', async () => {
    const { spaceId, creator } = await server.createFamily();
    await server.applyWrite(spaceId, (write) => write.updateSpace({ planExpiresAt: new Date(0) }));

    const response = await sendUpload(creator, spaceId, createVideo());

    expect(response.json().code).toBe('PLAN_LAPSED');
  });

  it('accepts an upload to a lapsed space within the free limits', async () => {
    const { spaceId, creator } = await server.createSpace('household');
    await server.applyWrite(spaceId, (write) => write.updateSpace({ planExpiresAt: new Date(0) }));

    const response = await sendUpload(creator, spaceId, createVideo());

    expect(response.json().kind).toBe('video');
  });

  it('applies the free limit once the plan has lapsed', async () => {
    const { spaceId, creator } = await server.createSpace('household');
    await server.applyWrite(spaceId, (write) =>
      write.updateSpace({ storageUsedBytes: 2e9, planExpiresAt: new Date(0) }),
    );

    const response = await sendUpload(creator, spaceId, createVideo());

    expect(response.json().code).toBe('STORAGE_FULL');
  });

  it.each([
    ['MEDIA_TOO_LONG', createVideo({ durationMs: 70_000 })],
    ['MEDIA_CORRUPT', createVideo().subarray(0, 500)],
    ['MEDIA_UNSUPPORTED', Buffer.from('%PDF-1.7')],
  ])('uses no storage when it answers %s', async (code, file) => {
    const { spaceId, creator } = await server.createSpace();

    const response = await sendUpload(creator, spaceId, file);

    expect(response.json().code).toBe(code);
    expect(await readStorageUsed(creator, spaceId)).toBe(0);
    expect([
      ...(await listMediaDirectory(server, spaceId)),
      ...(await listMediaDirectory(server, 'temporary')),
    ]).toEqual([]);
  });

  it('refuses a body over 200 MB before reading it', async () => {
    const { creator } = await server.createSpace();
    const { headers } = await encodeForm({});
    const request = await openUpload(creator, { ...headers, 'content-length': 250_000_000 });

    request.flushHeaders();
    const [response] = await once(request, 'response');

    expect(await json(response)).toMatchObject({ code: 'MEDIA_TOO_LARGE' });
    request.destroy();
  });

  it('leaves no file and no charge when the client disconnects', async () => {
    const { spaceId, creator } = await server.createSpace();
    const { payload, headers } = await encodeForm({
      id: randomUUID(),
      spaceId,
      file: Buffer.alloc(200_000),
    });
    const request = await openUpload(creator, { ...headers, 'content-length': payload.length });

    request.write(payload.subarray(0, 100_000));
    await expect
      .poll(() => listMediaDirectory(server, 'temporary'), { timeout: 10_000 })
      .toHaveLength(1);
    request.destroy();

    await expect
      .poll(() => listMediaDirectory(server, 'temporary'), { timeout: 10_000 })
      .toEqual([]);
    expect(await readStorageUsed(creator, spaceId)).toBe(0);
  });

  it('answers INVALID_INPUT to a form without a file, a truncated form and JSON', async () => {
    const { spaceId, creator } = await server.createSpace();
    const withoutFile = await encodeForm({ id: randomUUID(), spaceId });
    const complete = await encodeForm({ id: randomUUID(), spaceId, file: createVideo() });

    const responses = [
      await creator.sendRequest('POST', '/media', withoutFile.payload, withoutFile.headers),
      await creator.sendRequest(
        'POST',
        '/media',
        complete.payload.subarray(0, -100),
        complete.headers,
      ),
      await creator.sendRequest('POST', '/media', { spaceId }),
    ];

    expect(responses.map((response) => response.json().code)).toEqual(
      Array(3).fill('INVALID_INPUT'),
    );
  });

  it("refuses an upload to someone else's space", async () => {
    const { spaceId } = await server.createSpace();

    const response = await sendUpload(await server.createUser(), spaceId, createVideo());

    expect(response.statusCode).toBe(404);
  });

  it("refuses another member's media ID", async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const { id } = await uploadMedia(creator, spaceId);

    const response = await sendUpload(member, spaceId, createVideo(), { id });

    expect(response.json().code).toBe('ALREADY_EXISTS');
  });
});

describe('GET /media/:id', () => {
  it('serves a byte range, and refuses one past the end', async () => {
    const { spaceId, creator } = await server.createSpace();
    const { id, byteCount } = await uploadMedia(creator, spaceId, createVideo());
    const readRange = (range: string) =>
      creator.sendRequest('GET', `/media/${id}`, undefined, { range });

    const response = await readRange('bytes=4-7');

    expect([response.statusCode, response.body]).toEqual([206, 'ftyp']);
    expect(response.headers['content-range']).toBe(`bytes 4-7/${byteCount}`);
    expect((await readRange(`bytes=${byteCount}-`)).statusCode).toBe(416);
  });

  it('serves a byte range of a thumbnail', async () => {
    const { spaceId, creator } = await server.createSpace();
    const { id } = await uploadMedia(creator, spaceId);

    const response = await creator.sendRequest('GET', `/media/${id}/thumbnail`, undefined, {
      range: 'bytes=-2',
    });

    // A JPEG ends with this marker.
    expect(response.rawPayload.toString('hex')).toBe('ffd9');
  });

  it('serves the thumbnail that came with a video', async () => {
    const { spaceId, creator } = await server.createSpace();
    const thumbnail = (await createJpeg()).toString('base64');
    const { id } = (await sendUpload(creator, spaceId, createVideo(), { thumbnail })).json();

    const response = await creator.sendRequest('GET', `/media/${id}/thumbnail`);

    expect(await sharp(response.rawPayload).metadata()).toMatchObject({
      format: 'jpeg',
      width: 400,
    });
  });

  it.each(['', '/thumbnail'])('hides an unattached file%s from an admin', async (suffix) => {
    const { spaceId, creator, member } = await server.createFamily();
    const { id } = await uploadMedia(member, spaceId);

    expect((await creator.sendRequest('GET', `/media/${id}${suffix}`)).statusCode).toBe(404);
  });

  it('hides a file from its uploader after their removal', async () => {
    const { spaceId, member } = await server.createFamily();
    const { id } = await uploadMedia(member, spaceId);
    const membership = { userId: member.id, personId: member.personId, joinedAt: new Date() };
    await server.applyWrite(spaceId, (write) =>
      saveMembership(write, { ...membership, role: 'member', status: 'removed' }),
    );

    expect((await member.sendRequest('GET', `/media/${id}`)).statusCode).toBe(404);
  });
});

describe('cleanup', () => {
  it.each([
    [23, 2],
    [25, 0],
  ])('after %i hours, leaves %i objects of an unreferenced upload', async (hours, objectCount) => {
    const { spaceId, creator } = await server.createSpace();
    const { byteCount } = await uploadMedia(creator, spaceId);

    vi.setSystemTime(Date.now() + hours * HOUR_MS);
    await server.jobs.runCronJob('purge_unreferenced_media');

    expect(await listStoredFiles(server, spaceId)).toHaveLength(objectCount);
    expect(await readStorageUsed(creator, spaceId)).toBe(objectCount === 0 ? 0 : byteCount);
  });

  it("deletes a deleted space's files", async () => {
    const { spaceId, creator } = await server.createSpace();
    await uploadMedia(creator, spaceId);

    await server.applyWrite(spaceId, (write) =>
      server.app.get(MembershipHooks).runHooks('spaceDeleted', write, creator.id),
    );

    expect(await listStoredFiles(server, spaceId)).toEqual([]);
  });
});
