/** Record schemas by type, in first-load order. */
export const MEMBERS_RECORDS = {};
