/** HTTP status by error code. */
export const NOTIFICATIONS_ERROR_STATUSES = {} as const;
