/** HTTP status by error code. */
export const TREE_ERROR_STATUSES = {
  TREE_CYCLE: 409,
  TOO_MANY_PARENTS: 409,
  RELATION_CONFLICT: 409,
  TREE_FULL: 409,
} as const;
