import { formatMoney, getCurrencyName } from './formatMoney';

it.each([
  [128460, 'GBP', false, '£1,284.60'],
  [240000, 'GBP', true, '£2,400'],
  [2000, 'JPY', false, 'JP¥2,000'],
  [99_999_999_999, 'GBP', false, '£999,999,999.99'],
])('formats %i in %s with isShort %s as %s', (amountMinor, currency, isShort, expected) => {
  expect(formatMoney(amountMinor, currency, 'en-GB', isShort)).toBe(expected);
});

it('names a currency in the language of the locale', () => {
  expect(getCurrencyName('GBP', 'zh-Hant')).toBe('英鎊');
});
