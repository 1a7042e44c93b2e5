import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CURRENCY_CODES } from './currency.ts';
import {
  formatAmountText,
  MAX_AMOUNT_MINOR,
  parseAmount,
  splitAmount,
  sumAmounts,
  validateAmount,
} from './money.ts';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 500 };
const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 99 }), { minLength: 1, maxLength: 50 });

describe('parseAmount', () => {
  it.each([
    ['37,25', 'CAD', 3725],
    ['1,234.50', 'CAD', 123450],
    ['１２。５', 'CAD', 1250],
    ['2000', 'JPY', 2000],
    ['2,000', 'JPY', 2000],
    ['2000.00', 'JPY', 2000],
    ['1.234,50', 'EUR', 123450],
    ['1 234,50 €', 'EUR', 123450],
    ['1’234.50', 'CHF', 123450],
    ['12,34,567.00', 'INR', 123456700],
    ['1,234', 'GBP', 123400],
    [' £12 ', 'GBP', 1200],
    ['rm 4.7', 'MYR', 470],
    ['￥８８', 'CNY', 8800],
    ['88元', 'CNY', 8800],
    ['.5', 'USD', 50],
    ['5.', 'USD', 500],
    ['19.99', 'USD', 1999],
    ['1.234', 'KWD', 1234],
  ])('converts %j in %s to %i', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toBe(expected);
  });

  it('returns null for decimals in a currency without them', () => {
    expect(parseAmount('12.5', 'JPY')).toBeNull();
  });

  it('inverts formatAmountText in every currency', () => {
    fc.assert(
      fc.property(amountArbitrary, fc.constantFrom(...CURRENCY_CODES), (amountMinor, currency) => {
        expect(parseAmount(formatAmountText(amountMinor, currency), currency)).toBe(amountMinor);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('validateAmount', () => {
  it.each([
    ['  ', 'GBP', 'empty'],
    ['1.234', 'EUR', 'ambiguous'],
    ['2.000', 'JPY', 'ambiguous'],
    ['1,234', 'KWD', 'ambiguous'],
    ['12.5', 'JPY', 'tooManyDecimals'],
    ['0.125', 'GBP', 'tooManyDecimals'],
    ['1234,567', 'GBP', 'tooManyDecimals'],
    ['1000000000', 'GBP', 'tooLarge'],
    ['-5', 'GBP', 'invalid'],
    ['1e3', 'GBP', 'invalid'],
    ['1,2,3', 'GBP', 'invalid'],
    ['1.2.3', 'GBP', 'invalid'],
    ['12 50', 'GBP', 'invalid'],
    ['$5', 'GBP', 'invalid'],
    ['.', 'GBP', 'invalid'],
  ])('reports %j in %s as %s', (text, currency, expected) => {
    expect(validateAmount(text, currency).error).toBe(expected);
  });
});

describe('formatAmountText', () => {
  it.each([
    [2000, 'JPY', '2000'],
    [5, 'GBP', '0.05'],
    [-128460, 'GBP', '-1284.60'],
    [1234, 'KWD', '1.234'],
  ])('formats %i in %s as %s', (amountMinor, currency, expected) => {
    expect(formatAmountText(amountMinor, currency)).toBe(expected);
  });
});

describe('splitAmount', () => {
  it('assigns equal remainders in order', () => {
    expect(splitAmount(2000, [1, 1, 1])).toEqual([667, 667, 666]);
  });

  it('assigns a leftover unit to the largest remainder', () => {
    expect(splitAmount(100, [1, 0, 2])).toEqual([33, 0, 67]);
  });

  it.each([[[]], [[0, 0]], [[1, -1, 1]], [[0.5]]])('rejects weights %j', (weights) => {
    expect(() => splitAmount(100, weights)).toThrow(RangeError);
  });

  it('returns parts that sum to the amount, each within one unit of its exact value', () => {
    fc.assert(
      fc.property(amountArbitrary, weightsArbitrary, (amountMinor, weights) => {
        const parts = splitAmount(amountMinor, weights);
        const deviations = weights.map((weight, index) =>
          Math.abs(Number(parts[index]) - (amountMinor * weight) / sumAmounts(weights)),
        );

        expect(sumAmounts(parts)).toBe(amountMinor);
        expect(Math.max(...deviations)).toBeLessThan(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
