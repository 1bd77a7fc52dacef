import { useTranslation } from 'react-i18next';

import { setLanguage, useLanguageStore } from '@/stores/language-store';

import { Button } from './button';

/** Switches to the other language, which it names in that language. */
export function LanguageButton() {
  const { t } = useTranslation();
  const otherLanguage = useLanguageStore(({ language }) => (language === 'fr' ? 'en' : 'fr'));
  return (
    <Button
      variant="text"
      icon="globe-outline"
      label={t(`languages.${otherLanguage}`)}
      onPress={() => setLanguage(otherLanguage)}
    />
  );
}
