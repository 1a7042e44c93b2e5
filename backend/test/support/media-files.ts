import sharp from 'sharp';
import {
  createBox,
  createFullBox,
  createHandlerBox,
  encodeUint16,
  encodeUint32,
  type Mp4Track,
  writeMp4,
} from '../../dev/media/mp4-writer.ts';
import { createSilentAudioTrack, createVideoTrack } from '../../dev/media/tracks.ts';

/** The ISO 6709 text that `hasLocation` writes into a video. */
export const VIDEO_LOCATION = '+51.5007-000.1246/';

interface JpegOptions {
  width?: number;
  height?: number;
  /** Of the left half; the right half is blue. Files of different colours have different content. */
  color?: string;
  orientation?: number;
  /** In EXIF format: `2027:02:05 22:40:00`. */
  dateTimeOriginal?: string;
  hasLocation?: boolean;
}

interface VideoOptions {
  durationMs?: number;
  container?: 'mp4' | 'mov';
  isRotated?: boolean;
  /** Writes `VIDEO_LOCATION` as Android phones, iPhones and action cameras do. */
  hasLocation?: boolean;
  /** The UTC instant that Android phones record. */
  createdAt?: Date;
  /** The wall-clock time that iPhones record: `2027-02-05T22:40:00+0800`. */
  creationDate?: string;
}

export function createJpeg(options: JpegOptions = {}): Promise<Buffer> {
  const { width = 400, height = 300, color = 'red', dateTimeOriginal, orientation } = options;
  const location = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3/1' };
  return sharp({ create: { width: width / 2, height, channels: 3, background: color } })
    .extend({ right: width / 2, background: 'blue' })
    .withExif({
      IFD2: dateTimeOriginal ? { DateTimeOriginal: dateTimeOriginal } : {},
      IFD3: options.hasLocation ? location : {},
    })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** A playable 32 x 16 video with a silent audio track. */
export function createVideo(options: VideoOptions = {}): Buffer {
  const { durationMs = 2000, container = 'mp4', isRotated, hasLocation, creationDate } = options;
  const videoTrack = createVideoTrack([Buffer.alloc(32 * 16 * 3, 128)], 32, 16);
  const locationTrack: Mp4Track = {
    handlerType: 'meta',
    sampleEntry: createBox('gpmd', encodeUint32(0, 1)),
    samples: [Buffer.from(VIDEO_LOCATION), Buffer.from(VIDEO_LOCATION)],
  };
  const locationBox = createBox('©xyz', encodeUint16(VIDEO_LOCATION.length, 0), VIDEO_LOCATION);
  const quickTimeTags = {
    ...(hasLocation && { 'com.apple.quicktime.location.ISO6709': VIDEO_LOCATION }),
    ...(creationDate && { 'com.apple.quicktime.creationdate': creationDate }),
  };
  return writeMp4({
    brand: container === 'mov' ? 'qt  ' : 'mp42',
    durationMs,
    createdAt: options.createdAt,
    tracks: [
      { ...videoTrack, isRotated },
      createSilentAudioTrack(durationMs),
      ...(hasLocation ? [locationTrack] : []),
    ],
    metadataBoxes: [
      createBox('udta', hasLocation ? locationBox : ''),
      createQuickTimeMetadataBox(quickTimeTags),
    ],
  });
}

/** A playable, silent M4A file. */
export function createVoiceRecording(durationMs = 2000): Buffer {
  return writeMp4({ brand: 'M4A ', durationMs, tracks: [createSilentAudioTrack(durationMs)] });
}

/** A red 64 x 64 HEIC image. sharp has no HEVC encoder, so the frame is a constant from x265. */
export function createHeic(): Buffer {
  const frame = Buffer.from('AAAAEygBrx2A98+A//HMH8peFzOVrx8=', 'base64');
  const decoderConfiguration = Buffer.from(
    'AQFgAAAAkAAAAAAAHvAA/P34+AAADwOgAAEAGEABDAH//wFgAAADAJAAAAMAAAMAHpWYCaEAAQAoQgEBAWAAAAMAkAAA' +
      'AwAAAwAeoCCBBZZWaSTK8BaAgAAAAwCAAAAMhKIAAQAHRAHBcrQiQA==',
    'base64',
  );
  const fileTypeBox = createBox('ftyp', 'heic', encodeUint32(0), 'mif1heic');
  const createMetaBox = (frameOffset: number) =>
    createFullBox(
      'meta',
      createHandlerBox('pict'),
      createFullBox('pitm', encodeUint16(1)),
      createFullBox(
        'iloc',
        encodeUint16(0x4400, 1, 1, 0, 1),
        encodeUint32(frameOffset, frame.length),
      ),
      createFullBox(
        'iinf',
        encodeUint16(1),
        createBox('infe', encodeUint16(0x200, 0, 1, 0), 'hvc1\0'),
      ),
      createBox(
        'iprp',
        createBox(
          'ipco',
          createBox('hvcC', decoderConfiguration),
          createFullBox('ispe', encodeUint32(64, 64)),
        ),
        createFullBox('ipma', encodeUint32(1), Buffer.from([0, 1, 2, 0x81, 2])),
      ),
    );
  const frameOffset = fileTypeBox.length + createMetaBox(0).length + 8;
  return Buffer.concat([fileTypeBox, createMetaBox(frameOffset), createBox('mdat', frame)]);
}

function createQuickTimeMetadataBox(tags: Record<string, string>): Buffer {
  const keyBoxes = Object.keys(tags).map((key) => createBox('mdta', key));
  const valueBoxes = Object.values(tags).map((value, index) =>
    createBox(
      encodeUint32(index + 1).toString('latin1'),
      createBox('data', encodeUint32(1, 0), value),
    ),
  );
  return createBox(
    'meta',
    createHandlerBox('mdta'),
    createFullBox('keys', encodeUint32(keyBoxes.length), ...keyBoxes),
    createBox('ilst', ...valueBoxes),
  );
}
