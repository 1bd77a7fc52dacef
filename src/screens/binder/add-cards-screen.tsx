import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary } from '@/api';
import { Button } from '@/components/button';
import { CardSearchResults } from '@/components/cards/card-search-results';
import { StackHeader } from '@/components/header';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';
import { useRequestClose } from '@/components/sheet';
import { useBinder } from '@/services/binder/binder-hooks';

import { AddCopySheet } from './add-copy-sheet';
import { AddResultRow } from './add-result-row';
import { openCard } from './card-tile';
import { CopyDefaultsChip } from './copy-defaults-chip';
import { RefusedEditsBanner } from './sync-banner';

function CardLink({ card }: { card: CardSummary }) {
  const { t } = useTranslation('binder');
  const requestClose = useRequestClose();

  async function leaveForCard() {
    if (await requestClose()) openCard(card);
  }

  return <Button variant="text" label={t('add.openCard')} onPress={() => void leaveForCard()} />;
}

export function AddCardsScreen() {
  const { t } = useTranslation('binder');

  const params = useLocalSearchParams<{ target?: string }>();
  const target = params.target === 'wants' ? 'wants' : 'binder';
  const { data: binder } = useBinder();

  const [query, setQuery] = useState('');
  const [selectedCard, setSelectedCard] = useState<CardSummary | null>(null);

  const header = (
    <>
      <StackHeader overline={t('overline')} title={t('add.title')} />
      <SearchField autoFocus label={t('search.label')} value={query} onChangeText={setQuery} />
    </>
  );

  return (
    <Screen header={header}>
      <RefusedEditsBanner />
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
          <AddResultRow
            card={card}
            held={binder?.get(card.id)}
            target={target}
            onPress={target === 'binder' ? setSelectedCard : openCard}
          />
        )}
      />
      <AddCopySheet card={selectedCard} onClose={() => setSelectedCard(null)}>
        {selectedCard && <CardLink card={selectedCard} />}
      </AddCopySheet>
    </Screen>
  );
}
