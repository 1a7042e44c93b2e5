import { formatAmountText } from './money.ts';
import { findReceiptTotal, type ReceiptTotal } from './receipt-total.ts';

export type OcrLanguage = 'eng' | 'chi_sim' | 'chi_tra';

/** Applied together with a division by the blurred photo, which removes shadows. */
export interface Enhancement {
  /** Joins the dots of thermal and dot-matrix print. */
  blurSigma: number;
  /** Multiplies each pixel's distance from white, which darkens faded print. */
  contrast: number;
}

/** One way to prepare a photo. Passes differ so that their misreadings do. */
export interface OcrPass {
  width: number;
  /** Below 1, tall and condensed till fonts get ordinary proportions. */
  heightScale: number;
  /** `null` leaves shadows to Tesseract's adaptive threshold. */
  enhancement: Enhancement | null;
}

export interface OcrStep {
  language: OcrLanguage;
  pass: OcrPass;
  /** The step's position in the plan, for progress. */
  index: number;
}

export const RECEIPT_READING_TIMEOUT_MS = 90_000;
/** The sigma of the blur that estimates the paper's brightness, relative to the width. */
export const BACKGROUND_SIGMA_RATIO = 0.02;

const MAX_PASS_PIXELS = 6_000_000;
const MAX_ASPECT_RATIO = 12;
const FIRST_PASS: OcrPass = {
  width: 1000,
  heightScale: 1,
  enhancement: { blurSigma: 1.5, contrast: 2.5 },
};
const PASSES: readonly OcrPass[] = [
  FIRST_PASS,
  { width: 1000, heightScale: 1, enhancement: null },
  { width: 1200, heightScale: 0.6, enhancement: { blurSigma: 0.6, contrast: 1.2 } },
  { width: 700, heightScale: 1, enhancement: { blurSigma: 0.7, contrast: 2.5 } },
];

/** Options for tesseract.js's `recognize`, which passes unknown keys to Tesseract as parameters. */
export function getRecognitionOptions(pass: OcrPass) {
  return {
    rotateAuto: true,
    // One block of text, which keeps a label and its distant amount on one line.
    tessedit_pageseg_mode: '6',
    // 0 is Otsu's global threshold, and 2 is Sauvola's adaptive one.
    thresholding_method: pass.enhancement ? '0' : '2',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  };
}

function listLanguages(currency: string): OcrLanguage[] {
  if (currency === 'CNY') return ['chi_sim', 'chi_tra', 'eng'];
  if (['TWD', 'HKD', 'MOP'].includes(currency)) return ['chi_tra', 'chi_sim', 'eng'];
  return ['eng', 'chi_sim', 'chi_tra'];
}

/** The size to which `pass` scales a photo of size `source`, bounded for very long receipts. */
export function getPassSize(source: { width: number; height: number }, pass: OcrPass) {
  const aspectRatio = Math.min((source.height / source.width) * pass.heightScale, MAX_ASPECT_RATIO);
  const width = Math.min(pass.width, Math.floor(Math.sqrt(MAX_PASS_PIXELS / aspectRatio)));
  return { width, height: Math.ceil(width * aspectRatio) };
}

/**
 * Reads a receipt in several passes until two sources agree on the total. The currency selects the
 * first language; the others get one pass each, and only while no total has been found.
 * Returns a plain decimal, or `null` where no total was found.
 */
export async function readReceiptAmount(
  currency: string,
  recognizeText: (step: OcrStep) => Promise<string>,
): Promise<string | null> {
  const plan = listLanguages(currency).flatMap((language, index) =>
    (index === 0 ? PASSES : [FIRST_PASS]).map((pass) => ({ language, pass })),
  );
  const texts: string[] = [];
  let total: ReceiptTotal | null = null;
  for (const [index, step] of plan.entries()) {
    if (total && (total.isConfident || index >= PASSES.length)) break;
    texts.push(await recognizeText({ ...step, index }));
    total = findReceiptTotal(texts, currency);
  }
  return total && formatAmountText(total.amountMinor, currency);
}
