/** HTTP status by error code. */
export const SETTINGS_ERROR_STATUSES = {} as const;
