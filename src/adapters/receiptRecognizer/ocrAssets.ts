import type { OcrLanguage } from '@domain/receipt-reading';

/** Data URIs of the files that scripts/copyOcrAssets.js bundles. */
export type OcrAssets = Record<'worker' | 'core' | OcrLanguage, string>;

let assetsPromise: Promise<OcrAssets> | null = null;

/**
 * A release build serves its assets from file: URLs. Expo's iOS web view refuses those to `fetch`,
 * `XMLHttpRequest` and workers, but allows them to a script element. Its workers cannot fetch an
 * object URL either.
 */
async function loadDataUri(name: keyof OcrAssets): Promise<string> {
  const script = document.createElement('script');
  script.src = `${process.env.EXPO_BASE_URL || '/'}ocr/${name}.js`;
  await new Promise((resolve) => {
    script.onload = script.onerror = resolve;
    document.head.append(script);
  });
  script.remove();
  const dataUri = script.dataset.uri;
  if (!dataUri) throw new Error(`OCR asset ${name} failed to load`);
  return dataUri;
}

/** Loads every file once, so that a reading itself makes no request. */
export function loadOcrAssets(): Promise<OcrAssets> {
  assetsPromise ??= Promise.all([
    loadDataUri('worker'),
    loadDataUri('core'),
    loadDataUri('eng'),
    loadDataUri('chi_sim'),
    loadDataUri('chi_tra'),
  ]).then(
    ([worker, core, eng, chi_sim, chi_tra]) => ({ worker, core, eng, chi_sim, chi_tra }),
    (error: unknown) => {
      assetsPromise = null;
      throw error;
    },
  );
  return assetsPromise;
}
