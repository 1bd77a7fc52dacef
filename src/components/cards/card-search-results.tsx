import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSummary } from '@/api';
import { opacities } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCardSearch } from '@/services/cards/card-queries';

import { Banner } from '../banner';
import { Divider } from '../divider';
import { EmptyState } from '../empty-state';
import { ListSkeleton } from '../skeleton';

interface CardSearchResultsProps {
  /** The text of the search field. */
  query: string;
  renderCard: (card: CardSummary) => ReactNode;
}

export function CardSearchResults({ query, renderCard }: CardSearchResultsProps) {
  const { t } = useTranslation(['binder', 'common']);
  const isOnline = useIsOnline();
  const { cards, isLocal, isOutdated, refetch } = useCardSearch(useDebouncedValue(query.trim()));

  if (query.trim() === '') {
    return (
      <EmptyState
        compact
        illustration="search"
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
      />
    );
  }
  if (!cards || (isOutdated && cards.length === 0)) return <ListSkeleton />;

  const retryAction = { label: t('common:actions.retry'), onPress: () => void refetch() };
  return (
    <>
      {isLocal && (
        <Banner
          icon="cloud-offline-outline"
          title={t(isOnline ? 'search.unreachable' : 'common:states.staleOffline')}
          message={t('search.localMessage')}
          action={isOnline ? retryAction : undefined}
        />
      )}
      {cards.length === 0 ? (
        <EmptyState
          compact
          illustration="search"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      ) : (
        <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
          {cards.map((card, index) => (
            <Fragment key={card.id}>
              {index > 0 && <Divider />}
              {renderCard(card)}
            </Fragment>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: opacities.disabled },
});
