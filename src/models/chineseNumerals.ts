const DIGITS = '零一二三四五六七八九';

function parseDigit(text: string): number {
  return DIGITS.indexOf(text.replace(/[两兩]/, '二').slice(-1));
}

/** Parses a Chinese numeral below 100, such as 两, 零五 or 三十一. */
export function parseChineseNumeral(text: string): number {
  const [tens = '', units] = text.split('十');
  if (units === undefined) return parseDigit(tens);
  return (tens ? parseDigit(tens) : 1) * 10 + (units ? parseDigit(units) : 0);
}
