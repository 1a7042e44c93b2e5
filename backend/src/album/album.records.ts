/** Record schemas by type, in first-load order. */
export const ALBUM_RECORDS = {};
