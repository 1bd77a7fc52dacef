import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SetSummary } from '@/api';
import { useCardText } from '@/components/cards/use-card-text';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { Panel } from '@/components/panel';
import { ProgressRing } from '@/components/progress';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { Binder } from '@/services/binder/binder';
import { countOwnedCardsBySet } from '@/services/binder/set-completion';
import { useSets } from '@/services/cards/card-queries';
import { splitWords } from '@/services/cards/card-search-index';

import { CardGrid } from './card-grid';

const RING_SIZE = 52;

function matchesQuery(cardSet: SetSummary, query: string): boolean {
  const { nameFr, nameEn, seriesNameFr, seriesNameEn, abbreviation } = cardSet;
  const words = splitWords([nameFr, nameEn, seriesNameFr, seriesNameEn, abbreviation].join(' '));
  return splitWords(query).every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}

function SetRow({ cardSet, ownedCount }: { cardSet: SetSummary; ownedCount: number }) {
  const { t } = useTranslation('binder');
  const { getName, getSeriesName } = useCardText();
  const name = getName(cardSet);
  const progress = t('set.progress', { count: ownedCount, total: cardSet.cardCount });
  return (
    <Panel
      accessibilityLabel={`${name}, ${progress}`}
      onPress={() => router.push({ pathname: '/sets/[id]', params: { id: cardSet.id } })}
    >
      <Row gap="sm">
        <ProgressRing
          size={RING_SIZE}
          accessibilityLabel={t('set.completion', { name })}
          value={ownedCount}
          max={cardSet.cardCount}
          tone={ownedCount === cardSet.cardCount ? 'success' : 'accent'}
        />
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {`${getSeriesName(cardSet)} · ${new Date(cardSet.releaseDate).getUTCFullYear()}`}
          </Text>
          <Text variant="caption" color={ownedCount > 0 ? 'accent' : undefined}>
            {progress}
          </Text>
        </View>
        <Icon name="chevron-forward" size="sm" color="textMuted" />
      </Row>
    </Panel>
  );
}

interface SetsViewProps {
  binder: Binder;
  header: ReactNode;
  query: string;
}

export function SetsView({ binder, header, query }: SetsViewProps) {
  const { t } = useTranslation('binder');
  const setsQuery = useSets();
  const ownedCounts = useMemo(() => countOwnedCardsBySet(binder), [binder]);
  const sets = (setsQuery.data ?? []).filter((cardSet) => matchesQuery(cardSet, query));
  const getOwnedShare = ({ id, cardCount }: SetSummary) => (ownedCounts.get(id) ?? 0) / cardCount;
  const startedSets = sets
    .filter(({ id }) => ownedCounts.has(id))
    .sort((first, second) => getOwnedShare(second) - getOwnedShare(first));
  const otherSets = sets.filter(({ id }) => !ownedCounts.has(id));

  function getSectionTitle(cardSet: SetSummary): string | null {
    if (cardSet === startedSets[0]) return t('set.started');
    if (cardSet !== otherSets[0]) return null;
    return t(startedSets.length > 0 ? 'set.others' : 'set.all');
  }

  function renderSet(cardSet: SetSummary) {
    const sectionTitle = getSectionTitle(cardSet);
    return (
      <>
        {sectionTitle && (
          <Text variant="overline" role="heading" style={styles.sectionTitle}>
            {sectionTitle}
          </Text>
        )}
        <SetRow cardSet={cardSet} ownedCount={ownedCounts.get(cardSet.id) ?? 0} />
      </>
    );
  }

  return (
    <CardGrid
      maxColumnCount={1}
      items={[...startedSets, ...otherSets]}
      getKey={(cardSet) => cardSet.id}
      renderItem={renderSet}
      header={header}
      onRefresh={setsQuery.refetch}
      emptyState={
        <QueryView compact hideStaleBanner query={setsQuery}>
          {() => (
            <EmptyState
              compact
              illustration="search"
              title={t('empty.setsTitle')}
              message={t('empty.setsMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  sectionTitle: { paddingTop: spacing.xxs, paddingBottom: spacing.xs },
});
