import { ApiError } from '../../errors/api-error.ts';

/** A box of an ISO base media file (MP4, MOV, M4A), as offsets into its buffer or file. */
export interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

/** A run of consecutive samples of one track. */
export interface Chunk {
  offset: number;
  byteCount: number;
}

export const MIN_HEADER_BYTES = 8;
export const MAX_HEADER_BYTES = 16;

/** Parses `header`, the first bytes of a box at `start` whose parent ends at `parentEnd`. */
export function parseBoxHeader(header: Buffer, start: number, parentEnd: number): Box {
  const shortSize = header.readUInt32BE(0);
  const hasLongSize = shortSize === 1;
  const contentStart = start + (hasLongSize ? MAX_HEADER_BYTES : MIN_HEADER_BYTES);
  const size = hasLongSize ? Number(header.readBigUInt64BE(8)) : shortSize;
  const end = shortSize === 0 ? parentEnd : start + size;
  if (end < contentStart || end > parentEnd) {
    throw new ApiError('MEDIA_CORRUPT', `box at offset ${start} has invalid size ${size}`);
  }
  return { type: header.toString('latin1', 4, 8), start, contentStart, end };
}

export function listChildBoxes(buffer: Buffer, parent: Box): Box[] {
  const children: Box[] = [];
  for (let offset = parent.contentStart; offset + MIN_HEADER_BYTES <= parent.end;) {
    const child = parseBoxHeader(buffer.subarray(offset), offset, parent.end);
    children.push(child);
    offset = child.end;
  }
  return children;
}

/** Returns the content of the descendant of `parent` at `path`, such as `mdia/hdlr`. */
export function findBoxContent(buffer: Buffer, parent: Box, path: string): Buffer | undefined {
  let box: Box | undefined = parent;
  for (const type of path.split('/')) {
    box = box && listChildBoxes(buffer, box).find((child) => child.type === type);
  }
  return box && buffer.subarray(box.contentStart, box.end);
}

/** Lists where the samples of `track` lie in the file. Throws `RangeError` on a short table. */
export function listChunks(buffer: Buffer, track: Box): Chunk[] {
  const findTable = (type: string) => findBoxContent(buffer, track, `mdia/minf/stbl/${type}`);
  const sizeTable = findTable('stsz');
  const runTable = findTable('stsc');
  const longOffsetTable = findTable('co64');
  const offsetTable = longOffsetTable ?? findTable('stco');
  if (!sizeTable || !runTable || !offsetTable) return [];

  const uniformSampleSize = sizeTable.readUInt32BE(4);
  const runCount = runTable.readUInt32BE(4);
  const chunks: Chunk[] = [];
  let runIndex = 0;
  let sampleIndex = 0;
  for (let chunkIndex = 0; chunkIndex < offsetTable.readUInt32BE(4); chunkIndex++) {
    // A run is (first chunk, counted from 1; samples per chunk; description index).
    if (runIndex + 1 < runCount && runTable.readUInt32BE(20 + runIndex * 12) === chunkIndex + 1) {
      runIndex++;
    }
    const sampleCount = runTable.readUInt32BE(12 + runIndex * 12);
    let byteCount = uniformSampleSize * sampleCount;
    for (let index = 0; uniformSampleSize === 0 && index < sampleCount; index++) {
      byteCount += sizeTable.readUInt32BE(12 + sampleIndex++ * 4);
    }
    const offset = longOffsetTable
      ? Number(offsetTable.readBigUInt64BE(8 + chunkIndex * 8))
      : offsetTable.readUInt32BE(8 + chunkIndex * 4);
    chunks.push({ offset, byteCount });
  }
  return chunks;
}
