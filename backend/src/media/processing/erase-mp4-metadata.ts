import type { FileHandle } from 'node:fs/promises';
import { ApiError } from '../../errors/api-error.ts';
import {
  type Box,
  type Chunk,
  findBoxContent,
  listChildBoxes,
  listChunks,
  MAX_HEADER_BYTES,
  MIN_HEADER_BYTES,
  parseBoxHeader,
} from './mp4-boxes.ts';

const PLAYBACK_BOX_TYPES = new Set(['ftyp', 'styp', 'mdat', 'moof', 'mfra', 'sidx']);
const METADATA_BOX_TYPES = new Set(['udta', 'meta', 'uuid', 'free', 'skip']);
const PLAYBACK_HANDLER_TYPES = new Set(['vide', 'soun']);

// Far above what a minute's recording needs; they bound the work on a malformed file.
const MAX_MOVIE_BOX_BYTES = 4_000_000;
const MAX_TOP_LEVEL_BOX_COUNT = 10_000;
const MAX_DATA_CHUNK_COUNT = 20_000;

const ZEROS = Buffer.alloc(65_536);

/**
 * Erases everywhere that an MP4, MOV or M4A file can hold a location: metadata boxes, vendor boxes
 * and data tracks (an action camera's GPS log). Each becomes a zeroed `free` box of the same size,
 * so every offset stays valid. Only the `moov` index is read into memory.
 */
export async function eraseMp4Metadata(file: FileHandle, fileSize: number): Promise<void> {
  try {
    for (const box of await listTopLevelBoxes(file, fileSize)) {
      if (box.type === 'moov') {
        await eraseChunks(file, fileSize, await eraseMovieMetadata(file, box));
      } else if (!PLAYBACK_BOX_TYPES.has(box.type)) {
        await file.write('free', box.start + 4);
        await writeZeros(file, box.contentStart, box.end);
      }
    }
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new ApiError('MEDIA_CORRUPT', 'file has a box that is shorter than its entries');
  }
}

async function listTopLevelBoxes(file: FileHandle, fileSize: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let offset = 0; offset + MIN_HEADER_BYTES <= fileSize;) {
    if (boxes.length === MAX_TOP_LEVEL_BOX_COUNT) {
      throw new ApiError('MEDIA_CORRUPT', `file has over ${MAX_TOP_LEVEL_BOX_COUNT} boxes`);
    }
    const box = parseBoxHeader(await readBytes(file, offset, MAX_HEADER_BYTES), offset, fileSize);
    boxes.push(box);
    offset = box.end;
  }
  if (boxes.filter((box) => box.type === 'moov').length !== 1) {
    throw new ApiError('MEDIA_CORRUPT', 'file does not have exactly one moov box');
  }
  return boxes;
}

/** Rewrites the `moov` box, and returns the chunks of the data tracks that it no longer lists. */
async function eraseMovieMetadata(file: FileHandle, { start, end }: Box): Promise<Chunk[]> {
  if (end - start > MAX_MOVIE_BOX_BYTES) {
    throw new ApiError('MEDIA_CORRUPT', `moov size ${end - start} exceeds ${MAX_MOVIE_BOX_BYTES}`);
  }
  const buffer = await readBytes(file, start, end - start);
  const children = listChildBoxes(buffer, parseBoxHeader(buffer, 0, buffer.length));
  const tracks = children.filter((box) => box.type === 'trak');
  const dataTracks = tracks.filter((track) => {
    const handlerType = findBoxContent(buffer, track, 'mdia/hdlr')?.toString('latin1', 8, 12);
    return !PLAYBACK_HANDLER_TYPES.has(handlerType ?? '');
  });
  const dataChunks = dataTracks.flatMap((track) => listChunks(buffer, track));
  const metadataBoxes = children
    .concat(tracks.flatMap((track) => listChildBoxes(buffer, track)))
    .filter((box) => METADATA_BOX_TYPES.has(box.type));

  for (const box of metadataBoxes.concat(dataTracks)) {
    buffer.write('free', box.start + 4);
    buffer.fill(0, box.contentStart, box.end);
  }
  await file.write(buffer, 0, buffer.length, start);
  return dataChunks;
}

async function eraseChunks(file: FileHandle, fileSize: number, chunks: Chunk[]): Promise<void> {
  const totalByteCount = chunks.reduce((total, chunk) => total + chunk.byteCount, 0);
  if (
    chunks.length > MAX_DATA_CHUNK_COUNT ||
    totalByteCount > fileSize ||
    chunks.some(({ offset, byteCount }) => offset + byteCount > fileSize)
  ) {
    throw new ApiError('MEDIA_CORRUPT', `data tracks do not fit in fileSize ${fileSize}`);
  }
  for (const { offset, byteCount } of chunks) await writeZeros(file, offset, offset + byteCount);
}

async function readBytes(file: FileHandle, offset: number, byteCount: number): Promise<Buffer> {
  const { buffer } = await file.read(Buffer.alloc(byteCount), 0, byteCount, offset);
  return buffer;
}

async function writeZeros(file: FileHandle, start: number, end: number): Promise<void> {
  for (let offset = start; offset < end; offset += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, end - offset), offset);
  }
}
