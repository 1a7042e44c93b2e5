import { createWorker, OEM, type Worker } from 'tesseract.js';

import {
  getPassSize,
  readReceiptAmount,
  getRecognitionOptions,
  type OcrLanguage,
  type OcrPass,
} from '@domain/receipt-reading';

import type { ReceiptRequest } from '../receiptReader';
import { enhanceReceiptPixels } from './enhanceReceiptPixels';
import { loadOcrAssets } from './ocrAssets';

function prepareImage(image: HTMLImageElement, pass: OcrPass): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), getPassSize(image, pass));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  if (!pass.enhancement) return canvas;

  const imageData = context.getImageData(0, 0, canvas.width, canvas.height);
  enhanceReceiptPixels(imageData, pass.enhancement);
  context.putImageData(imageData, 0, 0);
  return canvas;
}

async function startWorker(language: OcrLanguage, onProgress: (fraction: number) => void) {
  const assets = await loadOcrAssets();
  // tesseract.js requires corePath to end in .js and appends a file name to langPath. Both go into
  // the fragment, which a data URI ignores.
  return createWorker(language, OEM.LSTM_ONLY, {
    workerPath: assets.worker,
    corePath: `${assets.core}#core.js`,
    langPath: `${assets[language]}#`,
    cacheMethod: 'none',
    logger: ({ status, progress }) => status === 'recognizing text' && onProgress(progress),
    // The job's promise rejects too; without a handler the library also throws an uncaught error.
    errorHandler: () => undefined,
  });
}

/** Reads the receipt in Web Workers, which end with the reading or when `signal` aborts. */
export async function recognizeReceipt({ uri, currency, signal, onProgress }: ReceiptRequest) {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const workers = new Map<OcrLanguage, Worker>();
  const stopWorkers = () => workers.forEach((worker) => worker.terminate());
  signal.addEventListener('abort', stopWorkers);
  let stepIndex = 0;
  // The number of steps is not known in advance, so each one covers half of what remains.
  const reportProgress = (fraction: number) => onProgress(1 - (1 - fraction / 2) / 2 ** stepIndex);
  try {
    return await readReceiptAmount(currency, async ({ language, pass, index }) => {
      stepIndex = index;
      const worker = workers.get(language) ?? (await startWorker(language, reportProgress));
      workers.set(language, worker);
      signal.throwIfAborted();
      return (await worker.recognize(prepareImage(image, pass), getRecognitionOptions(pass))).data
        .text;
    });
  } finally {
    stopWorkers();
  }
}
