import exifReader from 'exif-reader';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { MAX_PHOTO_PIXELS } from '../../domain/media-limits.ts';
import { ApiError } from '../../errors/api-error.ts';
import { translateDiskFullError } from '../store/file-system-errors.ts';
import { formatCaptureTime } from './capture-time.ts';
import { decodeHeic } from './decode-heic.ts';
import type { ProcessedMedia, Thumbnail } from './processed-media.ts';

const PHOTO_QUALITY = 90;
const THUMBNAIL_QUALITY = 72;
const THUMBNAIL_SIZE = 720;
const THUMBHASH_SIZE = 64;

// Every upload is read once, so the cache would only hold memory and deleted files.
sharp.cache(false);

/**
 * Re-encodes a photo upright, as PNG if it was one and otherwise as JPEG. Of its metadata, only
 * the colour profile and the capture time remain.
 */
export async function processPhoto(filePath: string, mimeType: string): Promise<ProcessedMedia> {
  const { width, height, exif } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(rejectImage);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'MEDIA_TOO_LARGE',
      `photo of ${width} x ${height} exceeds ${MAX_PHOTO_PIXELS} pixels`,
    );
  }

  const capturedLocal = exif ? readCaptureTime(exif) : null;
  const image = mimeType.startsWith('image/hei')
    ? await openHeic(filePath).catch(rejectImage)
    : openImage(filePath).keepIccProfile();
  if (capturedLocal) {
    const exifTime = capturedLocal.replaceAll('-', ':').replace('T', ' ');
    image.withExif({ IFD2: { DateTimeOriginal: exifTime } });
  }

  const isPng = mimeType === 'image/png';
  const outputPath = `${filePath}.processed`;
  const output = await (isPng ? image.png() : encodeJpeg(image, PHOTO_QUALITY))
    .toFile(outputPath)
    .catch(rejectImage);

  return {
    kind: 'photo',
    filePath: outputPath,
    mimeType: isPng ? 'image/png' : 'image/jpeg',
    byteCount: output.size,
    width: output.width,
    height: output.height,
    durationMs: null,
    capturedLocal,
    thumbnail: await createThumbnail(outputPath),
  };
}

export async function createThumbnail(input: string | Buffer): Promise<Thumbnail> {
  const image = openImage(input).resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const data = await encodeJpeg(image, THUMBNAIL_QUALITY).toBuffer().catch(rejectImage);

  const { data: pixels, info } = await sharp(data)
    .resize(THUMBHASH_SIZE, THUMBHASH_SIZE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumbhash = Buffer.from(rgbaToThumbHash(info.width, info.height, pixels));
  return { data, thumbhash: thumbhash.toString('base64') };
}

function openImage(input: string | Buffer): Sharp {
  // Some phones write JPEG files that decode correctly with warnings.
  return sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS });
}

async function openHeic(filePath: string): Promise<Sharp> {
  const { data, width, height } = await decodeHeic(filePath);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function encodeJpeg(image: Sharp, quality: number): Sharp {
  return image.flatten({ background: 'white' }).jpeg({ quality });
}

function readCaptureTime(exif: Buffer): string | null {
  try {
    // exif-reader labels the camera's wall-clock time as UTC.
    const capturedAt = exifReader(exif).Photo?.DateTimeOriginal;
    return capturedAt instanceof Date ? formatCaptureTime(capturedAt, 'UTC') : null;
  } catch {
    // Damaged metadata does not make the picture unusable.
    return null;
  }
}

function rejectImage(error: unknown): never {
  const translatedError = translateDiskFullError(error);
  if (translatedError instanceof ApiError) throw translatedError;
  throw new ApiError('MEDIA_CORRUPT', 'file does not decode as an image');
}
