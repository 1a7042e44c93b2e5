import { toApiError, type ApiError } from '@src/lib/api/apiError';
import type { WriteResult } from '@src/lib/api/generated';
import { Backoff } from '@src/lib/async/backoff';
import { Emitter } from '@src/lib/async/emitter';
import { createSingleFlight } from '@src/lib/async/singleFlight';
import type { LocalDatabase } from '@src/store/localDatabase';
import { listMutations, updateMutation, type Mutation } from '@src/store/outboxTable';

import { dependsOnMutation, selectNextMutation } from './mutationOrder';
import type { Outbox } from './outbox';
import type { Uploader } from './uploader';

const MAX_FAILURE_COUNT = 5;
/** Two, so that one long video does not hold back every photo. */
const MAX_PARALLEL_UPLOADS = 2;

type SendMutation = (mutation: Mutation) => Promise<WriteResult>;

/** Sends the outbox in order, uploading attachments alongside. */
export class OutboxSender {
  /** Emits when nothing more can be sent for now. */
  readonly onIdle = new Emitter();
  private readonly sendBackoff = new Backoff(() => this.requestSend());
  private readonly uploadBackoff = new Backoff(() => this.requestSend());
  private readonly uploadsBySequence = new Map<
    number,
    { controller: AbortController; completion: Promise<void> }
  >();
  private readonly sendReadyMutations = createSingleFlight(() => this.runSendLoop());
  private isStopped = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly outbox: Outbox,
    private readonly uploader: Uploader,
    private readonly sendMutation: SendMutation,
  ) {
    outbox.onQueued.subscribe(() => this.requestSend());
    outbox.onRemoved.subscribe(({ sequence }) =>
      this.uploadsBySequence.get(sequence)?.controller.abort(),
    );
  }

  /** Skips any backoff delay, and resolves when the queue is empty or cannot advance. */
  async flushOutbox(): Promise<void> {
    this.sendBackoff.resetDelay();
    this.uploadBackoff.resetDelay();
    await this.sendReadyMutations();
    while (this.uploadsBySequence.size > 0) {
      await Promise.race([...this.uploadsBySequence.values()].map((upload) => upload.completion));
      await this.sendReadyMutations();
    }
  }

  stopSender(): void {
    this.isStopped = true;
    this.sendBackoff.stopRetries();
    this.uploadBackoff.stopRetries();
    for (const { controller } of this.uploadsBySequence.values()) controller.abort();
  }

  private requestSend(): void {
    this.sendReadyMutations().catch(() => this.sendBackoff.scheduleRetry());
  }

  private async runSendLoop(): Promise<void> {
    while (!this.isStopped && !this.sendBackoff.isWaiting) {
      const pendingMutations = await this.listSendableMutations();
      this.startUploads(pendingMutations);
      const mutation = selectNextMutation(pendingMutations);
      if (!mutation) return this.onIdle.emit();
      try {
        const { version } = await this.sendMutation(mutation);
        await this.outbox.commitAndConfirm((transaction) =>
          updateMutation(transaction, mutation, {
            state: 'acknowledged',
            acknowledgedVersion: version,
          }),
        );
        this.sendBackoff.resetDelay();
      } catch (error) {
        await this.recordFailure(mutation, toApiError(error), this.sendBackoff);
      }
    }
  }

  /** Fails the mutations that depend on a failed one, and returns the other pending ones. */
  private async listSendableMutations(): Promise<Mutation[]> {
    const failed: Mutation[] = [];
    const sendable: Mutation[] = [];
    for (const mutation of await listMutations(this.database, "state != 'acknowledged'")) {
      const cause = failed.find((earlier) => dependsOnMutation(mutation, earlier));
      if (mutation.state === 'failed') {
        failed.push(mutation);
      } else if (cause) {
        const changes = { state: 'failed', errorCode: cause.errorCode } as const;
        await this.saveStatus(mutation, changes);
        failed.push({ ...mutation, ...changes });
      } else {
        sendable.push(mutation);
      }
    }
    return sendable;
  }

  private startUploads(pendingMutations: Mutation[]): void {
    for (const mutation of pendingMutations) {
      if (this.uploadBackoff.isWaiting || this.uploadsBySequence.size >= MAX_PARALLEL_UPLOADS)
        return;
      if (!mutation.needsUpload || this.uploadsBySequence.has(mutation.sequence)) continue;
      const controller = new AbortController();
      const completion = this.uploadAttachments(mutation, controller.signal)
        .catch(() => this.uploadBackoff.scheduleRetry())
        .finally(() => {
          this.uploadsBySequence.delete(mutation.sequence);
          this.requestSend();
        });
      this.uploadsBySequence.set(mutation.sequence, { controller, completion });
    }
  }

  private async uploadAttachments({ sequence }: Mutation, signal: AbortSignal): Promise<void> {
    // Read again, since an upload may have finished after the caller's list was read.
    const [mutation] = await listMutations(
      this.database,
      "sequence = ? and needs_upload and state = 'pending'",
      sequence,
    );
    if (!mutation) return;
    try {
      for (const mediaId of mutation.attachmentIds) {
        await this.uploader.uploadAttachment(mutation.spaceId, mediaId, signal);
      }
      await this.saveStatus(mutation, { needsUpload: false });
      this.uploadBackoff.resetDelay();
    } catch (error) {
      if (!signal.aborted)
        await this.recordFailure(mutation, toApiError(error), this.uploadBackoff);
    }
  }

  private async recordFailure(
    mutation: Mutation,
    error: ApiError,
    backoff: Backoff,
  ): Promise<void> {
    // The server frees an upload that no record refers to within a day, so it is sent again.
    const isUploadLost = error.code === 'MEDIA_MISSING' && mutation.attachmentIds.length > 0;
    const isCounted = isUploadLost || error.code === 'INTERNAL';
    const failureCount = isCounted ? mutation.failureCount + 1 : 0;
    const isRetried = isCounted
      ? failureCount < MAX_FAILURE_COUNT
      : error.isTransient || error.code === 'UNAUTHENTICATED';

    if (isRetried && !isUploadLost) backoff.scheduleRetry();
    if (isRetried && failureCount === mutation.failureCount) return;
    await this.saveStatus(mutation, {
      failureCount,
      needsUpload: mutation.needsUpload || isUploadLost,
      ...(!isRetried && { state: 'failed', errorCode: error.code }),
    });
  }

  private saveStatus(
    mutation: Mutation,
    changes: Parameters<typeof updateMutation>[2],
  ): Promise<void> {
    return this.database.runTransaction((transaction) =>
      updateMutation(transaction, mutation, changes),
    );
  }
}
