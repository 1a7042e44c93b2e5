/** HTTP status by error code. */
export const MEDIA_ERROR_STATUSES = {} as const;
