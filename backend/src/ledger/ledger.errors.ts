/** HTTP status by error code. */
export const LEDGER_ERROR_STATUSES = {} as const;
