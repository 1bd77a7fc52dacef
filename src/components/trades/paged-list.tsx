import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { RecyclingList } from '../recycling-list';
import { RefreshControl } from '../refresh-control';
import { ListSkeleton } from '../skeleton';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<unknown>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** Panels from an infinite query, with pull to refresh. */
export function PagedList<Item>({ query, items, ...props }: PagedListProps<Item>) {
  const refreshControl = <RefreshControl onRefresh={query.refetch} />;
  if (items.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
        {props.emptyState}
      </ScrollView>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <RecyclingList
      data={items}
      keyExtractor={props.getKey}
      renderItem={({ item }) => <View style={styles.item}>{props.renderItem(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.panelGap },
  content: { paddingBottom: spacing.xxl },
  emptyContent: { flexGrow: 1, paddingBottom: spacing.xxl },
});
