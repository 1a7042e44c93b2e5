import { getCurrencyExponent, listCurrencySymbols } from './currency.ts';

/** Low enough that 90,000 maximal amounts still sum to a safe integer. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;

export type AmountError = 'empty' | 'invalid' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

export type AmountResult =
  { amountMinor: number; error: null } | { amountMinor: null; error: AmountError };

/** Groups of three (1,234,567), or the Indian grouping (12,34,567), with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([,. '])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d{2})+,\d{3}$/;

function createFailure(error: AmountError): AmountResult {
  return { amountMinor: null, error };
}

/** Converts full-width forms to ASCII and removes a leading or trailing symbol of `currency`. */
function normalizeAmountText(text: string, currency: string): string {
  const normalized = text.normalize('NFKC').replace(/。/g, '.').replace(/’/g, "'");
  const upperCase = normalized.trim().toUpperCase();
  for (const symbol of listCurrencySymbols(currency)) {
    if (upperCase.startsWith(symbol)) return upperCase.slice(symbol.length).trim();
    if (upperCase.endsWith(symbol)) return upperCase.slice(0, -symbol.length).trim();
  }
  return upperCase;
}

/**
 * One separator before three digits can group or mark decimals. English and Chinese group with a
 * comma and mark decimals with a point; the opposite readings cannot be told from a typing error.
 */
function isAmbiguous(text: string, exponent: number): boolean {
  const separator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
  return separator === (exponent === 3 ? ',' : '.');
}

function splitAtDecimalMark(text: string, exponent: number): [string, string] | null {
  const isDecimalTriple = exponent === 3 && /^\d+\.\d{3}$/.test(text);
  if (/^\d+$/.test(text) || (GROUPED_INTEGER.test(text) && !isDecimalTriple)) return [text, ''];

  const [, integer = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!mark || integer.includes(mark) || integer + fraction === '') return null;
  return /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer) ? [integer, fraction] : null;
}

/** Converts typed `text` to minor units of `currency`, or names the reason that it cannot. */
export function validateAmount(text: string, currency: string): AmountResult {
  const exponent = getCurrencyExponent(currency);
  const normalized = normalizeAmountText(text, currency);
  if (normalized === '') return createFailure('empty');
  if (isAmbiguous(normalized, exponent)) return createFailure('ambiguous');

  const parts = splitAtDecimalMark(normalized, exponent);
  if (!parts) return createFailure('invalid');
  const [integer, fraction] = parts;
  if (/[1-9]/.test(fraction.slice(exponent))) return createFailure('tooManyDecimals');

  const digits = integer.replace(/\D/g, '') + fraction.slice(0, exponent).padEnd(exponent, '0');
  const amountMinor = Number(digits);
  return amountMinor > MAX_AMOUNT_MINOR ? createFailure('tooLarge') : { amountMinor, error: null };
}

/** Minor units of `currency`, or `null` where `validateAmount` reports an error. */
export function parseAmount(text: string, currency: string): number | null {
  return validateAmount(text, currency).amountMinor;
}

/** A plain decimal without symbol or grouping, such as "-1284.60". */
export function formatAmountText(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  if (exponent === 0) return sign + digits;
  return `${sign}${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

export function sumAmounts(amountsMinor: readonly number[]): number {
  return amountsMinor.reduce((sum, amountMinor) => sum + amountMinor, 0);
}

/**
 * Divides `amountMinor` in proportion to integer `weights`. Leftover units go to the largest
 * remainders, and among equal remainders to the lowest index.
 */
export function splitAmount(amountMinor: number, weights: readonly number[]): number[] {
  const isCount = (value: number) => Number.isSafeInteger(value) && value >= 0;
  if (!isCount(amountMinor)) {
    throw new RangeError(`amountMinor ${amountMinor} is not a non-negative integer`);
  }
  if (!weights.every(isCount) || sumAmounts(weights) === 0) {
    throw new RangeError(`weights [${weights}] are not non-negative integers with a positive sum`);
  }

  const totalWeight = BigInt(sumAmounts(weights));
  const parts = weights.map((weight, index) => {
    const product = BigInt(amountMinor) * BigInt(weight);
    return {
      index,
      quotient: Number(product / totalWeight),
      remainder: Number(product % totalWeight),
    };
  });
  const leftoverCount = amountMinor - sumAmounts(parts.map((part) => part.quotient));
  const roundedUpParts = new Set(
    [...parts]
      .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
      .slice(0, leftoverCount),
  );
  return parts.map((part) => part.quotient + (roundedUpParts.has(part) ? 1 : 0));
}
