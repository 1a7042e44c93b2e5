import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type {} from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../errors/api-error.ts';
import { hasErrorCode } from './store/file-system-errors.ts';

const MAX_FIELD_BYTES = 1_000_000;
const MAX_FIELD_COUNT = 8;

interface ReceivedUpload {
  fields: Record<string, unknown>;
  filePath: string;
}

/** Streams a multipart form's part named `file` into `directory`, and collects its text parts. */
export async function receiveUpload(
  request: FastifyRequest,
  directory: string,
  maxFileBytes: number,
): Promise<ReceivedUpload> {
  const tooLargeError = new ApiError('MEDIA_TOO_LARGE', `file exceeds ${maxFileBytes} bytes`);
  if (Number(request.headers['content-length']) > maxFileBytes + MAX_FIELD_BYTES) {
    throw tooLargeError;
  }

  const fields: Record<string, unknown> = {};
  const filePath = path.join(directory, 'upload');
  const limits = {
    files: 1,
    fileSize: maxFileBytes,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  let hasFile = false;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
      } else {
        // Busboy discards the rest of a truncated file; without this, it would read all of it.
        part.file.once('limit', () => part.file.destroy(tooLargeError));
        await pipeline(part.file, createWriteStream(filePath));
        if (part.file.truncated) throw tooLargeError;
        hasFile = part.fieldname === 'file';
      }
    }
  } catch (error) {
    const isDiskError =
      error instanceof Error && 'syscall' in error && !hasErrorCode(error, 'ECONNRESET');
    if (error instanceof ApiError || isDiskError) throw error;
    throw new ApiError('INVALID_INPUT', 'The body is not a complete multipart form with one file');
  }
  if (!hasFile) throw new ApiError('INVALID_INPUT', 'The form has no file part named file');
  return { fields, filePath };
}
