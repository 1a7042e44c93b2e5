/** One track of an MP4 file, whose samples share the duration equally. */
export interface Mp4Track {
  handlerType: 'vide' | 'soun' | 'meta';
  /** The `stsd` entry that describes the codec. */
  sampleEntry: Buffer;
  samples: Buffer[];
  width?: number;
  height?: number;
  /** Displays the track turned by 90 degrees, as a phone held upright records it. */
  isRotated?: boolean;
}

interface Mp4Options {
  brand: string;
  durationMs: number;
  tracks: Mp4Track[];
  createdAt?: Date;
  /** Further children of the `moov` box. */
  metadataBoxes?: Buffer[];
}

const TIMESCALE = 1000;
const FIXED_POINT_ONE = 0x10000;
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const IDENTITY_MATRIX = encodeUint32(FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 1 << 30);
const ROTATED_MATRIX = encodeUint32(0, FIXED_POINT_ONE, 0, -FIXED_POINT_ONE, 0, 0, 0, 0, 1 << 30);

export function encodeUint32(...values: number[]): Buffer {
  const buffer = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => buffer.writeUInt32BE(value >>> 0, index * 4));
  return buffer;
}

export function encodeUint16(...values: number[]): Buffer {
  return Buffer.from(Uint16Array.from(values).buffer).swap16();
}

export function createBox(type: string, ...parts: (Buffer | string)[]): Buffer {
  const body = Buffer.concat(
    [type, ...parts].map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );
  return Buffer.concat([encodeUint32(body.length + 4), body]);
}

/** A box whose content starts with version 0 and no flags. */
export function createFullBox(type: string, ...parts: (Buffer | string)[]): Buffer {
  return createBox(type, encodeUint32(0), ...parts);
}

export function createHandlerBox(handlerType: string): Buffer {
  return createFullBox('hdlr', encodeUint32(0), handlerType, Buffer.alloc(13));
}

/** Writes an MP4, MOV or M4A file with the index after the samples, as phones do. */
export function writeMp4(options: Mp4Options): Buffer {
  const { brand, durationMs, tracks, createdAt, metadataBoxes = [] } = options;
  const fileTypeBox = createBox('ftyp', brand, encodeUint32(0), brand);
  const chunks = tracks.map((track) => Buffer.concat(track.samples));
  const trackBoxes = tracks.map((track, index) => {
    const chunkOffset = fileTypeBox.length + 8 + Buffer.concat(chunks.slice(0, index)).length;
    return createTrackBox(track, index + 1, durationMs, chunkOffset);
  });
  const creationTime = createdAt ? createdAt.getTime() / 1000 + SECONDS_FROM_1904_TO_1970 : 0;
  const movieHeaderBox = createFullBox(
    'mvhd',
    encodeUint32(creationTime, creationTime, TIMESCALE, durationMs, FIXED_POINT_ONE, 1 << 24, 0, 0),
    IDENTITY_MATRIX,
    Buffer.alloc(24),
    encodeUint32(tracks.length + 1),
  );
  return Buffer.concat([
    fileTypeBox,
    createBox('mdat', ...chunks),
    createBox('moov', movieHeaderBox, ...trackBoxes, ...metadataBoxes),
  ]);
}

function createTrackBox(track: Mp4Track, id: number, durationMs: number, offset: number): Buffer {
  const { handlerType, width = 0, height = 0 } = track;
  const enabledFlags = 3;
  const volume = handlerType === 'soun' ? 1 << 24 : 0;
  const undeterminedLanguage = 0x55c4;
  const mediaHeaderBoxes = {
    vide: createBox('vmhd', encodeUint32(1, 0, 0)),
    soun: createFullBox('smhd', encodeUint32(0)),
    meta: createFullBox('nmhd'),
  };
  return createBox(
    'trak',
    createBox(
      'tkhd',
      encodeUint32(enabledFlags, 0, 0, id, 0, durationMs, 0, 0, 0, volume),
      track.isRotated ? ROTATED_MATRIX : IDENTITY_MATRIX,
      encodeUint16(width, 0, height, 0),
    ),
    createBox(
      'mdia',
      createFullBox(
        'mdhd',
        encodeUint32(0, 0, TIMESCALE, durationMs),
        encodeUint16(undeterminedLanguage, 0),
      ),
      createHandlerBox(handlerType),
      createBox(
        'minf',
        mediaHeaderBoxes[handlerType],
        createBox(
          'dinf',
          createFullBox('dref', encodeUint32(1), createBox('url ', encodeUint32(1))),
        ),
        createSampleTableBox(track, durationMs, offset),
      ),
    ),
  );
}

function createSampleTableBox(track: Mp4Track, durationMs: number, chunkOffset: number): Buffer {
  const sampleCount = track.samples.length;
  const getStartMs = (index: number) => Math.round((index * durationMs) / sampleCount);
  const timeEntries = track.samples.flatMap((_, index) => [
    1,
    getStartMs(index + 1) - getStartMs(index),
  ]);
  return createBox(
    'stbl',
    createFullBox('stsd', encodeUint32(1), track.sampleEntry),
    createFullBox('stts', encodeUint32(sampleCount, ...timeEntries)),
    createFullBox('stsc', encodeUint32(1, 1, sampleCount, 1)),
    createFullBox('stsz', encodeUint32(0, sampleCount, ...track.samples.map((s) => s.length))),
    createFullBox('stco', encodeUint32(1, chunkOffset)),
  );
}
