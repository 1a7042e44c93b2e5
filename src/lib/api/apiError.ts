import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './generated';

/** `NETWORK` means that no answer arrived. */
export type AppErrorCode = ErrorCode | 'NETWORK';

export class ApiError extends Error {
  constructor(
    readonly code: AppErrorCode,
    /** The HTTP status, or 0 without an answer. */
    readonly status: number,
    message: string,
  ) {
    super(message);
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** A body without a code comes from a proxy or a captive portal, and so refuses nothing. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { code, message = '' } = Object(body) as Partial<ErrorBody>;
  if (code) return new ApiError(code, status, message);
  if (status === 413)
    return new ApiError('TOO_LARGE', status, 'A proxy refused the size of the body');
  return new ApiError('UNAVAILABLE', 503, `The response with status ${status} has no error code`);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('INTERNAL', 500, String(error));
  return error.response
    ? createResponseError(error.response.status, error.response.data)
    : new ApiError('NETWORK', 0, error.message);
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
