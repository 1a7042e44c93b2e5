import { sumAmounts } from './money.ts';
import { parseReceiptLines, type ReceiptLabel, type ReceiptLine } from './receipt-lines.ts';

/** Evidence for each candidate total, keyed by its minor units. */
export type TotalScores = Map<number, number>;

const SCORES = {
  netPayment: 8,
  finalTotal: 6,
  total: 5,
  /** A total that a later one replaces, such as the total before a tip. */
  supersededTotal: 2.5,
  /** A total below the payment lines, which usually belongs to a tax summary. */
  trailingTotal: 2,
  cashMinusChange: 4,
  /** Cash minus change, where no line shows that amount. */
  unprintedDifference: 2.5,
  card: 3,
  cashWithoutChange: 2,
  subtotalPlusSurcharges: 4,
  /** Subtotal plus surcharges, where the total as read differs from that sum in one digit. */
  misreadSum: 6,
  subtotal: 1.5,
  repetition: 0.5,
};
const IMPLAUSIBLE_SCORE_FACTOR = 0.4;
const MAX_REPETITION_COUNT = 3;
const MIN_SUGGESTION_SCORE = 2;
/** More than any single line scores, so a confident result always has two sources that agree. */
const MIN_CONFIDENT_SCORE = 8.5;
const MIN_CONFIDENT_MARGIN = 4;

interface LabelledAmount {
  label: ReceiptLabel;
  amountMinor: number;
  index: number;
}

type Evidence = [amountMinor: number, score: number];

function listLabelledAmounts(lines: readonly ReceiptLine[]): LabelledAmount[] {
  return lines.flatMap(({ label, amountsMinor }, index) => {
    const amountMinor = amountsMinor.at(-1);
    return label === null || amountMinor === undefined ? [] : [{ label, amountMinor, index }];
  });
}

function filterByLabel(amounts: readonly LabelledAmount[], ...labels: ReceiptLabel[]) {
  return amounts.filter((amount) => labels.includes(amount.label));
}

/** The positive totals, and the last of them that comes before the payment lines. */
function findTotals(amounts: readonly LabelledAmount[]) {
  const totals = filterByLabel(amounts, 'total', 'finalTotal').filter((t) => t.amountMinor > 0);
  const firstTotalIndex = totals[0]?.index ?? 0;
  const paymentIndex =
    filterByLabel(amounts, 'cash', 'card', 'change').find(({ index }) => index > firstTotalIndex)
      ?.index ?? Infinity;
  return { totals, paymentIndex, lastTotal: totals.findLast(({ index }) => index < paymentIndex) };
}

function listTotalEvidence(amounts: readonly LabelledAmount[]): Evidence[] {
  const { totals, paymentIndex, lastTotal } = findTotals(amounts);
  const scoreByAmount: TotalScores = new Map();
  for (const total of totals) {
    let score = total.index < paymentIndex ? SCORES.supersededTotal : SCORES.trailingTotal;
    if (total === lastTotal) score = SCORES.total;
    if (total.label === 'finalTotal') score = SCORES.finalTotal;
    const previousScore = scoreByAmount.get(total.amountMinor) ?? 0;
    scoreByAmount.set(total.amountMinor, Math.max(previousScore, score));
  }
  return [...scoreByAmount];
}

function listPaymentEvidence(amounts: readonly LabelledAmount[], printed: number[]): Evidence[] {
  const change = filterByLabel(amounts, 'change')[0];
  const netPayment = filterByLabel(amounts, 'netPayment').at(-1);
  const cash = filterByLabel(amounts, 'cash', 'netPayment').findLast(
    ({ index }) => index < (change?.index ?? Infinity),
  );
  const card = filterByLabel(amounts, 'card')[0];

  const evidence: Evidence[] = card ? [[card.amountMinor, SCORES.card]] : [];
  if (netPayment && !change?.amountMinor) {
    evidence.push([netPayment.amountMinor, SCORES.netPayment]);
  } else if (cash && change) {
    const difference = cash.amountMinor - change.amountMinor;
    const isPrinted = printed.includes(difference);
    evidence.push([difference, isPrinted ? SCORES.cashMinusChange : SCORES.unprintedDifference]);
  } else if (cash) {
    evidence.push([cash.amountMinor, SCORES.cashWithoutChange]);
  }
  return evidence;
}

function countDifferentDigits(first: number, second: number): number {
  const [firstDigits, secondDigits] = [String(first), String(second)];
  if (firstDigits.length !== secondDigits.length) return Infinity;
  return [...firstDigits].filter((digit, index) => digit !== secondDigits[index]).length;
}

function listSubtotalEvidence(amounts: readonly LabelledAmount[], printed: number[]): Evidence[] {
  const subtotal = filterByLabel(amounts, 'subtotal')[0];
  if (!subtotal) return [];
  const following = amounts.filter(({ index }) => index > subtotal.index);
  const { lastTotal } = findTotals(following);
  const adjustments = following.filter(({ index }) => index < (lastTotal?.index ?? Infinity));
  const surcharges = filterByLabel(adjustments, 'surcharge').map(({ amountMinor }) => amountMinor);
  if (sumAmounts(surcharges) === 0) return [[subtotal.amountMinor, SCORES.subtotal]];

  // Later surcharge lines can restate earlier ones, and the sign of a rounding line is rarely
  // legible, so each prefix of the surcharges is tried with both signs, the longest first.
  const rounding = filterByLabel(adjustments, 'rounding')[0]?.amountMinor ?? 0;
  const sums = surcharges
    .map((_, index) => subtotal.amountMinor + sumAmounts(surcharges.slice(0, index + 1)))
    .reverse()
    .flatMap((sum) => [sum + rounding, sum - rounding, sum]);
  const printedSum = sums.find((sum) => printed.includes(sum));
  if (printedSum !== undefined) return [[printedSum, SCORES.subtotalPlusSurcharges]];
  const misreadSum =
    lastTotal && sums.find((sum) => countDifferentDigits(sum, lastTotal.amountMinor) === 1);
  return misreadSum ? [[misreadSum, SCORES.misreadSum]] : [];
}

/** Without a discount, an amount under half of the subtotal has lost or misread a digit. */
function getMinimumTotal(amounts: readonly LabelledAmount[]): number {
  const hasDiscount = filterByLabel(amounts, 'discount').some(({ amountMinor }) => amountMinor > 0);
  return hasDiscount ? 0 : (filterByLabel(amounts, 'subtotal')[0]?.amountMinor ?? 0) / 2;
}

/**
 * Scores the candidates for the total in recognized `text`, by their labels and by the receipt's
 * own arithmetic, and adds them to `previousScores` from other readings of the same receipt.
 */
export function scoreReceiptTotals(
  text: string,
  currency: string,
  previousScores: TotalScores = new Map(),
): TotalScores {
  const lines = parseReceiptLines(text, currency);
  const amounts = listLabelledAmounts(lines);
  const printed = lines.flatMap((line) => [...new Set(line.amountsMinor)]);
  const minimumTotal = getMinimumTotal(amounts);
  const evidence = [
    ...listTotalEvidence(amounts),
    ...listPaymentEvidence(amounts, printed),
    ...listSubtotalEvidence(amounts, printed),
  ]
    .filter(([amountMinor]) => amountMinor > 0)
    .map(([amountMinor, score]): Evidence => [
      amountMinor,
      amountMinor < minimumTotal ? score * IMPLAUSIBLE_SCORE_FACTOR : score,
    ]);
  const repetitions = [...new Set(evidence.map(([amountMinor]) => amountMinor))].map(
    (amountMinor): Evidence => {
      const repetitionCount = printed.filter((value) => value === amountMinor).length - 1;
      return [amountMinor, Math.min(repetitionCount, MAX_REPETITION_COUNT) * SCORES.repetition];
    },
  );

  const scores = new Map(previousScores);
  for (const [amountMinor, score] of [...evidence, ...repetitions]) {
    scores.set(amountMinor, (scores.get(amountMinor) ?? 0) + score);
  }
  return scores;
}

/** The best candidate, or `null` where no line identifies a total. */
export function selectReceiptTotal(
  scores: TotalScores,
): { amountMinor: number; isConfident: boolean } | null {
  const [best, second] = [...scores].sort((a, b) => b[1] - a[1]);
  if (!best || best[1] < MIN_SUGGESTION_SCORE) return null;
  const [amountMinor, score] = best;
  const margin = score - (second?.[1] ?? 0);
  return {
    amountMinor,
    isConfident: score >= MIN_CONFIDENT_SCORE && margin >= MIN_CONFIDENT_MARGIN,
  };
}
