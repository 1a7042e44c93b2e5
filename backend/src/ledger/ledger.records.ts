/** Record schemas by type, in first-load order. */
export const LEDGER_RECORDS = {};
