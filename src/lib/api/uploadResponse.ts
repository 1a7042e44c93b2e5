import { AttachmentMissingError, type UploadResponse } from '@src/adapters/files';

import { ApiError, createResponseError } from './apiError';

function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Resolves with the JSON body of a successful `upload`, and otherwise rejects with an `ApiError`. */
export async function readUploadResponse(upload: Promise<UploadResponse>): Promise<unknown> {
  const { status, body } = await upload.catch((error: unknown) => {
    throw error instanceof AttachmentMissingError
      ? new ApiError('NOT_FOUND', 404, error.message)
      : new ApiError('NETWORK', 0, String(error));
  });
  if (status >= 300) throw createResponseError(status, parseJsonBody(body));
  return parseJsonBody(body);
}
