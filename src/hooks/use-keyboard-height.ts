import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS has events before the animation.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Returns the height of the on-screen keyboard in points, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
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
  return height;
}
