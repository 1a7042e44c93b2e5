import { type FileHandle, open } from 'node:fs/promises';
import mediaInfoFactory, { type GeneralTrack, type Track, type VideoTrack } from 'mediainfo.js';
import { MAX_RECORDING_DURATION_MS } from '../../domain/media-limits.ts';
import { ApiError } from '../../errors/api-error.ts';
import { formatCaptureTime } from './capture-time.ts';
import { eraseMp4Metadata } from './erase-mp4-metadata.ts';
import type { ProcessedMedia } from './processed-media.ts';

/** Measures a video or voice recording and erases its location in place, without transcoding. */
export async function processRecording(
  filePath: string,
  containerType: string,
  timeZone: string,
): Promise<ProcessedMedia> {
  const file = await open(filePath, 'r+');
  try {
    const { size: byteCount } = await file.stat();
    const tracks = await readTracks(file, byteCount);
    const general = tracks.find((track) => track['@type'] === 'General');
    const video = tracks.find((track) => track['@type'] === 'Video');
    const audio = tracks.find((track) => track['@type'] === 'Audio');

    // The longest value counts, so that a wrong header cannot hide a long track.
    const durations = [general, video, audio].map((track) => track?.Duration ?? 0);
    const durationMs = Math.round(Math.max(...durations) * 1000);
    if (!general || !(video ?? audio) || !(durationMs > 0)) {
      throw new ApiError('MEDIA_CORRUPT', 'file has no video or audio track with a duration');
    }
    if (durationMs > MAX_RECORDING_DURATION_MS) {
      throw new ApiError(
        'MEDIA_TOO_LONG',
        `durationMs ${durationMs} exceeds ${MAX_RECORDING_DURATION_MS}`,
      );
    }

    const isWebm = containerType.endsWith('/webm');
    if (isWebm) assertNoLocationTag(tracks);
    else await eraseMp4Metadata(file, byteCount);

    const container = isWebm ? 'webm' : containerType === 'video/quicktime' ? 'quicktime' : 'mp4';
    return {
      kind: video ? 'video' : 'voice',
      filePath,
      mimeType: video ? `video/${container}` : `audio/${isWebm ? 'webm' : 'mp4'}`,
      byteCount,
      ...getDisplaySize(video),
      durationMs,
      capturedLocal: getCaptureTime(general, timeZone),
      thumbnail: null,
    };
  } finally {
    await file.close();
  }
}

/** An analyzer handles one file at a time, so each call has its own. */
async function readTracks(file: FileHandle, byteCount: number): Promise<readonly Track[]> {
  const analyzer = await mediaInfoFactory();
  try {
    const result = await analyzer.analyzeData(byteCount, async (chunkSize, offset) => {
      const { buffer, bytesRead } = await file.read(Buffer.alloc(chunkSize), 0, chunkSize, offset);
      return buffer.subarray(0, bytesRead);
    });
    return result.media?.track ?? [];
  } catch {
    throw new ApiError('MEDIA_CORRUPT', 'file does not parse as a recording');
  } finally {
    analyzer.close();
  }
}

/** WebM tags cannot be erased in place. Browsers' recordings have no location tag. */
function assertNoLocationTag(tracks: readonly Track[]): void {
  const tagNames = tracks.flatMap((track) => Object.keys({ ...track, ...track.extra }));
  if (tagNames.some((tagName) => /recorded_location|^location|gps/i.test(tagName))) {
    throw new ApiError('MEDIA_UNSUPPORTED', 'file of type video/webm has a location tag');
  }
}

function getDisplaySize(video?: VideoTrack): Pick<ProcessedMedia, 'width' | 'height'> {
  const { Width: width = null, Height: height = null, Rotation: rotation } = video ?? {};
  const isSideways = Math.abs(Number(rotation ?? 0)) % 180 === 90;
  return isSideways ? { width: height, height: width } : { width, height };
}

/** iPhones record the wall-clock time; other phones record only a UTC instant. */
function getCaptureTime(general: GeneralTrack, timeZone: string): string | null {
  const recordedDate = general.extra?.com_apple_quicktime_creationdate ?? general.Recorded_Date;
  const wallClockTime = parseDateTimeAsUtc(String(recordedDate));
  if (wallClockTime) return formatCaptureTime(wallClockTime, 'UTC');

  const encodedAt = parseDateTimeAsUtc(String(general.Encoded_Date));
  return encodedAt && formatCaptureTime(encodedAt, timeZone);
}

function parseDateTimeAsUtc(text: string): Date | null {
  const match = /(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)/.exec(text);
  return match && new Date(`${match[1]}T${match[2]}Z`);
}
