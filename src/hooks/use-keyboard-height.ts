import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS has events before the animation.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Returns the keyboard's height from the bottom of the window, in points, or 0 while hidden. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${PHASE}Show`, (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${PHASE}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // Android's event excludes the navigation bar, which is under the keyboard.
  return height > 0 && Platform.OS === 'android' ? height + insets.bottom : height;
}
