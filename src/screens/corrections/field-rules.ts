import type { TFunction } from 'i18next';

import type { CorrectionField } from '@/api';
import type { TextFieldProps } from '@/components/text-field';
import { isPriceInRange, MAX_PRICE_CENTS, MIN_PRICE_CENTS, parseCents } from '@/lib/money';

type Translate = TFunction<['corrections', 'common']>;

/** The keyboard and the server's length limit for each kind of text. */
export const INPUT_PROPS: Partial<Record<CorrectionField, Partial<TextFieldProps>>> = {
  name: { maxLength: 200, autoCapitalize: 'words', autoCorrect: false },
  address: { maxLength: 200, autoCorrect: false },
  url: { maxLength: 500, inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  ean: { maxLength: 20, inputMode: 'numeric' },
  validity: { maxLength: 500, multiline: true },
};

export function validateRequiredText(text: string, t: Translate): string | undefined {
  return text.trim() === '' ? t('form.required') : undefined;
}

export function validatePrice(text: string, t: Translate): string | undefined {
  const cents = parseCents(text);
  if (cents === null) return t('common:priceField.invalid');
  const range = { minCents: MIN_PRICE_CENTS, maxCents: MAX_PRICE_CENTS };
  return isPriceInRange(cents) ? undefined : t('common:priceField.outOfRange', range);
}
