import type { MediaKind } from '../media.schemas.ts';

/** A small JPEG for lists, with the blurred placeholder that shows while it loads. */
export interface Thumbnail {
  data: Buffer;
  thumbhash: string;
}

/** An upload that passed every check and holds no location. */
export interface ProcessedMedia {
  kind: MediaKind;
  /** The file to store, in the same directory as the upload. */
  filePath: string;
  mimeType: string;
  byteCount: number;
  /** As displayed, after rotation. */
  width: number | null;
  height: number | null;
  durationMs: number | null;
  /** The camera's wall-clock time, `YYYY-MM-DDTHH:mm:ss`. */
  capturedLocal: string | null;
  thumbnail: Thumbnail | null;
}
