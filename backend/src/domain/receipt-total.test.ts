import { describe, expect, it } from 'vitest';
import { findReceiptTotal } from './receipt-total.ts';

/** `text` separates lines with " | ". */
function findTotal(text: string, currency: string) {
  return findReceiptTotal([text.replaceAll(' | ', '\n')], currency);
}

describe('findReceiptTotal', () => {
  it.each([
    [
      'subtotal, tax, cash and change',
      'USD',
      2160,
      'SUBTOTAL 20.00 | TAX 8.00% 1.60 | TOTAL $21.60 | CASH 50.00 | CHANGE 28.40',
    ],
    [
      'a total before a tip',
      'USD',
      6000,
      'Subtotal 46.00 | Tax 4.00 | Total 50.00 | Tip 10.00 | Total 60.00',
    ],
    [
      'suggested tips',
      'USD',
      5000,
      'Subtotal 46.00 | Tax 4.00 | Total 50.00 | Suggested gratuity | 18% 9.00 Total 59.00 | 20% 10.00 Total 60.00',
    ],
    [
      'savings and points',
      'GBP',
      1245,
      'Milk 1.45 | BALANCE DUE £12.45 | Total savings £20.10 | Points total 310',
    ],
    [
      'a tax total below',
      'CAD',
      1130,
      'Sub-total 10.00 | TOTAL 11.30 | Total tax 1.30 | HST total 1.30',
    ],
    [
      'a tax summary',
      'GBP',
      1200,
      'Total 12.00 | Cash 20.00 | Change 8.00 | VAT summary | Total 10.00 2.00',
    ],
    [
      'a tax summary after a card payment',
      'GBP',
      1200,
      'Total 12.00 | Visa 12.00 | Rate Net VAT | Total 10.00 2.00',
    ],
    ['a partial card payment', 'USD', 5000, 'Total 50.00 | Gift card 20.00 | Visa 30.00'],
    ['a zero balance', 'USD', 8400, 'Total 84.00 | Paid 84.00 | Balance due 0.00'],
    ['an unrounded total', 'AUD', 685, 'Total incl GST 6.83 | Rounding 0.02 | Total rounded 6.85'],
    ['an item count and a date', 'GBP', 930, 'Total 3 items 9.30 12.01.2027 10:45'],
    ['a line break after the label', 'USD', 123450, 'Lamp 34.50 | TOTAL | $1,234.50'],
    ['decimal commas', 'EUR', 3725, 'Brot 2,25 | Wein 35,00 | TOTAL EUR 37,25'],
    ['misread glyphs', 'GBP', 1890, 'Soup 6.90 | Pie 12.00 | T0TAI 18. 90'],
    ['an unreadable total line', 'GBP', 2860, 'Fish 8.50 | ~~ 2#.6 | CASH 100.00 | CHANGE 71.40'],
    [
      'a currency without decimals',
      'JPY',
      2200,
      'Subtotal ¥2,000 | Tax ¥200 | Total ¥2,200 | Cash ¥5,000 | Change ¥2,800',
    ],
    [
      'spaces between characters',
      'CNY',
      8850,
      '小 计 90.00 | 优 惠 1.50 | 合 计 ： ￥88.50 | 现 金 100.00 | 找 零 11.50',
    ],
    ['cash labelled 实收', 'CNY', 8800, '应收 88.00 | 实收 100.00 | 找零 12.00'],
    ['a discount before 实付', 'CNY', 9000, '合计 100.00 | 应付 100.00 | 优惠 10.00 | 实付 90.00'],
    ['a count on the total line', 'CNY', 5680, '数量: 3 合计: 56.80 | 微信支付 56.80 | 积分 120'],
    ['several labels on a line', 'CNY', 5680, '应收:56.80 实收:100.00 找零:43.20'],
    ['an invoice with tax', 'CNY', 11300, '合计 100.00 13.00 | 价税合计 ¥113.00'],
    [
      'whole dollars',
      'TWD',
      126000,
      '統編 12345678 | 銷售額 1,200 | 稅額 60 | 總計 $1,260 | 現金 2,000 | 找零 740',
    ],
    [
      'a service charge',
      'HKD',
      24200,
      '小計 220.0 | 加一服務費 22.0 | 總數 HK$242.0 | 八達通 242.0 | 餘額 310.5',
    ],
  ])('finds the total despite %s', (_name, currency, expected, text) => {
    expect(findTotal(text, currency)?.amountMinor).toBe(expected);
  });

  it('returns null where no line identifies a total', () => {
    expect(findTotal('Dear Mei | Tel 020 7946 0000 | Milk 1.45', 'GBP')).toBeNull();
  });

  it('is confident only where two sources agree', () => {
    expect(findTotal('Total 21.60', 'USD')?.isConfident).toBe(false);
    expect(findTotal('Total 21.60 | Cash 50.00 | Change 28.40', 'USD')?.isConfident).toBe(true);
  });

  it('ranks the arithmetic of one reading above a misreading that repeats', () => {
    const texts = ['Subtotal 40.00\nTax 4.00\nTotal 44.00', 'Total 14.00', 'Total 14.00'];

    expect(findReceiptTotal(texts, 'USD')?.amountMinor).toBe(4400);
  });
});
