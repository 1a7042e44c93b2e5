import type { OcrLanguage } from '@domain/receipt-reading';

/** Object URLs of the files that scripts/copyOcrAssets.js bundles. */
export type OcrAssets = Record<'worker' | 'core' | OcrLanguage, string>;

let assetsPromise: Promise<OcrAssets> | null = null;

/** A release build serves its assets from file: URLs, which `fetch` and workers cannot read. */
function loadObjectUrl(fileName: string, type = 'application/octet-stream'): Promise<string> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const rejectLoad = () => reject(new Error(`OCR asset ${fileName} failed to load`));
    request.open('GET', `${process.env.EXPO_BASE_URL || '/'}ocr/${fileName}`);
    request.responseType = 'arraybuffer';
    request.onerror = rejectLoad;
    request.onload = () =>
      request.status >= 400
        ? rejectLoad()
        : resolve(URL.createObjectURL(new Blob([request.response], { type })));
    request.send();
  });
}

/** Loads every file once, so that a reading itself makes no request. */
export function loadOcrAssets(): Promise<OcrAssets> {
  assetsPromise ??= Promise.all([
    loadObjectUrl('worker.js', 'text/javascript'),
    loadObjectUrl('core.js', 'text/javascript'),
    loadObjectUrl('eng.bin'),
    loadObjectUrl('chi_sim.bin'),
    loadObjectUrl('chi_tra.bin'),
  ]).then(
    ([worker, core, eng, chi_sim, chi_tra]) => ({ worker, core, eng, chi_sim, chi_tra }),
    (error: unknown) => {
      assetsPromise = null;
      throw error;
    },
  );
  return assetsPromise;
}
