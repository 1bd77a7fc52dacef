import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary, ImportRow } from '@/api';
import { Button } from '@/components/button';
import { CardPickerSheet } from '@/components/cards/card-picker-sheet';
import { CardRow } from '@/components/cards/card-row';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { ListSkeleton } from '@/components/skeleton';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { useSuggestedCards } from '@/services/imports/suggested-cards';

import type { Correction } from './preview-items';

// Marketplaces append tags and numbers to a name, which the search would not find.
const NAME_SUFFIX_PATTERN = /\s*([([#]| - ).*$/;

interface CorrectionSheetsProps {
  /** The row being corrected; the sheets are closed without one. */
  row: ImportRow | undefined;
  onCorrect: (correction: Correction) => void;
  onClose: () => void;
}

function QuantityForm({
  card,
  onCorrect,
}: { card: CardSummary } & Pick<CorrectionSheetsProps, 'onCorrect'>) {
  const { t } = useTranslation(['imports', 'common']);
  const [quantity, setQuantity] = useState(1);
  return (
    <>
      <Text color="textSecondary">{t('correction.quantityMessage')}</Text>
      <CardRow card={card} />
      <Row justify="space-between">
        <Text variant="rowTitle">{t('fields.quantity')}</Text>
        <Stepper
          accessibilityLabel={t('fields.quantity')}
          value={quantity}
          min={1}
          onChange={setQuantity}
        />
      </Row>
      <SheetFooter>
        <Button label={t('common:actions.confirm')} onPress={() => onCorrect({ card, quantity })} />
      </SheetFooter>
    </>
  );
}

/** Asks for a row's card unless it is known, then for its quantity when the file's is unreadable. */
export function CorrectionSheets({ row, onCorrect, onClose }: CorrectionSheetsProps) {
  const { t } = useTranslation('imports');
  const [chosenCard, setChosenCard] = useState<CardSummary | null>(null);
  const suggestedIds = row?.suggestedCardIds ?? [];
  const { data: suggestions, failureCount, isPaused } = useSuggestedCards(suggestedIds);
  // The only suggestion of such a row is its matched card.
  const isCardKnown = row?.reason === 'invalid_quantity' && failureCount === 0 && !isPaused;
  const isAskingQuantity = isCardKnown || chosenCard !== null;
  const countedCard = chosenCard ?? suggestions?.[0];

  function closeSheets() {
    setChosenCard(null);
    onClose();
  }

  function submitCorrection(correction: Correction) {
    onCorrect(correction);
    closeSheets();
  }

  function selectCard(card: CardSummary) {
    if (row?.quantity) submitCorrection({ card, quantity: row.quantity });
    else setChosenCard(card);
  }

  return (
    <>
      <CardPickerSheet
        visible={row !== undefined && !isAskingQuantity}
        onClose={closeSheets}
        onSelect={selectCard}
        title={row && [row.name, row.number].filter(Boolean).join(' · ')}
        initialQuery={suggestedIds.length > 0 ? '' : row?.name.replace(NAME_SUFFIX_PATTERN, '')}
        suggestions={suggestions}
      />
      <Sheet visible={isAskingQuantity} onClose={closeSheets} title={t('correction.quantityTitle')}>
        {countedCard ? (
          <QuantityForm card={countedCard} onCorrect={submitCorrection} />
        ) : (
          <ListSkeleton rowCount={2} />
        )}
      </Sheet>
    </>
  );
}
