/** Cameras with an unset clock write zeros, which decode as 1899, 1904 or 1 January 1970. */
const UNSET_CLOCK_DATES = /^(1899-|1904-01-01|1970-01-01)/;

/** Returns the wall-clock time in `timeZone`, or `null` for an invalid or unset time. */
export function formatCaptureTime(capturedAt: Date, timeZone: string): string | null {
  const year = capturedAt.getUTCFullYear();
  if (!(year >= 1800 && year < 9999) || UNSET_CLOCK_DATES.test(capturedAt.toISOString())) {
    return null;
  }
  // The Swedish locale formats as ISO 8601.
  return capturedAt.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T');
}
