import { HttpException, Logger } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';

import { ApiError } from './api-error.ts';

const logger = new Logger('Errors');

/** SQLSTATE classes 08, 40, 53 and 57 (connection, deadlock, resources, shutdown) and network failures. */
const UNAVAILABLE_CODE =
  /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/;
/** The driver's errors for a lost connection and an exhausted pool have no code. */
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;
const UNIQUE_VIOLATION = '23505';
const DATA_EXCEPTION_CLASS = '22';

/** Converts anything thrown into the error that the client receives, and logs what was unexpected. */
export function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof ApiError) return thrown;
  // A DrizzleQueryError's own message holds the query's parameters, which must not be logged.
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  const { code, statusCode, message, stack } = Object(error) as Record<string, unknown>;
  const status = error instanceof HttpException ? error.getStatus() : Number(statusCode);
  const errorCode = typeof code === 'string' ? code : '';

  if (status === 404) return new ApiError('NOT_FOUND', 'No route matches the request');
  if (status === 413) return new ApiError('TOO_LARGE', String(message));
  if (status >= 400 && status < 500) return new ApiError('INVALID_INPUT', String(message));
  if (errorCode === UNIQUE_VIOLATION) {
    return new ApiError('ALREADY_EXISTS', 'A record with the same ID already exists');
  }
  if (errorCode.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ApiError('INVALID_INPUT', `A value cannot be stored (SQLSTATE ${errorCode})`);
  }

  logger.error(stack ?? message);
  return UNAVAILABLE_CODE.test(errorCode) || UNAVAILABLE_MESSAGE.test(String(message))
    ? new ApiError('UNAVAILABLE', 'The database or the media store is unavailable')
    : new ApiError('INTERNAL', 'The server failed to handle the request');
}
