import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { hasErrorCode, translateDiskFullError } from './file-system-errors.ts';
import { type ByteRange, MediaStore } from './media-store.ts';

/** Keeps each object as a file under `rootDirectory`. */
export class DiskMediaStore extends MediaStore {
  constructor(private readonly rootDirectory: string) {
    super();
  }

  async writeObject(key: string, source: Readable): Promise<void> {
    const filePath = this.getFilePath(key);
    const partialFilePath = `${filePath}.${randomUUID()}.partial`;
    try {
      // Renaming a flushed file means that a reader or a crash never meets half an object.
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(partialFilePath, source, { flush: true });
      await rename(partialFilePath, filePath);
    } catch (error) {
      source.destroy();
      await rm(partialFilePath, { force: true });
      throw translateDiskFullError(error);
    }
  }

  async readObject(key: string, range?: ByteRange): Promise<Readable | null> {
    try {
      const file = await open(this.getFilePath(key));
      return file.createReadStream(range);
    } catch (error) {
      if (hasErrorCode(error, 'ENOENT')) return null;
      throw error;
    }
  }

  async deleteObject(key: string): Promise<void> {
    await rm(this.getFilePath(key), { force: true });
  }

  private getFilePath(key: string): string {
    return path.join(this.rootDirectory, key);
  }
}
