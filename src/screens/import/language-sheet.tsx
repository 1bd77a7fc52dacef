import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardLanguage } from '@/api';
import { Button } from '@/components/button';
import { LanguageField } from '@/components/cards/copy-attributes-editor';
import { Sheet } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { Text } from '@/components/text';

interface LanguageSheetProps {
  visible: boolean;
  onClose: () => void;
  onSubmit: (language: CardLanguage) => void;
}

export function LanguageSheet({ visible, onClose, onSubmit }: LanguageSheetProps) {
  const { t } = useTranslation('imports');
  const [language, setLanguage] = useState<CardLanguage>('fr');
  return (
    <Sheet visible={visible} onClose={onClose} title={t('language.title')}>
      <Text color="textSecondary">{t('language.message')}</Text>
      <LanguageField value={language} onChange={setLanguage} />
      <SheetFooter>
        <Button label={t('language.submit')} onPress={() => onSubmit(language)} />
      </SheetFooter>
    </Sheet>
  );
}
