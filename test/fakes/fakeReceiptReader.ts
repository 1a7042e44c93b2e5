import type { DeviceReceiptReader, ReceiptRequest } from '@src/adapters/receiptReader';

/** Records each request, and answers it with `readAmount`. */
export class FakeReceiptReader implements DeviceReceiptReader {
  readonly requests: ReceiptRequest[] = [];
  readonly RecognizerView = () => null;

  /** Replace it to suggest another amount, to fail or to stay pending. */
  readAmount = async (): Promise<string | null> => '62.75';

  readReceipt(request: ReceiptRequest) {
    this.requests.push(request);
    return this.readAmount();
  }

  async shrinkPhoto(uri: string) {
    return uri;
  }
}
