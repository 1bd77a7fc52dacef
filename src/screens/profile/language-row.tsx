import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api';
import { zLanguage } from '@/api/zod.gen';
import { ActionSheet } from '@/components/action-sheet';
import { ListRow } from '@/components/list-row';
import { useAccount } from '@/services/account/account-context';
import { languageWrite } from '@/services/profile/profile-feature';
import { setLanguage, useLanguageStore } from '@/stores/language-store';

export function LanguageRow() {
  const { t } = useTranslation(['profile', 'common']);
  const { outbox } = useAccount();
  const currentLanguage = useLanguageStore((state) => state.language);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function selectLanguage(language: Language) {
    setLanguage(language);
    void outbox.enqueue(languageWrite, { language });
  }

  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t('rows.language')}
        value={t(`common:languages.${currentLanguage}`)}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('rows.language')}
        actions={zLanguage.options.map((language) => ({
          icon: language === currentLanguage ? 'radio-button-on' : 'radio-button-off',
          label: t(`common:languages.${language}`),
          onPress: () => selectLanguage(language),
        }))}
      />
    </>
  );
}
