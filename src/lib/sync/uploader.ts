import { createStore } from 'zustand';

import type { Files } from '@src/adapters/files';
import type { ApiClient } from '@src/lib/api/apiClient';
import { hasErrorCode } from '@src/lib/api/apiError';
import { readUploadResponse } from '@src/lib/api/uploadResponse';

/** Sends local attachments to `POST /media`. */
export class Uploader {
  /** By media ID, the fraction sent of each attachment whose mutation is still queued. */
  readonly progressStore = createStore<Record<string, number>>(() => ({}));
  /** The media ID of the latest attachment that the server had no disk space for, while it is retried. */
  readonly diskFullStore = createStore<{ mediaId: string | null }>(() => ({ mediaId: null }));

  constructor(
    private readonly api: ApiClient,
    private readonly files: Files,
  ) {}

  /** Rejects with an `ApiError`. */
  async uploadAttachment(spaceId: string, mediaId: string, signal: AbortSignal): Promise<void> {
    const onProgress = (fraction: number) => this.progressStore.setState({ [mediaId]: fraction });
    await this.api.runAuthorized(async (headers) => {
      onProgress(0);
      const url = `${this.api.apiUrl}/media`;
      await readUploadResponse(
        this.files.uploadAttachment(mediaId, { url, headers, spaceId, onProgress, signal }),
      ).catch((error: unknown) => {
        if (hasErrorCode(error, 'DISK_FULL')) this.diskFullStore.setState({ mediaId });
        throw error;
      });
    });
    this.clearDiskFull(mediaId);
    onProgress(1);
  }

  async deleteAttachment(mediaId: string): Promise<void> {
    const { [mediaId]: _fraction, ...otherProgress } = this.progressStore.getState();
    this.progressStore.setState(otherProgress, true);
    this.clearDiskFull(mediaId);
    await this.files.deleteAttachment(mediaId);
  }

  private clearDiskFull(mediaId: string): void {
    if (this.diskFullStore.getState().mediaId === mediaId)
      this.diskFullStore.setState({ mediaId: null });
  }
}
