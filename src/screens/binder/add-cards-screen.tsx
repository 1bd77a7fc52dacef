import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary } from '@/api';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { CardRow } from '@/components/cards/card-row';
import { CardSearchResults } from '@/components/cards/card-search-results';
import { StackHeader } from '@/components/header';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { countCopies } from '@/services/binder/binder';
import { useBinder } from '@/services/binder/binder-hooks';
import { getDefaultVariant } from '@/services/cards/card-values';

import { AddCopySheet } from './add-copy-sheet';
import { openCard } from './card-tile';
import { CopyDefaultsChip } from './copy-defaults-chip';
import { QuickAddButtons, QuickWantButton } from './quick-actions';

function ResultDetail({ card, ownedCount }: { card: CardSummary; ownedCount: number }) {
  const { t } = useTranslation('binder');
  const { formatMoney } = useFormat();
  return (
    <Row wrap gap="xxs">
      <Text variant="captionStrong" color="accent">
        {formatMoney(getDefaultVariant(card).valueEur)}
      </Text>
      {card.variants.length > 1 && (
        <Text variant="caption">{`· ${t('add.variantCount', { count: card.variants.length })}`}</Text>
      )}
      {ownedCount > 0 && <Badge tone="success" label={t('add.owned', { count: ownedCount })} />}
    </Row>
  );
}

export function AddCardsScreen() {
  const { t } = useTranslation('binder');

  const params = useLocalSearchParams<{ target?: string }>();
  const target = params.target === 'wants' ? 'wants' : 'binder';
  const QuickAction = target === 'binder' ? QuickAddButtons : QuickWantButton;
  const { data: binder } = useBinder();

  const [query, setQuery] = useState('');
  const [selectedCard, setSelectedCard] = useState<CardSummary | null>(null);

  function openSelectedCard() {
    setSelectedCard(null);
    if (selectedCard) openCard(selectedCard);
  }

  const header = (
    <>
      <StackHeader overline={t('overline')} title={t('add.title')} />
      <SearchField autoFocus label={t('search.label')} value={query} onChangeText={setQuery} />
    </>
  );

  return (
    <Screen header={header}>
      <SegmentedControl
        accessibilityLabel={t('add.target')}
        options={[
          { value: 'binder', label: t('add.toBinder') },
          { value: 'wants', label: t('add.toWants') },
        ]}
        value={target}
        onChange={(value) => router.setParams({ target: value })}
      />
      {target === 'binder' && (
        <Row>
          <CopyDefaultsChip />
        </Row>
      )}
      <CardSearchResults
        query={query}
        renderCard={(card) => (
          <CardRow
            card={card}
            onPress={() => (target === 'binder' ? setSelectedCard(card) : openCard(card))}
            detail={
              <ResultDetail card={card} ownedCount={countCopies(binder?.get(card.id)?.items)} />
            }
            trailing={<QuickAction card={card} held={binder?.get(card.id)} />}
          />
        )}
      />
      <AddCopySheet card={selectedCard} onClose={() => setSelectedCard(null)}>
        <Button variant="text" label={t('add.openCard')} onPress={openSelectedCard} />
      </AddCopySheet>
    </Screen>
  );
}
