import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api';
import { zLanguage } from '@/api/zod.gen';
import { CheckMark } from '@/components/checkbox';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { useAccount } from '@/services/account/account-context';
import { languageWrite } from '@/services/profile/profile-feature';
import { setLanguage, useLanguageStore } from '@/stores/language-store';

export function LanguageRow() {
  const { t } = useTranslation(['profile', 'common']);
  const { outbox } = useAccount();
  const currentLanguage = useLanguageStore((state) => state.language);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const closeSheet = () => setIsMenuVisible(false);

  function selectLanguage(language: Language) {
    closeSheet();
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
      <Sheet visible={isMenuVisible} onClose={closeSheet} title={t('rows.language')}>
        <RowGroup>
          {zLanguage.options.map((language) => (
            <ListRow
              key={language}
              role="radio"
              aria-checked={language === currentLanguage}
              title={t(`common:languages.${language}`)}
              trailing={<CheckMark checked={language === currentLanguage} />}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
