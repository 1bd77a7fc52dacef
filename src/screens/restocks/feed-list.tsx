import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { memo, useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import type { ProductType } from '@/api';
import { Button } from '@/components/button';
import { RecyclingList } from '@/components/recycling-list';
import { RefreshControl } from '@/components/refresh-control';
import { RestockCard } from '@/components/restocks/restock-card';
import { transitions } from '@/constants/motion';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/constants/theme';
import { useNowSelector } from '@/hooks/use-now';
import { getFeaturedProduct } from '@/services/restocks/restock-rules';

import type { FeedRow } from './use-feed-rows';
import { useInsertionSlide } from './use-insertion-slide';

const HOLD_SCROLL_OFFSET = 80;
const HIGHLIGHT_MAX_AGE_MS = 10_000;
const FADE_OUT_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: '2400ms',
  animationTimingFunction: 'ease-in',
} as const;

interface FeedItemProps extends FeedRow {
  productTypes: ProductType[];
  slideOffset: SharedValue<number>;
}

const FeedItem = memo(function FeedItem(props: FeedItemProps) {
  const { restock, syncStatus, productTypes, slideOffset } = props;
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: slideOffset.get() }] }));
  const isNew = useNowSelector((now) => now - Date.parse(restock.createdAt) < HIGHLIGHT_MAX_AGE_MS);
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.item, slideStyle]}>
      <RestockCard
        restock={restock}
        syncStatus={syncStatus}
        productId={getFeaturedProduct(restock, productTypes)?.id}
      />
      {isNew && !syncStatus && !isMotionReduced && (
        <Animated.View key={restock.id} style={[styles.highlight, FADE_OUT_ANIMATION]} />
      )}
    </Animated.View>
  );
});

interface FeedListProps {
  rows: FeedRow[];
  productTypes: ProductType[];
  emptyState: ReactElement;
  footer: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

function getRowTime({ restock }: FeedRow): number {
  return Date.parse(restock.createdAt);
}

export function FeedList({ rows, productTypes, emptyState, footer, ...props }: FeedListProps) {
  const { t } = useTranslation('restocks');
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);

  // While the user reads further down, newer rows wait behind a button and nothing moves.
  const [holdTime, setHoldTime] = useState<number | null>(null);
  const visibleRows = useMemo(
    () => (holdTime === null ? rows : rows.filter((row) => getRowTime(row) <= holdTime)),
    [rows, holdTime],
  );
  const heldRowCount = rows.length - visibleRows.length;
  const { slideOffset, startSlide } = useInsertionSlide(listRef, visibleRows);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (nativeEvent.contentOffset.y <= 0) setHoldTime(null);
    else if (holdTime === null && nativeEvent.contentOffset.y > HOLD_SCROLL_OFFSET) {
      setHoldTime(Math.max(...rows.map(getRowTime)));
    }
  }

  const renderItem = useCallback(
    ({ item }: { item: FeedRow }) => (
      <FeedItem {...item} productTypes={productTypes} slideOffset={slideOffset} />
    ),
    [productTypes, slideOffset],
  );
  const refreshControl = <RefreshControl onRefresh={props.onRefresh} />;

  if (rows.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      <RecyclingList
        ref={listRef}
        data={visibleRows}
        keyExtractor={(row) => row.restock.id}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        onCommitLayoutEffect={startSlide}
        onScroll={handleScroll}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={1}
        ListFooterComponent={footer}
      />
      {heldRowCount > 0 && (
        <Animated.View entering={transitions.dropIn} style={styles.newRowsHost}>
          <Button
            icon="arrow-up"
            label={t('feed.newRestocks', { count: heldRowCount })}
            onPress={() => listRef.current?.scrollToTop({ animated: true })}
            style={styles.newRowsButton}
          />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  emptyContent: { flexGrow: 1, paddingBottom: spacing.xl },
  item: { marginBottom: spacing.panelGap },
  highlight: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    opacity: 0,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: applyOpacity('accent', opacities.fill),
  },
  newRowsHost: { position: 'absolute', top: spacing.xxs, alignSelf: 'center' },
  newRowsButton: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
