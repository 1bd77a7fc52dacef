import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { ListSkeleton } from '@/components/skeleton';
import { StaleBanner } from '@/components/stale-banner';
import { Text } from '@/components/text';
import { MAX_RADIUS_KM } from '@/constants/alert-radius';
import { colors, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRestockFeed } from '@/services/restocks/restock-queries';
import {
  clearFilters,
  countActiveFilters,
  updateFilters,
  type RestockFilters,
} from '@/stores/restock-filter-store';

import { FeedList } from './feed-list';
import { useFeedRows } from './use-feed-rows';

interface RestockFeedProps {
  filters: RestockFilters;
  radiusKm: number;
}

function EmptyFeed({ filters, radiusKm }: RestockFeedProps) {
  const { t } = useTranslation('restocks');
  if (countActiveFilters(filters) > 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('feed.noMatchTitle')}
        message={t('feed.noMatchMessage')}
        action={{ label: t('filters.reset'), onPress: clearFilters }}
      />
    );
  }
  const widenAction = {
    label: t('feed.widenRadius', { radiusKm: MAX_RADIUS_KM }),
    onPress: () => updateFilters({ radiusKm: MAX_RADIUS_KM }),
  };
  return (
    <EmptyState
      illustration="restocks"
      title={t('feed.emptyTitle', { radiusKm })}
      message={t('feed.emptyMessage')}
      action={{ label: t('reportAction'), icon: 'add', onPress: () => router.navigate('/report') }}
      secondaryAction={radiusKm < MAX_RADIUS_KM ? widenAction : undefined}
    />
  );
}

export function RestockFeed({ filters, radiusKm }: RestockFeedProps) {
  const { t } = useTranslation(['restocks', 'common']);
  const query = useRestockFeed(filters);
  const isOnline = useIsOnline();
  const rows = useFeedRows(query.data, !isOnline || query.isError);
  const { hasNextPage, isFetching, isFetchedAfterMount } = query;

  function renderEmptyState() {
    // An empty result from the cache is not worth showing while the answer is on its way.
    if (isFetching && !isFetchedAfterMount) return <ListSkeleton />;
    return (
      <QueryView query={query} hideStaleBanner>
        {() => <EmptyFeed filters={filters} radiusKm={radiusKm} />}
      </QueryView>
    );
  }

  const footer = (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('common:states.loading')} color={colors.accent} />
      )}
      {query.isSuccess && !hasNextPage && isOnline && (
        <Text variant="caption" align="center">
          {t('feed.end')}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <StaleBanner query={query} />
      <FeedList
        rows={rows}
        productTypes={filters.productTypes}
        emptyState={renderEmptyState()}
        footer={footer}
        onRefresh={query.refetch}
        onEndReached={() => hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl + spacing.sm,
  },
});
