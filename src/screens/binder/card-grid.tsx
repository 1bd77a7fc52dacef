import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RecyclingList } from '@/components/recycling-list';
import { RefreshControl } from '@/components/refresh-control';
import { spacing } from '@/constants/theme';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';

const COLUMN_GAP = spacing.xs;

interface CardGridProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, width: number) => ReactNode;
  /** Scrolls with the items. */
  header: ReactNode;
  emptyState?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** A very narrow screen has one column less. */
  maxColumnCount?: number;
}

/** Fills a `Screen` that has `scroll` and `padded` off. */
export function CardGrid<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  onRefresh,
  maxColumnCount = 3,
}: CardGridProps<Item>) {
  const columnCount = useIsVeryNarrow() ? Math.max(maxColumnCount - 1, 1) : maxColumnCount;
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const itemWidth = (contentWidth + COLUMN_GAP) / columnCount - COLUMN_GAP;
  return (
    <RecyclingList
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item, itemWidth)}</View>}
      ListHeaderComponent={<View style={[styles.cell, styles.header]}>{header}</View>}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      // By default the list follows a visible item to its new index after a sort or a search.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={onRefresh && <RefreshControl onRefresh={onRefresh} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter - COLUMN_GAP / 2, paddingBottom: spacing.xxl },
  cell: { paddingHorizontal: COLUMN_GAP / 2, paddingBottom: spacing.panelGap },
  header: { gap: spacing.panelGap, paddingBottom: spacing.sm },
});
