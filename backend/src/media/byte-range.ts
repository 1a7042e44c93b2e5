import type { ByteRange } from './store/media-store.ts';

/**
 * Reads a `Range` header against a file of `byteCount` bytes. Returns `null`, which means the
 * whole file, for a header that is absent, malformed or lists several ranges (RFC 9110, 14.2).
 */
export function parseByteRange(
  header: string | undefined,
  byteCount: number,
): ByteRange | 'unsatisfiable' | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (!first && !last) return null;
  if (first && last && Number(last) < Number(first)) return null;

  const start = first ? Number(first) : Math.max(0, byteCount - Number(last));
  const end = first && last ? Math.min(Number(last), byteCount - 1) : byteCount - 1;
  return start < byteCount ? { start, end } : 'unsatisfiable';
}
