import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/motion';

import type { FeedRow } from './use-feed-rows';

// Beyond this, the list is replaced rather than extended.
const MAX_INSERTED_ROW_COUNT = 3;

/**
 * Cubic ease-out. After a slow render, the first frame's timestamp precedes the start of the
 * animation, so `progress` is negative and an unclamped curve would move the rows backwards.
 */
function easeOutClamped(progress: number): number {
  'worklet';
  return 1 - (1 - Math.max(0, progress)) ** 3;
}

const SLIDE_TIMING = { duration: durationsMs.long, easing: easeOutClamped };

/**
 * The vertical offset of every row, which slides them down when rows are inserted at the top. All
 * rows share it, so a recycled cell holds no animation state. Reanimated honours reduced motion.
 */
export function useInsertionSlide(
  listRef: RefObject<FlashListRef<FeedRow> | null>,
  rows: FeedRow[],
) {
  const offset = useSharedValue(0);
  const firstIdRef = useRef<string>(undefined);

  /** For `onCommitLayoutEffect`: before it, the height of a new row is an estimate. */
  function startSlide() {
    const insertedRowCount = rows.findIndex(({ restock }) => restock.id === firstIdRef.current);
    firstIdRef.current = rows[0]?.restock.id;
    if (insertedRowCount < 1 || insertedRowCount > MAX_INSERTED_ROW_COUNT) return;
    const insertedHeight = listRef.current?.getLayout(insertedRowCount)?.y ?? 0;
    offset.set(
      withSequence(withTiming(-insertedHeight, { duration: 0 }), withTiming(0, SLIDE_TIMING)),
    );
  }

  return { slideOffset: offset, startSlide };
}
