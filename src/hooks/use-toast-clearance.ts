import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { registerFooter } from '@/stores/toast-store';

/** Measures a pinned footer through `onLayout`, and keeps toasts above it while `isMounted`. */
export function useToastClearance(isMounted: boolean) {
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const height = isMounted ? measuredHeight : 0;
  useEffect(() => (height > 0 ? registerFooter(height) : undefined), [height]);
  return {
    height,
    onLayout: (event: LayoutChangeEvent) => setMeasuredHeight(event.nativeEvent.layout.height),
  };
}
