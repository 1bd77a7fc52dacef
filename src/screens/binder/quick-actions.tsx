import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { CardSummary } from '@/api';
import { useCardText } from '@/components/cards/use-card-text';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { findItem, type HeldCard } from '@/services/binder/binder';
import { buildItemEdit, buildWantEdit, getDefaultAttributes } from '@/services/binder/binder-edits';
import { useEditBinder } from '@/services/binder/binder-hooks';
import { useCopyDefaultsStore } from '@/stores/copy-defaults-store';

import { useBinderActions } from './use-binder-actions';

// An addition shows no toast, because its Undo would cover the button of another row.

interface QuickActionProps {
  card: CardSummary;
  held: HeldCard | undefined;
}

export function QuickAddButtons({ card, held }: QuickActionProps) {
  const { t } = useTranslation('binder');
  const name = useCardText().getName(card);
  const editBinder = useEditBinder();
  const { removeCopies } = useBinderActions();
  const attributes = { ...getDefaultAttributes(card), ...useCopyDefaultsStore() };
  const item = held && findItem(held.items, attributes);

  function addCopy() {
    void selectionAsync();
    void editBinder({ items: [buildItemEdit(card, attributes)] });
  }

  return (
    <Row gap="xxs">
      {item && (
        <IconButton
          variant="plain"
          icon="remove"
          accessibilityLabel={t('add.removeCard', { name })}
          onPress={() => removeCopies(card, item, 1)}
        />
      )}
      <IconButton
        variant={item ? 'primary' : 'outlined'}
        icon="add"
        accessibilityLabel={t('add.addCard', { name })}
        onPress={addCopy}
      />
    </Row>
  );
}

export function QuickWantButton({ card, held }: QuickActionProps) {
  const { t } = useTranslation('binder');
  const name = useCardText().getName(card);
  const editBinder = useEditBinder();
  const { removeWant } = useBinderActions();
  const want = held?.want;

  function addWant() {
    void selectionAsync();
    void editBinder({ wants: [buildWantEdit(card)] });
  }

  return (
    <IconButton
      variant={want ? 'primary' : 'outlined'}
      icon={want ? 'heart' : 'heart-outline'}
      accessibilityLabel={t(want ? 'add.unwantCard' : 'add.wantCard', { name })}
      onPress={want ? () => removeWant(card, want) : addWant}
    />
  );
}
