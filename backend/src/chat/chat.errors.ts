/** HTTP status by error code. */
export const CHAT_ERROR_STATUSES = {} as const;
