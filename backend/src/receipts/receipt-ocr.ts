import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import Tesseract from 'tesseract.js';
import { MAX_PHOTO_PIXELS } from '../domain/media-limits.ts';
import {
  BACKGROUND_SIGMA_RATIO,
  getPassSize,
  readReceiptAmount,
  getRecognitionOptions,
  type OcrLanguage,
  type OcrPass,
} from '../domain/receipt-reading.ts';
import { ApiError } from '../errors/api-error.ts';

const WHITE = 255;

async function prepareImage(imagePath: string, pass: OcrPass): Promise<Buffer> {
  const image = sharp(imagePath, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  });
  const size = getPassSize((await image.metadata()).autoOrient, pass);
  image
    .flatten({ background: 'white' })
    .grayscale()
    .resize({ ...size, fit: 'fill' });
  if (!pass.enhancement) return image.png({ compressionLevel: 1 }).toBuffer();

  const { blurSigma, contrast } = pass.enhancement;
  const pixels = await image.blur(blurSigma).raw().toBuffer();
  const raw = { ...size, channels: 1 } as const;
  const invertedBackground = await sharp(pixels, { raw })
    .blur(size.width * BACKGROUND_SIGMA_RATIO)
    .negate()
    .png({ compressionLevel: 0 })
    .toBuffer();
  // Colour dodge with an inverted layer divides by that layer.
  return sharp(pixels, { raw })
    .composite([{ input: invertedBackground, blend: 'colour-dodge' }])
    .removeAlpha()
    .grayscale()
    .linear(contrast, (1 - contrast) * WHITE)
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function startWorker(language: OcrLanguage): Promise<Tesseract.Worker> {
  const dataPackage = createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}`);
  return Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
    langPath: join(dirname(dataPackage), '4.0.0_best_int'),
    cacheMethod: 'none',
    // The job's promise rejects too; without a handler the library also throws an uncaught error.
    errorHandler: () => undefined,
  });
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

/**
 * Suggests the total of the receipt at `imagePath`. Preprocessing runs in sharp's thread pool and
 * recognition on worker threads, which end with the reading or when `signal` aborts.
 */
export async function recognizeReceiptAmount(
  imagePath: string,
  currency: string,
  signal: AbortSignal,
): Promise<string | null> {
  const workers = new Map<OcrLanguage, Tesseract.Worker>();
  try {
    return await readReceiptAmount(currency, async ({ language, pass }) => {
      signal.throwIfAborted();
      const image = await prepareImage(imagePath, pass).catch(() => {
        throw new ApiError(
          'MEDIA_CORRUPT',
          `file does not decode as an image of at most ${MAX_PHOTO_PIXELS} pixels`,
        );
      });
      const worker = workers.get(language) ?? (await startWorker(language));
      workers.set(language, worker);
      const recognition = worker.recognize(image, getRecognitionOptions(pass));
      return (await Promise.race([recognition, rejectOnAbort(signal)])).data.text;
    });
  } finally {
    await Promise.all([...workers.values()].map((worker) => worker.terminate()));
  }
}
