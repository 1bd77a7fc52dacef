import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary } from '@/api';
import { CardRow } from '@/components/cards/card-row';
import { Sheet } from '@/components/sheet';
import { buildItemEdit, getDefaultAttributes } from '@/services/binder/binder-edits';

import { CopyForm } from './copy-form';
import { useBinderActions } from './use-binder-actions';

interface AddCopySheetProps {
  /** Null closes the sheet. */
  card: CardSummary | null;
  onClose: () => void;
  /** Shown under the form. */
  children?: ReactNode;
}

export function AddCopySheet({ card, onClose, children }: AddCopySheetProps) {
  const { t } = useTranslation('binder');
  const { addCopies } = useBinderActions();
  return (
    <Sheet
      visible={card !== null}
      onClose={onClose}
      title={t('card.addCopy')}
      header={card && <CardRow card={card} />}
    >
      {card && (
        <CopyForm
          key={card.id}
          card={card}
          initialAttributes={getDefaultAttributes(card)}
          countLabel={t('attributes.quantity')}
          submitLabel={t('add.submit')}
          onSubmit={(attributes, count) => {
            onClose();
            void addCopies([buildItemEdit(card, attributes, count)]);
          }}
        />
      )}
      {children}
    </Sheet>
  );
}
