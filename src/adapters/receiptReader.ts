import type { ComponentType } from 'react';

export interface ReceiptRequest {
  /** A local photo. */
  uri: string;
  currency: string;
  signal: AbortSignal;
  /** Receives the fraction done, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface ReceiptReader {
  /** Resolves with the suggested total as a plain decimal, or `null` where none was found. */
  readReceipt(request: ReceiptRequest): Promise<string | null>;
}

/** A reader that sends nothing anywhere. */
export interface DeviceReceiptReader extends ReceiptReader {
  /** The invisible view in which recognition runs. It must be mounted during `readReceipt`. */
  RecognizerView: ComponentType;
  /** Returns the URI of an upright JPEG copy without metadata, at the size that reading needs. */
  shrinkPhoto(uri: string): Promise<string>;
}
