import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import { AttachmentMissingError, type Files, type FormRequest, type MediaVariant } from './files';

/** Where the picker, the camera and the recorder (by platform) leave their files in the cache. */
const CAPTURE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'Camera', 'Audio', 'ExpoAudio'];

// Paths are derived on every use, since iOS moves the app's container on each update.
const getAttachmentRoot = () => new Directory(Paths.document, 'attachments');
const getAttachmentDirectory = (mediaId: string) => new Directory(getAttachmentRoot(), mediaId);
const getTemporaryDirectory = () => new Directory(Paths.cache, 'shared');

function createFile(directory: Directory, fileName: string): File {
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function findAttachment(mediaId: string, variant: MediaVariant): File | undefined {
  const directory = getAttachmentDirectory(mediaId);
  if (!directory.exists) return undefined;
  return directory
    .list()
    .find((entry): entry is File => entry instanceof File && entry.name.startsWith(variant));
}

function sendForm(file: File, { url, fields, onProgress, ...options }: FormRequest) {
  return file.upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
  });
}

export const phoneFiles: Files = {
  async saveAttachment(mediaId, variant, sourceUri) {
    const source = new File(sourceUri);
    // iOS players choose a demuxer by the extension.
    const file = createFile(getAttachmentDirectory(mediaId), `${variant}${source.extension}`);
    await source.copy(file);
    return { byteCount: file.size, checksum: file.md5 ?? mediaId };
  },

  async findAttachmentUri(mediaId, variant) {
    return findAttachment(mediaId, variant)?.uri ?? null;
  },

  async uploadAttachment(mediaId, { spaceId, ...request }) {
    const file = findAttachment(mediaId, 'original');
    if (!file) throw new AttachmentMissingError(mediaId);
    // A native upload streams one file, so the small thumbnail travels as a text field.
    const thumbnail = await findAttachment(mediaId, 'thumbnail')?.base64();
    const fields = { id: mediaId, spaceId, ...(thumbnail && { thumbnail }) };
    return sendForm(file, { ...request, fields });
  },

  uploadFile: (uri, request) => sendForm(new File(uri), request),

  async deleteAttachment(mediaId) {
    deleteDirectory(getAttachmentDirectory(mediaId));
  },

  async downloadFile({ uri, headers }, fileName, { onProgress, signal } = {}) {
    const file = createFile(getTemporaryDirectory(), fileName);
    await File.downloadFileAsync(uri, file, {
      headers,
      idempotent: true,
      signal,
      onProgress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
    });
    return file.uri;
  },

  async writeTextFile(fileName, text) {
    const file = createFile(getTemporaryDirectory(), fileName);
    file.write(text);
    return file.uri;
  },

  // Native players send headers and stream with range requests.
  getPlaybackSource: async (source) => source,

  async deleteAllFiles() {
    deleteDirectory(getAttachmentRoot());
    const captureDirectories = CAPTURE_DIRECTORY_NAMES.map(
      (name) => new Directory(Paths.cache, name),
    );
    [getTemporaryDirectory(), ...captureDirectories].forEach(deleteDirectory);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
