export const MAX_PHOTO_BYTES = 30_000_000;
export const MAX_PHOTO_PIXELS = 100_000_000;
export const MAX_RECORDING_BYTES = 200_000_000;

/** Where a video or voice recording stops by itself. */
export const RECORDING_STOP_MS = 60_000;

/** The longest accepted recording: 1 s more, because recorders stop slightly late. */
export const MAX_RECORDING_DURATION_MS = RECORDING_STOP_MS + 1000;
