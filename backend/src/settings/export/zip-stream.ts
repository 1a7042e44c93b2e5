import { addAbortSignal, PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import { toApiError } from '../../errors/to-api-error.ts';

export interface ZipEntry {
  path: string;
  content: Readable;
  /** False for a format that is already compressed. */
  compress: boolean;
}

/**
 * Takes an entry only once the reader has consumed the previous one, so memory does not grow with
 * the archive. A failure destroys the stream, and destroying the stream stops the work.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const controller = new AbortController();
  output.once('close', () => controller.abort());

  function failStream(error: unknown): void {
    // `toApiError` logs the cause.
    if (!output.destroyed) output.destroy(toApiError(error));
  }

  async function writeEntries(): Promise<void> {
    for await (const { path, content, compress } of entries) {
      zipFile.addReadStream(addAbortSignal(controller.signal, content), path, { compress });
      await finished(content);
    }
    zipFile.end();
  }

  zipFile.on('error', failStream);
  writeEntries().catch(failStream);
  return output;
}
