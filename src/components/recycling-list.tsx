import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList binds `onLayout` to the cell's index, and throws if that index is past the end. A
 * measurement can arrive after the list has shrunk, so it goes to the handler of the current index.
 */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  });
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** A `FlashList` whose `data` can shrink at any time. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
