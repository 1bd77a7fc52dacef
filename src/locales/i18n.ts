// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { MINUTE_MS, roundDuration } from '@/lib/date-format';
import { DEFAULT_LANGUAGE, resolveLanguage } from '@/lib/language';
import { formatInteger, formatMoney } from '@/lib/number-format';
import { useLanguageStore } from '@/stores/language-store';

import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof fr;
  }
}

void i18next.use(initReactI18next).init({
  resources: { fr, en },
  lng: useLanguageStore.getState().language,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

i18next.services.formatter?.add('integer', (value: number, language) =>
  formatInteger(value, resolveLanguage(language)),
);

i18next.services.formatter?.add('money', (amount: number | string, language) =>
  formatMoney(amount, resolveLanguage(language)),
);

i18next.services.formatter?.add('duration', (seconds: number, language) => {
  const { unit, count } = roundDuration(Math.ceil(seconds / 60) * MINUTE_MS);
  return i18next.t(`time.${unit}`, { count, lng: language });
});
