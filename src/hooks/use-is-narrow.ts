import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_ARTWORK_WIDTH = 310;
const MIN_NARROW_WIDTH = 290;

/** The width of the window, as if its text had the regular size. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a small phone, and on any phone whose text is large. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** True when large text needs the width that the artwork of a row would take. */
export function useIsArtworkHidden(): boolean {
  return useScaledWidth() < MIN_ARTWORK_WIDTH;
}

/** True on a small phone whose text is also large, or on any phone whose text is very large. */
export function useIsVeryNarrow(): boolean {
  return useScaledWidth() < MIN_NARROW_WIDTH;
}
