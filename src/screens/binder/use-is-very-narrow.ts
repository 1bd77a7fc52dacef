import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 290;

/** True on a small phone whose text is also large, or on any phone whose text is very large. */
export function useIsVeryNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH;
}
