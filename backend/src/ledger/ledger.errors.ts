/** HTTP status by error code. */
export const LEDGER_ERROR_STATUSES = {
  INVALID_SPLIT: 400,
  MONTH_CLOSED: 409,
  RECEIPT_READER_BUSY: 503,
} as const;
