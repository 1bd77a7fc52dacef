import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConditionField, LanguageField } from '@/components/cards/copy-attributes-editor';
import { useCardText } from '@/components/cards/use-card-text';
import { Chip } from '@/components/chip';
import { Sheet } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { useCopyDefaultsStore } from '@/stores/copy-defaults-store';

/** Shows and changes the condition and language of the copies that are added in one tap. */
export function CopyDefaultsChip() {
  const { t } = useTranslation(['binder', 'common']);
  const { formatAttributes } = useCardText();
  const defaults = useCopyDefaultsStore();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Chip
        icon="options-outline"
        label={t('add.defaultsLabel', { attributes: formatAttributes(defaults) })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={closeSheet} title={t('add.defaultsTitle')}>
        <ConditionField
          value={defaults.condition}
          onChange={(condition) => useCopyDefaultsStore.setState({ condition })}
        />
        <LanguageField
          value={defaults.language}
          onChange={(language) => useCopyDefaultsStore.setState({ language })}
        />
        <SheetFooter>
          <Button label={t('common:actions.confirm')} onPress={closeSheet} />
        </SheetFooter>
      </Sheet>
    </>
  );
}
