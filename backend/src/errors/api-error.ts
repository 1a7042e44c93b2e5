import { z } from 'zod';

import { ERROR_STATUSES, type ErrorCode } from './error-codes.ts';

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'ErrorBody' });

/** A refusal. `message` is for developers; it names IDs and parameters, never user content. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }
}

/** Returns `value`, or throws NOT_FOUND naming `description`, such as `memoId <id>`. */
export function requireFound<T>(value: T | null | undefined, description: string): T {
  if (value === null || value === undefined) {
    throw new ApiError('NOT_FOUND', `${description} was not found`);
  }
  return value;
}
