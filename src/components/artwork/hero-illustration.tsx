import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/use-keyboard-height';

import { Illustration, type IllustrationName } from './illustration';

interface HeroIllustrationProps {
  name: IllustrationName;
  /** The height that the rest of the screen needs at the default text size, in points. */
  reservedHeight: number;
  /** Positioned over the illustration. */
  children?: ReactNode;
}

const MIN_HEIGHT = 110;
const MAX_HEIGHT = 272;

/** Fills the spare height at the top of a screen, and gives way to the keyboard or a small phone. */
export function HeroIllustration({ name, reservedHeight, children }: HeroIllustrationProps) {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const coveredHeight = insets.top + Math.max(insets.bottom, useKeyboardHeight());
  const spareHeight = height - coveredHeight - reservedHeight * fontScale;
  if (spareHeight < MIN_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.hero}>
      <Illustration name={name} height={Math.min(spareHeight, MAX_HEIGHT)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
});
