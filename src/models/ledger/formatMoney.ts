import { getCurrencyExponent } from '@domain/currency';

// Creating an Intl formatter crosses into native code on Hermes, so each is kept.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: string, currency: string, digitCount: number): Intl.NumberFormat {
  const key = `${locale}:${currency}:${digitCount}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/**
 * "£1,284.60". `isShort` leaves out decimals that are all zero. The division is for display only,
 * and prints exactly up to 15 significant digits.
 */
export function formatMoney(
  amountMinor: number,
  currency: string,
  locale: string,
  isShort = false,
): string {
  const exponent = getCurrencyExponent(currency);
  const amount = amountMinor / 10 ** exponent;
  const digitCount = isShort && Number.isInteger(amount) ? 0 : exponent;
  return getNumberFormat(locale, currency, digitCount).format(amount);
}

/** "British pounds". Hermes has no `Intl.DisplayNames`, so the name comes from a formatted amount. */
export function getCurrencyName(currency: string, locale: string): string {
  const options = {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  } as const;
  const name = new Intl.NumberFormat(locale, options).format(2).replace('2', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}
