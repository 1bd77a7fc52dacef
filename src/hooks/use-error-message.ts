import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/locales/translate-error';

/** Returns `translateError` bound to the current language. */
export function useErrorMessage(): (error: unknown) => string {
  const { language } = useTranslation().i18n;
  return useCallback((error) => translateError(error, language), [language]);
}
