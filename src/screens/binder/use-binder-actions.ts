import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { CardSummary, OwnedItem, Want } from '@/api';
import { useCardText } from '@/components/cards/use-card-text';
import type { BinderEdits, HeldCard, ItemEdit } from '@/services/binder/binder';
import {
  buildDuplicateEdits,
  buildItemEdit,
  buildRemovalEdit,
  buildWantEdit,
  getDefaultAttributes,
  invertItemEdit,
} from '@/services/binder/binder-edits';
import { useEditBinder } from '@/services/binder/binder-hooks';
import { showToast } from '@/stores/toast-store';

export function countOfferedCopies(edits: ItemEdit[]): number {
  return edits.reduce((count, edit) => count + edit.tradeQuantityDelta, 0);
}

/** The edits that are confirmed by a toast with Undo. */
export function useBinderActions() {
  const { t } = useTranslation(['binder', 'common']);
  const { getName } = useCardText();
  const editBinder = useEditBinder();

  async function applyEdits(
    message: string,
    edits: Partial<BinderEdits>,
    inverse: Partial<BinderEdits>,
  ) {
    if (!(await editBinder(edits))) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    showToast({
      message,
      action: { label: t('common:actions.undo'), onPress: () => void editBinder(inverse) },
    });
  }

  function applyItemEdits(message: string, items: ItemEdit[]) {
    void applyEdits(message, { items }, { items: items.map(invertItemEdit) });
  }

  return {
    addCopies(card: CardSummary, attributes = getDefaultAttributes(card), count = 1) {
      const message = t('toasts.added', { name: getName(card) });
      applyItemEdits(message, [buildItemEdit(card, attributes, count)]);
    },

    removeCopies(card: CardSummary, item: OwnedItem, count: number) {
      applyItemEdits(t('toasts.removed', { name: getName(card) }), [
        buildRemovalEdit(card, item, count),
      ]);
    },

    offerDuplicates(heldCards: Iterable<HeldCard>) {
      const edits = buildDuplicateEdits(heldCards);
      if (edits.length === 0) showToast({ message: t('toasts.noDuplicates'), tone: 'warning' });
      else applyItemEdits(t('toasts.offered', { count: countOfferedCopies(edits) }), edits);
    },

    addWants(cards: CardSummary[]) {
      void applyEdits(
        t('toasts.wanted', { count: cards.length }),
        { wants: cards.map((card) => buildWantEdit(card)) },
        { wants: cards.map((card) => buildWantEdit(card, null)) },
      );
    },

    removeWant(card: CardSummary, want: Want) {
      void applyEdits(
        t('toasts.unwanted', { name: getName(card) }),
        { wants: [buildWantEdit(card, null)] },
        { wants: [buildWantEdit(card, want)] },
      );
    },
  };
}
