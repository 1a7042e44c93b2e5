/** HTTP status by error code. */
export const SETTINGS_ERROR_STATUSES = { SPACES_CHANGED: 409 } as const;
