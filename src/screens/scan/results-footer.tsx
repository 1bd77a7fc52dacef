import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { buildItemEdit, buildWantEdit } from '@/services/binder/binder-edits';
import { useBinder, useEditBinder } from '@/services/binder/binder-hooks';
import { getCardValue, sumValues } from '@/services/cards/card-values';

import type { ScanResult } from './scan-results';

export interface Addition {
  target: 'binder' | 'wants';
  count: number;
}

interface ResultsFooterProps {
  results: ScanResult[];
  onAdded: (addition: Addition) => void;
}

export function ResultsFooter({ results, onAdded }: ResultsFooterProps) {
  const { t } = useTranslation('scan');
  const { formatDate, formatMoney } = useFormat();
  const binder = useBinder().data;
  const editBinder = useEditBinder();
  const [isSaving, setIsSaving] = useState(false);

  const selected = results.filter((result) => result.isSelected);
  const sumResults = (lines: ScanResult[]) =>
    sumValues(
      lines.map(({ card, attributes }) => ({
        value: getCardValue(card, attributes.variant),
        quantity: 1,
      })),
    );
  const valueDate = sumResults(results).date;
  const total = sumResults(selected).cents;
  const isDisabled = selected.length === 0 || isSaving;

  async function addToBinder(): Promise<Addition | null> {
    const items = selected.map(({ card, attributes }) => buildItemEdit(card, attributes));
    return (await editBinder({ items })) ? { target: 'binder', count: items.length } : null;
  }

  async function addToWants(): Promise<Addition | null> {
    const cards = [...new Map(selected.map(({ card }) => [card.id, card])).values()];
    // A card that is already wanted keeps its language and maximum price.
    const wants = cards
      .filter(({ id }) => !binder?.get(id)?.want)
      .map((card) => buildWantEdit(card));
    return (await editBinder({ wants })) ? { target: 'wants', count: cards.length } : null;
  }

  async function saveSelection(save: () => Promise<Addition | null>) {
    setIsSaving(true);
    const addition = await save();
    setIsSaving(false);
    if (addition) onAdded(addition);
  }

  return (
    <>
      {valueDate && (
        <Text variant="caption" align="center">
          {t(total === null ? 'results.source' : 'results.total', {
            total: formatMoney(total),
            date: formatDate(valueDate),
          })}
        </Text>
      )}
      <Row>
        <Button
          variant="secondary"
          label={t('results.addToWants')}
          accessibilityLabel={t('results.addToWantsLabel')}
          disabled={isDisabled || !binder}
          onPress={() => void saveSelection(addToWants)}
        />
        <Button
          grow
          label={
            selected.length > 0
              ? t('results.add', { count: selected.length })
              : t('results.addNone')
          }
          disabled={isDisabled}
          onPress={() => void saveSelection(addToBinder)}
        />
      </Row>
    </>
  );
}
