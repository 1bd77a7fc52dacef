import type { Language } from './language';
import { convertCentsToDecimal, convertDecimalToCents } from './money';

const UNKNOWN_VALUE = '—';
const MINUS_SIGN = '−';
// Intl groups French digits with U+202F, which Fraunces lacks, and its signDisplay fails on iOS.
const NO_BREAK_SPACE = '\u00A0';

const SEPARATORS = {
  fr: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
} as const;

function localizeDecimal(decimal: string, language: Language): string {
  const separators = SEPARATORS[language];
  return decimal
    .replace('.', separators.decimal)
    .replace(/\B(?=(\d{3})+(?!\d))/g, separators.group);
}

export function formatInteger(value: number, language: Language): string {
  return localizeDecimal(value.toFixed(0), language);
}

/** Formats integer cents or an API decimal string. A whole amount has no decimals: `345 €`. */
export function formatMoney(
  amount: number | string | null | undefined,
  language: Language,
): string {
  const cents = typeof amount === 'number' ? amount : convertDecimalToCents(amount);
  if (cents === null) return UNKNOWN_VALUE;
  const sign = cents < 0 ? MINUS_SIGN : '';
  const decimal = convertCentsToDecimal(Math.abs(cents)).replace(/\.00$/, '');
  const digits = localizeDecimal(decimal, language);
  return language === 'fr' ? `${sign}${digits}${NO_BREAK_SPACE}€` : `${sign}€${digits}`;
}

/** Formats cents as the editable text of a price field: `59,99`. */
export function formatMoneyInput(cents: number, language: Language): string {
  return convertCentsToDecimal(cents).replace('.', SEPARATORS[language].decimal);
}

export function formatPercent(percent: number, language: Language): string {
  return `${formatInteger(percent, language)}${language === 'fr' ? NO_BREAK_SPACE : ''}%`;
}

export function formatGap(gapPercent: number, language: Language): string {
  const magnitude = formatPercent(Math.abs(gapPercent), language);
  if (gapPercent === 0) return magnitude;
  return `${gapPercent > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** Formats the distance to a store, with one decimal under 10 km and never less than 0.1 km. */
export function formatDistance(distanceKm: number, language: Language): string {
  const decimal = Math.max(distanceKm, 0.1).toFixed(distanceKm < 10 ? 1 : 0);
  return `${localizeDecimal(decimal.replace(/\.0$/, ''), language)}${NO_BREAK_SPACE}km`;
}

/** Formats the distance to another collector, rounded up to whole kilometres: `~2 km`. */
export function formatBlurredDistance(distanceKm: number, language: Language): string {
  return `~${formatDistance(Math.max(Math.ceil(distanceKm), 1), language)}`;
}
