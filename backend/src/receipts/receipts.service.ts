import { Injectable } from '@nestjs/common';

import { RECEIPT_READING_TIMEOUT_MS } from '../domain/receipt-reading.ts';
import { ApiError } from '../errors/api-error.ts';
import { detectMimeType } from '../media/processing/process-upload.ts';
import { recognizeReceiptAmount } from './receipt-ocr.ts';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_QUEUE_LENGTH = 12;

/** Reads one receipt at a time, which leaves the other cores and most memory to the API. */
@Injectable()
export class ReceiptsService {
  private queueTail: Promise<unknown> = Promise.resolve();
  private queueLength = 0;

  async readAmount(
    filePath: string,
    currency: string,
    cancelSignal: AbortSignal,
  ): Promise<string | null> {
    const mimeType = await detectMimeType(filePath);
    if (!IMAGE_TYPES.includes(mimeType)) {
      throw new ApiError('MEDIA_UNSUPPORTED', `file has type ${mimeType}, not JPEG, PNG or WebP`);
    }
    if (this.queueLength >= MAX_QUEUE_LENGTH) {
      throw new ApiError('RECEIPT_READER_BUSY', `${MAX_QUEUE_LENGTH} readings are already queued`);
    }

    this.queueLength += 1;
    const reading = this.queueTail.then(async () => {
      const timeoutSignal = AbortSignal.timeout(RECEIPT_READING_TIMEOUT_MS);
      try {
        return await recognizeReceiptAmount(
          filePath,
          currency,
          AbortSignal.any([cancelSignal, timeoutSignal]),
        );
      } catch (error) {
        if (cancelSignal.aborted || timeoutSignal.aborted) return null;
        throw error;
      } finally {
        this.queueLength -= 1;
      }
    });
    this.queueTail = Promise.allSettled([reading]);
    return reading;
  }
}
