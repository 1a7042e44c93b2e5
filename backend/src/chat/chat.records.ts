/** Record schemas by type, in first-load order. */
export const CHAT_RECORDS = {};
