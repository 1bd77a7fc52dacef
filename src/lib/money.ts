/** Amounts are integer cents, so that none goes through fractional floating-point arithmetic. */

const TYPED_AMOUNT_PATTERN = /^€?(?=[.,]?\d)(\d{0,9})(?:[.,](\d{0,2}))?€?$/;
const DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d{1,2})0*)?$/;

export const MIN_PRICE_CENTS = 50;
export const MAX_PRICE_CENTS = 200_000;

function combineDigits(euroDigits = '', centDigits = ''): number {
  return Number(euroDigits + centDigits.padEnd(2, '0'));
}

/** Parses typed text such as `59,99 €` or `1 770,00`. Returns null if `text` is not an amount. */
export function parseCents(text: string): number | null {
  const match = TYPED_AMOUNT_PATTERN.exec(text.replace(/\s/g, ''));
  return match && combineDigits(match[1], match[2]);
}

/** Converts an API decimal string such as `"-5.50"`. An unknown amount stays null. */
export function convertDecimalToCents(decimal: string): number;
export function convertDecimalToCents(decimal: string | null | undefined): number | null;
export function convertDecimalToCents(decimal: string | null | undefined): number | null {
  if (decimal === null || decimal === undefined) return null;
  const match = DECIMAL_PATTERN.exec(decimal);
  if (!match) throw new RangeError(`decimal must be a whole number of cents, got "${decimal}"`);
  const cents = combineDigits(match[2], match[3]);
  return match[1] ? 0 - cents : cents;
}

/** Returns the decimal string that the API expects, such as `"59.99"`. */
export function convertCentsToDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function isPriceInRange(cents: number): boolean {
  return cents >= MIN_PRICE_CENTS && cents <= MAX_PRICE_CENTS;
}
