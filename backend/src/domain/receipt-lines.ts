import { getCurrencyExponent } from './currency.ts';
import { parseAmount } from './money.ts';
import { correctReceiptLine } from './receipt-spelling.ts';

export type ReceiptLabel =
  | 'excluded'
  | 'discount'
  | 'change'
  | 'subtotal'
  | 'netPayment'
  | 'finalTotal'
  | 'total'
  | 'surcharge'
  | 'rounding'
  | 'cash'
  | 'card';

export interface ReceiptLine {
  label: ReceiptLabel | null;
  /** Absolute values, from left to right. */
  amountsMinor: number[];
}

/** The first match decides, so "total tax" and "subtotal" come before "total". */
const LABEL_PATTERNS: readonly (readonly [ReceiptLabel, RegExp])[] = [
  ['change', /\bchange\b|找[零赎贖续續回钱錢]/],
  ['finalTotal', /after (?:disc|round|saving|tax)|[优優]惠[后後]|折[后後]/],
  [
    'excluded',
    /\b(?:qty|quantity|items? (?:count|sold)|points|suggested)\b|[数數]量|件[数數]|[积積]分|[点點][数數]|[余餘][额額]/,
  ],
  [
    'discount',
    /\b(?:disc(?:ount)?s?|sav(?:ings?|ed)|coupon|voucher)\b|[优優]惠|折[扣让讓]|[节節]省|抹零/,
  ],
  // A row of a suggested-tip table.
  ['excluded', /^\W*\d+ ?%.*\d.*total/],
  [
    'subtotal',
    /\bsub\W{0,2}t|\bexc[l1i]|\b(?:before|ex|nett? of) (?:tax|vat|gst)|小[计計]|原[价價]|[销銷]售[额額]|未[税稅]/,
  ],
  ['netPayment', /[实實][付收]/],
  ['finalTotal', /[应應][付收缴繳]|[价價][税稅]合[计計]/],
  [
    'finalTotal',
    /grand\s*tot|\bnett?\s*total|payable|\brounded\b|\b(?:amount|amt|balance|total) due|\bto pay\b/,
  ],
  [
    'surcharge',
    /included in total|\btotal includes|^\W*total\W+(?:sales )?(?:tax|vat|[gh]st)\b(?!\W*inc)|\b(?:tax|vat|[gh]st) total/,
  ],
  ['cash', /\b(?:tender(?:ed)?|received|accepted|total (?:paid|cash))\b/],
  ['total', /total\b/],
  ['rounding', /\brounding\b/],
  [
    'total',
    /\b(?:amount|amt)\W+inc[l1i]|合[计計共]|[总總][计計额額价價数數]|[总總]金[额額]|共[计計]|消[费費]金[额額]/,
  ],
  ['surcharge', /\b(?:tax|vat|[gh6]st|g5t|pst|sst)\b/],
  ['surcharge', /\b(?:service|srv|svc|tip|gratuity)\b|[税稅]|服[务務][费費]|加一/],
  ['cash', /\b(?:cash|paid|payment)\b|[现現]金|收[现現款]|付款/],
  [
    'card',
    /\b(?:visa|master\s?card|amex|debit|credit|card|contactless|eftpos)\b|微信|支付|刷卡|[银銀]行卡|信用卡|八[达達]通|悠[游遊]卡/,
  ],
];

const PERCENTAGE_DATE_OR_TIME =
  /\d+(?:[.,]\d+)? ?%|\d{1,4}([/.-])\d{1,2}\1\d{2,4}|\d{1,2}:\d{2}(?::\d{2})?(?![.,\d])/g;
const COUNT = /\d+ ?(?:件|[项項]|[个個]|份|items?\b|pcs\b)/g;
const NUMBER = /\d+(?:[.,]\d+)*/g;
/** Longer digit strings without a decimal mark are barcodes and telephone or invoice numbers. */
const MAX_INTEGER_LENGTH = 7;
const MIN_DECIMAL_PRICE_COUNT = 3;
/** Chinese tills mix decimal prices with whole totals, so a whole amount there is taken as printed. */
const HAN_CHARACTER = /[\u4e00-\u9fff]/;

/** Separates the "label: value" fields of a line that holds several. */
function splitFields(line: string): string[] {
  return line
    .replace(/(\d[元件]?) *(?=[\u4e00-\u9fff]{2})/g, '$1\n')
    .replace(/^([a-z][a-z :.]+\d[\d.,]*) +(?=total|rounding|change)/, '$1\n')
    .split('\n')
    .filter(Boolean);
}

function listNumbers(line: string): string[] {
  return line.replace(PERCENTAGE_DATE_OR_TIME, ' ').replace(COUNT, ' ').match(NUMBER) ?? [];
}

/** OCR drops faint decimal marks: "51 42" or "5142" at the end of `line` becomes "51.42". */
function restoreDecimalMark(line: string, exponent: number): string {
  return line.replace(new RegExp(`(\\s\\d{1,4}) ?(\\d{${exponent}})\\W*$`), '$1.$2');
}

/** Splits recognized `text` into lines, each with the role of its label and its amounts. */
export function parseReceiptLines(text: string, currency: string): ReceiptLine[] {
  const lines = text.split('\n').flatMap((line) => splitFields(correctReceiptLine(line)));
  const exponent = getCurrencyExponent(currency);
  const decimalAmount = new RegExp(`[.,]\\d{${exponent}}$`);
  const hasDecimals = (number: string) => decimalAmount.test(number);
  const hasDecimalPrices =
    exponent > 0 &&
    lines.flatMap(listNumbers).filter(hasDecimals).length >= MIN_DECIMAL_PRICE_COUNT;

  const listAmounts = (line: string) => {
    let numbers = listNumbers(line).filter((n) => /[.,]/.test(n) || n.length <= MAX_INTEGER_LENGTH);
    if (numbers.some(hasDecimals)) {
      numbers = numbers.filter(hasDecimals);
    } else if (hasDecimalPrices && !HAN_CHARACTER.test(line)) {
      numbers = listNumbers(restoreDecimalMark(line, exponent)).filter(hasDecimals);
    }
    return numbers.flatMap((number) => parseAmount(number, currency) ?? []);
  };

  return lines.map((line, index) => {
    const label = LABEL_PATTERNS.find(([, pattern]) => pattern.test(line))?.[0] ?? null;
    const amountsMinor = listAmounts(line);
    const nextLine = lines[index + 1] ?? '';
    const isAmountOnNextLine =
      label !== null && amountsMinor.length === 0 && /^\D{0,4}[\d.,]+\D{0,2}$/.test(nextLine);
    return { label, amountsMinor: isAmountOnNextLine ? listAmounts(nextLine) : amountsMinor };
  });
}
