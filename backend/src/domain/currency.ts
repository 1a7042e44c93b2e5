/** Circulating ISO 4217 codes, grouped by exponent (the number of decimal digits). */
const CODES_BY_EXPONENT = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [
    2,
    `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
     CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD
     HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA
     MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN
     QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP
     TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  ],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
] as const;

const EXPONENT_BY_CODE = new Map<string, number>(
  CODES_BY_EXPONENT.flatMap(([exponent, codes]) =>
    codes.split(/\s+/).map((code) => [code, exponent] as const),
  ),
);

/** Upper-case symbols that people type or paste beside an amount, besides the ISO code. */
const SYMBOLS_BY_CODE: Record<string, readonly string[]> = {
  AUD: ['AU$', 'A$', '$'],
  CAD: ['CA$', 'C$', '$'],
  CNY: ['CN¥', 'RMB', '¥', '元', '块', '塊'],
  EUR: ['€'],
  GBP: ['£'],
  HKD: ['HK$', '$', '元', '蚊'],
  INR: ['₹'],
  JPY: ['JP¥', '¥', '円'],
  KRW: ['₩'],
  MOP: ['MOP$', '$', '元'],
  MYR: ['RM'],
  NZD: ['NZ$', '$'],
  PHP: ['₱'],
  SGD: ['S$', '$'],
  THB: ['฿'],
  TWD: ['NT$', '$', '元', '塊'],
  USD: ['US$', '$'],
  VND: ['₫'],
};

export const CURRENCY_CODES: readonly string[] = [...EXPONENT_BY_CODE.keys()].sort();

export function isCurrencyCode(code: string): boolean {
  return EXPONENT_BY_CODE.has(code);
}

export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENT_BY_CODE.get(currency);
  if (exponent === undefined) {
    throw new RangeError(`currency ${currency} is not a circulating ISO 4217 code`);
  }
  return exponent;
}

/** The ISO code and symbols of `currency`, longest first. */
export function listCurrencySymbols(currency: string): string[] {
  return [currency, ...(SYMBOLS_BY_CODE[currency] ?? [])].sort((a, b) => b.length - a.length);
}
