import { randomUUID } from 'node:crypto';

import type { MediaSummary } from '../../src/media/media.schemas.ts';
import { createJpeg } from './media-files.ts';
import type { TestUser } from './test-user.ts';

/** Encodes a multipart form. A Buffer becomes a file part, always mislabelled as `photo.HEIC`. */
export async function encodeForm(parts: Record<string, string | Buffer>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (typeof value === 'string') form.append(name, value);
    else form.append(name, new File([new Uint8Array(value)], 'photo.HEIC', { type: 'image/heic' }));
  }
  const body = new Response(form);
  const headers = { 'content-type': body.headers.get('content-type') ?? '' };
  return { payload: Buffer.from(await body.arrayBuffer()), headers };
}

export async function sendUpload(
  user: TestUser,
  spaceId: string,
  file: Buffer,
  fields: Record<string, string> = {},
) {
  const { payload, headers } = await encodeForm({ id: randomUUID(), spaceId, ...fields, file });
  return user.sendRequest('POST', '/media', payload, headers);
}

/** Uploads `file`, by default a JPEG, and returns its summary. Throws on a refusal. */
export async function uploadMedia(
  user: TestUser,
  spaceId: string,
  file?: Buffer,
): Promise<MediaSummary> {
  const response = await sendUpload(user, spaceId, file ?? (await createJpeg()));
  if (response.statusCode !== 200) throw new Error(`The upload answered ${response.body}`);
  return response.json();
}

export async function readStorageUsed(
  user: TestUser,
  spaceId: string,
): Promise<number | undefined> {
  const [space] = await user.readRecords(spaceId, 'space');
  return space?.storageUsedBytes;
}
