import { ApiError } from '../../errors/api-error.ts';

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** Returns `DISK_FULL` for a write that ran out of room, and any other `error` unchanged. */
export function translateDiskFullError(error: unknown): unknown {
  // libvips reports the system's message without its code.
  const isDiskFull =
    hasErrorCode(error, 'ENOSPC', 'EDQUOT') ||
    (error instanceof Error && error.message.includes('No space left on device'));
  return isDiskFull ? new ApiError('DISK_FULL', 'the server has no disk space left') : error;
}
