import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSummary, SetDetail } from '@/api';
import { useCardText } from '@/components/cards/use-card-text';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { Icon } from '@/components/icon';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { CardGridSkeleton } from '@/components/skeleton';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { countCopies, type Binder, type HeldCard } from '@/services/binder/binder';
import { useBinder } from '@/services/binder/binder-hooks';
import { computeSetCompletion } from '@/services/binder/set-completion';
import { useSet } from '@/services/cards/card-queries';
import { getCardValue } from '@/services/cards/card-values';

import { CardGrid } from './card-grid';
import { CardTile } from './card-tile';
import { CopyDefaultsChip } from './copy-defaults-chip';
import { SetOverview } from './set-overview';
import { SyncBanner } from './sync-banner';
import { useBinderActions } from './use-binder-actions';

interface SetTileProps {
  card: CardSummary;
  held: HeldCard | undefined;
  width: number;
  onAdd: () => void;
}

function SetTile({ card, held, width, onAdd }: SetTileProps) {
  const { t } = useTranslation('binder');
  const { getName } = useCardText();
  const quantity = countCopies(held?.items);
  return (
    <View>
      <CardTile
        card={card}
        width={width}
        caption={card.number}
        valueCents={getCardValue(card)?.cents ?? null}
        quantity={quantity}
        isMissing={quantity === 0}
        isWanted={Boolean(held?.want)}
        isForTrade={held?.items.some((item) => item.tradeQuantity > 0)}
        isPending={held?.isPending}
      />
      <Touchable
        accessibilityLabel={t('add.addCard', { name: getName(card) })}
        onPress={onAdd}
        style={styles.addTarget}
      >
        <View style={styles.addButton}>
          <Icon name="add" size="sm" color="accent" />
        </View>
      </Touchable>
    </View>
  );
}

interface SetContentProps {
  detail: SetDetail;
  binder: Binder;
  onRefresh: () => Promise<unknown>;
}

function SetContent({ detail: { cardSet, cards }, binder, onRefresh }: SetContentProps) {
  const { t } = useTranslation('binder');
  const { addCopies } = useBinderActions();
  const [filter, setFilter] = useState<'all' | 'missing' | 'owned'>('all');
  const completion = useMemo(() => computeSetCompletion(cards, binder), [cards, binder]);
  const cardsByFilter = {
    all: cards,
    missing: completion.missingCards,
    owned: completion.ownedCards,
  };

  return (
    <CardGrid
      items={cardsByFilter[filter]}
      getKey={(card) => card.id}
      renderItem={(card, width) => (
        <SetTile
          card={card}
          held={binder.get(card.id)}
          width={width}
          onAdd={() => addCopies(card)}
        />
      )}
      onRefresh={onRefresh}
      emptyState={
        filter === 'missing' ? (
          <EmptyState compact illustration="done" title={t('set.complete')} />
        ) : (
          <EmptyState
            compact
            illustration="binder"
            title={t('set.noneOwned')}
            action={{ label: t('set.showAll'), onPress: () => setFilter('all') }}
          />
        )
      }
      header={
        <>
          <SyncBanner />
          <SetOverview cardSet={cardSet} completion={completion} />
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
          <Row>
            <CopyDefaultsChip />
          </Row>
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
  const cardSet = setQuery.data?.cardSet;
  const viewProps = { hideStaleBanner: true, skeleton: <CardGridSkeleton rowCount={3} /> };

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
              <SetContent detail={detail} binder={binder} onRefresh={setQuery.refetch} />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  addTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xxs,
  },
  addButton: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
