import { useEffect, useRef, useState } from 'react';

import { RECEIPT_READING_TIMEOUT_MS } from '@domain/receipt-reading';
import { useAdapters } from '@src/adapters/AdaptersContext';
import type { ReceiptRequest } from '@src/adapters/receiptReader';
import { useSession } from '@src/hooks/auth/useSession';
import { createServerReceiptReader } from '@src/lib/ledger/serverReceiptReader';

import { useReceiptReadingChoice, type ReaderName } from './useReceiptReadingChoice';

type Photo = Pick<ReceiptRequest, 'uri' | 'currency'>;

export type ReadingState =
  | { status: 'idle' }
  | { status: 'asking'; photo: Photo }
  | { status: 'reading'; readerName: ReaderName; progress: number }
  | { status: 'done'; amountText: string | null; currency: string }
  | { status: 'failed'; readerName: ReaderName; photo: Photo };

/** Asks for consent where needed, then reads a receipt. Nothing but a yes selects the server. */
export function useReceiptReading(onAmountRead: (amountText: string) => void) {
  const adapters = useAdapters();
  const { api } = useSession();
  const { choice } = useReceiptReadingChoice();
  const [state, setState] = useState<ReadingState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  function stopReading() {
    const controller = controllerRef.current;
    controllerRef.current = null;
    controller?.abort();
  }
  useEffect(() => stopReading, []);

  async function readPhoto(photo: Photo, readerName: ReaderName) {
    stopReading();
    const controller = new AbortController();
    controllerRef.current = controller;
    const isCurrent = () => controllerRef.current === controller;
    const onProgress = (progress: number) => {
      if (isCurrent()) setState({ status: 'reading', readerName, progress });
    };
    const reader =
      readerName === 'server' ? createServerReceiptReader(api, adapters) : adapters.receiptReader;
    const timeout = setTimeout(() => controller.abort(), RECEIPT_READING_TIMEOUT_MS);
    controller.signal.addEventListener('abort', () => clearTimeout(timeout));
    onProgress(0);
    try {
      const amountText = await reader.readReceipt({
        ...photo,
        signal: controller.signal,
        onProgress,
      });
      if (!isCurrent()) return;
      setState({ status: 'done', amountText, currency: photo.currency });
      if (amountText !== null) onAmountRead(amountText);
    } catch {
      if (isCurrent()) setState({ status: 'failed', readerName, photo });
    } finally {
      clearTimeout(timeout);
      if (isCurrent()) controllerRef.current = null;
    }
  }

  return {
    state,
    readPhoto,
    startReading(photo: Photo) {
      stopReading();
      if (choice === 'ask') setState({ status: 'asking', photo });
      else void readPhoto(photo, choice);
    },
    cancelReading() {
      stopReading();
      setState({ status: 'idle' });
    },
  };
}

export type ReceiptReading = ReturnType<typeof useReceiptReading>;
