'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { loadOcrAssets } from './ocrAssets';
import { recognizeReceipt } from './recognizeReceipt';

interface Props {
  /** Reading starts when both are set, and stops when either changes. */
  imageDataUri: string | null;
  currency: string | null;
  onProgress: (fraction: number) => Promise<void>;
  onResult: (amountText: string | null) => Promise<void>;
  onError: (message: string) => Promise<void>;
  dom?: DOMProps;
}

/** Runs receipt recognition in a web view, and draws nothing. */
export default function ReceiptRecognizer({ imageDataUri, currency, ...handlers }: Props) {
  const reportProgress = useEffectEvent(handlers.onProgress);
  const reportResult = useEffectEvent(handlers.onResult);
  const reportError = useEffectEvent(handlers.onError);

  useEffect(() => {
    // Loads while the user answers the consent prompt. A reading retries and reports any failure.
    loadOcrAssets().catch(() => undefined);
  }, []);

  useEffect(() => {
    if (imageDataUri === null || currency === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    recognizeReceipt({
      uri: imageDataUri,
      currency,
      signal,
      onProgress: (fraction) => reportProgress(fraction),
    }).then(
      (amountText) => (signal.aborted ? undefined : reportResult(amountText)),
      (error: unknown) => (signal.aborted ? undefined : reportError(String(error))),
    );
    return () => controller.abort();
  }, [imageDataUri, currency]);

  return null;
}
