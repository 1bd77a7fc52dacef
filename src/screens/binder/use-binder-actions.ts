import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { CardSummary, OwnedItem, Want } from '@/api';
import { useCardText } from '@/components/cards/use-card-text';
import type { BinderEdits, CopyAttributes, HeldCard, ItemEdit } from '@/services/binder/binder';
import {
  buildDuplicateEdits,
  buildItemEdit,
  buildRemovalEdit,
  buildWantEdit,
  invertItemEdit,
} from '@/services/binder/binder-edits';
import { useAddItems, useEditBinder } from '@/services/binder/binder-hooks';
import { showToast } from '@/stores/toast-store';

export function countOfferedCopies(edits: ItemEdit[]): number {
  return edits.reduce((count, edit) => count + edit.tradeQuantityDelta, 0);
}

/** The edits that are confirmed by a toast with Undo. */
export function useBinderActions() {
  const { t } = useTranslation(['binder', 'common']);
  const { getName } = useCardText();
  const editBinder = useEditBinder();
  const addItems = useAddItems();

  function showUndoToast(message: string, inverse: Partial<BinderEdits>) {
    void impactAsync(ImpactFeedbackStyle.Light);
    showToast({
      message,
      action: { label: t('common:actions.undo'), onPress: () => void editBinder(inverse) },
    });
  }

  async function applyEdits(
    message: string,
    edits: Partial<BinderEdits>,
    inverse: Partial<BinderEdits>,
  ) {
    if (await editBinder(edits)) showUndoToast(message, inverse);
  }

  function applyItemEdits(message: string, items: ItemEdit[]) {
    void applyEdits(message, { items }, { items: items.map(invertItemEdit) });
  }

  return {
    /** For a single tap, which can be a mistake: the card's want is kept. */
    addCopy(card: CardSummary, attributes: CopyAttributes) {
      applyItemEdits(t('toasts.added', { count: 1, name: getName(card) }), [
        buildItemEdit(card, attributes),
      ]);
    },

    /** For a submitted form: also removes the satisfied wants. Resolves to whether `items` were stored. */
    async addCopies(items: ItemEdit[]): Promise<boolean> {
      const wants = await addItems(items);
      if (!wants) return false;
      const messages = [
        t('toasts.added', { count: items.length, name: items[0] && getName(items[0].card) }),
        wants.length > 0 && t('toasts.satisfied', { count: wants.length }),
      ];
      const inverse = { items: items.map(invertItemEdit), wants };
      showUndoToast(messages.filter(Boolean).join('\n'), inverse);
      return true;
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
