/** HTTP status by error code. The limits are 409, since the app's outbox retries a 429. */
export const CHAT_ERROR_STATUSES = {
  RECALL_EXPIRED: 409,
  NUDGE_LIMIT: 409,
  REPORT_LIMIT: 409,
} as const;
