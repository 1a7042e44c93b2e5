import axios from 'axios';

import {
  AttachmentMissingError,
  type DownloadOptions,
  type Files,
  type FileSource,
  type FormRequest,
  type MediaVariant,
} from '@src/adapters/files';

// Cache Storage keeps blobs across reloads, as the phone's document directory does.
const CACHE_NAME = 'attachments';

const getCacheKey = (mediaId: string, variant: MediaVariant) =>
  `/attachments/${mediaId}/${variant}`;

async function findAttachment(mediaId: string, variant: MediaVariant): Promise<Blob | undefined> {
  const response = await caches.match(getCacheKey(mediaId, variant));
  return response?.blob();
}

async function fetchBlob(
  { uri, headers }: FileSource,
  { onProgress, signal }: DownloadOptions = {},
): Promise<Blob> {
  const response = await axios.get<Blob>(uri, {
    headers,
    signal,
    responseType: 'blob',
    onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
  });
  return response.data;
}

function encodeBase64(buffer: ArrayBuffer): string {
  return btoa(Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte)).join(''));
}

/** A blob URL has no name, so the name travels in its fragment for `previewSharing` to read. */
function createNamedUri(blob: Blob, fileName: string): string {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

async function sendForm(file: Blob, { url, fields, onProgress, ...options }: FormRequest) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', file);
  const response = await axios.post<string>(url, form, {
    ...options,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return { status: response.status, body: response.data };
}

export const previewFiles: Files = {
  async saveAttachment(mediaId, variant, sourceUri) {
    const blob = await fetchBlob({ uri: sourceUri });
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(mediaId, variant), new Response(blob));
    const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
    return { byteCount: blob.size, checksum: encodeBase64(digest) };
  },

  async findAttachmentUri(mediaId, variant) {
    const blob = await findAttachment(mediaId, variant);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async uploadAttachment(mediaId, { spaceId, ...request }) {
    const file = await findAttachment(mediaId, 'original');
    if (!file) throw new AttachmentMissingError(mediaId);
    const thumbnail = await findAttachment(mediaId, 'thumbnail');
    const fields: FormRequest['fields'] = { id: mediaId, spaceId };
    if (thumbnail) fields.thumbnail = encodeBase64(await thumbnail.arrayBuffer());
    return sendForm(file, { ...request, fields });
  },

  uploadFile: async (uri, request) => sendForm(await fetchBlob({ uri }), request),

  async deleteAttachment(mediaId) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(mediaId, 'original'));
    await cache.delete(getCacheKey(mediaId, 'thumbnail'));
  },

  downloadFile: async (source, fileName, options) =>
    createNamedUri(await fetchBlob(source, options), fileName),

  writeTextFile: async (fileName, text) => createNamedUri(new Blob([text]), fileName),

  // A browser's media elements send no headers.
  getPlaybackSource: async (source) => ({ uri: URL.createObjectURL(await fetchBlob(source)) }),

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
