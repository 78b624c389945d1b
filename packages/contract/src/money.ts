import { toAsciiDigits } from './digits.ts';
import { PRODUCT } from './limits.ts';

/** The currencies that SafePay takes. Each has 100 minor units. */
export const CURRENCIES = ['PKR', 'USD', 'GBP', 'EUR'] as const;
export type Currency = (typeof CURRENCIES)[number];

const MINOR_PER_MAJOR = 100;
const wholeFormat = new Intl.NumberFormat('en');
const fractionFormat = new Intl.NumberFormat('en', { minimumFractionDigits: 2 });

/** "PKR 1,500" or "PKR 1,500.50". */
export function formatMoney(minor: number, currency: string): string {
  const format = minor % MINOR_PER_MAJOR ? fractionFormat : wholeFormat;
  return `${currency}\u00a0${format.format(minor / MINOR_PER_MAJOR)}`;
}

/** A price as it is put back into a text field. */
export const priceToText = (minor: number): string =>
  (minor / MINOR_PER_MAJOR).toFixed(minor % MINOR_PER_MAJOR ? 2 : 0);

export type ParsedPrice = { minor: number } | { problem: string };

// Thousands are grouped as 1,500,000 or, in South Asia, as 15,00,000.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/;

/** Reads a typed price exactly, or says why it cannot. */
export function parsePrice(typed: string): ParsedPrice {
  const text = toAsciiDigits(typed)
    .trim()
    .replace(/(\d)\s+(?=\d)/g, '$1,')
    .replace(/\s/g, '');
  const parts = /^([\d,]*)(?:\.(\d*))?$/.exec(text);
  if (!parts || !/\d/.test(text)) return { problem: 'Enter the price in digits, like 1500.50' };
  const [, whole = '', fraction = ''] = parts;
  if (!WHOLE_PART.test(whole)) {
    return {
      problem: 'Commas and spaces only group thousands. Use a point for decimals: 1,500.50',
    };
  }
  if (fraction.length > 2) return { problem: 'Use at most two digits after the point' };
  const minor = Number(whole.replace(/,/g, '') + fraction.padEnd(2, '0'));
  if (minor === 0) return { problem: 'The price must be above zero' };
  if (minor > PRODUCT.maxPriceMinor) {
    return { problem: `The price can be at most ${priceToText(PRODUCT.maxPriceMinor)}` };
  }
  return { minor };
}
