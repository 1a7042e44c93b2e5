import { describe, expect, it } from 'vitest';
import { formatCsv } from './csv.ts';

describe('formatCsv', () => {
  it('starts with a byte order mark and ends each row with CRLF', () => {
    expect(
      formatCsv([
        ['日期', '備註'],
        ['2027-01-12', '饺子'],
      ]),
    ).toBe('\uFEFF日期,備註\r\n2027-01-12,饺子\r\n');
  });

  it('quotes separators, quotation marks and line breaks', () => {
    expect(formatCsv([['a,b', 'c;=d', '6" pan', 'x\ny']])).toBe(
      '\uFEFF"a,b","c;=d","6"" pan","x\ny"\r\n',
    );
  });

  it.each(['=1+1', '+44 20', '-2+3', '@SUM(A1)', ' =1', '＝1'])(
    'escapes the formula %j',
    (text) => {
      expect(formatCsv([[text]])).toBe(`\uFEFF'${text}\r\n`);
    },
  );

  it('leaves a negative decimal numeric', () => {
    expect(formatCsv([[{ decimalText: '-12.50' }]])).toBe('\uFEFF-12.50\r\n');
  });
});
