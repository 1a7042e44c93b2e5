import { inflateRawSync } from 'node:zlib';

const END_RECORD_SIZE = 22;
const CENTRAL_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;
const DEFLATE_METHOD = 8;

/** Reads a ZIP without ZIP64 records or comments through its central directory, by path. */
export function readZip(archive: Buffer): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  const endOffset = archive.length - END_RECORD_SIZE;
  for (let offset = archive.readUInt32LE(endOffset + 16); offset < endOffset;) {
    const header = archive.subarray(offset);
    const nameEnd = CENTRAL_HEADER_SIZE + header.readUInt16LE(28);
    const entry = archive.subarray(header.readUInt32LE(42));
    const dataStart = LOCAL_HEADER_SIZE + entry.readUInt16LE(26) + entry.readUInt16LE(28);
    const data = entry.subarray(dataStart, dataStart + header.readUInt32LE(20));
    const isDeflated = header.readUInt16LE(10) === DEFLATE_METHOD;
    files.set(
      header.toString('utf8', CENTRAL_HEADER_SIZE, nameEnd),
      isDeflated ? inflateRawSync(data) : data,
    );
    offset += nameEnd + header.readUInt16LE(30);
  }
  return files;
}
