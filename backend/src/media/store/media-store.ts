import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds immutable files by key. An abstract class, so that it is also the injection token. */
export abstract class MediaStore {
  /** Stores all of `source` or nothing. Throws `DISK_FULL` when the store has no room. */
  abstract writeObject(key: string, source: Readable, byteCount: number): Promise<void>;

  /** Returns `null` when `key` does not exist. */
  abstract readObject(key: string, range?: ByteRange): Promise<Readable | null>;

  /** Succeeds when `key` does not exist. */
  abstract deleteObject(key: string): Promise<void>;
}
