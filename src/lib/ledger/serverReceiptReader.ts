import type { Adapters } from '@src/adapters/adapters';
import type { ReceiptReader } from '@src/adapters/receiptReader';
import type { ApiClient } from '@src/lib/api/apiClient';
import type { ReceiptReading } from '@src/lib/api/generated';
import { readUploadResponse } from '@src/lib/api/uploadResponse';

/** The part of the progress bar that the upload fills; recognition reports no progress. */
const UPLOAD_FRACTION = 0.6;

/** Sends a reduced copy of the photo, without its metadata, to `POST /receipts/read`. */
export function createServerReceiptReader(
  api: ApiClient,
  { files, receiptReader }: Pick<Adapters, 'files' | 'receiptReader'>,
): ReceiptReader {
  return {
    async readReceipt({ uri, currency, signal, onProgress }) {
      const reducedUri = await receiptReader.shrinkPhoto(uri);
      return api.runAuthorized(async (headers) => {
        const upload = files.uploadFile(reducedUri, {
          url: `${api.apiUrl}/receipts/read`,
          headers,
          fields: { currency },
          signal,
          onProgress: (fraction) => onProgress(fraction * UPLOAD_FRACTION),
        });
        return ((await readUploadResponse(upload)) as ReceiptReading).amountText;
      });
    },
  };
}
