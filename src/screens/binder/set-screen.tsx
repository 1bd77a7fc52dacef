import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary, SetDetail } from '@/api';
import { useCardText } from '@/components/cards/use-card-text';
import { ChipScroller } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { CardGridSkeleton } from '@/components/skeleton';
import type { Binder } from '@/services/binder/binder';
import { useBinder } from '@/services/binder/binder-hooks';
import { computeSetCompletion } from '@/services/binder/set-completion';
import { useSet } from '@/services/cards/card-queries';

import { CardGrid } from './card-grid';
import { CopyDefaultsChip } from './copy-defaults-chip';
import { OfferDuplicatesChip } from './offer-duplicates-chip';
import { SetChecklist } from './set-checklist';
import { SetOverview } from './set-overview';
import { SetTile } from './set-tile';
import { SyncBanner } from './sync-banner';

interface SetContentProps {
  detail: SetDetail;
  binder: Binder;
  onRefresh: () => Promise<unknown>;
  onOpenChecklist: (missingCards: CardSummary[]) => void;
}

function SetContent({
  detail: { cardSet, cards },
  binder,
  onRefresh,
  onOpenChecklist,
}: SetContentProps) {
  const { t } = useTranslation('binder');
  const [filter, setFilter] = useState<'all' | 'missing' | 'owned'>('all');
  const completion = useMemo(() => computeSetCompletion(cards, binder), [cards, binder]);
  const { missingCards, ownedCards, isComplete } = completion;
  const cardsByFilter = { all: cards, missing: missingCards, owned: ownedCards };

  return (
    <CardGrid
      // Completing the set remounts the list, which shows its overview again.
      key={String(isComplete)}
      items={isComplete ? cards : cardsByFilter[filter]}
      getKey={(card) => card.id}
      renderItem={(card, width) => <SetTile card={card} held={binder.get(card.id)} width={width} />}
      onRefresh={onRefresh}
      emptyState={
        <EmptyState
          compact
          illustration="binder"
          title={t('set.noneOwned')}
          action={{ label: t('set.showAll'), onPress: () => setFilter('all') }}
        />
      }
      header={
        <>
          <SyncBanner />
          <SetOverview
            cardSet={cardSet}
            completion={completion}
            onOpenChecklist={() => onOpenChecklist(missingCards)}
          />
          {!isComplete && (
            <SegmentedControl
              accessibilityLabel={t('set.filter')}
              options={[
                { value: 'all', label: t('set.allCards') },
                { value: 'missing', label: t('set.missing') },
                { value: 'owned', label: t('views.owned') },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
          <ChipScroller>
            <CopyDefaultsChip />
            <OfferDuplicatesChip heldCards={completion.heldCards} />
          </ChipScroller>
        </>
      }
    />
  );
}

export function SetScreen() {
  const { t } = useTranslation('binder');
  const { getName, getSeriesName } = useCardText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const setQuery = useSet(id);
  const binderQuery = useBinder();
  const [checklistCards, setChecklistCards] = useState<CardSummary[] | null>(null);
  const cardSet = setQuery.data?.cardSet;
  const viewProps = { hideStaleBanner: true, skeleton: <CardGridSkeleton rowCount={3} /> };

  if (cardSet && checklistCards) {
    return (
      <SetChecklist
        setName={getName(cardSet)}
        cards={checklistCards}
        onClose={() => setChecklistCards(null)}
      />
    );
  }
  return (
    <Screen
      scroll={false}
      padded={!cardSet || !binderQuery.data}
      header={
        <StackHeader
          overline={cardSet && getSeriesName(cardSet)}
          title={cardSet ? getName(cardSet) : t('set.title')}
        />
      }
    >
      <QueryView {...viewProps} query={setQuery}>
        {(detail) => (
          <QueryView {...viewProps} query={binderQuery}>
            {(binder) => (
              <SetContent
                detail={detail}
                binder={binder}
                onRefresh={setQuery.refetch}
                onOpenChecklist={setChecklistCards}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
