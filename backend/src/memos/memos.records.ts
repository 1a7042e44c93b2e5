/** Record schemas by type, in first-load order. */
export const MEMOS_RECORDS = {};
