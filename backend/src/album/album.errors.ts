/** HTTP status by error code. */
export const ALBUM_ERROR_STATUSES = {} as const;
