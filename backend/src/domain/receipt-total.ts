import { sumAmounts } from './money.ts';
import { listTotalEvidence, type TotalEvidence } from './receipt-evidence.ts';

/** OCR tends to repeat a misreading, so further evidence from one source counts for little. */
const REPEATED_SOURCE_FACTOR = 0.15;
const MIN_SUGGESTION_SCORE = 2;
/** More than any single line scores, so a confident result has two sources that agree. */
const MIN_CONFIDENT_SCORE = 9;
const MIN_CONFIDENT_MARGIN = 4;

export interface ReceiptTotal {
  amountMinor: number;
  /** Further readings are unlikely to change the result. */
  isConfident: boolean;
}

function sumScores(evidence: readonly TotalEvidence[]): number {
  const sorted = [...evidence].sort((a, b) => b.score - a.score);
  return sumAmounts(
    sorted.map(({ source, score }, index) => {
      const isFirstOfSource = sorted.findIndex((item) => item.source === source) === index;
      return isFirstOfSource ? score : score * REPEATED_SOURCE_FACTOR;
    }),
  );
}

/** The total that `texts`, several readings of one receipt, best support, or `null` for none. */
export function findReceiptTotal(texts: readonly string[], currency: string): ReceiptTotal | null {
  const evidence = texts.flatMap((text) => listTotalEvidence(text, currency));
  const [best, second] = [...new Set(evidence.map((item) => item.amountMinor))]
    .map((amountMinor) => ({
      amountMinor,
      score: sumScores(evidence.filter((item) => item.amountMinor === amountMinor)),
    }))
    .sort((a, b) => b.score - a.score);
  if (!best || best.score < MIN_SUGGESTION_SCORE) return null;
  const margin = best.score - (second?.score ?? 0);
  return {
    amountMinor: best.amountMinor,
    isConfident: best.score >= MIN_CONFIDENT_SCORE && margin >= MIN_CONFIDENT_MARGIN,
  };
}
