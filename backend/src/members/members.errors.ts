/** HTTP status by error code. */
export const MEMBERS_ERROR_STATUSES = {} as const;
