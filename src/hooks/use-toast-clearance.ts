import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { registerFooter } from '@/stores/toast-store';

/** Measures a footer through `onLayout`, and keeps toasts above it while `isMounted` and its screen is focused. */
export function useToastClearance(isMounted: boolean) {
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const height = isMounted ? measuredHeight : 0;
  // Undefined in a sheet and outside the navigator, where `useIsFocused` would throw.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (height === 0) return;
    let unregisterFooter: (() => void) | undefined;
    function updateRegistration() {
      unregisterFooter?.();
      unregisterFooter = navigation?.isFocused() === false ? undefined : registerFooter(height);
    }
    updateRegistration();
    const removeFocusListener = navigation?.addListener('focus', updateRegistration);
    const removeBlurListener = navigation?.addListener('blur', updateRegistration);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      unregisterFooter?.();
    };
  }, [height, navigation]);
  return {
    height,
    onLayout: (event: LayoutChangeEvent) => setMeasuredHeight(event.nativeEvent.layout.height),
  };
}
