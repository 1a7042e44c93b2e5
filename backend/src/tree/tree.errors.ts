/** HTTP status by error code. */
export const TREE_ERROR_STATUSES = {} as const;
