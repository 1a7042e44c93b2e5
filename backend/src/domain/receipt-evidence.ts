import { sumAmounts } from './money.ts';
import { parseReceiptLines, type ReceiptLabel, type ReceiptLine } from './receipt-lines.ts';

/** One reason to take `amountMinor` for the total. Different sources come from different lines. */
export interface TotalEvidence {
  source: 'total' | 'payment' | 'subtotal' | 'repetition';
  amountMinor: number;
  score: number;
}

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

interface LabelledAmount {
  label: ReceiptLabel;
  amountMinor: number;
  index: number;
}

type Candidate = [amountMinor: number, score: number];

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

function listTotalCandidates(amounts: readonly LabelledAmount[]): Candidate[] {
  const { totals, paymentIndex, lastTotal } = findTotals(amounts);
  return totals.map((total) => {
    if (total.label === 'finalTotal') return [total.amountMinor, SCORES.finalTotal];
    if (total === lastTotal) return [total.amountMinor, SCORES.total];
    const isSuperseded = total.index < paymentIndex;
    return [total.amountMinor, isSuperseded ? SCORES.supersededTotal : SCORES.trailingTotal];
  });
}

function listPaymentCandidates(amounts: readonly LabelledAmount[], printed: number[]): Candidate[] {
  const change = filterByLabel(amounts, 'change')[0];
  const netPayment = filterByLabel(amounts, 'netPayment').at(-1);
  const cash = filterByLabel(amounts, 'cash', 'netPayment').findLast(
    ({ index }) => index < (change?.index ?? Infinity),
  );
  const card = filterByLabel(amounts, 'card')[0];

  const candidates: Candidate[] = card ? [[card.amountMinor, SCORES.card]] : [];
  if (netPayment && !change?.amountMinor) {
    candidates.push([netPayment.amountMinor, SCORES.netPayment]);
  } else if (cash && change) {
    const difference = cash.amountMinor - change.amountMinor;
    const isPrinted = printed.includes(difference);
    candidates.push([difference, isPrinted ? SCORES.cashMinusChange : SCORES.unprintedDifference]);
  } else if (cash) {
    candidates.push([cash.amountMinor, SCORES.cashWithoutChange]);
  }
  return candidates;
}

function countDifferentDigits(first: number, second: number): number {
  const [firstDigits, secondDigits] = [String(first), String(second)];
  if (firstDigits.length !== secondDigits.length) return Infinity;
  return [...firstDigits].filter((digit, index) => digit !== secondDigits[index]).length;
}

function listSubtotalCandidates(
  amounts: readonly LabelledAmount[],
  printed: number[],
): Candidate[] {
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
  if (printedSum !== undefined) {
    const isSuperseded = filterByLabel(adjustments, 'total').some(
      ({ amountMinor }) => amountMinor === printedSum && amountMinor !== lastTotal?.amountMinor,
    );
    return isSuperseded ? [] : [[printedSum, SCORES.subtotalPlusSurcharges]];
  }
  const misreadSum =
    lastTotal && sums.find((sum) => countDifferentDigits(sum, lastTotal.amountMinor) === 1);
  return misreadSum ? [[misreadSum, SCORES.misreadSum]] : [];
}

/** Without a discount, an amount under half of the subtotal has lost or misread a digit. */
function getMinimumTotal(amounts: readonly LabelledAmount[]): number {
  const hasDiscount = filterByLabel(amounts, 'discount').some(({ amountMinor }) => amountMinor > 0);
  return hasDiscount ? 0 : (filterByLabel(amounts, 'subtotal')[0]?.amountMinor ?? 0) / 2;
}

/** Collects evidence for the total in recognized `text`, from its labels and its arithmetic. */
export function listTotalEvidence(text: string, currency: string): TotalEvidence[] {
  const lines = parseReceiptLines(text, currency);
  const amounts = listLabelledAmounts(lines);
  const printed = lines.flatMap((line) => [...new Set(line.amountsMinor)]);
  const minimumTotal = getMinimumTotal(amounts);
  const createEvidence = (source: TotalEvidence['source'], candidates: Candidate[]) =>
    candidates
      .filter(([amountMinor]) => amountMinor > 0)
      .map(([amountMinor, score]) => ({
        source,
        amountMinor,
        score: amountMinor < minimumTotal ? score * IMPLAUSIBLE_SCORE_FACTOR : score,
      }));

  const evidence = [
    ...createEvidence('total', listTotalCandidates(amounts)),
    ...createEvidence('payment', listPaymentCandidates(amounts, printed)),
    ...createEvidence('subtotal', listSubtotalCandidates(amounts, printed)),
  ];
  const repetitions = [...new Set(evidence.map((item) => item.amountMinor))].map(
    (amountMinor): Candidate => {
      const repetitionCount = printed.filter((value) => value === amountMinor).slice(1).length;
      return [amountMinor, Math.min(repetitionCount, MAX_REPETITION_COUNT) * SCORES.repetition];
    },
  );
  return [...evidence, ...createEvidence('repetition', repetitions)];
}
