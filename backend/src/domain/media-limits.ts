export const MAX_PHOTO_BYTES = 30_000_000;
export const MAX_PHOTO_PIXELS = 100_000_000;
export const MAX_RECORDING_BYTES = 200_000_000;

/** The 60 s cap on video and voice, plus 1 s because recorders stop slightly late. */
export const MAX_RECORDING_DURATION_MS = 61_000;
