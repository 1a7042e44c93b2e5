/** HTTP status by error code. */
export const MEMOS_ERROR_STATUSES = {} as const;
