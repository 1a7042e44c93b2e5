import { stat } from 'node:fs/promises';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import { MAX_PHOTO_BYTES, MAX_RECORDING_BYTES } from '../../domain/media-limits.ts';
import { ApiError } from '../../errors/api-error.ts';
import { createThumbnail, processPhoto } from './process-photo.ts';
import { processRecording } from './process-recording.ts';
import type { ProcessedMedia } from './processed-media.ts';

export interface UploadFiles {
  /** A temporary file, which processing may modify. */
  filePath: string;
  /** A frame of a video, made by the phone. */
  thumbnail: Buffer | null;
}

const PHOTO_TYPES = /^image\/(jpeg|png|webp|gif|avif|hei[cf](-sequence)?)$/;
const RECORDING_TYPES = /^(video|audio)\/(mp4|quicktime|x-m4[av]|3gpp2?|webm)$/;

/**
 * Identifies an upload by its content, whatever its name or declared type, and prepares it for
 * storage. `timeZone` dates a video that records only a UTC instant.
 */
export async function processUpload(
  { filePath, thumbnail }: UploadFiles,
  timeZone: string,
): Promise<ProcessedMedia> {
  const mimeType = await detectMimeType(filePath);
  if (PHOTO_TYPES.test(mimeType)) {
    await assertFileSize(filePath, MAX_PHOTO_BYTES);
    return processPhoto(filePath, mimeType);
  }
  if (!RECORDING_TYPES.test(mimeType)) {
    throw new ApiError('MEDIA_UNSUPPORTED', `file has unsupported type ${mimeType}`);
  }

  await assertFileSize(filePath, MAX_RECORDING_BYTES);
  const recording = await processRecording(filePath, mimeType, timeZone);
  if (recording.kind !== 'video' || thumbnail === null) return recording;

  if ((await detectMimeType(thumbnail)) !== 'image/jpeg') {
    throw new ApiError('MEDIA_UNSUPPORTED', 'thumbnail is not of type image/jpeg');
  }
  return { ...recording, thumbnail: await createThumbnail(thumbnail) };
}

export async function detectMimeType(input: string | Buffer): Promise<string> {
  const detection = typeof input === 'string' ? fileTypeFromFile(input) : fileTypeFromBuffer(input);
  // The detector throws on some truncated headers.
  const fileType = await detection.catch(() => undefined);
  return fileType?.mime ?? 'application/octet-stream';
}

async function assertFileSize(filePath: string, maxByteCount: number): Promise<void> {
  const { size } = await stat(filePath);
  if (size > maxByteCount) {
    throw new ApiError('MEDIA_TOO_LARGE', `file size ${size} exceeds ${maxByteCount} bytes`);
  }
}
