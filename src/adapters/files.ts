/** An attachment is stored as its original and, for a video, one frame as its thumbnail. */
export type MediaVariant = 'original' | 'thumbnail';

/** A file's address, with the headers that authorize a request for it. */
export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface StoredAttachment {
  byteCount: number;
  /** Equal for equal content on the same kind of device. */
  checksum: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  spaceId: string;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal?: AbortSignal;
}

/** A multipart form whose part `file` follows the text parts in `fields`. */
export type FormRequest = Omit<UploadRequest, 'spaceId'> & { fields: Record<string, string> };

export interface DownloadOptions {
  /** Receives the number of bytes received so far. */
  onProgress?: (byteCount: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** The attachment's file is no longer on the device, so its upload can never succeed. */
export class AttachmentMissingError extends Error {
  constructor(mediaId: string) {
    super(`mediaId ${mediaId} has no local file`);
  }
}

/** The device's storage for attachments that wait for upload, and its file transfers. */
export interface Files {
  /** Copies a temporary file to storage that outlives the process. */
  saveAttachment(
    mediaId: string,
    variant: MediaVariant,
    sourceUri: string,
  ): Promise<StoredAttachment>;
  findAttachmentUri(mediaId: string, variant: MediaVariant): Promise<string | null>;
  /** Sends the multipart form of `POST /media`. Resolves with any status; rejects without one. */
  uploadAttachment(mediaId: string, request: UploadRequest): Promise<UploadResponse>;
  /** Sends any local file, and settles as `uploadAttachment` does. */
  uploadFile(uri: string, request: FormRequest): Promise<UploadResponse>;
  deleteAttachment(mediaId: string): Promise<void>;
  /** Downloads to a temporary file named `fileName`, and returns its URI. */
  downloadFile(source: FileSource, fileName: string, options?: DownloadOptions): Promise<string>;
  /** Writes a temporary UTF-8 file named `fileName`, and returns its URI. */
  writeTextFile(fileName: string, text: string): Promise<string>;
  /** Returns a source that this platform's audio and video players can open. */
  getPlaybackSource(source: FileSource): Promise<FileSource>;
  /** Erases attachments, temporary files and the image cache. */
  deleteAllFiles(): Promise<void>;
}
