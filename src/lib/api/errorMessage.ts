import { getLanguage } from '@src/i18n';
import { resources } from '@src/i18n/resources';

import { toApiError, type AppErrorCode } from './apiError';

/** Each feature translates its own codes under `errorCodes` in its locale file. */
export function getErrorCodeMessage(code: AppErrorCode): string {
  const namespaces = resources[getLanguage()];
  for (const namespace of Object.values(namespaces) as { errorCodes?: Record<string, string> }[]) {
    const message = namespace.errorCodes?.[code];
    if (message) return message;
  }
  return namespaces.errors.errorCodes.INTERNAL;
}

/** Returns what to tell the user about anything thrown. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(toApiError(error).code);
}
